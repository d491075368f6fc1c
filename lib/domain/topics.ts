import type {Topic} from '../../types/model';
import {createId} from './createId';
import {tokenizeTitle} from './topicOverlap';

export type UsedTopic = Topic & {usedAt: string};

export interface TopicGroups {
  /** Oldest first. The first one is the suggested topic. */
  readyTopics: Topic[];
  /** Most recently used first. */
  usedTopics: UsedTopic[];
}

/** Returns title as one trimmed line of NFC text. */
export function cleanTitle(title: string): string {
  return title.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function getTitleFields(
  title: string,
): Pick<Topic, 'title' | 'normalizedTokens'> {
  return {title: cleanTitle(title), normalizedTokens: tokenizeTitle(title)};
}

export function createTopic(title: string, source: Topic['source']): Topic {
  return {
    id: createId(),
    ...getTitleFields(title),
    status: 'ready',
    source,
    createdAt: new Date().toISOString(),
    usedAt: null,
  };
}

/** Returns a copy sorted oldest first. Ids order the topics added together. */
export function sortTopics(topics: Topic[]): Topic[] {
  return [...topics].sort(
    (first, second) =>
      compareText(first.createdAt, second.createdAt) ||
      compareText(first.id, second.id),
  );
}

/** topics is sorted oldest first. */
export function groupTopics(topics: Topic[]): TopicGroups {
  return {
    readyTopics: topics.filter(topic => topic.status === 'ready'),
    usedTopics: topics
      .filter(topic => topic.status === 'used')
      .map(toUsedTopic)
      .sort((first, second) => compareText(first.usedAt, second.usedAt))
      .reverse(),
  };
}

function toUsedTopic(topic: Topic): UsedTopic {
  return hasUsedAt(topic) ? topic : {...topic, usedAt: topic.createdAt};
}

function hasUsedAt(topic: Topic): topic is UsedTopic {
  return topic.usedAt !== null;
}

function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
