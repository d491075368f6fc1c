import {act} from '@testing-library/react-native';
import {
  AppState,
  BackHandler,
  Platform,
  type AppStateStatus,
} from 'react-native';
import {advanceTime} from './renderApp';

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
