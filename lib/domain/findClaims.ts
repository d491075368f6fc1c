import once from 'lodash/once';

import type {Claim} from './claims/claim';
import {CLAIM_CATEGORIES} from './claims/claimCategory';
import {compileRules, type RuleIndex} from './claims/compileRules';
import {englishRules} from './claims/en/englishRules';
import {koreanRules} from './claims/ko/koreanRules';
import {matchRules} from './claims/matchRules';
import {normalizeText} from './claims/normalizeText';

export type {Claim} from './claims/claim';

const getRuleIndex: () => RuleIndex = once(() =>
  compileRules([koreanRules, englishRules]),
);

function compareClaims(left: Claim, right: Claim): number {
  return (
    left.startIndex - right.startIndex ||
    right.endIndex - left.endIndex ||
    CLAIM_CATEGORIES.indexOf(left.category) -
      CLAIM_CATEGORIES.indexOf(right.category)
  );
}

/** Returns the claims in `text`, sorted by `startIndex` and non-overlapping. */
export function findClaims(text: string): Claim[] {
  const normalized = normalizeText(text);
  const matches = matchRules(normalized.text, getRuleIndex());

  const claims: Claim[] = [];
  let previousEndIndex = 0;
  for (const match of matches.sort(compareClaims)) {
    if (match.startIndex >= previousEndIndex) {
      claims.push({
        startIndex: normalized.sourceStartIndexes[match.startIndex] ?? 0,
        endIndex: normalized.sourceEndIndexes[match.endIndex - 1] ?? 0,
        category: match.category,
      });
      previousEndIndex = match.endIndex;
    }
  }
  return claims;
}
