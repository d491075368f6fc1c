import {screen} from '@testing-library/react-native';
import {setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressTab,
} from '../support/userActions';
import {
  createCards,
  getCardSlot,
  getInputText,
  openCard,
  openCardsTab,
  OVERFLOWING_BODY,
  pasteWholeAnswer,
  reopenDraftAfterRestart,
} from '../support/writingActions';

setUpScreenTests();

test('the preview draws the title as it is typed', async () => {
  await openCardsTab();
  await openCard(2);

  await enterText('Title', 'Fresh beans');

  // One is the preview, the other is the slot on the screen beneath.
  expect(
    screen.getAllByText('Fresh beans', {includeHiddenElements: true}),
  ).toHaveLength(2);
});

test.each(['Done', 'Next'])('"%s" saves the edit at once', async buttonName => {
  const services = await openCardsTab();
  await openCard(2);
  await enterText('Body', 'Roasted on Mondays');

  await pressButton(buttonName);
  await reopenDraftAfterRestart(services);
  await pressTab('Cards');

  expect(getCardSlot(2)).toHaveAccessibleName(
    'Card 2, Draft title 2, Roasted on Mondays',
  );
});

test.each([
  ['Next', 'Draft title 3'],
  ['Previous', 'Draft title 1'],
])('"%s" on card 2 shows "%s"', async (buttonName, title) => {
  await openCardsTab();
  await openCard(2);

  await pressButton(buttonName);

  expect(getInputText('Title')).toBe(title);
});

test.each([
  ['Previous', 1],
  ['Next', 6],
])('"%s" is disabled on card %i', async (name, cardIndex) => {
  await openCardsTab();

  await openCard(cardIndex);

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test('a double tap on Done closes only the editor', async () => {
  await openCardsTab();
  await openCard(2);

  await pressButtonTwice('Done');

  expect(screen.getByRole('tab', {name: 'Cards'})).toBeSelected();
});

test.each([
  ['Title', 30],
  ['Body', 120],
  ['Ending block', 300],
])('%s keeps and marks text over %i characters', async (label, limit) => {
  await openCardsTab();
  await openCard(6);

  await enterText(label, '가'.repeat(limit + 1));

  expect(getInputText(label)).toHaveLength(limit + 1);
  expect(screen.getByText(`${limit + 1} / ${limit}`)).toBeOnTheScreen();
  expect(screen.getByText(/^Shorten this to/)).toHaveTextContent(`${limit}`, {
    exact: false,
  });
});

test('only card 6 has an ending block', async () => {
  await openCardsTab({endingBlockText: 'Book online.'});

  await openCard(5);

  expect(screen.queryByLabelText('Ending block')).toBeNull();
});

test('the editor warns when text is cut off', async () => {
  await openCardsTab();
  await openCard(2);

  await enterText('Body', OVERFLOWING_BODY);

  expect(screen.getByText(/^Some text doesn’t fit/)).toBeOnTheScreen();
});

test('only the slot with cut text shows the warning', async () => {
  await openCardsTab({cards: createCards({2: {body: OVERFLOWING_BODY}})});

  expect(screen.getAllByText('Text cut')).toHaveLength(1);
  expect(getCardSlot(2)).toHaveAccessibleName(/Text cut$/);
});

test('a pasted title over the limit is kept whole and marked', async () => {
  const title = '가'.repeat(31);
  await openCardsTab();

  await pasteWholeAnswer(`[CARD2]\n${title}\nNew body`);

  expect(getCardSlot(2)).toHaveAccessibleName(
    `Card 2, ${title}, New body, Too long`,
  );
});
