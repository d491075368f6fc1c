import {FileSystem} from 'react-native-file-access';
import {clearCache, storeImage} from './exportCache';

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {
    cp: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
  },
}));

const fileSystem = jest.mocked(FileSystem);

beforeEach(() => jest.resetAllMocks());

test('copies a capture into the directory of its export', async () => {
  await storeImage('/tmp/capture.png', 'export-1', 'card-1.png');

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/cache/exports/export-1');
  expect(fileSystem.cp).toHaveBeenCalledWith(
    '/tmp/capture.png',
    '/cache/exports/export-1/card-1.png',
  );
});

test('resolves an encoded file URI', async () => {
  const imageUri = await storeImage(
    '/tmp/capture.png',
    'export-1',
    'card 1.png',
  );

  expect(imageUri).toBe('file:///cache/exports/export-1/card%201.png');
});

test('does not create a directory that exists', async () => {
  fileSystem.exists.mockResolvedValue(true);

  await storeImage('/tmp/capture.png', 'export-1', 'card-2.png');

  expect(fileSystem.mkdir).not.toHaveBeenCalled();
});

test('rejects when the copy fails', async () => {
  fileSystem.cp.mockRejectedValue(new Error('No space left'));

  await expect(
    storeImage('/tmp/capture.png', 'export-1', 'card-1.png'),
  ).rejects.toThrow('No space left');
});

test('clears only the export directory', async () => {
  fileSystem.exists.mockResolvedValue(true);

  await clearCache();

  expect(fileSystem.unlink.mock.calls).toEqual([['/cache/exports']]);
});

test('clears nothing before the first export', async () => {
  fileSystem.exists.mockResolvedValue(false);

  await clearCache();

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test('rejects when the export directory cannot be removed', async () => {
  fileSystem.exists.mockResolvedValue(true);
  fileSystem.unlink.mockRejectedValue(new Error('Unlink failed'));

  await expect(clearCache()).rejects.toThrow('Unlink failed');
});
