import {Platform} from 'react-native';
import type {Services} from '../../types/services';
import {createGeminiClient} from '../api/geminiClient';
import {androidGallery} from './androidGallery';
import {pickTime} from './androidTimeDialog';
import {apiKeyStorage} from './apiKeyStorage';
import {clipboard} from './clipboard';
import {pickTextFile, saveJsonFile} from './documentDialogs';
import {clearCache, storeImage} from './exportCache';
import {imageCapture} from './imageCapture';
import {IosTimePicker} from './IosTimePicker';
import {createKeyValueStorage} from './keyValueStorage';
import {getLanguage} from './language';
import {NoopAdBanner} from './NoopAdBanner';
import {noopTracking} from './noopTracking';
import {reminder} from './reminder';
import {sharing} from './sharing';
import {systemLinks} from './systemLinks';

export function createNativeServices(): Services {
  const isAndroid = Platform.OS === 'android';
  return {
    storage: createKeyValueStorage(),
    apiKeyStorage,
    createAiClient: createGeminiClient,
    reminder,
    tracking: noopTracking,
    AdBanner: NoopAdBanner,
    clipboard,
    sharing,
    imageCapture,
    files: {storeImage, clearCache, saveJsonFile, pickTextFile},
    gallery: isAndroid ? androidGallery : null,
    timePicker: isAndroid
      ? {presentation: 'dialog', pickTime}
      : {presentation: 'inline', Picker: IosTimePicker},
    systemLinks,
    getLanguage,
  };
}
