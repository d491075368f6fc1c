import {FakeTracking} from '../../test/fakes/FakeTracking';
import type {Services} from '../../types/services';
import {getLanguage, showStatus} from '../previewState';
import {browserFiles} from './browserFiles';
import {browserImageCapture} from './browserImageCapture';
import {browserApiKeyStorage, faultInjectingStorage} from './browserStorage';
import {BrowserTimePicker} from './BrowserTimePicker';
import {createPreviewAiClient} from './demoAiClients';
import {PreviewReminder} from './PreviewReminder';
import {previewSharing} from './previewSharing';
import {SampleAdBanner} from './SampleAdBanner';

export const previewReminder = new PreviewReminder();

export const previewServices: Services = {
  storage: faultInjectingStorage,
  apiKeyStorage: browserApiKeyStorage,
  createAiClient: createPreviewAiClient,
  reminder: previewReminder,
  tracking: new FakeTracking(),
  AdBanner: SampleAdBanner,
  clipboard: {
    copyText: async text => navigator.clipboard.writeText(text),
    readText: async () => navigator.clipboard.readText(),
  },
  sharing: previewSharing,
  imageCapture: browserImageCapture,
  files: browserFiles,
  gallery: {
    async saveImages(imageUris) {
      showStatus(`Images sent to the gallery: ${imageUris.length}`);
      return 'saved';
    },
  },
  timePicker: {presentation: 'inline', Picker: BrowserTimePicker},
  systemLinks: {
    async openAppSettings() {
      showStatus('A phone would open its system settings now.');
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  },
  getLanguage,
};
