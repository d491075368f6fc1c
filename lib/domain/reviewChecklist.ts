import type {Topic} from '../../types/model';
import {isValidTitle} from './formSchemas';
import {findOverlaps} from './topicOverlap';
import {getTitleFields} from './topics';

export type LineReview =
  | {status: 'new'}
  | {status: 'invalidLength'}
  | {status: 'overlapsTopic'; title: string}
  | {status: 'overlapsLine'; title: string; lineNumber: number};

/**
 * Compares each title with the bank and with the valid titles above it, so the
 * first of a similar pair stays new.
 */
export function reviewChecklist(
  titles: string[],
  topics: Topic[],
): LineReview[] {
  const validLines = titles
    .map((title, index) => ({...getTitleFields(title), index}))
    .filter(line => isValidTitle(line.title));
  const topicOverlaps = findOverlaps(titles, topics);
  const lineOverlaps = findOverlaps(titles, validLines);

  return titles.map((title, index) => {
    if (!isValidTitle(title)) {
      return {status: 'invalidLength'};
    }
    const topic = topicOverlaps[index]?.[0];
    if (topic) {
      return {status: 'overlapsTopic', title: topic.title};
    }
    const earlierLine = lineOverlaps[index]?.find(line => line.index < index);
    return earlierLine
      ? {
          status: 'overlapsLine',
          title: earlierLine.title,
          lineNumber: earlierLine.index + 1,
        }
      : {status: 'new'};
  });
}
