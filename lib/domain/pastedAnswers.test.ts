import {createAnswerText, PROFILE} from '../../test/support/records';
import {
  parseAnswerOrBlog,
  readContentAnswer,
  readTopicAnswer,
} from './pastedAnswers';
import {buildContentPrompt, buildTopicPrompt} from './prompts/buildPrompts';

const koreanPrompt = buildContentPrompt('ko', PROFILE, 'Title', []);
const englishPrompt = buildContentPrompt('en', PROFILE, 'Title', []);
const topicPrompt = buildTopicPrompt('en', PROFILE, [], {
  topicCount: 5,
  themeHint: '',
});

describe.each([readContentAnswer, readTopicAnswer])('%p', readAnswer => {
  test.each([
    ['the Korean content prompt', koreanPrompt],
    ['the prompt in decomposed Hangul', koreanPrompt.normalize('NFD')],
    ['the English content prompt', englishPrompt],
    [
      'the prompt with no-break spaces',
      englishPrompt.replaceAll(' ', '\u00a0'),
    ],
    ['the topic prompt', topicPrompt],
  ])('recognizes %s', (_name, prompt) => {
    expect(readAnswer(prompt)).toEqual({error: 'promptPasted'});
  });

  test('reports blank text as empty', () => {
    expect(readAnswer(' \n')).toEqual({error: 'empty'});
  });
});

test('reads the answer out of a copied chat that starts with the prompt', () => {
  const chatText = `${englishPrompt}\n\nAssistant:\n${createAnswerText()}`;

  expect(readContentAnswer(chatText)).toEqual(
    readContentAnswer(createAnswerText()),
  );
});

test('reports an answer without markers', () => {
  expect(readContentAnswer('Sorry, I cannot help.')).toEqual({
    error: 'noMarkers',
  });
});

test('refuses a finished post as a topic list', () => {
  expect(readTopicAnswer(createAnswerText())).toEqual({error: 'contentAnswer'});
});

test('converts an answer without markers to a plain-text blog post', () => {
  expect(parseAnswerOrBlog('**Fresh** bread').blogText).toBe('Fresh bread');
});
