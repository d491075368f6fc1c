import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {ApiKeyStorage} from '../../types/services';

const SERVICE = 'app.harupost.geminiApiKey';
// Android rejects an empty username.
const USERNAME = 'gemini';

export const apiKeyStorage: ApiKeyStorage = {
  async getApiKey(): Promise<string | null> {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async setApiKey(apiKey: string): Promise<void> {
    const result = await setGenericPassword(USERNAME, apiKey, {
      service: SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE}.`);
    }
  },

  async removeApiKey(): Promise<void> {
    const isRemoved = await resetGenericPassword({service: SERVICE});
    if (!isRemoved) {
      throw new Error(`resetGenericPassword failed for service ${SERVICE}.`);
    }
  },
};
