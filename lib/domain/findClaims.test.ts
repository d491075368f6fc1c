import fc from 'fast-check';

import cases from '../../test/fixtures/cases/claims.json';
import ordinaryPosts from '../../test/fixtures/claims/ordinaryPosts.json';
import {CLAIM_CATEGORIES} from './claims/claimCategory';
import {findClaims} from './findClaims';

function findPhrases(text: string) {
  return findClaims(text).map(claim =>
    text.slice(claim.startIndex, claim.endIndex),
  );
}

describe('findClaims', () => {
  test.each(cases)(
    'finding a claim in "$input" is $expected',
    ({input, expected}) => {
      expect(findClaims(input).length > 0).toBe(expected);
    },
  );

  test.each([
    ['diseaseEffect', '당뇨에 좋은 차', 'It cures acne'],
    ['guaranteedResult', '합격 보장', 'Guaranteed results'],
    ['absoluteSafety', '부작용 없음', 'No side effects'],
    ['lowestPrice', '전국 최저가', 'The lowest price'],
    ['rank', '업계 1위', "The world's first"],
    ['superlative', '업계 최고', 'Unrivalled skill'],
    ['permanentOrInstant', '요요 없는 관리', 'Instant results'],
    ['authority', '의사 추천', 'Clinically proven'],
    ['naturalOrGreen', '무방부제', 'Chemical-free'],
    ['comparison', '다른 곳과 달리', 'Better than any other'],
  ])('reports %s in both languages', (category, koreanText, englishText) => {
    expect(findClaims(koreanText)).toMatchObject([{category}]);
    expect(findClaims(englishText)).toMatchObject([{category}]);
  });

  test.each([
    ['a noun without its particle', '저희는 업계 최고입니다.', '업계 최고'],
    [
      'a verb with its ending',
      '이 시술은 부작용이 전혀 없습니다.',
      '부작용이 전혀 없습니다',
    ],
    ['Korean without spaces', '오늘만 전국최저가!', '전국최저가'],
    [
      'decomposed Hangul',
      '늘 전국 최저가로'.normalize('NFD'),
      '전국 최저가'.normalize('NFD'),
    ],
    ['full-width characters', '효과　１００％　보장!', '효과　１００％　보장'],
    [
      'no-break and repeated spaces',
      'It has no\u00a0side   effects.',
      'no\u00a0side   effects',
    ],
    [
      'a curly apostrophe',
      'We won’t be beaten on price.',
      'won’t be beaten on price',
    ],
    ['upper case', 'CLINICALLY PROVEN!', 'CLINICALLY PROVEN'],
    ['emphasis marks', '업계 **최고**', '업계 **최고'],
    ['a phrase after emoji', '🎉🎉 İ 국내 최초 🎉', '국내 최초'],
  ])('returns the source range of %s', (_, text, expectedPhrase) => {
    expect(findPhrases(text)).toEqual([expectedPhrase]);
  });

  test('returns the claims of a mixed-language text in order', () => {
    expect(findPhrases('Clinically proven.\n국내 최초! Eco-friendly.')).toEqual(
      ['Clinically proven', '국내 최초', 'Eco-friendly'],
    );
  });

  test('reports overlapping phrases once', () => {
    expect(findPhrases('효과 100% 보장')).toEqual(['효과 100% 보장']);
  });

  test('applies an exception only to its own occurrence', () => {
    expect(findPhrases('최고의 하루 보내세요. 품질은 업계 최고!')).toEqual([
      '업계 최고',
    ]);
  });

  test('applies a negation only to its own sentence', () => {
    expect(
      findPhrases('Results are not guaranteed. Clinically proven.'),
    ).toEqual(['Clinically proven']);
  });

  test('does not join words across a line break', () => {
    expect(findClaims('오늘의 업계\n최고 기온')).toEqual([]);
  });

  test.each(ordinaryPosts)('finds nothing in the post "$title"', ({text}) => {
    expect(findPhrases(text)).toEqual([]);
  });

  test('returns sorted, non-overlapping ranges inside any text', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        ...cases.flatMap(({input}) => [
          input,
          input.normalize('NFD'),
          ...input.split(' '),
        ]),
      ),
      fc.constantFrom(' ', '\n', '**', '[', '\u200b', '\ud83d', '\u11a8', '１'),
      fc.string({unit: 'binary', maxLength: 4}),
    );

    fc.assert(
      fc.property(
        fc.array(fragment, {maxLength: 30, size: 'max'}),
        fragments => {
          const text = fragments.join('');
          let previousEndIndex = 0;
          for (const claim of findClaims(text)) {
            expect(claim.startIndex).toBeGreaterThanOrEqual(previousEndIndex);
            expect(claim.endIndex).toBeGreaterThan(claim.startIndex);
            expect(claim.endIndex).toBeLessThanOrEqual(text.length);
            expect(CLAIM_CATEGORIES).toContain(claim.category);
            previousEndIndex = claim.endIndex;
          }
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});
