import sumBy from 'lodash/sumBy';
import toArray from 'lodash/toArray';
import {countUtf8Bytes} from './countUtf8Bytes';

const EMOJI_PATTERN = /[\p{Emoji_Presentation}\uFE0F]/u;

/** Counts as Threads does: code points, except UTF-8 bytes for emoji. */
export function countThreadCharacters(text: string): number {
  return sumBy(toArray(text.normalize('NFC').trim()), grapheme =>
    EMOJI_PATTERN.test(grapheme)
      ? countUtf8Bytes(grapheme)
      : [...grapheme].length,
  );
}
