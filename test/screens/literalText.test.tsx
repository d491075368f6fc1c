import {screen} from '@testing-library/react-native';
import {
  createAnswerText,
  createBlock,
  createReadyTopic,
  PROFILE,
} from '../support/records';
import {setUpScreenTests} from '../support/systemEvents';
import {enterText, pressButton, pressTab} from '../support/userActions';
import {
  getCardSlot,
  getInputText,
  openCard,
  openCardsTab,
  openCreate,
  renderBlockList,
  submitAnswer,
} from '../support/writingActions';

const SINGLE_LINE_TEXT = '$& {{name}} $t(common.save) <b> **x** [END]';
const MULTILINE_TEXT = `${SINGLE_LINE_TEXT}\n[CARD1]\n[THREAD]`;

setUpScreenTests();

describe('text that looks like a template, markup or a marker stays as typed', () => {
  test('from the brand and the topic to the prompt', async () => {
    const {clipboard} = await openCreate({
      profile: {...PROFILE, intro: MULTILINE_TEXT},
      topics: [createReadyTopic(SINGLE_LINE_TEXT)],
    });

    await pressButton('Copy');

    expect(clipboard.text).toContain(`topic: ${SINGLE_LINE_TEXT}`);
    expect(clipboard.text).toContain(`Introduction: ${MULTILINE_TEXT}`);
  });

  test('from the block editor to the list', async () => {
    await renderBlockList([]);
    await pressButton('Add block');
    await enterText('Text', MULTILINE_TEXT);

    await pressButton('Save');

    expect(screen.getByText(MULTILINE_TEXT)).toBeOnTheScreen();
  });

  test('from a block to the posts', async () => {
    await openCreate({blocks: [createBlock(MULTILINE_TEXT)]});

    await submitAnswer(createAnswerText());

    expect(getInputText('Blog post')).toBe(`New blog\n\n${MULTILINE_TEXT}`);
    await pressTab('Thread');
    expect(getInputText('Thread post')).toBe(`New thread\n\n${MULTILINE_TEXT}`);
  });

  test('from the card editor to its slot', async () => {
    await openCardsTab();
    await openCard(2);
    await enterText('Body', MULTILINE_TEXT);

    await pressButton('Done');

    expect(getCardSlot(2)).toHaveAccessibleName(
      `Card 2, Draft title 2, ${MULTILINE_TEXT}`,
    );
  });
});
