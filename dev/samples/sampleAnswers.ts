import type {Language} from '../../types/model';
import {getSampleCards, SAMPLE_SHOPS} from './sampleShops';

/** Returns an AI answer to the content prompt for the sample shop's oldest ready topic. */
export function createSampleAnswer(language: Language): string {
  const post = SAMPLE_SHOPS[language].todayPost;
  return [
    `[BLOG]\n${post.blogParagraphs.join('\n\n')}`,
    ...getSampleCards(post).map(
      ([title, body], offset) => `[CARD${offset + 1}]\n${title}\n${body}`,
    ),
    `[THREAD]\n${post.threadText}`,
    '[END]',
  ].join('\n\n');
}

/** Returns an AI answer to the topic prompt. */
export function createSampleTopicList(language: Language): string {
  return SAMPLE_SHOPS[language].suggestedTitles
    .map((title, offset) => `${offset + 1}. ${title}`)
    .join('\n');
}
