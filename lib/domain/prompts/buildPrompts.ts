import escapeRegExp from 'lodash/escapeRegExp';
import type {
  BrandBlock,
  BrandProfile,
  Language,
  Topic,
} from '../../../types/model';
import {insertThreadBlocks} from '../brandBlocks';
import {TEXT_LIMITS} from '../textLimits';
import {countThreadCharacters} from '../threadLength';
import {englishPrompts} from './englishPrompts';
import {koreanPrompts} from './koreanPrompts';
import type {PromptTemplates} from './promptTemplates';

/** Models overshoot a requested length, so prompts ask for less than the limit. */
const CARD_LENGTH_RATIO = 0.7;
const MIN_THREAD_LENGTH = 100;
const RECENT_TITLE_COUNT = 200;

const TEMPLATES: Record<Language, PromptTemplates> = {
  ko: koreanPrompts,
  en: englishPrompts,
};

const CLOSING_LINE_PATTERN = new RegExp(
  Object.values(TEMPLATES)
    .map(({closingLine}) => escapeRegExp(closingLine).replaceAll(' ', '\\s'))
    .join('|'),
);

/** blocks are the brand blocks that the content set receives. */
export function buildContentPrompt(
  language: Language,
  profile: BrandProfile,
  topicTitle: string,
  blocks: BrandBlock[],
): string {
  const {formatContentRequest, closingLine} = TEMPLATES[language];
  const request = formatContentRequest(profile, {
    topicTitle,
    cardTitleLength: Math.round(TEXT_LIMITS.cardTitle.max * CARD_LENGTH_RATIO),
    cardBodyLength: Math.round(TEXT_LIMITS.cardBody.max * CARD_LENGTH_RATIO),
    threadLength: getAvailableThreadLength(blocks),
  });
  return `${request}\n\n${closingLine}`;
}

/** topics is sorted oldest first. */
export function buildTopicPrompt(
  language: Language,
  profile: BrandProfile,
  topics: Topic[],
  request: {topicCount: number; themeHint: string},
): string {
  const {formatTopicRequest, closingLine} = TEMPLATES[language];
  const requestText = formatTopicRequest(profile, {
    topicCount: request.topicCount,
    themeHint: request.themeHint.trim(),
    recentTitles: topics.slice(-RECENT_TITLE_COUNT).map(topic => topic.title),
  });
  return `${requestText}\n\n${closingLine}`;
}

/**
 * Removes a prompt from the start of pastedText. The result is blank when the
 * prompt alone was pasted, and the answer when a whole chat was.
 */
export function removePrompt(pastedText: string): string {
  return pastedText.normalize('NFC').split(CLOSING_LINE_PATTERN).at(-1) ?? '';
}

function getAvailableThreadLength(blocks: BrandBlock[]): number {
  // The one-character post makes the count include the separators.
  const blockLength =
    countThreadCharacters(insertThreadBlocks('.', blocks)) - 1;
  return Math.max(MIN_THREAD_LENGTH, TEXT_LIMITS.threadText.max - blockLength);
}
