import decodeHtmlEntities from 'lodash/unescape';

// A Markdown parser does not fit here: CommonMark leaves `**(ICE)**를` as typed
// and reads `2*3*4` as emphasis.

const LINK =
  /(?:(?<!\S)!)?\[([^[\]]*)\]\(((?:[^\s()[\]]|\([^\s()[\]]*\)){1,2000})(?: "[^"]{0,200}")?\)/g;
const LINK_DESTINATION = /^(?:https?:\/\/|mailto:|tel:|[a-z][\w-]*\.[a-z]{2})/i;
const AUTOLINK = /<(https?:\/\/[^\s<>]+)>/g;
const URL_AFFIXES = /^(?:https?:\/\/|mailto:|tel:)|\/$/g;

const ESCAPE = /\\[!-/:-@[-`{-~]/g;
const CODE_SPAN = /`{1,3}[^`]+`{1,3}/;
/** URLs, handles and hashtags, whose underscores are never emphasis. */
const VERBATIM_WORD = /https?:\/\/[^\s*`]*[^\s*`_~]|[@#][\w.가-힣]+/;
const DELIMITER_RUN = /\*+|_+|~+/;
const TOKEN = new RegExp(
  `(${[ESCAPE, CODE_SPAN, VERBATIM_WORD, DELIMITER_RUN]
    .map(pattern => pattern.source)
    .join('|')})`,
);

/** Other runs are text, as in `10~12시` and `010-****-1234`. */
const DELIMITERS_BY_RUN = new Map<string, string[]>([
  ['*', ['*']],
  ['**', ['**']],
  ['***', ['**', '*']],
  ['_', ['_']],
  ['__', ['__']],
  ['___', ['__', '_']],
  ['~~', ['~~']],
]);
/** Whitespace, opening punctuation, another delimiter or the end of an emoji. */
const WORD_BOUNDARY =
  /^$|[([{"'“‘「『【［*_~:：,/—\u2190-\u2BFF\uDC00-\uDFFF]|\uFE0F/;
const ASCII_WORD_CHARACTER = /[a-z\d]/i;
const DIGIT = /\d/;
const HANGUL_SYLLABLE = /[가-힣]/;
const HONORIFIC = /[님씨]/;

/** Converts the links, emphasis, code spans and escapes of one line to plain text. */
export function convertInlineMarkdown(line: string): string {
  const linkedText = line.replace(LINK, formatLink).replace(AUTOLINK, '$1');
  const tokens = removeEmphasis(linkedText.split(TOKEN).filter(Boolean));
  return decodeHtmlEntities(tokens.map(unwrapToken).join(''))
    .normalize('NFC')
    .trim();
}

function formatLink(link: string, label: string, url: string): string {
  if (!LINK_DESTINATION.test(url)) {
    return link;
  }
  if (label.replace(URL_AFFIXES, '') === url.replace(URL_AFFIXES, '')) {
    return url.startsWith('http') ? url : label;
  }
  return label ? `${label} (${url})` : url;
}

/** Removes paired delimiters from tokens. An unpaired delimiter stays as text. */
function removeEmphasis(tokens: string[]): string[] {
  const outputTokens: string[] = [];
  const openerIndexes = new Map<string, number>();

  tokens.forEach((token, index) => {
    const delimiters = DELIMITERS_BY_RUN.get(token);
    if (!delimiters) {
      outputTokens.push(token);
      return;
    }
    const before = tokens[index - 1]?.slice(-1).trim() ?? '';
    const after = tokens[index + 1]?.charAt(0).trim() ?? '';
    for (const delimiter of delimiters) {
      const openerIndex = openerIndexes.get(delimiter);
      if (openerIndex !== undefined && canClose(delimiter, before, after)) {
        outputTokens[openerIndex] = '';
        openerIndexes.delete(delimiter);
        continue;
      }
      // At the start of a line, `** text **` is padded bold, not arithmetic.
      const isLeadingBold = index === 0 && token === '**';
      if (isLeadingBold || canOpen(delimiter, before, after)) {
        openerIndexes.set(delimiter, outputTokens.length);
      }
      outputTokens.push(delimiter);
    }
  });
  return outputTokens;
}

/** before and after are the adjacent characters, empty for whitespace. */
function canOpen(delimiter: string, before: string, after: string): boolean {
  if (after === '' || after === ']') {
    return false;
  }
  if (delimiter === '**') {
    const isMaskedName = HANGUL_SYLLABLE.test(before) && HONORIFIC.test(after);
    return !isMaskedName && !DIGIT.test(before);
  }
  const isEmoticon = after === '^';
  return !isEmoticon && WORD_BOUNDARY.test(before);
}

function canClose(delimiter: string, before: string, after: string): boolean {
  // AI chats often put the space inside the bold span: `**Title: **text`.
  return (
    delimiter === '**' || (before !== '' && !ASCII_WORD_CHARACTER.test(after))
  );
}

function unwrapToken(token: string): string {
  return token.startsWith('`') && CODE_SPAN.test(token)
    ? token.replace(/`/g, '')
    : token.replace(ESCAPE, sequence => sequence.slice(1));
}
