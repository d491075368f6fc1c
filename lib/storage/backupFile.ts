import {z} from 'zod';
import {countUtf8Bytes} from '../domain/countUtf8Bytes';
import {
  datasetSchema,
  FORMAT_VERSION,
  hasNewerFormatVersion,
  type Dataset,
} from './dataset';
import {parseJson} from './serialization';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const APPLICATION_ID = 'app.harupost';
const HEADER_SEARCH_LENGTH = 400;
/** What a UTF-8 decoder yields for a byte of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const headerSchema = z.object({applicationId: z.literal(APPLICATION_ID)});

const backupSchema = headerSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  data: datasetSchema.refine(hasConsistentIds),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupError =
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'wrongEncoding'
  | 'newerFormat'
  | 'invalidData';

export type ParsedBackup = {backup: Backup} | {error: BackupError};

export function serializeBackup(data: Dataset, createdAt: string): string {
  const backup: Backup = {
    applicationId: APPLICATION_ID,
    formatVersion: FORMAT_VERSION,
    createdAt,
    data,
  };
  // Escaped, so that a literal one always means a file in another encoding.
  return JSON.stringify(backup).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

export function exceedsBackupLimit(fileText: string): boolean {
  // One UTF-16 code unit takes at most three bytes, so most files need no count.
  return (
    fileText.length * 3 > MAX_BACKUP_BYTE_COUNT &&
    countUtf8Bytes(fileText) > MAX_BACKUP_BYTE_COUNT
  );
}

export function parseBackup(fileText: string): ParsedBackup {
  // trim() also removes a byte order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) {
    return {error: classifyInvalidJson(text)};
  }
  if (!headerSchema.safeParse(json).success) {
    return {error: 'foreign'};
  }
  if (hasNewerFormatVersion(json)) {
    return {error: 'newerFormat'};
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return {error: 'wrongEncoding'};
  }
  const result = backupSchema.safeParse(json);
  return result.success ? {backup: result.data} : {error: 'invalidData'};
}

function classifyInvalidJson(text: string): BackupError {
  if (text === '') {
    return 'empty';
  }
  const header = text.slice(0, HEADER_SEARCH_LENGTH);
  if (header.includes(APPLICATION_ID)) {
    return 'truncated';
  }
  // UTF-16 pads each ASCII character with a zero byte.
  return header.replaceAll('\0', '').includes(APPLICATION_ID)
    ? 'wrongEncoding'
    : 'foreign';
}

/** Ids are unique, and each content set has its own topic. */
function hasConsistentIds({blocks, topics, contentSets}: Dataset): boolean {
  const blockIds = new Set(blocks.map(block => block.id));
  const topicIds = new Set(topics.map(topic => topic.id));
  const contentTopicIds = new Set(
    contentSets.map(contentSet => contentSet.topicId),
  );
  return (
    blockIds.size === blocks.length &&
    topicIds.size === topics.length &&
    contentTopicIds.size === contentSets.length &&
    contentSets.every(contentSet => topicIds.has(contentSet.topicId))
  );
}
