import type {ClaimCategory} from './claimCategory';

/**
 * Patterns are lowercase regular expression sources with two shorthands: a
 * space stands for the language's `separator`, and `…` for its `gap`.
 * Quantifiers must be bounded, which keeps matching linear in the text length.
 */
export type CategoryRules = {
  /**
   * Each phrase marks its keywords once, outside any group, as `«one|two»`.
   * A keyword is a literal of at least two characters, without spaces. The
   * phrase is tried only where one of its keywords occurs.
   */
  phrases: string[];
  /** A phrase is ignored where an exception overlaps its keyword. */
  exceptions: string[];
};

export type LanguageRules = {
  separator: string;
  gap: string;
  /** Patterns that align the two ends of a match with word boundaries. */
  wordStart: string;
  wordEnd: string;
  /** Text directly before or after a phrase that denies, quotes or questions it. */
  disclaimerPrefixes: string[];
  disclaimerSuffixes: string[];
  categories: Record<ClaimCategory, CategoryRules>;
};
