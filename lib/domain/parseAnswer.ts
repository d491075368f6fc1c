import findLastIndex from 'lodash/findLastIndex';
import times from 'lodash/times';
import {CARD_COUNT, type CardText} from '../../types/model';
import {
  matchBareCardMarker,
  matchBareHeading,
  matchBracketMarker,
  splitTrailingMarker,
  type Marker,
  type SectionId,
} from './parsing/answerMarkers';
import {joinLines, parseMarkdownLines} from './parsing/markdownLines';
import {parseCardText} from './parsing/parseCardText';

/** A missing or empty section is null. cards always has CARD_COUNT entries. */
export interface ParsedAnswer {
  blogText: string | null;
  threadText: string | null;
  cards: (CardText | null)[];
}

interface AnswerLine {
  text: string;
  marker: Marker | null;
}

interface Section {
  sectionId: SectionId;
  lines: string[];
}

export function parseAnswer(answerText: string): ParsedAnswer {
  const {sections} = splitSections(answerText);
  return {
    blogText: parseLastSection(sections, 'blog', text => text),
    threadText: parseLastSection(sections, 'thread', text => text),
    cards: times(CARD_COUNT, index =>
      parseLastSection(sections, index + 1, parseCardText),
    ),
  };
}

/** An answer without `[END]` may have been cut off. */
export function hasEndMarker(answerText: string): boolean {
  return splitSections(answerText).hasEnd;
}

function splitSections(answerText: string): {
  sections: Section[];
  hasEnd: boolean;
} {
  const lines = findMarkers(answerText);
  const lastSectionIndex = findLastIndex(
    lines,
    line => line.marker?.kind === 'section',
  );
  const sections: Section[] = [];
  let section: Section | null = null;

  for (const [index, {text, marker}] of lines.entries()) {
    if (marker?.kind === 'end') {
      return {sections, hasEnd: true};
    }
    if (marker?.kind === 'section') {
      section = {sectionId: marker.sectionId, lines: []};
      sections.push(section);
    }
    const lineText = marker?.kind === 'section' ? marker.firstLine : text;
    const trailing = splitTrailingMarker(lineText);
    if (marker?.kind === 'closingTag') {
      section = null;
    } else if (trailing.marker?.kind === 'closingTag') {
      section?.lines.push(trailing.text);
      section = null;
    } else if (trailing.marker && index >= lastSectionIndex) {
      // Elsewhere, a sentence that ends in "[END]" would discard later sections.
      section?.lines.push(trailing.text);
      return {sections, hasEnd: true};
    } else {
      section?.lines.push(lineText);
    }
  }
  return {sections, hasEnd: false};
}

function findMarkers(answerText: string): AnswerLine[] {
  const lines = parseMarkdownLines(answerText).map<AnswerLine>(({text}) => ({
    text,
    marker: matchBracketMarker(text),
  }));
  const hasBracketCardMarker = lines.some(
    ({marker}) =>
      marker?.kind === 'section' && typeof marker.sectionId === 'number',
  );
  // A blog line such as "1장 사면 한 장 더" would otherwise end the blog.
  if (hasBracketCardMarker) {
    return lines;
  }
  const hasBracketMarker = lines.some(({marker}) => marker?.kind === 'section');
  return lines.map(({text, marker}) => ({
    text,
    marker:
      marker ??
      matchBareCardMarker(text) ??
      (hasBracketMarker ? null : matchBareHeading(text)),
  }));
}

/** Of a repeated section, the last one with content wins. */
function parseLastSection<T>(
  sections: Section[],
  sectionId: SectionId,
  parseText: (text: string) => T | null,
): T | null {
  const candidates = sections.filter(
    section => section.sectionId === sectionId,
  );
  for (const section of candidates.reverse()) {
    const content = parseText(joinLines(section.lines));
    if (content) {
      return content;
    }
  }
  return null;
}
