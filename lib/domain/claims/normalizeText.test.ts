import {normalizeText} from './normalizeText';

describe('normalizeText', () => {
  test('composes every Hangul syllable as NFC does', () => {
    const syllables = Array.from({length: 11_172}, (_, index) =>
      String.fromCharCode(0xac00 + index),
    ).join('');

    expect(normalizeText(syllables.normalize('NFD')).text).toBe(syllables);
  });

  test('folds case, width and apostrophes', () => {
    expect(normalizeText('ＷＥ’RE　＃１').text).toBe("we're #1");
  });

  test('maps each character to its source range', () => {
    expect(normalizeText('*a  한'.normalize('NFD'))).toEqual({
      text: 'a 한',
      sourceStartIndexes: [1, 2, 4],
      sourceEndIndexes: [2, 3, 7],
    });
  });
});
