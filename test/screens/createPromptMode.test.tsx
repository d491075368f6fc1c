import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/createFakeServices';
import {createAnswerText, PROFILE} from '../support/records';
import {setUpScreenTests} from '../support/systemEvents';
import {enterText, pressButton, pressButtonTwice} from '../support/userActions';
import {
  createDraftData,
  getInputText,
  openCreate,
  submitAnswer,
  TOPIC,
} from '../support/writingActions';

setUpScreenTests();

test('offers no generation without a key', async () => {
  await openCreate();

  expect(screen.queryByRole('button', {name: /Generate|Gemini/})).toBeNull();
});

test('shares a prompt that has the brand and the topic', async () => {
  const {sharing} = await openCreate();

  await pressButton('Share');

  expect(sharing.sharedTexts).toHaveLength(1);
  expect(sharing.sharedTexts[0]).toContain(PROFILE.intro);
  expect(sharing.sharedTexts[0]).toContain(TOPIC.title);
});

test('"Show all" removes the line limit of the prompt', async () => {
  await openCreate();

  await pressButton('Show all');

  expect(screen.getByText(/\[THREAD\]/)).not.toHaveProp('numberOfLines');
});

test('going back from the applied answer returns to Home', async () => {
  await openCreate();
  await submitAnswer(createAnswerText());

  await pressButton('Back');

  expect(screen.getByText('Your draft is waiting.')).toBeOnTheScreen();
});

test('"Open draft" opens the existing text', async () => {
  await openCreate(createDraftData());

  await pressButton(/^Open draft/);

  expect(getInputText('Blog post')).toBe('Draft blog');
});

test('a double tap on "Write it myself" opens one Result screen', async () => {
  await openCreate();

  await pressButtonTwice('Write it myself');
  await pressButton('Back');

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test.each(['Back', 'Write it myself'])(
  '"%s" asks before it discards the text in the paste box',
  async buttonName => {
    const {storage} = await openCreate();
    await enterText('AI answer', 'Half an answer');

    await pressButton(buttonName);
    await pressButton('Keep editing');

    expect(getInputText('AI answer')).toBe('Half an answer');
    expect(storage.writtenBatches).toEqual([]);
  },
);

test('accepts an answer while the brand is unreadable', async () => {
  const services = createFakeServices();
  services.storage.isKeyUnreadable = key => key.endsWith('/profile');
  await openCreate({}, services);
  expect(screen.getByRole('button', {name: 'Copy'})).toBeDisabled();

  await submitAnswer(createAnswerText());

  expect(getInputText('Blog post')).toBe('New blog');
});

test('accepts no answer for a draft that could not be read', async () => {
  const services = createFakeServices();
  services.storage.isKeyUnreadable = key => key.includes('contentSet/');

  await openCreate(createDraftData(), services);

  expect(screen.getByText('Couldn’t load these posts')).toBeOnTheScreen();
  expect(screen.queryByLabelText('AI answer')).toBeNull();
});
