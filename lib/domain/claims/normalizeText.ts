export type NormalizedText = {
  text: string;
  /** For each character of `text`, its range in the source text. */
  sourceStartIndexes: number[];
  sourceEndIndexes: number[];
};

const SYLLABLE_BASE = 0xac00;
const LEADING_JAMO_BASE = 0x1100;
const VOWEL_JAMO_BASE = 0x1161;
const TRAILING_JAMO_BASE = 0x11a7;
const LEADING_JAMO_COUNT = 19;
const VOWEL_JAMO_COUNT = 21;
const TRAILING_JAMO_COUNT = 28;
const SYLLABLE_COUNT =
  LEADING_JAMO_COUNT * VOWEL_JAMO_COUNT * TRAILING_JAMO_COUNT;
const FULL_WIDTH_OFFSET = 0xfee0;

const REPLACEMENTS: Record<string, string> = {
  '\t': ' ',
  '\u00a0': ' ',
  '\u2002': ' ',
  '\u2003': ' ',
  '\u2009': ' ',
  '\u202f': ' ',
  '\u3000': ' ',
  '\r': '\n',
  '\u2028': '\n',
  '\u2029': '\n',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '\u2010': '-',
  '\u2011': '-',
  '\u2013': '-',
  é: 'e',
  É: 'e',
  '*': '',
  '\u00ad': '',
  '\u0301': '',
  '\u200b': '',
  '\u200c': '',
  '\u200d': '',
  '\u2060': '',
  '\ufeff': '',
};

function isInRange(code: number, base: number, count: number): boolean {
  return code >= base && code < base + count;
}

function foldCharacter(character: string): string {
  // Most characters end here, which skips the slower table lookup.
  if (
    (character >= '가' && character <= '힣') ||
    (character >= 'a' && character <= 'z')
  ) {
    return character;
  }
  if (character >= '！' && character <= '～') {
    return foldCharacter(
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
  }
  if (character >= 'A' && character <= 'Z') {
    return character.toLowerCase();
  }
  return REPLACEMENTS[character] ?? character;
}

function composeHangul(previous: string, jamo: string): string | null {
  const previousCode = previous.charCodeAt(0);
  const jamoCode = jamo.charCodeAt(0);
  if (
    isInRange(previousCode, LEADING_JAMO_BASE, LEADING_JAMO_COUNT) &&
    isInRange(jamoCode, VOWEL_JAMO_BASE, VOWEL_JAMO_COUNT)
  ) {
    const syllableIndex =
      (previousCode - LEADING_JAMO_BASE) * VOWEL_JAMO_COUNT +
      (jamoCode - VOWEL_JAMO_BASE);
    return String.fromCharCode(
      SYLLABLE_BASE + syllableIndex * TRAILING_JAMO_COUNT,
    );
  }
  if (
    isInRange(previousCode, SYLLABLE_BASE, SYLLABLE_COUNT) &&
    (previousCode - SYLLABLE_BASE) % TRAILING_JAMO_COUNT === 0 &&
    isInRange(jamoCode, TRAILING_JAMO_BASE + 1, TRAILING_JAMO_COUNT - 1)
  ) {
    return String.fromCharCode(previousCode + jamoCode - TRAILING_JAMO_BASE);
  }
  return null;
}

/**
 * Folds case, width, punctuation and spaces, and composes Hangul.
 * `String.normalize` is not used because it reports no index mapping.
 */
export function normalizeText(sourceText: string): NormalizedText {
  const characters: string[] = [];
  const sourceStartIndexes: number[] = [];
  const sourceEndIndexes: number[] = [];
  let previous = '';

  for (let index = 0; index < sourceText.length; index++) {
    const character = foldCharacter(sourceText.charAt(index));
    if (character === '' || (character === ' ' && previous === ' ')) {
      continue;
    }
    const isJamo = character >= '\u1100' && character <= '\u11ff';
    const syllable = isJamo ? composeHangul(previous, character) : null;
    if (syllable === null) {
      characters.push(character);
      sourceStartIndexes.push(index);
      sourceEndIndexes.push(index + 1);
    } else {
      characters[characters.length - 1] = syllable;
      sourceEndIndexes[characters.length - 1] = index + 1;
    }
    previous = syllable ?? character;
  }

  return {text: characters.join(''), sourceStartIndexes, sourceEndIndexes};
}
