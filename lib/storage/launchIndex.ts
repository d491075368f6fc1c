import {z} from 'zod';
import type {TopicGroups} from '../domain/topics';
import {MAX_BATCH_KEY_COUNT} from './batches';

export const LAUNCH_INDEX_KEY = 'launchIndex';

/** Per status, more topics than Home shows for a week. */
const INDEXED_TOPIC_COUNT = 15;

/**
 * Names the topics that Home needs, so launch can show it before a large bank
 * has loaded. It is a cache: a missing or stale index only delays the right Home.
 */
export const launchIndexSchema = z.object({
  topicIds: z.array(z.string()),
  omittedCounts: z.object({ready: z.int(), used: z.int()}),
});

export type LaunchIndex = z.infer<typeof launchIndexSchema>;

/** Returns null for a bank that one read loads whole. */
export function createLaunchIndex({
  readyTopics,
  usedTopics,
}: TopicGroups): LaunchIndex | null {
  if (readyTopics.length + usedTopics.length <= MAX_BATCH_KEY_COUNT) {
    return null;
  }
  return {
    topicIds: [readyTopics, usedTopics].flatMap(topics =>
      topics.slice(0, INDEXED_TOPIC_COUNT).map(topic => topic.id),
    ),
    omittedCounts: {
      ready: Math.max(0, readyTopics.length - INDEXED_TOPIC_COUNT),
      used: Math.max(0, usedTopics.length - INDEXED_TOPIC_COUNT),
    },
  };
}
