import times from 'lodash/times';
import {
  createBlock,
  createReadyTopic,
  PROFILE,
} from '../../../test/support/records';
import {buildContentPrompt, buildTopicPrompt} from './buildPrompts';

const TOPIC_REQUEST = {topicCount: 37, themeHint: 'Spring gifts'};

describe.each([
  ['en', 'Avoid absolute or exaggerated claims', 'friendly and warm'],
  ['ko', '과장하는 표현은 쓰지 마세요', '친근하고 따뜻하게'],
] as const)('prompts in %s', (language, noExaggerationText, toneText) => {
  const contentPrompt = buildContentPrompt(
    language,
    PROFILE,
    'Storing beans',
    [],
  );

  test.each([
    PROFILE.name,
    PROFILE.industry,
    PROFILE.intro,
    PROFILE.audience,
    toneText,
    'Storing beans',
    noExaggerationText,
  ])('the content prompt contains "%s"', expectedText => {
    expect(contentPrompt).toContain(expectedText);
  });

  test('the content prompt lists the markers in order', () => {
    expect(contentPrompt.match(/^\[\w+\]$/gm)?.join('')).toBe(
      '[BLOG][CARD1][CARD2][CARD3][CARD4][CARD5][CARD6][THREAD][END]',
    );
  });

  test.each(['37', 'Spring gifts', PROFILE.intro, noExaggerationText])(
    'the topic prompt contains "%s"',
    expectedText => {
      expect(buildTopicPrompt(language, PROFILE, [], TOPIC_REQUEST)).toContain(
        expectedText,
      );
    },
  );

  test('keeps template syntax in the brand as typed', () => {
    const intro = '$& {{name}} <b>bold</b> [BLOG]';

    expect(
      buildContentPrompt(language, {...PROFILE, intro}, 'Title', []),
    ).toContain(intro);
  });
});

test('subtracts the ending blocks and their separators from the thread length', () => {
  const prompt = buildContentPrompt('en', PROFILE, 'Title', [
    createBlock('x'.repeat(98)),
  ]);

  expect(prompt).toContain('at most 400 characters');
});

test('asks for a thread post of at least 100 characters', () => {
  const blocks = times(2, () => createBlock('x'.repeat(300)));

  expect(buildContentPrompt('en', PROFILE, 'Title', blocks)).toContain(
    'at most 100 characters',
  );
});

test('lists only the 200 most recent titles', () => {
  const topics = times(201, index => createReadyTopic(`Title ${index}`));

  const prompt = buildTopicPrompt('en', PROFILE, topics, TOPIC_REQUEST);

  expect(prompt.match(/Title \d+/g)).toEqual(
    topics.slice(1).map(topic => topic.title),
  );
});
