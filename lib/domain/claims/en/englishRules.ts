import type {CategoryRules, LanguageRules} from '../ruleTypes';

const emptyRules: CategoryRules = {phrases: [], exceptions: []};

export const englishRules: LanguageRules = {
  separator: '\\x20?',
  gap: '',
  wordStart: '',
  wordEnd: '',
  disclaimerPrefixes: [],
  disclaimerSuffixes: [],
  categories: {
    diseaseEffect: emptyRules,
    guaranteedResult: {phrases: ['«100%» guaranteed'], exceptions: []},
    absoluteSafety: emptyRules,
    lowestPrice: {phrases: ['«lowest» price'], exceptions: []},
    rank: emptyRules,
    superlative: {phrases: ['the «best»'], exceptions: []},
    permanentOrInstant: emptyRules,
    authority: emptyRules,
    naturalOrGreen: emptyRules,
    comparison: emptyRules,
  },
};
