import {screen} from '@testing-library/react-native';
import {
  CARD_INDEXES,
  createAnswerText,
  createBlock,
  createReadyTopic,
} from '../support/records';
import {renderApp} from '../support/renderApp';
import {setUpScreenTests} from '../support/systemEvents';
import {pressButton, pressTab} from '../support/userActions';
import {
  getCardSlot,
  getInputText,
  makeImages,
  openCardsTab,
  openCreate,
  openCreateWithKey,
  pasteWholeAnswer,
  submitAnswer,
} from '../support/writingActions';

setUpScreenTests();

afterEach(() => {
  jest.restoreAllMocks();
});

test('check 4, frequency 1 in 2: the block appears in sets 2 and 4 only', async () => {
  const titles = ['Cold brew', 'Latte art', 'Bean origins', 'Opening hours'];
  await renderApp({
    data: {
      topics: titles.map(title => createReadyTopic(title)),
      blocks: [createBlock('Book online.', {frequency: 'half'})],
    },
  });
  await pressTab('Topic bank');

  const blogTexts: string[] = [];
  for (const title of titles) {
    await pressButton(new RegExp(`^${title},`));
    await submitAnswer(createAnswerText());
    blogTexts.push(getInputText('Blog post'));
    await pressButton('Back');
  }

  expect(blogTexts).toEqual([
    'New blog',
    'New blog\n\nBook online.',
    'New blog',
    'New blog\n\nBook online.',
  ]);
});

test('check 5, paste fill: an answer with all six markers fills every card', async () => {
  await openCreate();
  await pressButton('Write it myself');
  await pressTab('Cards');

  await pasteWholeAnswer(createAnswerText('First'));

  for (const index of CARD_INDEXES) {
    expect(getCardSlot(index)).toHaveAccessibleName(
      `Card ${index}, First title ${index}, First body ${index}`,
    );
  }
});

test('check 5, paste fill: a second answer that lacks card 3 keeps the old card 3', async () => {
  await openCreate();
  await submitAnswer(createAnswerText('First'));
  await pressTab('Cards');

  await pasteWholeAnswer(createAnswerText('Second', ['CARD3']));
  await pressButton('Replace all');

  expect(getCardSlot(2)).toHaveAccessibleName(/Second title 2/);
  expect(getCardSlot(3)).toHaveAccessibleName(/First title 3, First body 3/);
  expect(screen.getByText('Card 3 not found')).toBeOnTheScreen();
});

test('check 6, offline images: six PNGs go to the share sheet without a request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const {imageCapture, sharing} = await openCardsTab();

  await makeImages();

  expect(imageCapture.captures.map(({sizePixels}) => sizePixels)).toEqual(
    Array(6).fill(1080),
  );
  expect(sharing.sharedImageBatches).toEqual([
    CARD_INDEXES.map(index => expect.stringMatching(`/card-${index}.png$`)),
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('check 7, prompt mode: Copy puts the shown prompt, with its no-exaggeration instruction, on the clipboard', async () => {
  const {clipboard} = await openCreate();

  await pressButton('Copy');

  expect(clipboard.text).toContain('Avoid absolute or exaggerated claims');
  expect(screen.getByText(clipboard.text)).toBeOnTheScreen();
});

test('check 8, bad key: "Key rejected" is shown with the prompt-mode option', async () => {
  const {aiClient} = await openCreateWithKey();
  aiClient.failWith('keyRejected');

  await pressButton('Generate');

  expect(screen.getByText('Key rejected')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Use prompt mode'})).toBeEnabled();
});
