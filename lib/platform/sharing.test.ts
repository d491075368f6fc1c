import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const openShareSheet = jest.mocked(Share.open);
const imageUris = ['file:///cache/card-1.png', 'file:///cache/card-2.png'];

beforeEach(() => jest.resetAllMocks());

test('shares text as the message', async () => {
  await sharing.shareText('봄맞이 할인');

  expect(openShareSheet).toHaveBeenCalledWith({
    message: '봄맞이 할인',
    failOnCancel: false,
  });
});

test('shares images with neither a message nor file names', async () => {
  await sharing.shareImages(imageUris);

  expect(openShareSheet).toHaveBeenCalledWith({
    urls: imageUris,
    type: 'image/png',
    failOnCancel: false,
  });
});

describe.each([
  ['shareText', () => sharing.shareText('봄맞이 할인')],
  ['shareImages', () => sharing.shareImages(imageUris)],
])('%s', (_method, shareContent) => {
  test('resolves when the user dismisses the sheet', async () => {
    openShareSheet.mockResolvedValue({
      success: false,
      dismissedAction: true,
      message: '',
    });

    await expect(shareContent()).resolves.toBeUndefined();
  });

  test('rejects when the sheet fails to open', async () => {
    openShareSheet.mockRejectedValue(new Error('No activity'));

    await expect(shareContent()).rejects.toThrow('No activity');
  });
});

test('rejects empty text', async () => {
  await expect(sharing.shareText('')).rejects.toThrow('text must not be empty');
});

test('rejects an empty image list', async () => {
  await expect(sharing.shareImages([])).rejects.toThrow(
    'imageUris must not be empty',
  );
});
