import {removeCitations} from './citations';
import {convertInlineMarkdown} from './inlineMarkdown';
import {splitPastedLines} from './pastedLines';

/** text is the line as plain text, and is empty for a blank line. */
export type MarkdownLine =
  | {kind: 'paragraph' | 'heading' | 'bullet'; text: string}
  | {kind: 'tableHeader' | 'tableRow'; text: string; cells: string[]};

export const BULLET_PREFIX = '• ';

// The lookahead keeps `>_<`, `>= 3` and `>30`.
const BLOCKQUOTE_MARK = /^>[>\s]*(?![>=\d]|[_.]<)/;
const FENCE = /^(?:`{3,} ?(?:[a-z][^`]*)?|~{3,}[a-z]*|:::(?:[a-z].*)?)$/i;
const RULE = /^(?: *[-*_=—─━═]){3}[-*_=—─━═ ]*$|^⸻$/;
const TABLE_DIVIDER = /^(?=.*\|)(?=.*-)[-|: ]+$/;
const TABLE_CELL_SEPARATOR = /(?<!\\)\|/;
const HEADING_MARK = /^#{1,6}(?:\s+|$|(?=\*\*|\\?\[))/;
const CLOSING_HEADING_MARK = /\s#{1,6}$/;
const BULLET_MARK = /^(?:[-*+]\s+(?:\[[ x]\]\s+)?|[•◦]\s*)/i;
const NUMBER_WITH_TAB = /^(\d{1,3}[.)])\t/;
const HARD_BREAK = /(?<!\\)\\$/;

/** Converts pasted Markdown to plain lines, without fences, rules and table dividers. */
export function parseMarkdownLines(markdown: string): MarkdownLine[] {
  const sourceLines = splitPastedLines(markdown).map(line =>
    removeCitations(line).replace(BLOCKQUOTE_MARK, '').trim(),
  );
  return sourceLines.flatMap((line, index) =>
    FENCE.test(line) || RULE.test(line) || TABLE_DIVIDER.test(line)
      ? []
      : parseLine(line, sourceLines[index + 1] ?? ''),
  );
}

/** Joins lines, with at most one blank line in a row and none at either end. */
export function joinLines(lines: string[]): string {
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function removeHeadingMarks(line: string): string {
  return HEADING_MARK.test(line)
    ? line.replace(HEADING_MARK, '').replace(CLOSING_HEADING_MARK, '')
    : line;
}

function parseLine(line: string, nextLine: string): MarkdownLine {
  if (HEADING_MARK.test(line)) {
    return {kind: 'heading', text: convertText(line)};
  }
  if (BULLET_MARK.test(line)) {
    const itemText = convertText(line.replace(BULLET_MARK, ''));
    return {kind: 'bullet', text: itemText && BULLET_PREFIX + itemText};
  }
  if (line.startsWith('|') && line.endsWith('|')) {
    const cells = line
      .slice(1, -1)
      .split(TABLE_CELL_SEPARATOR)
      .map(convertText);
    return {
      kind: TABLE_DIVIDER.test(nextLine) ? 'tableHeader' : 'tableRow',
      text: cells.filter(Boolean).join(' | '),
      cells,
    };
  }
  return {
    kind: 'paragraph',
    text: convertText(line.replace(NUMBER_WITH_TAB, '$1 ')),
  };
}

function convertText(text: string): string {
  return convertInlineMarkdown(
    removeHeadingMarks(text).replace(HARD_BREAK, ''),
  );
}
