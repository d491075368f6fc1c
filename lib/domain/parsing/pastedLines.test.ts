import {splitPastedLines} from './pastedLines';

test.each(['\n', '\r\n', '\r', '\u2028', '\u2029', '<br>', '<br />'])(
  'splits lines at %j',
  lineBreak => {
    expect(splitPastedLines(`a${lineBreak}b`)).toEqual(['a', 'b']);
  },
);

test('replaces no-break spaces with spaces', () => {
  expect(splitPastedLines('a\u00A0b\u202Fc&nbsp;d')).toEqual(['a b c d']);
});

test('removes invisible characters', () => {
  expect(splitPastedLines('\uFEFFa\u200Bb\u200Ec\uFFFC')).toEqual(['abc']);
});

test('keeps the joiners of an emoji', () => {
  expect(splitPastedLines('👨‍👩‍👧')).toEqual(['👨‍👩‍👧']);
});

test('composes decomposed Hangul', () => {
  expect(splitPastedLines('할인'.normalize('NFD'))).toEqual(['할인']);
});
