import type {KeyValueStorage} from '../../types/services';
import {createId} from '../domain/createId';
import {
  readInBatches,
  removeInBatches,
  writeInBatches,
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
  createFreshInstallPointer,
  POINTER_KEY,
  readPointer,
  serializePointer,
  type DatasetPointer,
} from './datasetPointer';
import {getKeySuffixes, getStorageKey} from './recordKeys';
import {prefixEntries, type Entries} from './serialization';

export interface SwitchListeners {
  onProgress?: ProgressListener;
  /**
   * Runs synchronously with the switch, so no write derived from the replaced
   * data can reach the new dataset.
   */
  onSwitch?(): void;
}

/**
 * Raw values of the current dataset, addressed by record key. The caller must
 * not overlap a read with switchDataset or detachDataset.
 */
export interface RecordStore {
  writeQueue: WriteQueue;
  getPointer(): Promise<DatasetPointer>;
  /** The change is stored with the next write. */
  markKeychainCurrent(): void;
  getKeys(): Promise<string[]>;
  readValues(
    keys: string[],
    onProgress?: ProgressListener,
  ): Promise<ReadResult>;
  /** Writes a new dataset, then makes it current. */
  switchDataset(entries: Entries, listeners: SwitchListeners): Promise<void>;
  /** Makes an empty dataset current. It needs no free disk space. */
  detachDataset(listeners: SwitchListeners): Promise<void>;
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
  let currentPointer: DatasetPointer | undefined;
  /** While it differs from currentPointer, a write includes the pointer. */
  let storedPointer: DatasetPointer | undefined;

  async function getPointer(): Promise<DatasetPointer> {
    if (currentPointer) {
      return currentPointer;
    }
    const {pointer, isStored} = await readPointer(storage);
    // A concurrent call may have set the pointer during the read.
    if (!currentPointer) {
      currentPointer = pointer;
      storedPointer = isStored ? pointer : undefined;
    }
    return currentPointer;
  }

  async function getKeyPrefix(): Promise<string> {
    return getStorageKey((await getPointer()).datasetId, '');
  }

  async function executeOperation(operation: WriteOperation): Promise<void> {
    const pointer = await getPointer();
    if (operation.type === 'remove') {
      await storage.removeMany(
        operation.keys.map(key => getStorageKey(pointer.datasetId, key)),
      );
      return;
    }
    await storage.setMany({
      ...prefixEntries(pointer.datasetId, operation.entries),
      ...(pointer === storedPointer ? {} : serializePointer(pointer)),
    });
    storedPointer = pointer;
  }

  return {
    writeQueue,
    getPointer,

    markKeychainCurrent() {
      if (currentPointer?.isKeychainStale) {
        currentPointer = {...currentPointer, isKeychainStale: false};
      }
    },

    async getKeys() {
      const keyPrefix = await getKeyPrefix();
      return getKeySuffixes(await storage.getAllKeys(), keyPrefix);
    },

    readValues: async (keys, onProgress) =>
      readInBatches(storage, await getKeyPrefix(), keys, onProgress),

    switchDataset: (entries, {onProgress, onSwitch}) =>
      runExclusive(async () => {
        const datasetId = createId();
        await writeInBatches(
          storage,
          prefixEntries(datasetId, entries),
          onProgress,
        );
        const pointer = {
          datasetId,
          isKeychainStale: currentPointer?.isKeychainStale ?? false,
        };
        await storage.setMany(serializePointer(pointer));
        currentPointer = pointer;
        storedPointer = pointer;
        writeQueue.clear();
        onSwitch?.();
      }),

    detachDataset: ({onSwitch}) =>
      runExclusive(async () => {
        await storage.removeMany([POINTER_KEY]);
        currentPointer = createFreshInstallPointer();
        storedPointer = undefined;
        writeQueue.clear();
        onSwitch?.();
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
