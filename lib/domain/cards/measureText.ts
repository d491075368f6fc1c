import sortedLastIndex from 'lodash/sortedLastIndex';
import toArray from 'lodash/toArray';
// Written by `npm run generate:font-metrics`.
import fontMetrics from './fontMetrics.json';

export type FontWeight = keyof typeof fontMetrics.advanceWidths;

export interface MeasuredText {
  /** Whitespace occurs only as the separate graphemes ' ' and '\n'. */
  graphemes: string[];
  /** Advance width of each grapheme, in em. */
  widths: number[];
  fontWeight: FontWeight;
  /** True when the source exceeded MAX_MEASURED_LENGTH and its end was dropped. */
  isClipped: boolean;
}

/** Exceeds the width of the system emoji and CJK fonts of both platforms. */
const FALLBACK_WIDTH_EM = 1.35;
/** More UTF-16 code units than a card can show. Bounds the cost of a layout. */
const MAX_MEASURED_LENGTH = 3000;
const EMOJI_VARIATION_SELECTOR = '\ufe0f';
/** Zero-width joiner, variation selectors, keycap, skin tones and flag tags. */
const EMOJI_MODIFIERS =
  /\u200d|\ufe0e|\ufe0f|\u20e3|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/gu;

function getCodePointWidth(codePoint: number, fontWeight: FontWeight): number {
  const rangeIndex =
    sortedLastIndex(fontMetrics.firstCodePoints, codePoint) - 1;
  const lastCodePoint = fontMetrics.lastCodePoints[rangeIndex] ?? -1;
  const advanceWidth = fontMetrics.advanceWidths[fontWeight][rangeIndex];
  return advanceWidth === undefined || codePoint > lastCodePoint
    ? FALLBACK_WIDTH_EM
    : advanceWidth / fontMetrics.unitsPerEm;
}

/** Returns the advance width in em. */
export function getGraphemeWidth(
  grapheme: string,
  fontWeight: FontWeight,
): number {
  if (grapheme.length === 1) {
    return getCodePointWidth(grapheme.charCodeAt(0), fontWeight);
  }
  // The parts are summed because an older phone draws an emoji sequence that
  // it does not know as separate glyphs.
  let width = 0;
  for (const character of grapheme.replace(EMOJI_MODIFIERS, '')) {
    width += getCodePointWidth(character.codePointAt(0) ?? 0, fontWeight);
  }
  return grapheme.includes(EMOJI_VARIATION_SELECTOR)
    ? Math.max(width, FALLBACK_WIDTH_EM)
    : width;
}

function normalizeWhitespace(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

/** Measures the NFC form of text, trimmed and with runs of spaces collapsed. */
export function measureText(
  text: string,
  fontWeight: FontWeight,
): MeasuredText {
  const trimmedText = text.trim();
  const isClipped = trimmedText.length > MAX_MEASURED_LENGTH;
  // Splitting at whitespace first keeps a joiner or a combining mark from
  // forming one grapheme with a line break.
  const graphemes = normalizeWhitespace(
    trimmedText.slice(0, MAX_MEASURED_LENGTH).normalize('NFC'),
  )
    .split(/([ \n])/)
    .flatMap(segment => (segment.length === 1 ? segment : toArray(segment)));
  if (isClipped && graphemes.length > 1) {
    // The slice may have ended inside the last grapheme.
    graphemes.pop();
  }
  const widthsByGrapheme = new Map<string, number>([['\n', 0]]);
  const widths = graphemes.map(grapheme => {
    let width = widthsByGrapheme.get(grapheme);
    if (width === undefined) {
      width = getGraphemeWidth(grapheme, fontWeight);
      widthsByGrapheme.set(grapheme, width);
    }
    return width;
  });
  return {graphemes, widths, fontWeight, isClipped};
}
