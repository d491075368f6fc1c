import englishBlindSet from '../../../test/fixtures/claims/blind.en.json';
import koreanBlindSet from '../../../test/fixtures/claims/blind.ko.json';
import englishDevelopmentSet from '../../../test/fixtures/claims/development.en.json';
import koreanDevelopmentSet from '../../../test/fixtures/claims/development.ko.json';
import englishHeldOutSet from '../../../test/fixtures/claims/heldOut.en.json';
import koreanHeldOutSet from '../../../test/fixtures/claims/heldOut.ko.json';
import {findClaims} from '../findClaims';

const MIN_RECALL = 0.9;
const MAX_FALSE_POSITIVE_RATE = 0.05;

function hasClaim(sentence: string) {
  return findClaims(sentence).length > 0;
}

function getFlaggedRatio(sentences: string[]) {
  return sentences.filter(hasClaim).length / sentences.length;
}

describe.each([
  ['Korean', koreanDevelopmentSet],
  ['English', englishDevelopmentSet],
])('%s development set', (_, {claims, lookAlikes}) => {
  test.each(Object.entries(claims))(
    'finds every %s sentence',
    (_category, sentences) => {
      expect(sentences.filter(sentence => !hasClaim(sentence))).toEqual([]);
    },
  );

  test('flags no look-alike', () => {
    expect(lookAlikes.filter(hasClaim)).toEqual([]);
  });
});

// Tuning the rules on these model-labelled sentences would void the measurement.
describe.each([
  ['Korean held-out', koreanHeldOutSet],
  ['English held-out', englishHeldOutSet],
  ['Korean blind', koreanBlindSet],
  ['English blind', englishBlindSet],
])('%s set', (_, {claims, lookAlikes}) => {
  test('finds at least 90% of the claims', () => {
    expect(
      getFlaggedRatio(Object.values(claims).flat()),
    ).toBeGreaterThanOrEqual(MIN_RECALL);
  });

  test('flags at most 5% of the look-alikes', () => {
    expect(getFlaggedRatio(lookAlikes)).toBeLessThanOrEqual(
      MAX_FALSE_POSITIVE_RATE,
    );
  });
});
