import type {BrandBlock} from '../../types/model';

const PARAGRAPH_SEPARATOR = '\n\n';

const FREQUENCY_INTERVALS: Record<BrandBlock['frequency'], number> = {
  every: 1,
  half: 2,
  third: 3,
};

/** Returns 1 when the block is due in the next content set. */
export function countPostsUntilDue(block: BrandBlock): number {
  const interval = FREQUENCY_INTERVALS[block.frequency];
  return interval - (block.useCounter % interval);
}

/** Returns the blocks that the next content set receives. */
export function getDueBlocks(blocks: BrandBlock[]): BrandBlock[] {
  return blocks.filter(
    block => block.enabled && countPostsUntilDue(block) === 1,
  );
}

export function advanceBlockCounters(blocks: BrandBlock[]): BrandBlock[] {
  return blocks.map(block =>
    block.enabled ? {...block, useCounter: block.useCounter + 1} : block,
  );
}

export function getBlockTexts(
  blocks: BrandBlock[],
  position: BrandBlock['position'],
): string[] {
  return blocks
    .filter(block => block.position === position)
    .map(block => block.text);
}

export function insertBlogBlocks(
  blogText: string,
  blocks: BrandBlock[],
): string {
  return joinParagraphs([
    ...getBlockTexts(blocks, 'intro'),
    insertMiddleTexts(blogText, getBlockTexts(blocks, 'middle')),
    ...getBlockTexts(blocks, 'ending'),
  ]);
}

export function insertThreadBlocks(
  threadText: string,
  blocks: BrandBlock[],
): string {
  return joinParagraphs([threadText, ...getBlockTexts(blocks, 'ending')]);
}

function insertMiddleTexts(blogText: string, middleTexts: string[]): string {
  if (middleTexts.length === 0) {
    return blogText;
  }
  // Some chats copy paragraphs without the blank line between them.
  const separator = blogText.includes(PARAGRAPH_SEPARATOR)
    ? PARAGRAPH_SEPARATOR
    : '\n';
  const paragraphs = blogText.split(separator);
  const insertionIndex = Math.max(1, Math.floor(paragraphs.length / 2));
  return joinParagraphs([
    paragraphs.slice(0, insertionIndex).join(separator),
    ...middleTexts,
    paragraphs.slice(insertionIndex).join(separator),
  ]);
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs
    .filter(paragraph => paragraph !== '')
    .join(PARAGRAPH_SEPARATOR);
}
