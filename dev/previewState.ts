import {flushSync} from 'react-dom';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import type {Language} from '../types/model';
import type {DailyReminder} from '../types/services';

export type LanguageSetting = Language | 'browser';

/** The state of the simulated phone, which survives a reload. */
export interface DeviceState {
  languageSetting: LanguageSetting;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  isAdVisible: boolean;
  hasNotificationPermission: boolean;
  scheduledReminders: DailyReminder[];
}

export type SharedContent =
  | {type: 'text'; text: string}
  | {type: 'images'; imageUris: string[]};

interface PageState {
  /** Changing it remounts the app. */
  launchCount: number;
  isAppRunning: boolean;
  statusMessage: string;
  shareRequest: {content: SharedContent; onClose(): void} | null;
}

export const useDeviceState = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      languageSetting: 'browser',
      shouldFailReads: false,
      shouldFailWrites: false,
      isAdVisible: false,
      hasNotificationPermission: true,
      scheduledReminders: [],
    }),
    {name: 'harupost-preview-device'},
  ),
);

export const usePageState = create<PageState>()(() => ({
  launchCount: 0,
  isAppRunning: true,
  statusMessage: '',
  shareRequest: null,
}));

export function getLanguage(): Language {
  const {languageSetting} = useDeviceState.getState();
  if (languageSetting !== 'browser') {
    return languageSetting;
  }
  return navigator.language.startsWith('ko') ? 'ko' : 'en';
}

export function showStatus(statusMessage: string): void {
  usePageState.setState({statusMessage});
}

export function stopApp(): void {
  flushSync(() => usePageState.setState({isAppRunning: false}));
}

export function restartApp(): void {
  usePageState.setState(({launchCount}) => ({
    launchCount: launchCount + 1,
    isAppRunning: true,
    shareRequest: null,
  }));
}
