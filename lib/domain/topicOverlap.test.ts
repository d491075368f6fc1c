import fc from 'fast-check';
import overlapCases from '../../test/fixtures/cases/overlaps.json';
import {findOverlaps, normalizeTitle, tokenizeTitle} from './topicOverlap';

function createTopic(title: string) {
  return {title, normalizedTokens: tokenizeTitle(title)};
}

function findOverlappingTitles(title: string, existingTitles: string[]) {
  const [topics] = findOverlaps([title], existingTitles.map(createTopic));
  return topics.map(topic => topic.title);
}

function normalizeByDefinition(title: string) {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function hasPairwiseOverlap(...titles: [string, string]) {
  const [left, right] = titles.map(normalizeByDefinition);
  const [leftBigrams, rightBigrams] = [left, right].map(
    text => new Set([...text.matchAll(/(?=(..))/gu)].map(match => match[1])),
  );
  const sharedCount = [...leftBigrams].filter(bigram =>
    rightBigrams.has(bigram),
  ).length;
  const score = sharedCount / new Set([...leftBigrams, ...rightBigrams]).size;
  return (
    left !== '' &&
    right !== '' &&
    (score >= 0.5 || left.includes(right) || right.includes(left))
  );
}

describe('normalizeTitle', () => {
  test('folds width and case, and drops spaces, punctuation and emoji', () => {
    expect(normalizeTitle('Ｃafé “봄” 茶, 1+1 🌸')).toBe('café봄茶11');
  });

  test('agrees with the definition for any text', () => {
    const titleArbitrary = fc.oneof(fc.string(), fc.string({unit: 'grapheme'}));
    const property = fc.property(titleArbitrary, title => {
      expect(normalizeTitle(title)).toBe(normalizeByDefinition(title));
    });

    fc.assert(property, {seed: 1, numRuns: 500});
  });
});

describe('tokenizeTitle', () => {
  test('returns each bigram once', () => {
    expect(tokenizeTitle('Ba nana')).toEqual(['ba', 'an', 'na']);
  });

  test('keeps a surrogate pair whole', () => {
    expect(tokenizeTitle('𠮷野家')).toEqual(['𠮷野', '野家']);
  });
});

describe('findOverlaps', () => {
  test.each(overlapCases)('$name', ({title, existingTitle, expected}) => {
    expect(findOverlappingTitles(title, [existingTitle])).toEqual(
      expected ? [existingTitle] : [],
    );
  });

  test('lists the closest topic first', () => {
    const existingTitles = ['할인', '봄맞이 할인 안내', '봄맞이 할인!'];

    expect(findOverlappingTitles('봄맞이 할인', existingTitles)).toEqual([
      '봄맞이 할인!',
      '봄맞이 할인 안내',
      '할인',
    ]);
  });

  test('does not take shared bigrams in another order for containment', () => {
    expect(findOverlappingTitles('abc', ['bc xyz ab'])).toEqual([]);
  });

  test('agrees with the pairwise rule', () => {
    const titlesArbitrary = fc.array(
      fc.string({unit: fc.constantFrom(...'abAＢ봄맞𠮷1 !🌸'), maxLength: 9}),
    );
    const property = fc.property(
      titlesArbitrary,
      titlesArbitrary,
      (titles, existingTitles) => {
        const overlaps = findOverlaps(titles, existingTitles.map(createTopic));

        expect(
          overlaps.map(topics => topics.map(topic => topic.title).sort()),
        ).toEqual(
          titles.map(title =>
            existingTitles
              .filter(existingTitle => hasPairwiseOverlap(title, existingTitle))
              .sort(),
          ),
        );
      },
    );

    fc.assert(property, {seed: 1, numRuns: 1000});
  });
});
