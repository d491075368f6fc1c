import times from 'lodash/times';
import {CARD_COUNT} from '../../types/model';
import {parseAnswer, type ParsedAnswer} from './parseAnswer';
import {parseTopicList} from './parseTopicList';
import {removePrompt} from './prompts/buildPrompts';

export type PasteError =
  | 'empty'
  | 'promptPasted'
  | 'noMarkers'
  | 'noTopics'
  | 'contentAnswer';

export type PasteResult<Value> = {value: Value} | {error: PasteError};

export function readContentAnswer(
  pastedText: string,
): PasteResult<ParsedAnswer> {
  return readPastedText<ParsedAnswer>(pastedText, answerText => {
    const answer = parseAnswer(answerText);
    return hasSections(answer) ? {value: answer} : {error: 'noMarkers'};
  });
}

export function readTopicAnswer(pastedText: string): PasteResult<string[]> {
  return readPastedText<string[]>(pastedText, answerText => {
    if (parseAnswer(answerText).blogText !== null) {
      return {error: 'contentAnswer'};
    }
    const titles = parseTopicList(answerText);
    return titles.length > 0 ? {value: titles} : {error: 'noTopics'};
  });
}

/** Treats an answer without markers as the blog post. */
export function parseAnswerOrBlog(pastedText: string): ParsedAnswer {
  const answerText = removePrompt(pastedText);
  const answer = parseAnswer(answerText);
  if (hasSections(answer)) {
    return answer;
  }
  const {blogText} = parseAnswer(`[BLOG]\n${answerText}`);
  return {blogText, threadText: null, cards: times(CARD_COUNT, () => null)};
}

export function hasSections({
  blogText,
  threadText,
  cards,
}: ParsedAnswer): boolean {
  return [blogText, threadText, ...cards].some(section => section !== null);
}

function readPastedText<Value>(
  pastedText: string,
  readAnswer: (answerText: string) => PasteResult<Value>,
): PasteResult<Value> {
  if (pastedText.trim() === '') {
    return {error: 'empty'};
  }
  const answerText = removePrompt(pastedText);
  return answerText.trim() === ''
    ? {error: 'promptPasted'}
    : readAnswer(answerText);
}
