import sum from 'lodash/sum';
import {
  ACCENT_BAR,
  CARD_SIZE_PIXELS,
  CONTENT_WIDTH,
  ENDING_BLOCK_METRICS,
  FOOTER,
  HORIZONTAL_MARGIN,
  PAGE_NUMBER,
  VARIANT_METRICS,
  VERTICAL_MARGIN,
  type CardVariant,
  type Rectangle,
} from './cardMetrics';
import {
  findTitleFontSize,
  fitCardText,
  getBlockHeight,
  getMaxLineWidthEm,
  getTotalHeight,
  type FittedText,
  type TextSource,
} from './fitCardText';
import {measureText, type FontWeight} from './measureText';
import {coversText, formatLines, wrapText, wrapTextBalanced} from './wrapText';

export {CARD_SIZE_PIXELS};

export interface CardContent {
  variant: CardVariant;
  title: string;
  body: string;
  /** Drawn only on the closing variant. */
  endingBlockText: string;
  businessName: string;
  pageNumber: number;
  pageCount: number;
}

export type CardTextRole =
  | TextSource['role']
  | 'pageNumber'
  | 'businessName'
  | 'pageIndicator';

export interface CardTextBlock extends Rectangle {
  role: CardTextRole;
  lines: string[];
  fontWeight: FontWeight;
  fontSize: number;
  lineHeight: number;
}

/** Lengths are pixels of the exported image. */
export interface CardLayout {
  shape: Rectangle;
  accentBar: Rectangle | null;
  endingBox: Rectangle | null;
  /** Empty text has no block. */
  textBlocks: CardTextBlock[];
  /** True when the title, body or ending block is cut. */
  isTruncated: boolean;
}

const FOOTER_Y = CARD_SIZE_PIXELS - VERTICAL_MARGIN - FOOTER.lineHeight;
const CONTENT_HEIGHT = FOOTER_Y - FOOTER.minGapBefore - VERTICAL_MARGIN;

function createTextSources(content: CardContent): TextSource[] {
  const metrics = VARIANT_METRICS[content.variant];
  const title = measureText(content.title, 'bold');
  const titleFontSize = {
    ...metrics.title.fontSize,
    max: findTitleFontSize(
      title,
      metrics.title.fontSize,
      metrics.preferredTitleLineCount,
    ),
  };
  const sources: TextSource[] = [
    {
      role: 'title',
      text: title,
      metrics: {...metrics.title, fontSize: titleFontSize},
    },
    {
      role: 'body',
      text: measureText(content.body, 'regular'),
      metrics: metrics.body,
    },
  ];
  if (content.variant === 'closing') {
    sources.push({
      role: 'endingBlock',
      text: measureText(content.endingBlockText, 'semiBold'),
      metrics: ENDING_BLOCK_METRICS,
    });
  }
  return sources.filter(source => source.text.graphemes.length > 0);
}

function createContentBlock(block: FittedText, y: number): CardTextBlock {
  const {role, text, maxLineWidthEm} = block;
  const lines =
    role === 'title' && coversText(text, block.lines)
      ? wrapTextBalanced(text, maxLineWidthEm, block.lines.length)
      : block.lines;
  return {
    role,
    lines: formatLines(text, lines, maxLineWidthEm),
    fontWeight: text.fontWeight,
    fontSize: block.fontSize,
    lineHeight: block.lineHeight,
    x: HORIZONTAL_MARGIN + block.horizontalPadding,
    y: y + block.verticalPadding,
    width: CONTENT_WIDTH - 2 * block.horizontalPadding,
    height: lines.length * block.lineHeight,
  };
}

function createPageNumberBlock(pageNumber: number, y: number): CardTextBlock {
  return {
    role: 'pageNumber',
    lines: [String(pageNumber).padStart(2, '0')],
    fontWeight: 'bold',
    ...PAGE_NUMBER,
    x: HORIZONTAL_MARGIN,
    y,
    width: CONTENT_WIDTH,
    height: PAGE_NUMBER.lineHeight,
  };
}

function createFooterBlocks(content: CardContent): CardTextBlock[] {
  const {fontSize, lineHeight, columnGap} = FOOTER;
  const fontWeight: FontWeight = 'semiBold';
  const row = {
    fontWeight,
    fontSize,
    lineHeight,
    y: FOOTER_Y,
    height: lineHeight,
  };

  const indicatorText = `${content.pageNumber} / ${content.pageCount}`;
  const indicatorWidth = Math.ceil(
    sum(measureText(indicatorText, fontWeight).widths) * fontSize,
  );
  const name = measureText(
    content.businessName.replace(/\n/g, ' '),
    fontWeight,
  );
  const nameWidth = CONTENT_WIDTH - columnGap - indicatorWidth;
  const nameWidthEm = getMaxLineWidthEm(nameWidth, fontSize);

  const blocks: CardTextBlock[] = [
    {
      ...row,
      role: 'businessName',
      lines: formatLines(name, wrapText(name, nameWidthEm, 1), nameWidthEm),
      x: HORIZONTAL_MARGIN,
      width: nameWidth,
    },
    {
      ...row,
      role: 'pageIndicator',
      lines: [indicatorText],
      x: HORIZONTAL_MARGIN + CONTENT_WIDTH - indicatorWidth,
      width: indicatorWidth,
    },
  ];
  return blocks.filter(block => block.lines.length > 0);
}

export function computeCardLayout(content: CardContent): CardLayout {
  const {headerHeight, shape} = VARIANT_METRICS[content.variant];
  const maxTextHeight = CONTENT_HEIGHT - headerHeight;
  const fittedBlocks = fitCardText(createTextSources(content), maxTextHeight);
  const headerY =
    VERTICAL_MARGIN +
    Math.floor((maxTextHeight - getTotalHeight(fittedBlocks)) / 2);

  const textBlocks: CardTextBlock[] =
    content.variant === 'inner'
      ? [createPageNumberBlock(content.pageNumber, headerY)]
      : [];
  let endingBox: Rectangle | null = null;
  let y = headerY + headerHeight;
  for (const block of fittedBlocks) {
    const height = getBlockHeight(block);
    y += block.gapBefore;
    textBlocks.push(createContentBlock(block, y));
    if (block.role === 'endingBlock') {
      endingBox = {x: HORIZONTAL_MARGIN, y, width: CONTENT_WIDTH, height};
    }
    y += height;
  }

  return {
    shape,
    accentBar:
      content.variant === 'cover'
        ? {x: HORIZONTAL_MARGIN, y: headerY, ...ACCENT_BAR}
        : null,
    endingBox,
    textBlocks: [...textBlocks, ...createFooterBlocks(content)],
    isTruncated: fittedBlocks.some(
      block => !coversText(block.text, block.lines),
    ),
  };
}
