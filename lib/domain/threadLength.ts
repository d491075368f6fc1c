import sumBy from 'lodash/sumBy';
import toArray from 'lodash/toArray';

const EMOJI_PATTERN = /[\p{Emoji_Presentation}\uFE0F]/u;

/** Counts as Threads does: code points, except UTF-8 bytes for emoji. */
export function countThreadCharacters(text: string): number {
  return sumBy(toArray(text.normalize('NFC').trim()), grapheme => {
    const codePoints = [...grapheme];
    return EMOJI_PATTERN.test(grapheme)
      ? sumBy(codePoints, countUtf8Bytes)
      : codePoints.length;
  });
}

function countUtf8Bytes(codePoint: string): number {
  if (codePoint.length === 2) {
    return 4;
  }
  if (codePoint >= '\u0800') {
    return 3;
  }
  return codePoint >= '\u0080' ? 2 : 1;
}
