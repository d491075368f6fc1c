import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  ScrollView,
  View,
} from 'react-native';
import {FORMAT_VERSION} from '../../lib/storage/dataset';
import {POINTER_KEY} from '../../lib/storage/datasetPointer';
import {createFakeServices} from '../fakes/createFakeServices';
import {LoadedAdBanner} from '../fakes/FakeAdBanner';
import {
  renderTab,
  saveTopicTitle,
  toggleReminder,
} from '../support/planningActions';
import {getButton, getHeading, queryButton} from '../support/queries';
import {
  createBlock,
  createContentSet,
  createReadyTopic,
  createReadyTopics,
} from '../support/records';
import {advanceTime, renderApp} from '../support/renderApp';
import {createServicesWithData, readStoredTitles} from '../support/storedData';
import {
  pressAndroidBack,
  setPlatform,
  setUpScreenTests,
} from '../support/systemEvents';
import {
  enterText,
  getInput,
  pressButton,
  pressTab,
} from '../support/userActions';
import {openDraft, renderBlockList} from '../support/writingActions';

const AD_TEXT = 'Non-personalized ad';

setUpScreenTests();

async function emitKeyboardEvent(eventName: string) {
  const endCoordinates = {screenX: 0, screenY: 500, width: 390, height: 344};
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates}));
  await advanceTime();
}

describe('ad slot', () => {
  test('is personalized once tracking is granted', async () => {
    const services = createFakeServices({AdBanner: LoadedAdBanner});
    services.tracking.status = 'granted';

    await renderApp({data: null, services});

    expect(screen.getByText('Personalized ad')).toBeOnTheScreen();
  });

  test('is absent only while the card preview is open', async () => {
    const topic = createReadyTopic('Latte art');
    await renderApp({
      services: createFakeServices({AdBanner: LoadedAdBanner}),
      data: {topics: [topic], contentSets: [createContentSet(topic)]},
    });
    await pressButton('Open draft');
    await pressTab('Cards');
    expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();

    await pressButton('Make images');
    expect(screen.queryByText(AD_TEXT)).toBeNull();
    await pressAndroidBack();

    expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
  });
});

describe('storage problems', () => {
  test('Retry after a failed read shows the stored topics and those added meanwhile', async () => {
    const services = await createServicesWithData({
      topics: createReadyTopics('Latte art'),
    });
    services.storage.shouldFailReads = true;
    await renderApp({data: null, services});
    expect(screen.getByText(/Nothing was erased/)).toBeOnTheScreen();
    await pressButton('Add topic');
    await saveTopicTitle('Cold brew');
    services.storage.clearFailures();

    await pressButton('Retry');

    expect(screen.queryByText(/Nothing was erased/)).toBeNull();
    expect(getButton('Ready, 2')).toBeOnTheScreen();
    expect(await readStoredTitles(services)).toEqual([
      'Latte art',
      'Cold brew',
    ]);
  });

  test('"Save again" stores a change whose write failed', async () => {
    const services = await renderApp();
    services.storage.shouldFailWrites = true;
    await pressButton('Add topic');
    await saveTopicTitle('Cold brew');
    services.storage.clearFailures();

    await pressButton('Save again');

    expect(queryButton('Save again')).toBeNull();
    expect(await readStoredTitles(services)).toEqual(['Cold brew']);
  });

  test('a corrupt record is reported and costs only itself', async () => {
    const topics = createReadyTopics('Latte art', 'Cold brew');
    const services = await createServicesWithData({topics});
    const {values} = services.storage;
    const topicKey = [...values.keys()].find(key => key.endsWith(topics[0].id));
    values.set(String(topicKey), '{');

    await renderApp({data: null, services});

    expect(screen.getByText(/1 damaged item/)).toBeOnTheScreen();
    expect(getHeading('Cold brew')).toBeOnTheScreen();
  });

  test('data of a newer format asks for an update and stays untouched', async () => {
    const services = await createServicesWithData();
    const {values} = services.storage;
    values.set(
      POINTER_KEY,
      JSON.stringify({formatVersion: FORMAT_VERSION + 1}),
    );
    const expectedValues = new Map(values);

    await renderApp({data: null, services});

    expect(screen.getByText('Update HaruPost')).toBeOnTheScreen();
    expect(values).toEqual(expectedValues);
  });
});

