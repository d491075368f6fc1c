import {screen} from '@testing-library/react-native';
import {createAnswerText} from '../support/records';
import {setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressTab,
} from '../support/userActions';
import {
  getCardSlot,
  getInputText,
  openCardsTab,
  openCreate,
  pasteWholeAnswer,
  submitAnswer,
} from '../support/writingActions';

const LIMIT_MESSAGE = /over the limit of 100,000 characters/;
const OVERSIZED_ANSWER = '[BLOG]\n'.padEnd(100_001, 'a');

setUpScreenTests();

describe('the clipboard', () => {
  test('is read only on the tap', async () => {
    const {clipboard} = await openCreate();
    clipboard.text = createAnswerText();
    expect(clipboard.readCount).toBe(0);

    await pressButton('Paste from clipboard');

    expect(clipboard.readCount).toBe(1);
    expect(getInputText('Blog post')).toBe('New blog');
  });

  test('gets its own message when it still holds the prompt', async () => {
    const {storage} = await openCreate();
    await pressButton('Copy');

    await pressButton('Paste from clipboard');

    expect(screen.getByText(/^That is the prompt itself/)).toBeOnTheScreen();
    expect(storage.writtenBatches).toEqual([]);
  });

  test('gets its own message when it is empty', async () => {
    await openCreate();

    await pressButton('Paste from clipboard');

    expect(screen.getByText(/^There is nothing to paste/)).toBeOnTheScreen();
  });

  test('gets its own message when it cannot be read', async () => {
    const {clipboard} = await openCreate();
    clipboard.failOn('readText');

    await pressButton('Paste from clipboard');

    expect(screen.getByText(/^Couldn’t read the clipboard/)).toBeOnTheScreen();
  });

  test('is applied once on a double tap', async () => {
    const {clipboard, storage} = await openCreate();
    clipboard.text = createAnswerText();

    await pressButtonTwice('Paste from clipboard');

    expect(storage.writtenBatches).toHaveLength(1);
  });
});

describe('text over 100,000 characters', () => {
  test('is refused from the clipboard', async () => {
    const {clipboard, storage} = await openCreate();
    clipboard.text = OVERSIZED_ANSWER;

    await pressButton('Paste from clipboard');

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(storage.writtenBatches).toEqual([]);
  });

  test('is refused by the paste box', async () => {
    await openCreate();

    await enterText('AI answer', OVERSIZED_ANSWER);

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(getInputText('AI answer')).toBe('');
  });
});

describe('an answer without markers', () => {
  test('changes nothing and stays in the box', async () => {
    const {storage} = await openCreate();

    await submitAnswer('We roast on Mondays.');

    expect(screen.getByText(/^This text has no markers/)).toBeOnTheScreen();
    expect(getInputText('AI answer')).toBe('We roast on Mondays.');
    expect(storage.writtenBatches).toEqual([]);
  });

  test('can be used as the blog text', async () => {
    await openCreate();
    await submitAnswer('We roast on Mondays.');

    await pressButton('Use it as the blog text');

    expect(getInputText('Blog post')).toBe('We roast on Mondays.');
  });

  test('asks before it replaces a blog text', async () => {
    await openCardsTab();
    await pasteWholeAnswer('We roast on Mondays.');

    await pressButton('Use it as the blog text');

    expect(screen.getByText('Replace the text you have?')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Cards only'})).toBeNull();
  });
});

describe('an answer for a draft', () => {
  test('fills an empty blog and thread without a question', async () => {
    await openCardsTab({blogText: '', threadText: ''});

    await pasteWholeAnswer(createAnswerText());
    await pressTab('Thread');

    expect(getInputText('Thread post')).toBe('New thread');
  });

  test.each([
    ['Cards only', 'Draft blog'],
    ['Replace all', 'New blog'],
  ])('"%s" fills the cards and leaves "%s"', async (choice, blogText) => {
    await openCardsTab();
    await pasteWholeAnswer(createAnswerText());

    await pressButton(choice);

    expect(getCardSlot(1)).toHaveAccessibleName(/New title 1/);
    await pressTab('Blog');
    expect(getInputText('Blog post')).toBe(blogText);
  });

  test('Undo restores the replaced text, also after a double tap', async () => {
    await openCardsTab();
    await pasteWholeAnswer(createAnswerText());
    await pressButtonTwice('Replace all');

    await pressButton('Undo');

    expect(getCardSlot(1)).toHaveAccessibleName(/Draft title 1/);
    await pressTab('Blog');
    expect(getInputText('Blog post')).toBe('Draft blog');
  });

  test('Undo is withdrawn once it would discard a later edit', async () => {
    await openCardsTab();
    await pasteWholeAnswer(createAnswerText());
    await pressButton('Replace all');
    await pressTab('Blog');

    await enterText('Blog post', 'My edit');

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  test('asks before closing a box that has text', async () => {
    await openCardsTab();
    await pressButton('Paste whole answer');
    await enterText('AI answer', createAnswerText());

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('names each section that the answer lacks', async () => {
  await openCreate();

  await submitAnswer(createAnswerText('New', ['CARD3', 'THREAD']));

  expect(
    screen.getByText('Card 3 not found\nThread not found'),
  ).toBeOnTheScreen();
});
