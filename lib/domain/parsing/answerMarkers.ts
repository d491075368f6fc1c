import {removeHeadingMarks} from './markdownLines';

/** A number is a card number, counted from 1. */
export type SectionId = 'blog' | 'thread' | number;

export type Marker =
  | {kind: 'section'; sectionId: SectionId; firstLine: string}
  | {kind: 'closingTag' | 'end'};

// The patterns use numbered groups, since Hermes loses named ones in matchAll.

/** Numbering, bullets, emoji and unpaired Markdown before a marker. */
const PREFIX =
  /^(?:\d{1,2}(?:[.)]\s|\uFE0F?\u20E3)|[\s*_#`=•※\u2190-\u2BFF\uD83C-\uD83E\uDC00-\uDFFF-]|\uFE0F|\u200D){0,24}/;
const BRACKETS =
  /^[[【［〔<〈]{1,2}([^[\]【】［］〔〕<>〈〉]{1,60})[\]】］〕>〉]{1,2}/;
const TRAILING_BRACKETS = /[[【［<]([^[\]【】［］<>]{1,20})[\]】］>]$/;
/** The lookaheads keep the sign of `-20%` and a leading ellipsis. */
const SEPARATOR = /^\s*(?:[:：|)]|[-–—]+(?![-–—\d])|\.(?![.\d]))?\s*/;
const UNPAIRED_MARKDOWN = /^[\s*_#`=]*$/;

const MAX_HEADING_LENGTH = 20;

// These names are matched after normalizeName.
const BLOG_NAME = /^(?:blog(?:post)?|블로그(?:글|본문|포스트|포스팅)?)$/;
const THREAD_NAME = /^(?:threads?(?:post)?|[스쓰]레드(?:글|포스트|게시글)?)$/;
const CARD_NAME = /^(?:(?:card|카드(?:뉴스)?)0?([1-6])(?:\/6|장)?|([1-6])장)$/;
const END_NAME = /^(?:end|끝)$/;
const CLOSING_AFFIX = /^\/|^end(?:of)?|(?:end|끝)$/;

const CAPTIONED_CARD = /^(\D{2,8}\d)\s*[:–—-]\s*(.+)$/;
const BARE_CARD =
  /^(?:(?:card|카드)\s?([1-6])(?:\/6)?|([1-6])\s?장)(?=$|[\s:：|()–—]|[.-](?!\d))/i;

/** Matches a marker such as `[CARD1]` at the start of a plain-text line. */
export function matchBracketMarker(line: string): Marker | null {
  const {prefix, text} = splitPrefix(line);
  const [brackets, label] = BRACKETS.exec(text) ?? [];
  if (!brackets || !label) {
    return null;
  }
  const firstLine = getFirstLine(text.slice(brackets.length), prefix);
  const sectionId = getSectionId(normalizeName(label));
  if (sectionId) {
    return {kind: 'section', sectionId, firstLine};
  }
  return matchTerminator(label) ?? matchCaptionedCard(label, firstLine);
}

/** Matches `1장` or `Card 1` as a whole word at the start of a plain-text line. */
export function matchBareCardMarker(line: string): Marker | null {
  const {prefix, text} = splitPrefix(line);
  const match = BARE_CARD.exec(text);
  return (
    match && {
      kind: 'section',
      sectionId: Number(match[1] ?? match[2]),
      firstLine: getFirstLine(text.slice(match[0].length), prefix),
    }
  );
}

/** Matches a line that is only the name of a section, such as `블로그` or `Thread:`. */
export function matchBareHeading(line: string): Marker | null {
  const {text} = splitPrefix(line);
  const sectionId =
    text.length <= MAX_HEADING_LENGTH && getSectionId(normalizeName(text));
  return sectionId ? {kind: 'section', sectionId, firstLine: ''} : null;
}

/** Splits a closing tag or `[END]` from the end of a line of text. */
export function splitTrailingMarker(line: string): {
  text: string;
  marker: Marker | null;
} {
  const match = TRAILING_BRACKETS.exec(line);
  const marker = match?.[1] ? matchTerminator(match[1]) : null;
  return match && marker
    ? {text: line.slice(0, match.index).trim(), marker}
    : {text: line, marker: null};
}

function splitPrefix(line: string): {prefix: string; text: string} {
  const text = line.replace(PREFIX, '');
  return {prefix: line.slice(0, line.length - text.length).trim(), text};
}

function getFirstLine(remainder: string, prefix: string): string {
  const text = remainder.replace(SEPARATOR, '');
  const isDecoration = text === prefix || UNPAIRED_MARKDOWN.test(text);
  return isDecoration ? '' : removeHeadingMarks(text);
}

function normalizeName(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s*_#:.-]/g, '');
}

function getSectionId(name: string): SectionId | null {
  if (BLOG_NAME.test(name)) {
    return 'blog';
  }
  if (THREAD_NAME.test(name)) {
    return 'thread';
  }
  const match = CARD_NAME.exec(name);
  return match && Number(match[1] ?? match[2]);
}

function matchTerminator(label: string): Marker | null {
  const name = normalizeName(label);
  if (END_NAME.test(name)) {
    return {kind: 'end'};
  }
  const isClosingTag =
    CLOSING_AFFIX.test(name) && getSectionId(name.replace(CLOSING_AFFIX, ''));
  return isClosingTag ? {kind: 'closingTag'} : null;
}

/** In `[CARD1: Spring sale]` the caption is the first line, unless text follows. */
function matchCaptionedCard(label: string, firstLine: string): Marker | null {
  const [, name = '', caption = ''] = CAPTIONED_CARD.exec(label.trim()) ?? [];
  const sectionId = getSectionId(normalizeName(name));
  return sectionId
    ? {kind: 'section', sectionId, firstLine: firstLine || caption}
    : null;
}
