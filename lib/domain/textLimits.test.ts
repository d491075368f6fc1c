import {
  countCharacters,
  exceedsInputLimit,
  MAX_INPUT_LENGTH,
} from './textLimits';

test.each([
  ['a joined emoji', '👨‍👩‍👧'],
  ['a decomposed syllable', '똠'.normalize('NFD')],
  ['a letter between spaces', '  a\n'],
])('counts %s as one character', (_name, text) => {
  expect(countCharacters(text)).toBe(1);
});

test('accepts input at the limit even when it has more code units', () => {
  expect(exceedsInputLimit('😀'.repeat(MAX_INPUT_LENGTH))).toBe(false);
});

test('refuses input one character over the limit', () => {
  expect(exceedsInputLimit('가'.repeat(MAX_INPUT_LENGTH + 1))).toBe(true);
});
