import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../../types/services';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('harupost');
}
