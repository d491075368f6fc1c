// Repetitions are bounded so that unclosed citations take linear time.
const CITATION_PATTERNS = [
  // ChatGPT, with and without its private-use delimiters.
  / ?\uE200(?:file)?cite\uE202[^\uE200\uE201]{0,200}\uE201/,
  / ?(?:file)?cite(?:turn\d{1,3}[a-z]{1,10}\d{1,3}){1,10}/,
  / ?【[^【】†]{1,20}†[^【】]{0,100}】/,
  / ?:?:contentReference\[oaicite:\d{1,3}\]\{index=\d{1,3}\}/,
  / ?\(\[[^[\]]{1,100}\]\[\d{1,3}\]\)/,
  /^\[\^?\d{1,3}\]: https?:\/\/.*/,
  // Gemini.
  /\[cite_start\]|\[cite_end\]| ?\[cite: ?[\d, -]{1,100}\]/,
  // Footnotes. A bare [1] counts only when attached to the end of a sentence.
  / ?\[\[\d{1,3}\]\]\(https?:\/\/[^\s()]{1,500}\)/,
  /\[\^\d{1,3}\^?\]/,
  /(?<=[^\s\d][.!?])(?:\[\d{1,2}\]){1,10}(?!\S)/,
  /(?<=[^\s\]])(?:\[\d{1,2}\]){1,10}(?=[.!?](?!\S))/,
];
const CITATION = new RegExp(
  CITATION_PATTERNS.map(pattern => pattern.source).join('|'),
  'g',
);
const CITATION_HINT = /[[【]|cite/;

/** Removes the source references that AI chats add after a web search. */
export function removeCitations(line: string): string {
  return CITATION_HINT.test(line) ? line.replace(CITATION, '') : line;
}
