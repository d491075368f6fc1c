import type {Topic} from '../../types/model';
import {getFirstOpenDay, type Day} from '../domain/schedule';
import {groupTopics, type TopicGroups} from '../domain/topics';
import type {AppState} from './appState';

/**
 * Caches a value per topics array. Selectors run on every keystroke, and must
 * not scan the bank each time.
 */
function memoizeByTopics<Value>(
  computeValue: (topics: Topic[]) => Value,
): (topics: Topic[]) => Value {
  const cache = new WeakMap<Topic[], Value>();
  return topics => {
    const value = cache.get(topics) ?? computeValue(topics);
    cache.set(topics, value);
    return value;
  };
}

const getTopicGroups = memoizeByTopics(groupTopics);
const getTopicsById = memoizeByTopics(
  topics => new Map(topics.map(topic => [topic.id, topic])),
);

export function selectTopicGroups(state: AppState): TopicGroups {
  return getTopicGroups(state.topics);
}

/** Includes the topics that are still loading. */
export function selectTopicCount(
  state: AppState,
  status: Topic['status'],
): number {
  const loadingCount = state.isBankLoading
    ? state.launchIndex?.omittedCounts[status]
    : 0;
  return (
    selectTopicGroups(state)[`${status}Topics`].length + (loadingCount ?? 0)
  );
}

export function selectTopic(
  state: AppState,
  topicId: string,
): Topic | undefined {
  return getTopicsById(state.topics).get(topicId);
}

/** True when the topic has a stored content set that has not been read. */
export function selectIsContentUnloaded(
  {contentTopicIds, contentSets}: AppState,
  topicId: string,
): boolean {
  return contentTopicIds.has(topicId) && !contentSets[topicId];
}

export function selectNextTopic(state: AppState): Topic | undefined {
  return selectTopicGroups(state).readyTopics[0];
}

/** Returns the topic that is due today, or undefined once today is done. */
export function getTodayTopic(
  {readyTopics, usedTopics}: TopicGroups,
  today: Day,
): Topic | undefined {
  return getFirstOpenDay(usedTopics, today) === today
    ? readyTopics[0]
    : undefined;
}

export function selectNeedsOnboarding({
  settings,
  profile,
  unreadableParts,
}: AppState): boolean {
  return (
    !settings.onboardingDone && profile === null && unreadableParts.length === 0
  );
}
