import once from 'lodash/once';

import {CLAIM_CATEGORIES, type ClaimCategory} from './claimCategory';
import {joinTerms} from './joinTerms';
import type {LanguageRules} from './ruleTypes';

/** Each expression is built on first use, since a text needs few of them. */
export type CompiledRule = {
  keyword: string;
  category: ClaimCategory;
  /** Sticky at the keyword; group 1 is the part of the phrase before it. */
  getPhrasePattern: () => RegExp;
  exceptionPatternGetters: (() => RegExp)[];
  /** Sticky at the start of the phrase. */
  getDisclaimerPrefixPattern: () => RegExp;
  /** Sticky at the end of the phrase. */
  getDisclaimerSuffixPattern: () => RegExp;
};

/** Maps the first two characters of a keyword to its rules. */
export type RuleIndex = Map<number, CompiledRule[]>;

export function getBigramKey(text: string, index: number): number {
  return text.charCodeAt(index) * 0x10000 + text.charCodeAt(index + 1);
}

function compileLanguage(language: LanguageRules): CompiledRule[] {
  const createPatternGetter = (source: string, flags: string): (() => RegExp) =>
    once(
      () =>
        new RegExp(
          source.replace(/…/g, language.gap).replace(/ /g, language.separator),
          flags,
        ),
    );
  const getDisclaimerPrefixPattern = createPatternGetter(
    `(?<=${joinTerms(...language.disclaimerPrefixes)})`,
    'y',
  );
  const getDisclaimerSuffixPattern = createPatternGetter(
    joinTerms(...language.disclaimerSuffixes),
    'y',
  );

  return CLAIM_CATEGORIES.flatMap(category => {
    const {phrases, exceptions} = language.categories[category];
    const exceptionPatternGetters = exceptions.map(exception =>
      createPatternGetter(exception, 'g'),
    );
    return phrases.flatMap(phrase => {
      const [prefix = '', keywords = '', suffix = ''] = phrase
        .replace('»', '«')
        .split('«');
      const getPhrasePattern = createPatternGetter(
        `(?<=(${language.wordStart}${prefix}))(?:${keywords})${suffix}${language.wordEnd}`,
        'y',
      );
      return keywords.split('|').map(keyword => ({
        keyword,
        category,
        getPhrasePattern,
        exceptionPatternGetters,
        getDisclaimerPrefixPattern,
        getDisclaimerSuffixPattern,
      }));
    });
  });
}

export function compileRules(languages: LanguageRules[]): RuleIndex {
  const ruleIndex: RuleIndex = new Map();
  for (const rule of languages.flatMap(compileLanguage)) {
    const key = getBigramKey(rule.keyword, 0);
    ruleIndex.set(key, [...(ruleIndex.get(key) ?? []), rule]);
  }
  return ruleIndex;
}
