import times from 'lodash/times';
import {
  CARD_COUNT,
  type BrandBlock,
  type CardText,
  type ContentSet,
} from '../../types/model';
import {
  getBlockTexts,
  getDueBlocks,
  insertBlogBlocks,
  insertThreadBlocks,
} from './brandBlocks';
import {createId} from './createId';
import type {ParsedAnswer} from './parseAnswer';

/** "cardsOnly" fills the cards, and a blog or thread only when it is empty. */
export type AnswerScope = 'all' | 'cardsOnly';

/** A card is identified by its index, from 1. */
export type Section = 'blog' | 'thread' | number;

export function createEmptyContentSet(
  topicId: string,
  blocks: BrandBlock[],
): ContentSet {
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    topicId,
    blogText: '',
    threadText: '',
    cards: times(CARD_COUNT, offset => ({
      index: offset + 1,
      title: '',
      body: '',
    })),
    endingBlockText: '',
    blockIdsApplied: getDueBlocks(blocks).map(block => block.id),
    mode: 'prompt',
    isAnswerTruncated: false,
    pendingAnswerText: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns the blocks of contentSet that still exist, in creation order. */
export function getAppliedBlocks(
  contentSet: ContentSet,
  blocks: BrandBlock[],
): BrandBlock[] {
  return blocks.filter(block => contentSet.blockIdsApplied.includes(block.id));
}

/** Returns the starting text for writing by hand: the applied blocks alone. */
export function fillWithBlocks(
  contentSet: ContentSet,
  blocks: BrandBlock[],
): ContentSet {
  const appliedBlocks = getAppliedBlocks(contentSet, blocks);
  return {
    ...contentSet,
    blogText: insertBlogBlocks('', appliedBlocks),
    threadText: insertThreadBlocks('', appliedBlocks),
    endingBlockText: getBlockTexts(appliedBlocks, 'ending')[0] ?? '',
  };
}

/** Applies the sections that answer has. A missing section keeps its text. */
export function mergeAnswer(
  contentSet: ContentSet,
  answer: ParsedAnswer,
  blocks: BrandBlock[],
  scope: AnswerScope,
): ContentSet {
  const appliedBlocks = getAppliedBlocks(contentSet, blocks);
  const canReplace = (field: 'blogText' | 'threadText'): boolean =>
    scope === 'all' || !hasOwnText(contentSet, field, blocks);

  const mergedSet = {
    ...contentSet,
    cards: contentSet.cards.map((card, offset) =>
      mergeCard(card, answer.cards[offset] ?? null),
    ),
  };
  if (answer.blogText !== null && canReplace('blogText')) {
    mergedSet.blogText = insertBlogBlocks(answer.blogText, appliedBlocks);
  }
  if (answer.threadText !== null && canReplace('threadText')) {
    mergedSet.threadText = insertThreadBlocks(answer.threadText, appliedBlocks);
  }
  if (answer.cards[CARD_COUNT - 1]) {
    const hasDeletedBlock =
      appliedBlocks.length < contentSet.blockIdsApplied.length;
    mergedSet.endingBlockText =
      getBlockTexts(appliedBlocks, 'ending')[0] ??
      (hasDeletedBlock ? '' : contentSet.endingBlockText);
  }
  return mergedSet;
}

/** A title-only card in the answer keeps the existing body, and vice versa. */
function mergeCard<Card extends CardText>(
  card: Card,
  answerCard: CardText | null,
): Card {
  return {
    ...card,
    title: answerCard?.title || card.title,
    body: answerCard?.body || card.body,
  };
}

/** Returns false when the field is blank or holds only its brand blocks. */
function hasOwnText(
  contentSet: ContentSet,
  field: 'blogText' | 'threadText',
  blocks: BrandBlock[],
): boolean {
  const text = contentSet[field].trim();
  return text !== '' && text !== fillWithBlocks(contentSet, blocks)[field];
}

export function wouldReplacePostText(
  contentSet: ContentSet,
  answer: ParsedAnswer,
  blocks: BrandBlock[],
): boolean {
  const fullMerge = mergeAnswer(contentSet, answer, blocks, 'all');
  const cardMerge = mergeAnswer(contentSet, answer, blocks, 'cardsOnly');
  return (
    fullMerge.blogText !== cardMerge.blogText ||
    fullMerge.threadText !== cardMerge.threadText
  );
}

export function hasReplacedText(
  previousSet: ContentSet,
  nextSet: ContentSet,
): boolean {
  const nextTexts = getTexts(nextSet);
  return getTexts(previousSet).some(
    (text, index) => text.trim() !== '' && text !== nextTexts[index],
  );
}

export function getTexts(contentSet: ContentSet): string[] {
  return [
    contentSet.blogText,
    contentSet.threadText,
    contentSet.endingBlockText,
    ...contentSet.cards.flatMap(card => [card.title, card.body]),
  ];
}

export function getMissingSections(answer: ParsedAnswer): Section[] {
  return [
    ...(answer.blogText === null ? (['blog'] as const) : []),
    ...answer.cards.flatMap((card, offset) => (card ? [] : [offset + 1])),
    ...(answer.threadText === null ? (['thread'] as const) : []),
  ];
}
