import * as Keychain from 'react-native-keychain';
import {apiKeyStorage} from './apiKeyStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const service = 'app.harupost.geminiApiKey';
const storage = Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH;

beforeEach(() => jest.resetAllMocks());

test('stores the key on this device only, without authentication', async () => {
  keychain.setGenericPassword.mockResolvedValue({service, storage});

  await apiKeyStorage.setApiKey('test-key');

  expect(keychain.setGenericPassword.mock.calls).toStrictEqual([
    [
      'gemini',
      'test-key',
      {
        service,
        accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    ],
  ]);
});

test('rejects when the write resolves false', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(apiKeyStorage.setApiKey('test-key')).rejects.toThrow(
    'setGenericPassword failed',
  );
});

test('reads the stored key', async () => {
  keychain.getGenericPassword.mockResolvedValue({
    service,
    storage,
    username: 'gemini',
    password: 'test-key',
  });

  await expect(apiKeyStorage.getApiKey()).resolves.toBe('test-key');
  expect(keychain.getGenericPassword).toHaveBeenCalledWith({service});
});

test('reads null when no entry exists', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  await expect(apiKeyStorage.getApiKey()).resolves.toBeNull();
});

test('rejects when the entry cannot be decrypted', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  await expect(apiKeyStorage.getApiKey()).rejects.toThrow('Decryption failed');
});

test('removes the entry of the service', async () => {
  keychain.resetGenericPassword.mockResolvedValue(true);

  await apiKeyStorage.removeApiKey();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({service});
});

test('rejects when the removal resolves false', async () => {
  keychain.resetGenericPassword.mockResolvedValue(false);

  await expect(apiKeyStorage.removeApiKey()).rejects.toThrow(
    'resetGenericPassword failed',
  );
});
