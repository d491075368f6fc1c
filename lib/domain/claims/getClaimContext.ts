import type {Claim} from './claim';

export type ClaimContext = {
  textBefore: string;
  phrase: string;
  textAfter: string;
};

/** UTF-16 code units on each side of the phrase, excluding the ellipsis. */
export const MAX_CONTEXT_LENGTH = 60;

const ELLIPSIS = '…';

function getTextBefore(text: string, startIndex: number): string {
  const contextIndex = Math.max(0, startIndex - MAX_CONTEXT_LENGTH);
  const context = text.slice(contextIndex, startIndex);
  const sentences = context.split(/[\r\n。！？]|[.!?]\s/);
  if (sentences.length > 1 || contextIndex === 0) {
    return (sentences.pop() ?? '').trimStart();
  }
  // The cut can fall inside a word, a surrogate pair or a decomposed syllable.
  const partialWord = /^\S{0,20}\s+|^[\udc00-\udfff\u1161-\u11ff]+/;
  return ELLIPSIS + context.replace(partialWord, '');
}

function getTextAfter(text: string, endIndex: number): string {
  const contextEndIndex = endIndex + MAX_CONTEXT_LENGTH;
  const context = text.slice(endIndex, contextEndIndex);
  const sentenceEnd = /[\r\n。！？]|[.!?](?=\s)/.exec(context);
  if (sentenceEnd) {
    return context.slice(0, sentenceEnd.index + 1).trimEnd();
  }
  if (contextEndIndex >= text.length) {
    return context.trimEnd();
  }
  const partialWord =
    /\s+\S{0,20}$|(?:[\ud800-\udbff]|[\u1100-\u1112][\u1161-\u11ff]*)$/;
  return context.replace(partialWord, '') + ELLIPSIS;
}

/** Returns `claim` in its sentence, shortened with an ellipsis where it is long. */
export function getClaimContext(text: string, claim: Claim): ClaimContext {
  return {
    textBefore: getTextBefore(text, claim.startIndex),
    phrase: text.slice(claim.startIndex, claim.endIndex),
    textAfter: getTextAfter(text, claim.endIndex),
  };
}
