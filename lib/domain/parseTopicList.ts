import {
  BULLET_PREFIX,
  parseMarkdownLines,
  type MarkdownLine,
} from './parsing/markdownLines';

interface TopicLine {
  title: string;
  isListItem: boolean;
}

// The lookaheads keep numbers that belong to the title: `1.5L`, `1:1`, `10 - 20대`.
const LIST_MARK_PATTERNS = [
  /[\d０-９]{1,3}(?:[.．](?![\d.])|[)）、\t]|[:：]\s|\s[-–—]\s(?!\d))/,
  /[([（]\d{1,3}[)\]）]/,
  /[①-⒛❶-➓㉑-㉟㊱-㊿]|(?:\d\uFE0F?\u20E3){1,3}|🔟/,
  /(?:주제|topic)\s?\d{1,3}\s?[:：.)]/,
  /[·ㆍ・∙‣⁃▪▫■□●○▶▷►◆◇]\uFE0F?|[–—]\s|-(?=[가-힣a-z])/,
];
const LIST_MARK = new RegExp(
  `^(?:${LIST_MARK_PATTERNS.map(pattern => pattern.source).join('|')})`,
  'i',
);
/** In order of preference: a table with both uses "topic" for the category. */
const TITLE_COLUMN_NAMES = [/제목|title/i, /주제|토픽|topic/i];
const ROW_NUMBER = /^\d*\.?$/;
const QUOTE_PAIRS = ['""', "''", '“”', '‘’', '「」', '『』', '«»'];
const APOSTROPHES = /[a-z]['’][a-z]/gi;

/** Returns the titles of a pasted topic list in order, duplicates included. */
export function parseTopicList(answerText: string): string[] {
  const lines = extractTopicLines(parseMarkdownLines(answerText)).filter(
    line => line.title,
  );
  const listItems = lines.filter(line => line.isListItem);
  const isMostlyList = listItems.length > lines.length / 2;
  return (isMostlyList ? listItems : lines).map(line => line.title);
}

function extractTopicLines(lines: MarkdownLine[]): TopicLine[] {
  let titleColumnIndex = -1;
  return lines.flatMap(line => {
    switch (line.kind) {
      case 'heading':
        return [];
      case 'tableHeader':
        titleColumnIndex = findTitleColumnIndex(line.cells);
        return [];
      case 'tableRow':
        return parseListItem(
          line.cells[titleColumnIndex] ??
            line.cells.find(cell => !ROW_NUMBER.test(cell)) ??
            '',
        );
      case 'bullet':
        return parseListItem(line.text.slice(BULLET_PREFIX.length));
      case 'paragraph':
        return {
          title: extractTitle(line.text),
          isListItem: LIST_MARK.test(line.text),
        };
    }
  });
}

function findTitleColumnIndex(headerCells: string[]): number {
  return (
    TITLE_COLUMN_NAMES.map(name =>
      headerCells.findIndex(cell => name.test(cell)),
    ).find(index => index >= 0) ?? -1
  );
}

function parseListItem(text: string): TopicLine {
  return {title: extractTitle(text), isListItem: true};
}

function extractTitle(text: string): string {
  // A rendered table is copied with tabs between its cells.
  const [firstCell = ''] = text.replace(LIST_MARK, '').trim().split('\t');
  return removeEnclosingQuotes(firstCell.trim());
}

function removeEnclosingQuotes(title: string): string {
  const closingQuote = title.slice(-1);
  const innerText = title.slice(1, -1);
  // In `"Light" or "dark"` the outer quotes belong to different phrases.
  const isEnclosed =
    QUOTE_PAIRS.includes(title.charAt(0) + closingQuote) &&
    !innerText.replace(APOSTROPHES, '').includes(closingQuote);
  return isEnclosed ? innerText.trim() : title;
}
