import NativeClipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

const getString = jest.mocked(NativeClipboard.getString);

test('copies the text unchanged', async () => {
  await clipboard.copyText(' 봄맞이\n할인 ');

  expect(NativeClipboard.setString).toHaveBeenCalledWith(' 봄맞이\n할인 ');
});

test.each([
  ['android', '봄맞이', '봄맞이'],
  ['android', 'null', ''],
  ['ios', '봄맞이', '봄맞이'],
  ['ios', 'null', 'null'],
] as const)('on %s, reads "%s" as "%s"', async (platform, text, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  getString.mockResolvedValueOnce(text);

  await expect(clipboard.readText()).resolves.toBe(expected);
});

test('rejects when the read fails', async () => {
  getString.mockRejectedValueOnce(new Error('Read failed'));

  await expect(clipboard.readText()).rejects.toThrow('Read failed');
});
