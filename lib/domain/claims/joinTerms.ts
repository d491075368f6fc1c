/** Joins lines of `a|b` alternatives into one regular expression group. */
export function joinTerms(...termLines: string[]): string {
  return `(?:${termLines.join('|')})`;
}
