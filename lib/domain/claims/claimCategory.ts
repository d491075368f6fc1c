/** Ordered by priority: the earlier category wins when two match one span. */
export const CLAIM_CATEGORIES = [
  'diseaseEffect',
  'guaranteedResult',
  'absoluteSafety',
  'lowestPrice',
  'rank',
  'superlative',
  'permanentOrInstant',
  'authority',
  'naturalOrGreen',
  'comparison',
] as const;

export type ClaimCategory = (typeof CLAIM_CATEGORIES)[number];
