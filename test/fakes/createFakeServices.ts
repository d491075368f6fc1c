import type {Services} from '../../types/services';
import {EmptyAdBanner} from './FakeAdBanner';
import {FakeAiClient} from './FakeAiClient';
import {FakeApiKeyStorage} from './FakeApiKeyStorage';
import {FakeClipboard} from './FakeClipboard';
import {FakeFiles} from './FakeFiles';
import {FakeGallery} from './FakeGallery';
import {FakeImageCapture} from './FakeImageCapture';
import {FakeReminder} from './FakeReminder';
import {FakeSharing} from './FakeSharing';
import {FakeStorage} from './FakeStorage';
import {FakeSystemLinks} from './FakeSystemLinks';
import {FakeTimePicker} from './FakeTimePicker';
import {FakeTracking} from './FakeTracking';

export interface FakeServices extends Services {
  storage: FakeStorage;
  apiKeyStorage: FakeApiKeyStorage;
  /** The client that createAiClient returns for every key. */
  aiClient: FakeAiClient;
  reminder: FakeReminder;
  tracking: FakeTracking;
  clipboard: FakeClipboard;
  sharing: FakeSharing;
  imageCapture: FakeImageCapture;
  files: FakeFiles;
  gallery: FakeGallery | null;
  systemLinks: FakeSystemLinks;
}

/** Creates the services of an English-language Android phone with a fresh install. */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  const aiClient = overrides.aiClient ?? new FakeAiClient();
  return {
    storage: new FakeStorage(),
    apiKeyStorage: new FakeApiKeyStorage(),
    aiClient,
    createAiClient: apiKey => {
      aiClient.apiKeys.push(apiKey);
      return aiClient;
    },
    reminder: new FakeReminder(),
    tracking: new FakeTracking(),
    AdBanner: EmptyAdBanner,
    clipboard: new FakeClipboard(),
    sharing: new FakeSharing(),
    imageCapture: new FakeImageCapture(),
    files: new FakeFiles(),
    gallery: new FakeGallery(),
    timePicker: new FakeTimePicker(),
    systemLinks: new FakeSystemLinks(),
    getLanguage: () => 'en',
    ...overrides,
  };
}
