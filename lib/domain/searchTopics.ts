import escapeRegExp from 'lodash/escapeRegExp';
import type {Topic} from '../../types/model';
import {TEXT_LIMITS} from './textLimits';

/** Returns the topics whose title contains query, ignoring case and spacing. */
export function searchTopics(topics: Topic[], query: string): Topic[] {
  const characters = [...query.normalize('NFC').replace(/\s/g, '')];
  if (characters.length === 0) {
    return topics;
  }
  // One pattern avoids normalizing every title on each keystroke. The slice
  // bounds the pattern's size when a long text is pasted.
  const pattern = new RegExp(
    characters
      .slice(0, TEXT_LIMITS.topicTitle.max)
      .map(escapeRegExp)
      .join('\\s*'),
    'i',
  );
  return topics.filter(topic => pattern.test(topic.title));
}
