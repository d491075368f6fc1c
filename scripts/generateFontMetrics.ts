import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import {FONT_FAMILIES} from '../styles/tokens';
import {resolvePath} from './support/projectFiles';

type FontWeight = keyof typeof FONT_FAMILIES;

/** Consecutive code points that have the same advance widths. */
interface WidthRange {
  firstCodePoint: number;
  lastCodePoint: number;
  advanceWidths: Record<FontWeight, number>;
}

const OUTPUT_PATH = resolvePath('lib/domain/cards/fontMetrics.json');

function openFont(fontFamily: string): Font {
  const fontPath = resolvePath(`assets/fonts/${fontFamily}.otf`);
  const font = create(readFileSync(fontPath));
  if ('fonts' in font) {
    throw new Error(`Expected a single font in ${fontPath}, not a collection`);
  }
  return font;
}

function collectWidthRanges(fonts: Record<FontWeight, Font>): WidthRange[] {
  // Phones may draw these code points with the wider system emoji font.
  const codePoints = fonts.regular.characterSet
    .filter(
      codePoint =>
        !/\p{Emoji_Presentation}/u.test(String.fromCodePoint(codePoint)),
    )
    .filter(codePoint => fonts.regular.hasGlyphForCodePoint(codePoint))
    .sort((left, right) => left - right);

  const ranges: WidthRange[] = [];
  for (const codePoint of codePoints) {
    const advanceWidths = mapValues(
      fonts,
      font => font.glyphForCodePoint(codePoint).advanceWidth,
    );
    const lastRange = ranges.at(-1);
    if (
      lastRange?.lastCodePoint === codePoint - 1 &&
      isEqual(lastRange.advanceWidths, advanceWidths)
    ) {
      lastRange.lastCodePoint = codePoint;
    } else {
      ranges.push({
        firstCodePoint: codePoint,
        lastCodePoint: codePoint,
        advanceWidths,
      });
    }
  }
  return ranges;
}

function generateFontMetrics(): void {
  const fonts = mapValues(FONT_FAMILIES, openFont);
  const ranges = collectWidthRanges(fonts);
  const fontMetrics = {
    unitsPerEm: fonts.regular.unitsPerEm,
    firstCodePoints: ranges.map(range => range.firstCodePoint),
    lastCodePoints: ranges.map(range => range.lastCodePoint),
    advanceWidths: {
      regular: ranges.map(range => range.advanceWidths.regular),
      semiBold: ranges.map(range => range.advanceWidths.semiBold),
      bold: ranges.map(range => range.advanceWidths.bold),
    },
  };
  writeFileSync(OUTPUT_PATH, JSON.stringify(fontMetrics));
  execFileSync('npx', ['prettier', '--write', OUTPUT_PATH]);
  console.log(`Wrote ${ranges.length} code point ranges to ${OUTPUT_PATH}`);
}

generateFontMetrics();
