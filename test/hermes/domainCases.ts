import {findClaims} from '../../lib/domain/findClaims';
import {parseAnswer} from '../../lib/domain/parseAnswer';
import {parseTopicList} from '../../lib/domain/parseTopicList';
import {findOverlaps, tokenizeTitle} from '../../lib/domain/topicOverlap';
import answerCases from '../fixtures/cases/answers.json';
import claimCases from '../fixtures/cases/claims.json';
import overlapCases from '../fixtures/cases/overlaps.json';
import topicListCases from '../fixtures/cases/topicLists.json';
import {CARD_LAYOUT_CASES} from './cardLayoutCases';
import {
  CITATION_CASES,
  INLINE_MARKDOWN_CASES,
  LITERAL_LINES,
} from '../fixtures/markdownSamples';

export interface DomainCase {
  name: string;
  run(): unknown;
  /** When absent, the expected value is the result of run on Node. */
  expected?: unknown;
}

export type CaseResult = {value: unknown} | {error: string};

function hasOverlap(title: string, existingTitle: string): boolean {
  const topic = {
    title: existingTitle,
    normalizedTokens: tokenizeTitle(existingTitle),
  };
  return findOverlaps([title], [topic]).flat().length > 0;
}

function createMarkdownCase(line: string, expected: string): DomainCase {
  return {
    name: `Markdown: ${line}`,
    run: () => parseAnswer(`[BLOG]\n${line}`).blogText,
    expected,
  };
}

export const DOMAIN_CASES: DomainCase[] = [
  ...answerCases.map(({name, input, expected}) => ({
    name: `parseAnswer: ${name}`,
    run: () => parseAnswer(input),
    expected,
  })),
  ...topicListCases.map(({name, input, expected}) => ({
    name: `parseTopicList: ${name}`,
    run: () => parseTopicList(input),
    expected,
  })),
  ...overlapCases.map(({name, title, existingTitle, expected}) => ({
    name: `findOverlaps: ${name}`,
    run: () => hasOverlap(title, existingTitle),
    expected,
  })),
  ...claimCases.map(({input, expected}) => ({
    name: `findClaims: ${input}`,
    run: () => findClaims(input).length > 0,
    expected,
  })),
  ...[...INLINE_MARKDOWN_CASES, ...CITATION_CASES].map(([line, expected]) =>
    createMarkdownCase(line, expected),
  ),
  ...LITERAL_LINES.map(line => createMarkdownCase(line, line)),
  ...CARD_LAYOUT_CASES,
];
