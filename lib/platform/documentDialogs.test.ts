import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {pickTextFile, saveJsonFile} from './documentDialogs';

jest.mock('react-native', () => ({
  Platform: {
    OS: 'android',
    select: (options: {android: unknown}) => options.android,
  },
  TurboModuleRegistry: {getEnforcing: () => ({})},
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('@react-native-documents/picker'),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {
    exists: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const fileSystem = jest.mocked(FileSystem);
const cancellation = {code: 'OPERATION_CANCELED'};
const uri = 'content://documents/1';

beforeEach(() => jest.resetAllMocks());

describe('saveJsonFile', () => {
  function mockSaveResult(error: string | null) {
    jest.mocked(saveDocuments).mockResolvedValue([{uri, name: null, error}]);
  }

  test('writes the text to the export cache as UTF-8', async () => {
    mockSaveResult(null);

    await saveJsonFile('backup.json', '{}');

    expect(fileSystem.writeFile).toHaveBeenCalledWith(
      '/cache/exports/backup/backup.json',
      '{}',
      'utf8',
    );
  });

  test('saves a copy through the system dialog', async () => {
    mockSaveResult(null);

    await expect(saveJsonFile('backup.json', '{}')).resolves.toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/exports/backup/backup.json'],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('resolves a cancellation', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(cancellation);

    await expect(saveJsonFile('backup.json', '{}')).resolves.toBe('cancelled');
  });

  test('rejects when the result has an error field', async () => {
    mockSaveResult('No output stream');

    await expect(saveJsonFile('backup.json', '{}')).rejects.toThrow(
      'No output stream',
    );
  });
});

describe('pickTextFile', () => {
  const localUri = 'file:///cache/random/import.json';

  function mockDocument(reportedSize: number | null, actualSize: number) {
    (pick as jest.Mock).mockResolvedValue([{uri, size: reportedSize}]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'success', sourceUri: uri, localUri}]);
    (fileSystem.stat as jest.Mock).mockResolvedValue({size: actualSize});
    fileSystem.readFile.mockResolvedValue('{}');
  }

  test('accepts files of any type', async () => {
    mockDocument(2, 2);

    await pickTextFile(100);

    expect(pick).toHaveBeenCalledWith({mode: 'import', type: '*/*'});
  });

  test('reads a cached copy as UTF-8', async () => {
    mockDocument(2, 2);

    await pickTextFile(100);

    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{uri, fileName: 'import.json'}],
      destination: 'cachesDirectory',
    });
    expect(fileSystem.readFile).toHaveBeenCalledWith(localUri, 'utf8');
  });

  test('resolves the text of a file of exactly maxByteCount', async () => {
    mockDocument(100, 100);

    await expect(pickTextFile(100)).resolves.toEqual({
      status: 'picked',
      text: '{}',
    });
  });

  test('refuses an oversized file without copying it', async () => {
    mockDocument(101, 101);

    await expect(pickTextFile(100)).resolves.toEqual({status: 'tooLarge'});
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses an oversized file of unreported size without reading it', async () => {
    mockDocument(null, 101);

    await expect(pickTextFile(100)).resolves.toEqual({status: 'tooLarge'});
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });

  test('removes the copy even when the read fails', async () => {
    mockDocument(2, 2);
    fileSystem.readFile.mockRejectedValue(new Error('Read failed'));

    await expect(pickTextFile(100)).rejects.toThrow('Read failed');
    expect(fileSystem.unlink).toHaveBeenCalledWith('file:///cache/random');
  });

  test('rejects when the copy has the error status', async () => {
    mockDocument(2, 2);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        {status: 'error', sourceUri: uri, copyError: 'No space left'},
      ]);

    await expect(pickTextFile(100)).rejects.toThrow('No space left');
  });

  test('resolves a cancellation', async () => {
    jest.mocked(pick).mockRejectedValue(cancellation);

    await expect(pickTextFile(100)).resolves.toEqual({status: 'cancelled'});
  });

  test('rejects on any other error code', async () => {
    const error = {code: 'ASYNC_OP_IN_PROGRESS'};
    jest.mocked(pick).mockRejectedValue(error);

    await expect(pickTextFile(100)).rejects.toBe(error);
  });
});
