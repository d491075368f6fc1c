import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {advanceTime, renderApp} from '../support/renderApp';
import {changeAppState, setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  getInput,
  pressButton,
  pressButtonTwice,
  pressTab,
} from '../support/userActions';
import {
  createDraftData,
  getCardSlot,
  getInputText,
  openDraft,
  reopenDraftAfterRestart,
  TOPIC,
  TYPING_PAUSE_MS,
} from '../support/writingActions';

setUpScreenTests();

test.each(['Blog', 'Cards', 'Thread'])(
  'the %s tab warns that AI text can be wrong',
  async tabName => {
    await openDraft();

    await pressTab(tabName);

    expect(screen.getByText(/^AI text can be wrong/)).toBeOnTheScreen();
  },
);

describe('editing', () => {
  test.each<[string, () => Promise<void>]>([
    ['a pause', () => advanceTime(TYPING_PAUSE_MS)],
    ['blur', () => act(async () => fireEvent(getInput('Blog post'), 'blur'))],
    ['leaving', () => pressButton('Back')],
    ['switching tabs', () => pressTab('Cards')],
    ['copying', () => pressButton('Copy')],
    ['sharing', () => pressButton('Share')],
    ['going to the background', () => changeAppState('background')],
  ])('the latest text is saved on %s', async (_trigger, runTrigger) => {
    const services = await openDraft();
    await enterText('Blog post', 'Latest text');

    await runTrigger();
    await reopenDraftAfterRestart(services);

    expect(getInputText('Blog post')).toBe('Latest text');
  });

  test('an edit is not shown as saved before it is written', async () => {
    await openDraft();

    await enterText('Blog post', 'Latest text');

    expect(screen.getByText('Saving')).toBeOnTheScreen();
  });

  test('text over 100,000 characters is refused', async () => {
    await openDraft();

    await enterText('Blog post', 'a'.repeat(100_001));

    expect(screen.getByText(/over the limit of 100,000/)).toBeOnTheScreen();
    expect(getInputText('Blog post')).toBe('Draft blog');
  });

  test('the keyboard leaves the editor mounted and hides the notices', async () => {
    await openDraft();
    const input = getInput('Blog post');

    act(() => DeviceEventEmitter.emit('keyboardWillShow', {}));

    expect(input).toBeOnTheScreen();
    expect(screen.queryByText(/^AI text can be wrong/)).toBeNull();
  });

  test('a keystroke in the blog renders neither the cards nor the thread', async () => {
    await openDraft();
    await pressTab('Cards');
    const cardSlot = getCardSlot(1);
    await pressTab('Thread');
    const elements = [cardSlot, getInput('Thread post')];
    await pressTab('Blog');
    await advanceTime(TYPING_PAUSE_MS);
    const previousProps = elements.map(element => element.props);

    await enterText('Blog post', 'Draft blog!');
    await advanceTime(TYPING_PAUSE_MS);

    // Every render gives an element a new props object.
    expect(
      elements.map((element, index) => element.props === previousProps[index]),
    ).toEqual([true, true]);
  });
});

describe('a failed save', () => {
  async function editOnFullDisk() {
    const services = await openDraft();
    services.storage.shouldFailWrites = true;
    await enterText('Blog post', 'Latest text');
    await advanceTime(TYPING_PAUSE_MS);
    return services;
  }

  test('is shown, and the text stays on screen', async () => {
    await editOnFullDisk();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(getInputText('Blog post')).toBe('Latest text');
  });

  test('is written by "Save again"', async () => {
    const services = await editOnFullDisk();
    services.storage.clearFailures();

    await pressButton('Save again');
    await reopenDraftAfterRestart(services);

    expect(getInputText('Blog post')).toBe('Latest text');
  });
});

