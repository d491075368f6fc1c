import max from 'lodash/max';
import {z} from 'zod';
import type {KeyValueStorage} from '../../types/services';
import {createId} from '../domain/createId';
import {FORMAT_VERSION, hasNewerFormatVersion} from './dataset';
import {COMMIT_MARKER_KEY, getStorageKey} from './recordKeys';
import {parseJson, parseRecord, type Entries} from './serialization';

/** Names the current dataset. Its absence marks a fresh install. */
export const POINTER_KEY = 'currentDataset';

const pointerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  datasetId: z.string().min(1),
  /** True while the keychain may hold the key of an earlier install. */
  isKeychainStale: z.boolean(),
});

export type DatasetPointer = Omit<
  z.infer<typeof pointerSchema>,
  'formatVersion'
>;

export interface LoadedPointer {
  pointer: DatasetPointer;
  /** False when the stored value is absent or corrupt. */
  isStored: boolean;
}

export class NewerFormatError extends Error {
  constructor() {
    super(`Stored formatVersion is greater than ${FORMAT_VERSION}`);
  }
}

export function createFreshInstallPointer(): DatasetPointer {
  return {datasetId: createId(), isKeychainStale: true};
}

/** Returns the entries that make the dataset of pointer current. */
export function serializePointer(pointer: DatasetPointer): Entries {
  return {
    [POINTER_KEY]: JSON.stringify({formatVersion: FORMAT_VERSION, ...pointer}),
    [getStorageKey(pointer.datasetId, COMMIT_MARKER_KEY)]: 'true',
  };
}

export async function readPointer(
  storage: KeyValueStorage,
): Promise<LoadedPointer> {
  const rawValue = (await storage.getMany([POINTER_KEY]))[POINTER_KEY];
  if (typeof rawValue !== 'string') {
    return {pointer: createFreshInstallPointer(), isStored: false};
  }
  if (hasNewerFormatVersion(parseJson(rawValue))) {
    throw new NewerFormatError();
  }
  const pointer = parseRecord(rawValue, pointerSchema);
  if (pointer) {
    return {pointer, isStored: true};
  }
  const datasetId = findNewestCommittedId(await storage.getAllKeys());
  return {
    pointer: {datasetId: datasetId ?? createId(), isKeychainStale: false},
    isStored: false,
  };
}

function findNewestCommittedId(storageKeys: string[]): string | undefined {
  return max(
    storageKeys.flatMap(storageKey => {
      const [datasetId, recordKey] = storageKey.split('/');
      return recordKey === COMMIT_MARKER_KEY ? datasetId : [];
    }),
  );
}
