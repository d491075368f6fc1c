import {PermissionsAndroid, Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {androidGallery} from './androidGallery';

jest.mock('react-native-file-access', () => ({
  FileSystem: {cpExternal: jest.fn()},
}));

const copyToGallery = jest.mocked(FileSystem.cpExternal);
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');
const getApiLevel = jest.spyOn(Platform, 'Version', 'get');
const imageUris = ['file:///cache/card-1.png', 'file:///cache/card-2.png'];

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({now: new Date(2027, 0, 10, 9, 30, 15)});
  getApiLevel.mockReturnValue(29);
});

test('saves the images in order under timestamped names', async () => {
  await expect(androidGallery.saveImages(imageUris)).resolves.toBe('saved');
  expect(copyToGallery.mock.calls).toEqual([
    [imageUris[0], 'HaruPost-20270110-093015-1.png', 'images'],
    [imageUris[1], 'HaruPost-20270110-093015-2.png', 'images'],
  ]);
});

test('requests no permission on Android 10', async () => {
  await androidGallery.saveImages(imageUris);

  expect(requestPermission).not.toHaveBeenCalled();
});

test('requests the write permission on Android 9', async () => {
  getApiLevel.mockReturnValue(28);
  requestPermission.mockResolvedValue('granted');

  await expect(androidGallery.saveImages(imageUris)).resolves.toBe('saved');
  expect(requestPermission).toHaveBeenCalledWith(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
});

test.each(['denied', 'never_ask_again'] as const)(
  'saves nothing when the permission status is %s',
  async status => {
    getApiLevel.mockReturnValue(28);
    requestPermission.mockResolvedValue(status);

    await expect(androidGallery.saveImages(imageUris)).resolves.toBe(
      'permissionDenied',
    );
    expect(copyToGallery).not.toHaveBeenCalled();
  },
);

test('rejects when a copy fails', async () => {
  copyToGallery.mockRejectedValue(new Error('No space left'));

  await expect(androidGallery.saveImages(imageUris)).rejects.toThrow(
    'No space left',
  );
});
