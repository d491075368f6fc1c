import {PROFILE} from '../../test/support/records';
import {
  blockFormSchema,
  parseApiKey,
  parseTopicCount,
  profileFormSchema,
  topicFormSchema,
} from './formSchemas';

test.each([
  [19, false],
  [20, true],
  [1000, true],
  [1001, false],
])('an introduction of %i characters is valid: %s', (length, expected) => {
  expect(
    profileFormSchema.safeParse({...PROFILE, intro: '가'.repeat(length)})
      .success,
  ).toBe(expected);
});

test('an industry of only spaces is invalid', () => {
  expect(
    profileFormSchema.safeParse({...PROFILE, industry: '  '}).success,
  ).toBe(false);
});

test.each([
  [0, false],
  [1, true],
  [300, true],
  [301, false],
])('a block of %i characters is valid: %s', (length, expected) => {
  const block = {
    text: '가'.repeat(length),
    position: 'intro',
    frequency: 'every',
  };

  expect(blockFormSchema.safeParse(block).success).toBe(expected);
});

test.each([
  [1, false],
  [2, true],
  [80, true],
  [81, false],
])('a title of %i characters is valid: %s', (length, expected) => {
  expect(topicFormSchema.safeParse({title: '가'.repeat(length)}).success).toBe(
    expected,
  );
});

test('a pasted title becomes one trimmed line of composed text', () => {
  expect(
    topicFormSchema.parse({title: ' 봄맞이\r\n  할인 '.normalize('NFD')}),
  ).toEqual({title: '봄맞이 할인'});
});

test.each([
  ['1', 1],
  [' 100 ', 100],
  ['３０', 30],
  ['101', null],
  ['0', null],
  ['', null],
  ['2.5', null],
  ['1e1', null],
  ['ten', null],
])('parses the topic count "%s" as %s', (text, expected) => {
  expect(parseTopicCount(text)).toBe(expected);
});

test.each([
  [' AQ.key-1\n', 'AQ.key-1'],
  ['\u200b“AQ.key-1”', 'AQ.key-1'],
  ['two words', null],
  ['키', null],
  ['', null],
])('parses the API key %j as %s', (text, expected) => {
  expect(parseApiKey(text)).toBe(expected);
});
