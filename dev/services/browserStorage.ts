import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createDatabase} from '../../lib/storage/createDatabase';
import type {Dataset} from '../../lib/storage/dataset';
import type {ApiKeyStorage, KeyValueStorage} from '../../types/services';
import {useDeviceState} from '../previewState';

const API_KEY_ITEM_NAME = 'harupost-preview-api-key';

export const indexedDbStorage: KeyValueStorage = createAsyncStorage('harupost');

export function writeDataset(dataset: Dataset): Promise<void> {
  return createDatabase(indexedDbStorage).replaceDataset(dataset);
}

function throwIfEnabled(
  switchName: 'shouldFailReads' | 'shouldFailWrites',
): void {
  if (useDeviceState.getState()[switchName]) {
    throw new Error(`Injected storage failure: ${switchName} is true`);
  }
}

/** indexedDbStorage with the failures that the control panel switches on. */
export const faultInjectingStorage: KeyValueStorage = {
  async getAllKeys() {
    throwIfEnabled('shouldFailReads');
    return indexedDbStorage.getAllKeys();
  },
  async getMany(keys) {
    throwIfEnabled('shouldFailReads');
    return indexedDbStorage.getMany(keys);
  },
  async setMany(entries) {
    throwIfEnabled('shouldFailWrites');
    await indexedDbStorage.setMany(entries);
  },
  async removeMany(keys) {
    throwIfEnabled('shouldFailWrites');
    await indexedDbStorage.removeMany(keys);
  },
};

/** A browser has no keychain, so the key lasts only until its tab closes. */
export const browserApiKeyStorage: ApiKeyStorage = {
  getApiKey: async () => sessionStorage.getItem(API_KEY_ITEM_NAME),
  setApiKey: async apiKey => sessionStorage.setItem(API_KEY_ITEM_NAME, apiKey),
  removeApiKey: async () => sessionStorage.removeItem(API_KEY_ITEM_NAME),
};
