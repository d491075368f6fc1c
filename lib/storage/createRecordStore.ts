import chunk from 'lodash/chunk';
import type {KeyValueStorage} from '../../types/services';
import {createId} from '../domain/createId';
import {
  MAX_BATCH_KEY_COUNT,
  readInBatches,
  removeInBatches,
  type ProgressListener,
  type ReadResult,
} from './batches';
import {createMutex} from './createMutex';
import {
  createWriteQueue,
  type SaveStatus,
  type WriteOperation,
  type WriteQueue,
} from './createWriteQueue';
import {
  createAbsentPointer,
  POINTER_KEY,
  readPointer,
  serializePointer,
  type DatasetPointer,
} from './datasetPointer';
import {getKeySuffixes, getStorageKey} from './recordKeys';
import {prefixEntries, type Entries} from './serialization';

/** Raw values of the current dataset, addressed by record key. */
export interface RecordStore {
  writeQueue: WriteQueue;
  getPointer(): Promise<DatasetPointer>;
  getKeys(): Promise<string[]>;
  readValues(
    keys: string[],
    onProgress?: ProgressListener,
  ): Promise<ReadResult>;
  /** Writes a new dataset, then makes it current together with finalEntries. */
  switchDataset(
    entries: Entries,
    finalEntries: Entries,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Makes an empty dataset current. It needs no free disk space. */
  detachDataset(): Promise<void>;
  /** Removes the keys of every dataset but the current one. */
  removeStaleDatasets(): Promise<void>;
}

export function createRecordStore(
  storage: KeyValueStorage,
  onStatusChange: (status: SaveStatus) => void,
): RecordStore {
  const runExclusive = createMutex();
  const writeQueue = createWriteQueue({
    executeOperation,
    runExclusive,
    onStatusChange,
  });
  let cachedPointer: DatasetPointer | undefined;

  async function getPointer(): Promise<DatasetPointer> {
    if (!cachedPointer) {
      const pointer = await readPointer(storage);
      // A concurrent call may have set the pointer during the read.
      cachedPointer ??= pointer;
    }
    return cachedPointer;
  }

  async function getKeyPrefix(): Promise<string> {
    return getStorageKey((await getPointer()).datasetId, '');
  }

  async function executeOperation(operation: WriteOperation): Promise<void> {
    const {datasetId, status} = await getPointer();
    if (operation.type === 'remove') {
      await storage.removeMany(
        operation.keys.map(key => getStorageKey(datasetId, key)),
      );
      return;
    }
    await storage.setMany({
      ...prefixEntries(datasetId, operation.entries),
      ...(status === 'stored' ? {} : serializePointer(datasetId)),
    });
    cachedPointer = {datasetId, status: 'stored'};
  }

  return {
    writeQueue,
    getPointer,

    async getKeys() {
      const keyPrefix = await getKeyPrefix();
      return getKeySuffixes(await storage.getAllKeys(), keyPrefix);
    },

    async readValues(keys, onProgress) {
      const keyPrefix = await getKeyPrefix();
      const result = await readInBatches(storage, keyPrefix, keys, onProgress);
      if (keyPrefix !== (await getKeyPrefix())) {
        throw new Error(`Dataset ${keyPrefix} was replaced during the read`);
      }
      return result;
    },

    switchDataset: (entries, finalEntries, onProgress) =>
      runExclusive(async () => {
        const datasetId = createId();
        const batches = chunk(
          Object.entries(prefixEntries(datasetId, entries)),
          MAX_BATCH_KEY_COUNT,
        );
        for (const [batchIndex, batch] of batches.entries()) {
          await storage.setMany(Object.fromEntries(batch));
          onProgress?.((batchIndex + 1) / batches.length);
        }
        await storage.setMany({
          ...prefixEntries(datasetId, finalEntries),
          ...serializePointer(datasetId),
        });
        cachedPointer = {datasetId, status: 'stored'};
        writeQueue.clear();
      }),

    detachDataset: () =>
      runExclusive(async () => {
        await storage.removeMany([POINTER_KEY]);
        cachedPointer = createAbsentPointer();
        writeQueue.clear();
      }),

    removeStaleDatasets: () =>
      runExclusive(async () => {
        const keyPrefix = await getKeyPrefix();
        const storageKeys = await storage.getAllKeys();
        await removeInBatches(
          storage,
          storageKeys.filter(
            key => key !== POINTER_KEY && !key.startsWith(keyPrefix),
          ),
        );
      }),
  };
}
