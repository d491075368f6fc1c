import mapKeys from 'lodash/mapKeys';
import sumBy from 'lodash/sumBy';
import type {z} from 'zod';
import type {ContentSet} from '../../types/model';
import {getTexts} from '../domain/contentSets';
import {SINGLETON_NAMES, type Dataset} from './dataset';
import {
  getContentSetKey,
  getStorageKey,
  getTopicKey,
  RECOVERY_PREFIX,
} from './recordKeys';

/** Serialized values by key. */
export type Entries = Record<string, string>;

// Android cannot read a value over about 2 MB, and one UTF-16 code unit takes
// up to three bytes of UTF-8.
const MAX_SERIALIZED_LENGTH = 600_000;
/** Fits even when JSON escapes every code unit as six. */
const SAFE_TEXT_LENGTH = 90_000;

export function exceedsRecordLimit(contentSet: ContentSet): boolean {
  const texts = [...getTexts(contentSet), contentSet.pendingAnswerText ?? ''];
  // This runs on every keystroke, so ordinary posts skip the serialization.
  return (
    sumBy(texts, 'length') > SAFE_TEXT_LENGTH &&
    JSON.stringify(contentSet).length > MAX_SERIALIZED_LENGTH
  );
}

/** Returns undefined when text is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns undefined when rawValue does not match schema. */
export function parseRecord<Value>(
  rawValue: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  return schema.safeParse(parseJson(rawValue)).data;
}

export function serializeRecords(records: Partial<Dataset>): Entries {
  const entries: Entries = {};
  for (const name of SINGLETON_NAMES) {
    if (records[name] !== undefined) {
      entries[name] = JSON.stringify(records[name]);
    }
  }
  for (const topic of records.topics ?? []) {
    entries[getTopicKey(topic.id)] = JSON.stringify(topic);
  }
  for (const contentSet of records.contentSets ?? []) {
    entries[getContentSetKey(contentSet.topicId)] = JSON.stringify(contentSet);
  }
  for (const {id, rawValue} of records.recoveredValues ?? []) {
    entries[RECOVERY_PREFIX + id] = rawValue;
  }
  return entries;
}

export function prefixEntries(datasetId: string, entries: Entries): Entries {
  return mapKeys(entries, (_value, key) => getStorageKey(datasetId, key));
}
