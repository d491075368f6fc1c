import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  AppState,
  BackHandler,
  Platform,
  type AppStateStatus,
} from 'react-native';
import {createDatabase} from '../../lib/storage/createDatabase';
import type {Dataset} from '../../lib/storage/dataset';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {FakeStorage} from '../fakes/FakeStorage';
import {FakeTimePicker} from '../fakes/FakeTimePicker';
import {createDataset, createReadyTopic} from './records';
import {advanceTime, renderApp} from './renderApp';
import {enterText, pressButton, pressControl, pressTab} from './userActions';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const DEFAULT_PLATFORM = Platform.OS;
const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<BackListener>();

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
}

/** Returns a local time in March 2027. Each test starts on Wednesday the 10th at 10:00. */
export function getMarchDate(dayOfMonth: number, hour = 10, minute = 0) {
  return new Date(2027, 2, dayOfMonth, hour, minute);
}

/** Installs the clock and the system events, and fails a test that logs a warning. */
export function setUpScreenTests() {
  beforeEach(() => {
    jest.useFakeTimers({now: getMarchDate(10)});
    jest.spyOn(console, 'error').mockReset();
    jest.spyOn(console, 'warn').mockReset();
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((_type, listener) =>
        subscribe(appStateListeners, listener),
      );
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_type, listener) =>
        subscribe(backListeners, listener),
      );
  });
  afterEach(() => {
    setPlatform(DEFAULT_PLATFORM);
    expect(console.error).not.toHaveBeenCalled();
    expect(console.warn).not.toHaveBeenCalled();
  });
}

export function setPlatform(platform: typeof Platform.OS) {
  Object.assign(Platform, {OS: platform});
}

export async function changeAppState(status: AppStateStatus) {
  act(() => appStateListeners.forEach(listener => listener(status)));
  await advanceTime();
}

/** Calls the newest listener first until one handles the event, as Android does. */
export async function pressAndroidBack() {
  act(() => {
    [...backListeners]
      .reverse()
      .some(listener => listener({type: 'hardwareBackPress', timeStamp: 0}));
  });
  await advanceTime();
}

/** Presses twice before any promise settles. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = screen.getByRole('button', {name});
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', {name});
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', {name});
}

/** Returns the accessible names of the matching controls, in screen order. */
export function getControlNames(role: string, name?: RegExp): string[] {
  return screen
    .queryAllByRole(role, {name})
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);
}

export function createReadyTopics(...titles: string[]) {
  return titles.map(title => createReadyTopic(title));
}

/** Returns services whose storage holds data, so a test can inject faults before launch. */
export async function createServicesWithData(data: Partial<Dataset> = {}) {
  const services = createFakeServices();
  await createDatabase(services.storage).replaceDataset(createDataset(data));
  return services;
}

export async function renderTab(
  tabName: string,
  options?: Parameters<typeof renderApp>[0],
) {
  const services = await renderApp(options);
  await pressTab(tabName);
  return services;
}

/** Returns what the next launch would load. */
export async function readStoredData({storage}: FakeServices) {
  const database = createDatabase(new FakeStorage(new Map(storage.values)));
  const {singletons} = await database.loadSingletons();
  const {topics, contentTopicIds} = await database.loadTopics();
  const contentSets = await database.readContentSets(contentTopicIds);
  return {...singletons, topics, contentSets};
}

export async function readStoredTitles(services: FakeServices) {
  return (await readStoredData(services)).topics.map(topic => topic.title);
}

export async function saveTopicTitle(title: string) {
  await enterText('Topic title', title);
  await pressButton('Save');
}

export async function pasteTopicList(titles: string[]) {
  await enterText('AI answer', titles.join('\n'));
  await pressButton('Use this answer');
}

export function toggleReminder() {
  return pressControl('switch', 'Daily reminder');
}

export function pickReminderTime({timePicker}: FakeServices, time: string) {
  if (!(timePicker instanceof FakeTimePicker)) {
    throw new Error('services.timePicker is not a FakeTimePicker');
  }
  timePicker.timeToPick = time;
  return pressButton(/^Time, /);
}

export async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete all');
}
