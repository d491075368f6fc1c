import {CARD_COUNT, type Card, type CardText} from '../../../types/model';
import {computeCardLayout, type CardContent} from './cardLayout';
import {isLengthInRange, TEXT_LIMITS} from '../textLimits';

export const CARD_FIELDS = ['title', 'body', 'endingBlockText'] as const;

export type CardField = (typeof CARD_FIELDS)[number];

export type CardWarning = 'truncated' | 'overLimit';

export function isCardEmpty({title, body}: CardText): boolean {
  return title.trim() === '' && body.trim() === '';
}

export function getCardContent(
  card: Card,
  endingBlockText: string,
  businessName: string,
): CardContent {
  const isLast = card.index === CARD_COUNT;
  const laterVariant = isLast ? 'closing' : 'inner';
  return {
    variant: card.index === 1 ? 'cover' : laterVariant,
    title: card.title,
    body: card.body,
    endingBlockText: isLast ? endingBlockText : '',
    businessName,
    pageNumber: card.index,
    pageCount: CARD_COUNT,
  };
}

/** Returns the cards that have text, numbered consecutively. */
export function getExportContents(contents: CardContent[]): CardContent[] {
  const filledContents = contents.filter(content => !isCardEmpty(content));
  return filledContents.map((content, offset) => ({
    ...content,
    pageNumber: offset + 1,
    pageCount: filledContents.length,
  }));
}

export function getCardWarning(content: CardContent): CardWarning | null {
  if (computeCardLayout(content).isTruncated) {
    return 'truncated';
  }
  const isWithinLimits =
    isLengthInRange(content.title, TEXT_LIMITS.cardTitle) &&
    isLengthInRange(content.body, TEXT_LIMITS.cardBody);
  return isWithinLimits ? null : 'overLimit';
}
