import sumBy from 'lodash/sumBy';
import {CONTENT_WIDTH, type MetricRange, type TextMetrics} from './cardMetrics';
import type {MeasuredText} from './measureText';
import {
  breaksInsideWord,
  coversText,
  wrapText,
  type LineRange,
} from './wrapText';

export interface TextSource {
  role: 'title' | 'body' | 'endingBlock';
  text: MeasuredText;
  metrics: TextMetrics;
}

export interface FittedText extends TextSource {
  fontSize: number;
  lineHeight: number;
  gapBefore: number;
  horizontalPadding: number;
  verticalPadding: number;
  maxLineWidthEm: number;
  lines: LineRange[];
}

/** Each ratio runs from 0 (MetricRange.max) to 1 (MetricRange.min). */
interface ShrinkStep {
  fontRatio: number;
  spacingRatio: number;
}

/** Leaves room for kerning and for rounding in the platform's text engine. */
const USABLE_WIDTH_RATIO = 0.98;
const TITLE_FONT_SIZE_STEP = 4;
/** Height kept free while the fonts can still shrink, so text does not crowd the footer. */
const PREFERRED_FREE_HEIGHT = 80;

const LAST_SHRINK_STEP: ShrinkStep = {fontRatio: 1, spacingRatio: 1};
const SHRINK_STEPS: ShrinkStep[] = [
  ...[0, 1, 2, 3, 4, 5, 6].map(stepIndex => ({
    fontRatio: stepIndex / 6,
    spacingRatio: 0,
  })),
  ...[0.25, 0.5, 0.75].map(spacingRatio => ({fontRatio: 1, spacingRatio})),
  LAST_SHRINK_STEP,
];

export function getMaxLineWidthEm(boxWidth: number, fontSize: number): number {
  return (boxWidth * USABLE_WIDTH_RATIO) / fontSize;
}

/** Returns the largest size at which title fits lineCount lines with whole words, or else the minimum. */
export function findTitleFontSize(
  title: MeasuredText,
  {max, min}: MetricRange,
  lineCount: number,
): number {
  for (let fontSize = max; fontSize > min; fontSize -= TITLE_FONT_SIZE_STEP) {
    const maxWidth = getMaxLineWidthEm(CONTENT_WIDTH, fontSize);
    const lines = wrapText(title, maxWidth, lineCount);
    if (coversText(title, lines) && !breaksInsideWord(title, lines)) {
      return fontSize;
    }
  }
  return min;
}

export function getBlockHeight(block: FittedText): number {
  return block.lines.length * block.lineHeight + 2 * block.verticalPadding;
}

export function getTotalHeight(blocks: FittedText[]): number {
  return sumBy(blocks, block => block.gapBefore + getBlockHeight(block));
}

function interpolateRange({max, min}: MetricRange, ratio: number): number {
  return max + (min - max) * ratio;
}

function wrapSources(
  sources: TextSource[],
  {fontRatio, spacingRatio}: ShrinkStep,
  maxHeight: number,
): FittedText[] {
  const getSpacing = (range: MetricRange): number =>
    Math.round(interpolateRange(range, spacingRatio));

  return sources.map((source, sourceIndex) => {
    const {metrics, text} = source;
    const fontSize = Math.round(interpolateRange(metrics.fontSize, fontRatio));
    const lineHeight = Math.round(
      fontSize * interpolateRange(metrics.lineHeightRatio, spacingRatio),
    );
    const horizontalPadding = getSpacing(metrics.horizontalPadding);
    const maxLineWidthEm = getMaxLineWidthEm(
      CONTENT_WIDTH - 2 * horizontalPadding,
      fontSize,
    );
    return {
      ...source,
      fontSize,
      lineHeight,
      gapBefore: sourceIndex === 0 ? 0 : getSpacing(metrics.gapBefore),
      horizontalPadding,
      verticalPadding: getSpacing(metrics.verticalPadding),
      maxLineWidthEm,
      lines: wrapText(text, maxLineWidthEm, Math.floor(maxHeight / lineHeight)),
    };
  });
}

/** Removes lines from the tallest block first, so that one long text does not displace a short one. */
function removeOverflowingLines(
  blocks: FittedText[],
  maxHeight: number,
): FittedText[] {
  while (getTotalHeight(blocks) > maxHeight) {
    const tallestBlock = blocks.reduce((tallest, block) =>
      getBlockHeight(block) > getBlockHeight(tallest) ? block : tallest,
    );
    tallestBlock.lines.pop();
  }
  return blocks;
}

/** Shrinks the fonts, then the spacing, and only then drops lines. */
export function fitCardText(
  sources: TextSource[],
  maxHeight: number,
): FittedText[] {
  for (const step of SHRINK_STEPS) {
    const blocks = wrapSources(sources, step, maxHeight);
    const freeHeight = step.fontRatio < 1 ? PREFERRED_FREE_HEIGHT : 0;
    if (
      getTotalHeight(blocks) + freeHeight <= maxHeight &&
      blocks.every(block => coversText(block.text, block.lines))
    ) {
      return blocks;
    }
  }
  return removeOverflowingLines(
    wrapSources(sources, LAST_SHRINK_STEP, maxHeight),
    maxHeight,
  );
}
