// All lengths are pixels of the exported image.

export type CardVariant = 'cover' | 'inner' | 'closing';

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A value that shrinks from max to min as the text needs more room. */
export interface MetricRange {
  max: number;
  min: number;
}

export interface TextMetrics {
  fontSize: MetricRange;
  lineHeightRatio: MetricRange;
  /** Distance from the preceding text block. */
  gapBefore: MetricRange;
  horizontalPadding: MetricRange;
  verticalPadding: MetricRange;
}

interface VariantMetrics {
  title: TextMetrics;
  /** The title shrinks before it takes more lines than this. */
  preferredTitleLineCount: number;
  body: TextMetrics;
  /** Height of the accent bar or page number, with the gap below it. */
  headerHeight: number;
  /** Bounding box of the decorative circle, which the card's edges clip. */
  shape: Rectangle;
}

export const CARD_SIZE_PIXELS = 1080;
/** Instagram's profile grid crops 135 pixels from each side. */
export const HORIZONTAL_MARGIN = 160;
export const VERTICAL_MARGIN = 120;
export const CONTENT_WIDTH = CARD_SIZE_PIXELS - 2 * HORIZONTAL_MARGIN;

export const ACCENT_BAR = {width: 96, height: 14} as const;
export const PAGE_NUMBER = {fontSize: 64, lineHeight: 80} as const;
export const FOOTER = {
  fontSize: 32,
  lineHeight: 44,
  minGapBefore: 16,
  columnGap: 32,
} as const;

const ZERO: MetricRange = {max: 0, min: 0};

function createTitleMetrics(fontSize: MetricRange): TextMetrics {
  return {
    fontSize,
    lineHeightRatio: {max: 1.26, min: 1.15},
    gapBefore: ZERO,
    horizontalPadding: ZERO,
    verticalPadding: ZERO,
  };
}

function createBodyMetrics(maxGapBefore: number): TextMetrics {
  return {
    fontSize: {max: 44, min: 32},
    lineHeightRatio: {max: 1.55, min: 1.25},
    gapBefore: {max: maxGapBefore, min: 16},
    horizontalPadding: ZERO,
    verticalPadding: ZERO,
  };
}

export const ENDING_BLOCK_METRICS: TextMetrics = {
  fontSize: {max: 36, min: 26},
  lineHeightRatio: {max: 1.5, min: 1.25},
  gapBefore: {max: 46, min: 20},
  horizontalPadding: {max: 40, min: 28},
  verticalPadding: {max: 34, min: 20},
};

export const VARIANT_METRICS: Record<CardVariant, VariantMetrics> = {
  cover: {
    title: createTitleMetrics({max: 96, min: 64}),
    preferredTitleLineCount: 3,
    body: createBodyMetrics(26),
    headerHeight: ACCENT_BAR.height + 44,
    shape: {x: 580, y: -330, width: 760, height: 760},
  },
  inner: {
    title: createTitleMetrics({max: 76, min: 52}),
    preferredTitleLineCount: 2,
    body: createBodyMetrics(36),
    headerHeight: PAGE_NUMBER.lineHeight + 22,
    shape: {x: 830, y: -170, width: 420, height: 420},
  },
  closing: {
    title: createTitleMetrics({max: 80, min: 52}),
    preferredTitleLineCount: 2,
    body: createBodyMetrics(28),
    headerHeight: 0,
    shape: {x: -260, y: -300, width: 620, height: 620},
  },
};
