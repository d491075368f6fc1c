import {lightFormat} from 'date-fns/lightFormat';
import {PermissionsAndroid, Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import type {Gallery} from '../../types/services';

const SCOPED_STORAGE_API_LEVEL = 29;

async function requestWritePermission(): Promise<boolean> {
  if (Number(Platform.Version) >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const status = await PermissionsAndroid.request(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  return status === 'granted';
}

export const androidGallery: Gallery = {
  async saveImages(imageUris: string[]): Promise<'saved' | 'permissionDenied'> {
    if (!(await requestWritePermission())) {
      return 'permissionDenied';
    }
    // All exports share one directory, so each needs its own file names.
    const timestamp = lightFormat(new Date(), 'yyyyMMdd-HHmmss');
    for (const [index, imageUri] of imageUris.entries()) {
      const fileName = `HaruPost-${timestamp}-${index + 1}.png`;
      await FileSystem.cpExternal(imageUri, fileName, 'images');
    }
    return 'saved';
  },
};
