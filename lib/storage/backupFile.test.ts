import {
  createBackup,
  createContentSet,
  createReadyTopic,
  PROFILE,
} from '../../test/support/records';
import {
  exceedsBackupLimit,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  serializeBackup,
} from './backupFile';
import {FORMAT_VERSION, type Dataset} from './dataset';

const topic = createReadyTopic('봄맞이 할인 🌸');
const contentSet = createContentSet(topic);
const backup = createBackup({topics: [topic], contentSets: [contentSet]});
const fileText = serializeBackup(backup.data, backup.createdAt);
const indentedText = JSON.stringify(backup, null, '\t');

function serializeWith(changes: Partial<Dataset>) {
  return serializeBackup({...backup.data, ...changes}, backup.createdAt);
}

test.each([
  ['as written', fileText],
  ['with a byte order mark', `\uFEFF${fileText}`],
  ['with other indentation', indentedText],
  ['with CRLF line ends', `${indentedText}\n`.replaceAll('\n', '\r\n')],
])('reads a backup %s', (_description, text) => {
  expect(parseBackup(text)).toEqual({backup});
});

test('keeps a replacement character that the user pasted', () => {
  const profile = {...PROFILE, intro: 'Caf\uFFFD'};

  expect(parseBackup(serializeWith({profile}))).toMatchObject({
    backup: {data: {profile}},
  });
});

test.each([
  ['a blank file', ' \n', 'empty'],
  ['plain text', 'Shopping list', 'foreign'],
  ['an image', '\uFFFDPNG\r\n\x1a\n\0\0\0', 'foreign'],
  ['the JSON of another app', '{"topics": []}', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['a file without its end', fileText.slice(0, -1), 'truncated'],
  [
    'a file cut inside a character',
    `${fileText.slice(0, fileText.indexOf('봄'))}\uFFFD`,
    'truncated',
  ],
  [
    'a UTF-16 LE file',
    Buffer.from(`\uFEFF${fileText}`, 'utf16le').toString(),
    'wrongEncoding',
  ],
  [
    'a UTF-16 BE file',
    Buffer.from(`\uFEFF${fileText}`, 'utf16le').swap16().toString(),
    'wrongEncoding',
  ],
  // 0xBA 0xBD is "봄" in CP949, the "ANSI" encoding of Korean Windows.
  [
    'a CP949 file',
    fileText.replace('봄', Buffer.from([0xba, 0xbd]).toString()),
    'wrongEncoding',
  ],
  [
    'a newer format',
    JSON.stringify({...backup, formatVersion: FORMAT_VERSION + 1, data: 1}),
    'newerFormat',
  ],
  ['a missing collection', serializeWith({blocks: undefined}), 'invalidData'],
  ['a duplicate topic', serializeWith({topics: [topic, topic]}), 'invalidData'],
  [
    'a content set without its topic',
    serializeWith({topics: []}),
    'invalidData',
  ],
  [
    'two content sets of one topic',
    serializeWith({contentSets: [contentSet, createContentSet(topic)]}),
    'invalidData',
  ],
  [
    'an id with the key separator',
    serializeWith({topics: [topic, {...topic, id: 'a/b'}]}),
    'invalidData',
  ],
])('names the cause for %s', (_description, text, error) => {
  expect(parseBackup(text)).toEqual({error});
});

test('measures the size limit in UTF-8 bytes', () => {
  const text = '가'.repeat(Math.floor(MAX_BACKUP_BYTE_COUNT / 3));

  expect(exceedsBackupLimit(text)).toBe(false);
  expect(exceedsBackupLimit(`${text}가`)).toBe(true);
});