describe('copying and sharing', () => {
  test.each(['Blog', 'Thread'])(
    'Copy on the %s tab takes the latest text',
    async tabName => {
      const {clipboard} = await openDraft();
      await pressTab(tabName);
      await enterText(`${tabName} post`, 'Latest text');

      await pressButton('Copy');

      expect(clipboard.text).toBe('Latest text');
      expect(screen.getByText(`${tabName} post copied`)).toBeOnTheScreen();
    },
  );

  test('Share takes the latest text once on a double tap', async () => {
    const {sharing} = await openDraft();
    await enterText('Blog post', 'Latest text');

    await pressButtonTwice('Share');

    expect(sharing.sharedTexts).toEqual(['Latest text']);
  });

  test('the title is copied by itself', async () => {
    const {clipboard} = await openDraft();

    await pressButton('Copy title');

    expect(clipboard.text).toBe(TOPIC.title);
  });

  test('a blank post cannot be copied or shared', async () => {
    await openDraft({blogText: ' \n'});

    expect(screen.getByRole('button', {name: 'Copy'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
  });

  test('a failed copy is reported', async () => {
    const {clipboard} = await openDraft();
    clipboard.failOn('copyText');

    await pressButton('Copy');

    expect(screen.getByText(/^Couldn’t copy/)).toBeOnTheScreen();
  });

  test('a failed share is reported and can be repeated', async () => {
    const {sharing} = await openDraft();
    sharing.failOn('shareText');

    await pressButton('Share');
    expect(screen.getByText(/^Couldn’t open the share/)).toBeOnTheScreen();
    sharing.clearFailures();
    await pressButton('Share');

    expect(sharing.sharedTexts).toEqual(['Draft blog']);
  });
});

test.each([
  ['500 letters', '500 / 500', '가'.repeat(500)],
  ['501 letters', '501 / 500 · Too long for Threads', '가'.repeat(501)],
  ['one emoji', '4 / 500', '🥐'],
])('the thread counter shows %s as "%s"', async (_name, counter, text) => {
  await openDraft();
  await pressTab('Thread');

  await enterText('Thread post', text);

  expect(screen.getByText(counter)).toBeOnTheScreen();
});

describe('"Mark as used"', () => {
  test('returns to a Home that is done for today, also on a double tap', async () => {
    await openDraft();

    await pressButtonTwice('Mark as used');

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
  });

  test('keeps the posts', async () => {
    await openDraft();
    await enterText('Blog post', 'Latest text');

    await pressButton('Mark as used');
    await pressButton('Open today’s posts');

    expect(getInputText('Blog post')).toBe('Latest text');
  });

  test('is not offered again', async () => {
    await openDraft();

    await pressButton('Mark as used');
    await pressButton('Open today’s posts');

    expect(screen.queryByRole('button', {name: 'Mark as used'})).toBeNull();
  });
});

describe('a stored content set', () => {
  function corruptContentSet({storage}: FakeServices) {
    [...storage.values.keys()]
      .filter(key => key.includes('contentSet/'))
      .forEach(key => storage.values.set(key, '{"blogText":'));
  }

  test('that is unreadable opens after Retry', async () => {
    const services = createFakeServices();
    services.storage.isKeyUnreadable = key => key.includes('contentSet/');
    await renderApp({data: createDraftData(), services});
    await pressButton('Open draft');
    expect(screen.getByText('Couldn’t load these posts')).toBeOnTheScreen();

    services.storage.clearFailures();
    await pressButton('Retry');

    expect(getInputText('Blog post')).toBe('Draft blog');
  });

  test('that is corrupt is reported', async () => {
    corruptContentSet(await renderApp({data: createDraftData()}));

    await pressButton('Open draft');

    expect(screen.getByText('No posts here')).toBeOnTheScreen();
    expect(screen.getByText(/^1 damaged item/)).toBeOnTheScreen();
  });

  test('that is corrupt can be written anew', async () => {
    corruptContentSet(await renderApp({data: createDraftData()}));

    await pressButton('Create content');
    await pressButton('Write it myself');

    expect(getInputText('Blog post')).toBe('');
  });
});
