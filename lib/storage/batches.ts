import chunk from 'lodash/chunk';
import type {KeyValueStorage} from '../../types/services';
import type {Entries} from './serialization';

/** Android before version 12 binds at most 999 keys per call. */
export const MAX_BATCH_KEY_COUNT = 500;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ReadResult {
  /** Absent and unreadable keys have no entry. */
  rawValues: Map<string, string>;
  failedKeys: string[];
}

/** Reads keyPrefix + key for each key. The result uses the unprefixed keys. */
export async function readInBatches(
  storage: KeyValueStorage,
  keyPrefix: string,
  keys: string[],
  onProgress?: ProgressListener,
): Promise<ReadResult> {
  const result: ReadResult = {rawValues: new Map(), failedKeys: []};

  async function readBatch(batchKeys: string[]): Promise<void> {
    try {
      const rawValues = await storage.getMany(
        batchKeys.map(key => keyPrefix + key),
      );
      for (const key of batchKeys) {
        const rawValue = rawValues[keyPrefix + key];
        if (typeof rawValue === 'string') {
          result.rawValues.set(key, rawValue);
        }
      }
    } catch {
      if (batchKeys.length === 1) {
        result.failedKeys.push(...batchKeys);
        return;
      }
      // One unreadable value rejects its whole batch, so isolate it.
      await Promise.all(batchKeys.map(key => readBatch([key])));
    }
  }

  const batches = chunk(keys, MAX_BATCH_KEY_COUNT);
  for (const [batchIndex, batchKeys] of batches.entries()) {
    await readBatch(batchKeys);
    onProgress?.((batchIndex + 1) / batches.length);
  }
  return result;
}

export async function writeInBatches(
  storage: KeyValueStorage,
  entries: Entries,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = chunk(Object.entries(entries), MAX_BATCH_KEY_COUNT);
  for (const [batchIndex, batch] of batches.entries()) {
    await storage.setMany(Object.fromEntries(batch));
    onProgress?.((batchIndex + 1) / batches.length);
  }
}

export async function removeInBatches(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  for (const batchKeys of chunk(keys, MAX_BATCH_KEY_COUNT)) {
    await storage.removeMany(batchKeys);
  }
}
