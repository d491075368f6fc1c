import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type {Topic} from '../../types/model';

type ComparableTopic = Pick<Topic, 'title' | 'normalizedTokens'>;

interface TitleQuery<T> {
  normalizedTitle: string;
  tokens: string[];
  /** Number of bigrams shared with the topic being compared. */
  sharedCount: number;
  matches: {topic: T; score: number}[];
}

const MIN_OVERLAP_SCORE = 0.5;
const ASCII_SEPARATORS = /[ -/:-@[-`{-~]+/g;
const UNCOMMON_CHARACTER = /[^0-9a-z가-힣]/;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]/gu;

/** Applies NFKC, lowercases, and keeps only letters, marks and digits. */
export function normalizeTitle(title: string): string {
  const text = title
    .normalize('NFKC')
    .toLowerCase()
    .replace(ASCII_SEPARATORS, '');
  // Unicode property classes are slow on Hermes, and most titles need none.
  return UNCOMMON_CHARACTER.test(text) ? text.replace(SEPARATORS, '') : text;
}

/** Returns the distinct character bigrams of the normalized title. */
export function tokenizeTitle(title: string): string[] {
  const characters = Array.from(normalizeTitle(title));
  return uniq(
    characters
      .slice(1)
      .map((character, index) => characters[index] + character),
  );
}

/** Returns, for each title, the topics that it overlaps, closest first. */
export function findOverlaps<T extends ComparableTopic>(
  titles: readonly string[],
  topics: readonly T[],
): T[][] {
  const queries = titles.map<TitleQuery<T>>(title => ({
    normalizedTitle: normalizeTitle(title),
    tokens: tokenizeTitle(title),
    sharedCount: 0,
    matches: [],
  }));
  const comparableQueries = queries.filter(query => query.normalizedTitle);
  // The titles are the smaller side, so indexing them costs almost nothing.
  const queriesByToken = indexQueries(comparableQueries);

  for (const topic of topics) {
    for (const token of topic.normalizedTokens) {
      queriesByToken.get(token)?.forEach(incrementSharedCount);
    }
    collectMatches(comparableQueries, topic);
  }

  return queries.map(query =>
    sortBy(query.matches, match => -match.score).map(match => match.topic),
  );
}

function indexQueries<T>(
  queries: TitleQuery<T>[],
): Map<string, TitleQuery<T>[]> {
  const queriesByToken = new Map<string, TitleQuery<T>[]>();
  for (const query of queries) {
    for (const token of query.tokens) {
      const tokenQueries = queriesByToken.get(token) ?? [];
      tokenQueries.push(query);
      queriesByToken.set(token, tokenQueries);
    }
  }
  return queriesByToken;
}

function incrementSharedCount<T>(query: TitleQuery<T>): void {
  query.sharedCount += 1;
}

/** Adds topic to the matches of each query it overlaps, and resets sharedCount. */
function collectMatches<T extends ComparableTopic>(
  queries: TitleQuery<T>[],
  topic: T,
): void {
  const topicTokenCount = topic.normalizedTokens.length;
  for (const query of queries) {
    const {sharedCount} = query;
    const queryTokenCount = query.tokens.length;
    const score =
      sharedCount &&
      sharedCount / (queryTokenCount + topicTokenCount - sharedCount);
    // A contained title shares all its bigrams, so other pairs skip normalizing.
    const mayContain =
      sharedCount === queryTokenCount || sharedCount === topicTokenCount;
    if (
      score >= MIN_OVERLAP_SCORE ||
      (mayContain &&
        hasContainment(query.normalizedTitle, normalizeTitle(topic.title)))
    ) {
      query.matches.push({topic, score});
    }
    query.sharedCount = 0;
  }
}

function hasContainment(queryTitle: string, topicTitle: string): boolean {
  return (
    topicTitle !== '' &&
    (queryTitle.includes(topicTitle) || topicTitle.includes(queryTitle))
  );
}
