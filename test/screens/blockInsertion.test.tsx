import {screen} from '@testing-library/react-native';
import {createAnswerText, createBlock} from '../support/records';
import {setUpScreenTests} from '../support/systemEvents';
import {getInput, pressButton, pressTab} from '../support/userActions';
import {
  createDraftData,
  getInputText,
  openBlockList,
  openCard,
  openCreate,
  openCreateWithKey,
  pasteWholeAnswer,
  submitAnswer,
} from '../support/writingActions';

const BLOCKS = [
  createBlock('Book online.', {position: 'ending'}),
  createBlock('Parking is free.', {position: 'middle'}),
  createBlock('Hello.', {position: 'intro'}),
  createBlock('See you soon.', {position: 'ending'}),
  createBlock('Closed today.', {position: 'intro', enabled: false}),
];
const THIRD_BLOCK = createBlock('Book online.', {frequency: 'third'});

setUpScreenTests();

test('the blog takes each enabled block at its position', async () => {
  await openCreate({blocks: BLOCKS});

  await submitAnswer('[BLOG]\nOne\n\nTwo\n\nThree\n\nFour');

  expect(getInputText('Blog post').split('\n\n')).toEqual([
    'Hello.',
    'One',
    'Two',
    'Parking is free.',
    'Three',
    'Four',
    'Book online.',
    'See you soon.',
  ]);
});

test('the thread takes only the ending blocks', async () => {
  await openCreate({blocks: BLOCKS});

  await submitAnswer(createAnswerText());
  await pressTab('Thread');

  expect(getInputText('Thread post')).toBe(
    'New thread\n\nBook online.\n\nSee you soon.',
  );
});

test('card 6 takes the first ending block outside its body', async () => {
  await openCreate({blocks: BLOCKS});

  await submitAnswer(createAnswerText());
  await pressTab('Cards');
  await openCard(6);

  expect(getInput('Ending block')).toHaveDisplayValue('Book online.');
  expect(getInput('Body')).toHaveDisplayValue('New body 6');
});

test('a section that the answer lacks takes no block', async () => {
  await openCreate({blocks: BLOCKS});

  await submitAnswer(createAnswerText('New', ['BLOG']));

  expect(getInputText('Blog post')).toBe('');
});

test('"Write it myself" starts with the due blocks', async () => {
  await openCreate({
    blocks: [createBlock('Hello.', {position: 'intro'}), THIRD_BLOCK],
  });

  await pressButton('Write it myself');

  expect(getInputText('Blog post')).toBe('Hello.');
});

test('a second answer for one topic advances no counter', async () => {
  await openCreate({blocks: [THIRD_BLOCK]});
  await pressButton('Write it myself');
  await pressTab('Cards');

  await pasteWholeAnswer(createAnswerText());
  await pressButton('Back');
  await openBlockList();

  expect(screen.getByText('In 2 posts')).toBeOnTheScreen();
});

test('a second answer reuses the blocks of its content set', async () => {
  await openCreate({
    blocks: [THIRD_BLOCK, createBlock('Added later.')],
    ...createDraftData({blockIdsApplied: [THIRD_BLOCK.id]}),
  });

  await submitAnswer(createAnswerText());
  await pressButton('Replace all');

  expect(getInputText('Blog post')).toBe('New blog\n\nBook online.');
});

test('a failed generation advances no counter', async () => {
  const {aiClient} = await openCreateWithKey({blocks: [THIRD_BLOCK]});
  aiClient.failWith('noConnection');

  await pressButton('Generate');
  await pressButton('Back');
  await openBlockList();

  expect(screen.getByText('In 3 posts')).toBeOnTheScreen();
});
