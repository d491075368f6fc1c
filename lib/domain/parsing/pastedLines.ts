const LINE_BREAK = /\r\n|[\r\n\v\f\u0085\u2028\u2029]|<br ?\/?>/i;
// U+200C and U+200D are absent because emoji and some scripts need them.
const INVISIBLE_CHARACTERS =
  /[\0\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFC]/g;
const NO_BREAK_SPACES = /[\u00A0\u2007\u202F]|&nbsp;|&#x20;/g;

/** Splits clipboard text into trimmed NFC lines without invisible characters. */
export function splitPastedLines(pastedText: string): string[] {
  return pastedText
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NO_BREAK_SPACES, ' ')
    .normalize('NFC')
    .split(LINE_BREAK)
    .map(line => line.trim());
}
