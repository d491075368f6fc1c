import type {CategoryRules, LanguageRules} from '../ruleTypes';

const emptyRules: CategoryRules = {phrases: [], exceptions: []};

export const koreanRules: LanguageRules = {
  separator: '\\x20?',
  gap: '',
  wordStart: '',
  wordEnd: '',
  disclaimerPrefixes: [],
  disclaimerSuffixes: [],
  categories: {
    diseaseEffect: emptyRules,
    guaranteedResult: {phrases: ['«100%» 보장'], exceptions: []},
    absoluteSafety: emptyRules,
    lowestPrice: {phrases: ['(전국 )?«최저가»'], exceptions: []},
    rank: emptyRules,
    superlative: {phrases: ['업계 «최고»'], exceptions: []},
    permanentOrInstant: emptyRules,
    authority: emptyRules,
    naturalOrGreen: emptyRules,
    comparison: emptyRules,
  },
};
