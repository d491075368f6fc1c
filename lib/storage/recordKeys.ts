// A record key identifies a record inside a dataset. Its storage key is
// "<datasetId>/<record key>".

export const TOPIC_PREFIX = 'topic/';
export const CONTENT_SET_PREFIX = 'contentSet/';
export const RECOVERY_PREFIX = 'recovery/';
/** Written with the pointer, so a corrupt pointer can be rebuilt from it. */
export const COMMIT_MARKER_KEY = 'committed';

export function getTopicKey(topicId: string): string {
  return TOPIC_PREFIX + topicId;
}

export function getContentSetKey(topicId: string): string {
  return CONTENT_SET_PREFIX + topicId;
}

export function getStorageKey(datasetId: string, recordKey: string): string {
  return `${datasetId}/${recordKey}`;
}

/** Returns the remainder of each key that starts with prefix. */
export function getKeySuffixes(keys: string[], prefix: string): string[] {
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
