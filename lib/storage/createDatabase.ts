import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import uniqBy from 'lodash/uniqBy';
import type {z} from 'zod';
import {
  contentSetSchema,
  topicSchema,
  type ContentSet,
  type Topic,
} from '../../types/model';
import type {KeyValueStorage} from '../../types/services';
import {createId} from '../domain/createId';
import {MAX_BATCH_KEY_COUNT, type ProgressListener} from './batches';
import {createRecordStore, type SwitchListeners} from './createRecordStore';
import type {SaveStatus} from './createWriteQueue';
import {
  SINGLETON_NAMES,
  singletonsSchema,
  type Dataset,
  type SingletonName,
  type Singletons,
} from './dataset';
import {
  LAUNCH_INDEX_KEY,
  launchIndexSchema,
  type LaunchIndex,
} from './launchIndex';
import {
  CONTENT_SET_PREFIX,
  getContentSetKey,
  getKeySuffixes,
  getTopicKey,
  RECOVERY_PREFIX,
  TOPIC_PREFIX,
} from './recordKeys';
import {parseRecord, serializeRecords, type Entries} from './serialization';

export interface LoadedSingletons {
  singletons: Partial<Singletons>;
  unreadableNames: SingletonName[];
}

export interface LoadedTopics {
  topics: Topic[];
  /** Ids of the topics that have a content set. */
  contentTopicIds: string[];
  /** The contentTopicIds whose topic record is corrupt or missing. */
  orphanedTopicIds: string[];
  hasUnreadableTopics: boolean;
}

/**
 * Validated records on top of the record store. A load skips every key that
 * was already loaded or written, so loading again after a failed read returns
 * only what the caller lacks. The caller must not overlap a load or read with
 * replaceDataset or detachDataset.
 */
export interface Database {
  /** Rejects with NewerFormatError when a later release wrote the data. */
  open(): Promise<void>;
  /** True from a fresh install or detachDataset until markKeychainCurrent. */
  isKeychainStale(): Promise<boolean>;
  markKeychainCurrent(): void;
  loadSingletons(): Promise<LoadedSingletons>;
  /** Loads every topic, or only those of topicIds. */
  loadTopics(topicIds?: string[]): Promise<LoadedTopics>;
  /** Resolves null when the index is absent, unreadable or corrupt. */
  readLaunchIndex(): Promise<LaunchIndex | null>;
  saveLaunchIndex(launchIndex: LaunchIndex | null): void;
  /** Omits absent and corrupt content sets. Rejects if one is unreadable. */
  readContentSets(
    topicIds: string[],
    onProgress?: ProgressListener,
  ): Promise<ContentSet[]>;
  readRecoveredValues(): Promise<Dataset['recoveredValues']>;
  /** Writes all records in one transaction. */
  saveRecords(records: Partial<Dataset>): void;
  saveRecordsDebounced(records: Partial<Dataset>): void;
  /** Removes a topic and its content set in one transaction. */
  removeTopic(topicId: string): void;
  flushWrites(): Promise<void>;
  /** Replaces all data, or rejects and changes nothing. */
  replaceDataset(dataset: Dataset, listeners?: SwitchListeners): Promise<void>;
  /** Makes all data unreachable. removeStaleDatasets then removes it. */
  detachDataset(listeners?: SwitchListeners): Promise<void>;
  removeStaleDatasets(): Promise<void>;
}

interface DatabaseListeners {
  onSaveStatusChange(status: SaveStatus): void;
  onCorruptRecord(): void;
}