describe('render errors', () => {
  function BrokenComponent(): never {
    throw new Error('Injected render failure');
  }

  /** React logs each error that a boundary catches. */
  function clearLoggedErrors() {
    jest.mocked(console.error).mockClear();
  }

  test('an error in a dialog shows the recovery screen, which leads to Home', async () => {
    await renderTab('Settings', {
      services: createFakeServices({
        timePicker: {presentation: 'inline', Picker: BrokenComponent},
      }),
    });

    await pressButton('Time, 09:00');
    clearLoggedErrors();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await pressButton('Back to Home');

    expect(getHeading('Corner Roasters')).toBeOnTheScreen();
  });

  test('an error in the navigator shows the recovery screen', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.reminder, 'addPressListener')
      .mockImplementation(BrokenComponent);

    await renderApp({services});
    clearLoggedErrors();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('an error in the ad banner leaves the app usable', async () => {
    await renderApp({
      services: createFakeServices({AdBanner: BrokenComponent}),
    });
    clearLoggedErrors();

    expect(getHeading('Corner Roasters')).toBeOnTheScreen();
  });
});

describe('Android’s back button', () => {
  beforeEach(() => setPlatform('android'));

  async function typeUnsavedTitle() {
    await renderApp();
    await pressButton('Add topic');
    await enterText('Topic title', 'Latte art');
  }

  test('closes a dialog and stays on its screen', async () => {
    await renderTab('Settings');
    await pressButton('Delete all data');

    await pressAndroidBack();

    expect(queryButton('Delete all')).toBeNull();
    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('keeps unsaved text on "Keep editing"', async () => {
    await typeUnsavedTitle();

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(getInput('Topic title')).toHaveDisplayValue('Latte art');
  });

  test('leaves the form on "Discard"', async () => {
    await typeUnsavedTitle();

    await pressAndroidBack();
    await pressButton('Discard');

    expect(getButton('Ready, 0')).toBeOnTheScreen();
  });
});

describe('keyboard', () => {
  afterEach(async () => {
    await emitKeyboardEvent('keyboardDidHide');
    jest.mocked(View.prototype.measureLayout).mockReset();
  });

  test('a tab that mounts while the iOS keyboard closes treats it as closed', async () => {
    await openDraft();
    await emitKeyboardEvent('keyboardWillShow');
    await emitKeyboardEvent('keyboardDidShow');
    await emitKeyboardEvent('keyboardWillHide');

    await pressTab('Thread');
    await emitKeyboardEvent('keyboardDidHide');

    expect(queryButton('Hide keyboard')).toBeNull();
  });

  test('closes when a dialog opens over a form', async () => {
    await renderApp();
    await pressButton('Add topic');
    await enterText('Topic title', 'Latte art');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Close');

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('opens through autoFocus on a screen that opens at a claim', async () => {
    await renderBlockList([createBlock('The lowest price in town.')]);
    await pressButton(/phrase to check/);

    await pressButton(/Lowest price/);

    expect(getInput('Text')).toHaveProp('autoFocus', true);
  });

  test.each([
    ['below', 700, 512],
    ['above', 160, 160],
  ])(
    'scrolls to a focused field %s the viewport',
    async (_position, fieldTop, expectedOffset) => {
      await renderApp();
      await pressButton('Add topic');
      const input = getInput('Topic title');
      const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
      jest
        .mocked(View.prototype.measureLayout)
        .mockImplementation((_ancestor, onSuccess) =>
          onSuccess(0, fieldTop, 350, 100),
        );
      const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1)!;
      fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height: 300}}});
      fireEvent.scroll(scrollView, {nativeEvent: {contentOffset: {y: 355}}});
      fireEvent(input, 'focus');

      await emitKeyboardEvent('keyboardDidShow');

      expect(scrollTo).toHaveBeenLastCalledWith({y: expectedOffset});
    },
  );
});

describe.each([
  ['ios', 'keyboardWill', [['Couldn’t update the reminder.']]],
  ['android', 'keyboardDid', []],
] as const)('on %s', (platform, eventPrefix, expectedAnnouncements) => {
  beforeEach(() => setPlatform(platform));

  test('the tab bar and the ad slot are hidden while the keyboard is open', async () => {
    await renderTab('Settings', {
      services: createFakeServices({AdBanner: LoadedAdBanner}),
    });

    await emitKeyboardEvent(`${eventPrefix}Show`);
    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.queryByText(AD_TEXT)).toBeNull();
    await emitKeyboardEvent(`${eventPrefix}Hide`);

    expect(screen.getAllByRole('tab')).toHaveLength(4);
    expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
  });

  test('a notice reaches the screen reader once', async () => {
    const {reminder} = await renderTab('Settings');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    announce.mockClear();
    reminder.failOn('getScheduledIds');

    await toggleReminder();

    expect(announce.mock.calls).toEqual(expectedAnnouncements);
    expect(
      screen.root.find(
        ({type, props}) => typeof type === 'string' && props.role === 'alert',
      ),
    ).toHaveProp('aria-live', 'polite');
  });
});
