import type {ComponentType, RefObject} from 'react';
import type {View} from 'react-native';
import type {Language} from './model';

// Every asynchronous method rejects on failure. A cancellation by the user is
// a result, not a failure.

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** Resolves an absent key to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes all keys in one transaction. */
  removeMany(keys: string[]): Promise<void>;
}

export interface ApiKeyStorage {
  getApiKey(): Promise<string | null>;
  setApiKey(apiKey: string): Promise<void>;
  removeApiKey(): Promise<void>;
}

export interface AiClient {
  /** Rejects with an AiError, or with an AbortError once abortSignal fires. */
  generate(prompt: string, abortSignal?: AbortSignal): Promise<string>;
}

export interface DailyReminder {
  id: string;
  /** Local time as "HH:mm". */
  time: string;
  title: string;
  body: string;
  /** Name of the Android notification channel in system settings. */
  channelName: string;
}

export interface Reminder {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder that has the same id. */
  schedule(dailyReminder: DailyReminder): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Returns a function that removes the listener. */
  addPressListener(listener: () => void): () => void;
}

export type TrackingStatus = 'granted' | 'refused';

export interface Tracking {
  requestPermission(): Promise<TrackingStatus>;
  getStatus(): Promise<TrackingStatus>;
}

/** Renders nothing while no ad is loaded. */
export type AdBanner = ComponentType<{isPersonalized: boolean}>;

export interface Clipboard {
  copyText(text: string): Promise<void>;
  /** Resolves an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
}

/** Both methods resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareImages(imageUris: string[]): Promise<void>;
}

export interface ImageCapture {
  /** Captures a square PNG of sizePixels and resolves its temporary URI. */
  captureView(
    viewRef: RefObject<View | null>,
    sizePixels: number,
  ): Promise<string>;
  releaseCapture(captureUri: string): void;
}

export type PickedFile =
  | {status: 'picked'; text: string}
  | {status: 'tooLarge'}
  | {status: 'cancelled'};

export interface Files {
  /** Copies a capture into the cache directory of exportId and resolves a shareable URI. */
  storeImage(
    captureUri: string,
    exportId: string,
    fileName: string,
  ): Promise<string>;
  /** Removes every exported image and backup copy from the cache. */
  clearCache(): Promise<void>;
  /** Saves UTF-8 JSON text through the system save dialog. */
  saveJsonFile(fileName: string, text: string): Promise<'saved' | 'cancelled'>;
  /** Reads a UTF-8 file chosen in the system dialog, unless it exceeds maxByteCount. */
  pickTextFile(maxByteCount: number): Promise<PickedFile>;
}

export interface Gallery {
  saveImages(imageUris: string[]): Promise<'saved' | 'permissionDenied'>;
}

export interface InlineTimePickerProps {
  time: string;
  onChangeTime: (time: string) => void;
}

/** Times are local "HH:mm". Android opens a system dialog; iOS renders a view. */
export type TimePicker =
  | {
      presentation: 'dialog';
      pickTime(initialTime: string): Promise<string | null>;
    }
  | {presentation: 'inline'; Picker: ComponentType<InlineTimePickerProps>};

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface Services {
  storage: KeyValueStorage;
  apiKeyStorage: ApiKeyStorage;
  createAiClient(apiKey: string): AiClient;
  reminder: Reminder;
  tracking: Tracking;
  AdBanner: AdBanner;
  clipboard: Clipboard;
  sharing: Sharing;
  imageCapture: ImageCapture;
  files: Files;
  /** Null on iOS, whose share sheet already saves to the photo library. */
  gallery: Gallery | null;
  timePicker: TimePicker;
  systemLinks: SystemLinks;
  getLanguage(): Language;
}
