import max from 'lodash/max';
import {z} from 'zod';
import type {KeyValueStorage} from '../../types/services';
import {createId} from '../domain/createId';
import {FORMAT_VERSION, hasNewerFormatVersion} from './dataset';
import {getStorageKey} from './recordKeys';
import {parseJson, parseRecord, type Entries} from './serialization';

/** Names the current dataset. Its absence marks a fresh install. */
export const POINTER_KEY = 'currentDataset';

const pointerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  datasetId: z.string().min(1),
});

export interface DatasetPointer {
  datasetId: string;
  /** Unless "stored", the next write also writes the pointer. */
  status: 'stored' | 'absent' | 'corrupt';
}

export class NewerFormatError extends Error {
  constructor() {
    super(`Stored formatVersion is greater than ${FORMAT_VERSION}`);
  }
}

export function createAbsentPointer(): DatasetPointer {
  return {datasetId: createId(), status: 'absent'};
}

export function serializePointer(datasetId: string): Entries {
  return {
    [POINTER_KEY]: JSON.stringify({formatVersion: FORMAT_VERSION, datasetId}),
  };
}

export async function readPointer(
  storage: KeyValueStorage,
): Promise<DatasetPointer> {
  const rawValue = (await storage.getMany([POINTER_KEY]))[POINTER_KEY];
  if (typeof rawValue !== 'string') {
    return createAbsentPointer();
  }
  if (hasNewerFormatVersion(parseJson(rawValue))) {
    throw new NewerFormatError();
  }
  const pointer = parseRecord(rawValue, pointerSchema);
  if (pointer) {
    return {datasetId: pointer.datasetId, status: 'stored'};
  }
  const datasetId = inferDatasetId(await storage.getAllKeys());
  return {datasetId: datasetId ?? createId(), status: 'corrupt'};
}

/**
 * Returns the newest complete dataset. A restore writes the settings key last,
 * so an interrupted one has none.
 */
function inferDatasetId(storageKeys: string[]): string | undefined {
  const datasetIds = [
    ...new Set(
      storageKeys
        .filter(key => key.includes('/'))
        .map(key => key.slice(0, key.indexOf('/'))),
    ),
  ];
  const completeIds = datasetIds.filter(datasetId =>
    storageKeys.includes(getStorageKey(datasetId, 'settings')),
  );
  return max(completeIds) ?? max(datasetIds);
}
