import {countThreadCharacters} from './threadLength';

test.each([
  ['Latin letters as one each', 'Hi there', 8],
  ['Hangul syllables as one each', '안녕하세요', 5],
  ['decomposed Hangul as composed', '안녕'.normalize('NFD'), 2],
  ['an emoji as its UTF-8 bytes', '😀', 4],
  ['a joined emoji as all its bytes', '👨‍👩‍👧', 18],
  ['a keycap as its bytes', '1️⃣', 7],
  ['a text symbol as one', '©', 1],
  ['a lone surrogate as one', '\ud83d', 1],
])('counts %s', (_name, text, expectedCount) => {
  expect(countThreadCharacters(text)).toBe(expectedCount);
});