export function createDatabase(
  storage: KeyValueStorage,
  listeners: DatabaseListeners = {
    onSaveStatusChange: noop,
    onCorruptRecord: noop,
  },
): Database {
  const recordStore = createRecordStore(storage, listeners.onSaveStatusChange);
  const {writeQueue} = recordStore;
  const knownKeys = new Set<string>();
  // A backup must include these even while a full disk blocks their write.
  let quarantinedValues: Dataset['recoveredValues'] = [];

  function clearCaches(): void {
    knownKeys.clear();
    quarantinedValues = [];
  }

  function serializeKnownRecords(records: Partial<Dataset>): Entries {
    const entries = serializeRecords(records);
    Object.keys(entries).forEach(key => knownKeys.add(key));
    return entries;
  }

  function saveRecords(records: Partial<Dataset>): void {
    writeQueue.enqueue({type: 'set', entries: serializeKnownRecords(records)});
  }

  /** Moves a corrupt value to a recovery key and returns undefined for it. */
  function parseOrQuarantine<Value>(
    key: string,
    rawValue: string,
    schema: z.ZodType<Value>,
  ): Value | undefined {
    const value = parseRecord(rawValue, schema);
    // A known key already has a newer value or a quarantine in the queue.
    if (value === undefined && !knownKeys.has(key)) {
      const recoveredValue = {id: `${createId()}/${key}`, rawValue};
      quarantinedValues.push(recoveredValue);
      saveRecords({recoveredValues: [recoveredValue]});
      writeQueue.enqueue({type: 'remove', keys: [key]});
      knownKeys.add(key);
      listeners.onCorruptRecord();
    }
    return value;
  }

  async function loadUnknownRecords<Value>(
    keys: string[],
    getSchema: (key: string) => z.ZodType<Value>,
  ): Promise<{values: Map<string, Value>; failedKeys: string[]}> {
    const values = new Map<string, Value>();
    const failedKeys: string[] = [];
    const unknownKeys = keys.filter(key => !knownKeys.has(key));
    // Parsing between reads keeps the screen responsive during a long load.
    for (const batchKeys of chunk(unknownKeys, MAX_BATCH_KEY_COUNT)) {
      const batch = await recordStore.readValues(batchKeys);
      failedKeys.push(...batch.failedKeys);
      batch.rawValues.forEach((rawValue, key) => {
        const value = parseOrQuarantine(key, rawValue, getSchema(key));
        if (value !== undefined) {
          values.set(key, value);
        }
        knownKeys.add(key);
      });
    }
    return {values, failedKeys};
  }

  async function readRequiredValues(
    keys: string[],
    onProgress?: ProgressListener,
  ): Promise<[key: string, rawValue: string][]> {
    const {rawValues, failedKeys} = await recordStore.readValues(
      keys,
      onProgress,
    );
    if (failedKeys.length > 0) {
      throw new Error(
        `Failed to read ${failedKeys.length} keys, including ${failedKeys[0]}`,
      );
    }
    return [...rawValues];
  }

  return {
    async open() {
      await recordStore.getPointer();
    },

    async isKeychainStale() {
      return (await recordStore.getPointer()).isKeychainStale;
    },

    markKeychainCurrent: recordStore.markKeychainCurrent,

    async loadSingletons() {
      const {values, failedKeys} = await loadUnknownRecords<unknown>(
        SINGLETON_NAMES,
        name => singletonsSchema.shape[name as SingletonName],
      );
      const unreadableNames = SINGLETON_NAMES.filter(name =>
        failedKeys.includes(name),
      );
      // An absent key is known too: a later failed read must not lock it.
      SINGLETON_NAMES.filter(name => !failedKeys.includes(name)).forEach(name =>
        knownKeys.add(name),
      );
      return {singletons: Object.fromEntries(values), unreadableNames};
    },

    async loadTopics(topicIds) {
      const requestedKeys =
        topicIds &&
        new Set([
          ...topicIds.map(getTopicKey),
          ...topicIds.map(getContentSetKey),
        ]);
      const keys = (await recordStore.getKeys()).filter(
        key =>
          !knownKeys.has(key) && (!requestedKeys || requestedKeys.has(key)),
      );
      const contentTopicIds = getKeySuffixes(keys, CONTENT_SET_PREFIX);
      const newContentTopicIds = contentTopicIds.filter(
        topicId => !knownKeys.has(getTopicKey(topicId)),
      );
      const {values, failedKeys} = await loadUnknownRecords(
        keys.filter(key => key.startsWith(TOPIC_PREFIX)),
        () => topicSchema,
      );
      const failedKeySet = new Set(failedKeys);
      return {
        topics: [...values.values()],
        contentTopicIds: newContentTopicIds,
        orphanedTopicIds: newContentTopicIds.filter(topicId => {
          const topicKey = getTopicKey(topicId);
          return !values.has(topicKey) && !failedKeySet.has(topicKey);
        }),
        hasUnreadableTopics: failedKeys.length > 0,
      };
    },

    async readLaunchIndex() {
      const {rawValues} = await recordStore.readValues([LAUNCH_INDEX_KEY]);
      return (
        parseRecord(rawValues.get(LAUNCH_INDEX_KEY) ?? '', launchIndexSchema) ??
        null
      );
    },

    saveLaunchIndex(launchIndex) {
      writeQueue.enqueue({
        type: 'set',
        entries: {[LAUNCH_INDEX_KEY]: JSON.stringify(launchIndex)},
      });
    },

    async readContentSets(topicIds, onProgress) {
      const rawValues = await readRequiredValues(
        topicIds.map(getContentSetKey),
        onProgress,
      );
      return rawValues.flatMap(
        ([key, rawValue]) =>
          parseOrQuarantine(key, rawValue, contentSetSchema) ?? [],
      );
    },

    async readRecoveredValues() {
      const keys = await recordStore.getKeys();
      const rawValues = await readRequiredValues(
        keys.filter(key => key.startsWith(RECOVERY_PREFIX)),
      );
      const storedValues = rawValues.map(([key, rawValue]) => ({
        id: key.slice(RECOVERY_PREFIX.length),
        rawValue,
      }));
      return uniqBy([...storedValues, ...quarantinedValues], 'id');
    },

    saveRecords,

    saveRecordsDebounced(records) {
      writeQueue.enqueueDebounced({
        type: 'set',
        entries: serializeKnownRecords(records),
      });
    },

    removeTopic(topicId) {
      writeQueue.enqueue({
        type: 'remove',
        keys: [getTopicKey(topicId), getContentSetKey(topicId)],
      });
    },

    flushWrites: writeQueue.flush,

    async replaceDataset(dataset, switchListeners = {}) {
      await recordStore.switchDataset(
        serializeRecords(dataset),
        switchListeners,
      );
      clearCaches();
    },

    async detachDataset(switchListeners = {}) {
      await recordStore.detachDataset(switchListeners);
      clearCaches();
    },

    removeStaleDatasets: recordStore.removeStaleDatasets,
  };
}
