import {screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {claimCategories} from '../../locales/en/claimCategories';
import {createBlock} from '../support/records';
import {advanceTime} from '../support/renderApp';
import {setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  getInput,
  pressButton,
  pressTab,
} from '../support/userActions';
import {
  createCards,
  openCardsTab,
  openDraft,
  renderBlockList,
  TYPING_PAUSE_MS,
} from '../support/writingActions';

const PHRASE = 'the lowest price';
const CLAIM_TEXT = `Our beans have ${PHRASE}.`;
const NOTICE_NAME = /phrases? to check/;

setUpScreenTests();

afterEach(() => {
  jest.restoreAllMocks();
});

/**
 * Taps the claim and returns what the inputs received, in order. The selection
 * prop lasts for one render, so it is recorded while rendering.
 */
async function selectClaim() {
  const inputEvents: string[] = [];
  const {render} = TextInput.prototype;
  jest
    .spyOn(TextInput.prototype, 'render')
    .mockImplementation(function (this: TextInput) {
      const {selection, value} = this.props;
      if (selection) {
        inputEvents.push(
          `select ${value?.slice(selection.start, selection.end)}`,
        );
      }
      return render.call(this);
    });
  jest
    .spyOn(TextInput.prototype, 'focus')
    .mockImplementation(function (this: TextInput) {
      inputEvents.push(`focus ${this.props['aria-label']}`);
    });

  await pressButton(NOTICE_NAME);
  await pressButton(/Lowest price/);
  return [...new Set(inputEvents)];
}

describe('the notice', () => {
  test('is absent for a text without claims', async () => {
    await openDraft();

    expect(screen.queryByRole('button', {name: NOTICE_NAME})).toBeNull();
  });

  test('appears only once typing pauses', async () => {
    await openDraft();

    await enterText('Blog post', CLAIM_TEXT);
    expect(screen.queryByRole('button', {name: NOTICE_NAME})).toBeNull();
    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.getByRole('button', {name: NOTICE_NAME})).toBeOnTheScreen();
  });

  test('counts the phrases of all cards', async () => {
    await openCardsTab({
      cards: createCards({1: {title: PHRASE}, 4: {body: CLAIM_TEXT}}),
      endingBlockText: CLAIM_TEXT,
    });

    expect(screen.getByText(/^3 phrases to check/)).toBeOnTheScreen();
  });

  test('opens the sentence with a reason and a safer wording', async () => {
    const {reason, suggestion} = claimCategories.lowestPrice;
    await openDraft({blogText: `We open at eight. ${CLAIM_TEXT}`});

    await pressButton(NOTICE_NAME);

    expect(screen.getByText(CLAIM_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByText(suggestion)).toBeOnTheScreen();
  });

  test('does not block copying', async () => {
    const {clipboard} = await openDraft({blogText: CLAIM_TEXT});

    await pressButton('Copy');

    expect(clipboard.text).toBe(CLAIM_TEXT);
  });

  test('does not reopen its list by itself when a claim returns', async () => {
    await openDraft({blogText: CLAIM_TEXT});
    await enterText('Blog post', 'Our beans are fresh.');
    await pressButton(NOTICE_NAME);
    await advanceTime(TYPING_PAUSE_MS);

    await enterText('Blog post', CLAIM_TEXT);
    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.queryByText('Phrases to check')).toBeNull();
  });
});

describe('a tap on a claim focuses its editor, then selects the phrase', () => {
  test.each(['Blog', 'Thread'])('on the %s tab', async tabName => {
    await openDraft({blogText: CLAIM_TEXT, threadText: CLAIM_TEXT});
    await pressTab(tabName);

    const inputEvents = await selectClaim();

    expect(inputEvents).toEqual([`focus ${tabName} post`, `select ${PHRASE}`]);
  });

  test('on the Cards tab', async () => {
    await openCardsTab({cards: createCards({4: {body: CLAIM_TEXT}})});

    const inputEvents = await selectClaim();

    expect(screen.getByText('Card 4 of 6')).toBeOnTheScreen();
    expect(inputEvents).toEqual(['focus Body', `select ${PHRASE}`]);
  });

  test('in the block list', async () => {
    await renderBlockList([createBlock(CLAIM_TEXT)]);

    const inputEvents = await selectClaim();

    expect(inputEvents).toEqual(['focus Text', `select ${PHRASE}`]);
  });

  test('in the block editor', async () => {
    await renderBlockList([]);
    await pressButton('Add block');
    await enterText('Text', CLAIM_TEXT);
    await advanceTime(TYPING_PAUSE_MS);

    const inputEvents = await selectClaim();

    expect(inputEvents).toEqual(['focus Text', `select ${PHRASE}`]);
  });
});

test('the selection is released, so that it cannot break Hangul composition', async () => {
  await openDraft({blogText: CLAIM_TEXT});

  await selectClaim();

  expect(getInput('Blog post').props.selection).toBeUndefined();
});
