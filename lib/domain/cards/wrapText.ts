import {getGraphemeWidth, type MeasuredText} from './measureText';

// All widths in this module are in em.

/** Indexes into MeasuredText.graphemes; endIndex is exclusive. */
export interface LineRange {
  startIndex: number;
  endIndex: number;
}

const ELLIPSIS = '…';
const BALANCE_PRECISION_EM = 0.05;

function isWhitespace(grapheme: string | undefined): boolean {
  return grapheme === ' ' || grapheme === '\n';
}

function findLineEnd(
  {graphemes, widths}: MeasuredText,
  startIndex: number,
  maxWidth: number,
): number {
  let lineWidth = 0;
  let lastSpaceIndex: number | null = null;
  for (let index = startIndex; index < graphemes.length; index++) {
    if (graphemes[index] === '\n') {
      return index;
    }
    if (graphemes[index] === ' ') {
      lastSpaceIndex = index;
    }
    lineWidth += widths[index] ?? 0;
    if (lineWidth > maxWidth) {
      return lastSpaceIndex ?? index;
    }
  }
  return graphemes.length;
}

/**
 * Breaks lines between words, and inside a word only when it is wider than
 * maxWidth. Stops after maxLineCount lines, or at a grapheme wider than maxWidth.
 */
export function wrapText(
  text: MeasuredText,
  maxWidth: number,
  maxLineCount: number,
): LineRange[] {
  const lines: LineRange[] = [];
  let startIndex = 0;
  while (startIndex < text.graphemes.length && lines.length < maxLineCount) {
    const endIndex = findLineEnd(text, startIndex, maxWidth);
    lines.push({startIndex, endIndex});
    if (isWhitespace(text.graphemes[endIndex])) {
      startIndex = endIndex + 1;
    } else if (endIndex > startIndex) {
      startIndex = endIndex;
    } else {
      break;
    }
  }
  return lines;
}

export function coversText(text: MeasuredText, lines: LineRange[]): boolean {
  const endIndex = lines[lines.length - 1]?.endIndex ?? 0;
  return !text.isClipped && endIndex === text.graphemes.length;
}

export function breaksInsideWord(
  text: MeasuredText,
  lines: LineRange[],
): boolean {
  return lines.some(
    ({endIndex}) =>
      endIndex < text.graphemes.length &&
      !isWhitespace(text.graphemes[endIndex]),
  );
}

function getWordWidths({graphemes, widths}: MeasuredText): number[] {
  const wordWidths: number[] = [];
  let wordWidth = 0;
  graphemes.forEach((grapheme, index) => {
    if (isWhitespace(grapheme)) {
      wordWidths.push(wordWidth);
      wordWidth = 0;
    } else {
      wordWidth += widths[index] ?? 0;
    }
  });
  return [...wordWidths, wordWidth];
}

/** Wraps text, which fits lineCount lines of maxWidth, at the narrowest width that needs no more lines. */
export function wrapTextBalanced(
  text: MeasuredText,
  maxWidth: number,
  lineCount: number,
): LineRange[] {
  // Any narrower width would break a word that fits on a line.
  let lowerWidth = Math.max(
    0,
    ...getWordWidths(text).filter(wordWidth => wordWidth <= maxWidth),
  );
  let upperWidth = maxWidth;
  while (upperWidth - lowerWidth > BALANCE_PRECISION_EM) {
    const middleWidth = (lowerWidth + upperWidth) / 2;
    if (coversText(text, wrapText(text, middleWidth, lineCount))) {
      upperWidth = middleWidth;
    } else {
      lowerWidth = middleWidth;
    }
  }
  return wrapText(text, upperWidth, lineCount);
}

function getLineText(text: MeasuredText, line: LineRange): string {
  return text.graphemes.slice(line.startIndex, line.endIndex).join('');
}

function ellipsizeLine(
  text: MeasuredText,
  startIndex: number,
  maxWidth: number,
): string {
  let lineWidth = getGraphemeWidth(ELLIPSIS, text.fontWeight);
  let endIndex = startIndex;
  for (; endIndex < text.graphemes.length; endIndex++) {
    lineWidth += text.widths[endIndex] ?? 0;
    if (lineWidth > maxWidth || text.graphemes[endIndex] === '\n') {
      break;
    }
  }
  return getLineText(text, {startIndex, endIndex}).trimEnd() + ELLIPSIS;
}

/** Returns the text of each line. The last ends in an ellipsis when text continues after it. */
export function formatLines(
  text: MeasuredText,
  lines: LineRange[],
  maxWidth: number,
): string[] {
  const isComplete = coversText(text, lines);
  return lines.map((line, lineIndex) =>
    isComplete || lineIndex < lines.length - 1
      ? getLineText(text, line)
      : ellipsizeLine(text, line.startIndex, maxWidth),
  );
}
