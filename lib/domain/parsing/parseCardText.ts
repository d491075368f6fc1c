import type {CardText} from '../../../types/model';
import {joinLines} from './markdownLines';

const TITLE_LABEL = createLabelPattern('제목|타이틀|헤드라인|title|headline');
const BODY_LABEL = createLabelPattern('본문|내용|body(?: text)?|text|content');
const INLINE_BODY_LABEL = /\s(?:[/|]\s)?(?=(?:본문|내용|body)\s?[:：])/i;

/** Splits the plain text of a card section, or returns null if it has only labels. */
export function parseCardText(sectionText: string): CardText | null {
  const [titleLine, remainder] = splitFirstLine(
    removeTitleLabel(removeCaption(sectionText)),
  );
  const hasTitle = !BODY_LABEL.test(titleLine);
  const title = hasTitle ? titleLine : '';
  // Labels further down are the user's text, such as a book's "제목:".
  const body = joinLines(hasTitle ? [remainder] : [titleLine, remainder])
    .replace(BODY_LABEL, '')
    .trim();
  return title || body ? {title, body} : null;
}

/** Matches `Title:`, `[Title]` or `(Title)`, optionally after a bullet. */
function createLabelPattern(names: string): RegExp {
  const name = `(?:(?:카드|card) ?)?(?:${names})`;
  return new RegExp(
    `^(?:• )?(?:${name} ?[:：]|[[(【]${name}[\\])】] ?[:：]?)`,
    'i',
  );
}

function splitFirstLine(text: string): [string, string] {
  const [firstLine = '', ...otherLines] = text.split('\n');
  return [firstLine, joinLines(otherLines)];
}

/** Drops a caption such as "(Hook)" above a labelled title and a labelled body. */
function removeCaption(text: string): string {
  const [, remainder] = splitFirstLine(text);
  const [, bodyText] = splitFirstLine(remainder);
  return TITLE_LABEL.test(remainder) && BODY_LABEL.test(bodyText)
    ? remainder
    : text;
}

function removeTitleLabel(text: string): string {
  if (!TITLE_LABEL.test(text)) {
    return text;
  }
  const [titleLine, remainder] = splitFirstLine(
    text.replace(TITLE_LABEL, '').trim(),
  );
  return joinLines([titleLine.replace(INLINE_BODY_LABEL, '\n'), remainder]);
}
