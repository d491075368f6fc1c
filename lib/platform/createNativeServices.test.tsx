import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {androidGallery} from './androidGallery';
import {pickTime} from './androidTimeDialog';
import {createNativeServices} from './createNativeServices';
import {IosTimePicker} from './IosTimePicker';

jest.mock('@notifee/react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-file-access', () => ({Dirs: {CacheDir: '/cache'}}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

test.each([
  ['android', androidGallery],
  ['ios', null],
] as const)('selects the gallery for %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().gallery).toBe(expected);
});

test.each([
  ['android', {presentation: 'dialog', pickTime}],
  ['ios', {presentation: 'inline', Picker: IosTimePicker}],
] as const)('selects the time picker for %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().timePicker).toEqual(expected);
});

test.each(['requestPermission', 'getStatus'] as const)(
  'tracking.%s resolves refused',
  async method => {
    await expect(createNativeServices().tracking[method]()).resolves.toBe(
      'refused',
    );
  },
);

test('renders no ad', () => {
  const {AdBanner} = createNativeServices();

  render(<AdBanner isPersonalized={false} />);

  expect(screen.toJSON()).toBeNull();
});
