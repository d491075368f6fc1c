import type {Claim} from './claim';
import {getBigramKey, type CompiledRule, type RuleIndex} from './compileRules';

const EXCEPTION_CONTEXT_LENGTH = 48;

function matchAtIndex(
  pattern: RegExp,
  text: string,
  index: number,
): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

function hasOverlappingMatch(
  pattern: RegExp,
  text: string,
  startIndex: number,
  endIndex: number,
): boolean {
  let match = matchAtIndex(pattern, text, 0);
  while (match && match.index < endIndex) {
    if (match.index + match[0].length > startIndex) {
      return true;
    }
    match = matchAtIndex(pattern, text, match.index + 1);
  }
  return false;
}

function hasException(
  rule: CompiledRule,
  text: string,
  keywordIndex: number,
): boolean {
  const contextIndex = Math.max(0, keywordIndex - EXCEPTION_CONTEXT_LENGTH);
  const context = text.slice(
    contextIndex,
    keywordIndex + EXCEPTION_CONTEXT_LENGTH,
  );
  const keywordOffset = keywordIndex - contextIndex;
  return rule.exceptionPatternGetters.some(getPattern =>
    hasOverlappingMatch(
      getPattern(),
      context,
      keywordOffset,
      keywordOffset + rule.keyword.length,
    ),
  );
}

function matchRule(
  rule: CompiledRule,
  text: string,
  keywordIndex: number,
): Claim | null {
  const match = matchAtIndex(rule.getPhrasePattern(), text, keywordIndex);
  if (!match) {
    return null;
  }
  const startIndex = keywordIndex - (match[1] ?? '').length;
  const endIndex = keywordIndex + match[0].length;
  if (
    hasException(rule, text, keywordIndex) ||
    matchAtIndex(rule.getDisclaimerPrefixPattern(), text, startIndex) ||
    matchAtIndex(rule.getDisclaimerSuffixPattern(), text, endIndex)
  ) {
    return null;
  }
  return {startIndex, endIndex, category: rule.category};
}

/**
 * Returns every match in `normalizedText`, overlapping ones included. Keywords
 * are looked up first because Hermes interprets regular expressions: running
 * every phrase over the whole text would take longer than a frame.
 */
export function matchRules(
  normalizedText: string,
  ruleIndex: RuleIndex,
): Claim[] {
  const claims: Claim[] = [];
  for (let index = 0; index < normalizedText.length - 1; index++) {
    const rules = ruleIndex.get(getBigramKey(normalizedText, index));
    if (!rules) {
      continue;
    }
    for (const rule of rules) {
      const claim =
        normalizedText.startsWith(rule.keyword, index) &&
        matchRule(rule, normalizedText, index);
      if (claim) {
        claims.push(claim);
      }
    }
  }
  return claims;
}
