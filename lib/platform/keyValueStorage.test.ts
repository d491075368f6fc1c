import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createKeyValueStorage} from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => ({})),
}));

test('returns the database named harupost', () => {
  const storage = createKeyValueStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('harupost');
  expect(createAsyncStorage).toHaveReturnedWith(storage);
});
