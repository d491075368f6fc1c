import {compileRules} from './compileRules';
import {englishRules} from './en/englishRules';
import {koreanRules} from './ko/koreanRules';

describe.each([
  ['Korean', koreanRules],
  ['English', englishRules],
])('%s rules', (_, language) => {
  const categories = Object.values(language.categories);
  const phrases = categories.flatMap(category => category.phrases);
  const patterns = [
    ...phrases,
    ...categories.flatMap(category => category.exceptions),
    ...language.disclaimerPrefixes,
    ...language.disclaimerSuffixes,
  ];

  test('every phrase marks one list of literal keywords', () => {
    const validPhrase =
      /^[^«»]*«[a-z0-9가-힣#%.']{2,}(\|[a-z0-9가-힣#%.']{2,})*»[^«»]*$/;

    expect(phrases.filter(phrase => !validPhrase.test(phrase))).toEqual([]);
  });

  test('no pattern has an unbounded quantifier', () => {
    expect(patterns.filter(pattern => /[*+]|,\}/.test(pattern))).toEqual([]);
  });

  test('every pattern compiles', () => {
    const rules = [...compileRules([language]).values()].flat();
    const patternGetters = rules.flatMap(rule => [
      rule.getPhrasePattern,
      rule.getDisclaimerPrefixPattern,
      rule.getDisclaimerSuffixPattern,
      ...rule.exceptionPatternGetters,
    ]);

    expect(() =>
      patternGetters.forEach(getPattern => getPattern()),
    ).not.toThrow();
  });
});
