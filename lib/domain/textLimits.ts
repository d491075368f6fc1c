import size from 'lodash/size';

export interface LengthRange {
  min: number;
  max: number;
}

export const TEXT_LIMITS = {
  businessName: {min: 0, max: 100},
  industry: {min: 1, max: 100},
  audience: {min: 0, max: 300},
  brandIntro: {min: 20, max: 1000},
  blockText: {min: 1, max: 300},
  topicTitle: {min: 2, max: 80},
  cardTitle: {min: 0, max: 30},
  cardBody: {min: 0, max: 120},
  endingBlockText: {min: 0, max: 300},
  threadText: {min: 0, max: 500},
} satisfies Record<string, LengthRange>;

/** Longer pasted or edited text is refused. */
export const MAX_INPUT_LENGTH = 100_000;
export const MAX_GENERATED_TOPIC_COUNT = 100;

/** Counts user-perceived characters, without surrounding whitespace. */
export function countCharacters(text: string): number {
  return size(text.normalize('NFC').trim());
}

export function isLengthInRange(text: string, range: LengthRange): boolean {
  const characterCount = countCharacters(text);
  return characterCount >= range.min && characterCount <= range.max;
}

export function exceedsInputLimit(text: string): boolean {
  // text.length is an upper bound, so ordinary text skips the slower count.
  return (
    text.length > MAX_INPUT_LENGTH &&
    size(text.normalize('NFC')) > MAX_INPUT_LENGTH
  );
}
