import {findBestLanguageTag} from 'react-native-localize';
import {getLanguage} from './language';

jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

test('returns the preferred language among Korean and English', () => {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue({languageTag: 'ko', isRTL: false});

  expect(getLanguage()).toBe('ko');
  expect(findBestLanguageTag).toHaveBeenCalledWith(['ko', 'en']);
});

test('returns English when no preferred language is supported', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue(undefined);

  expect(getLanguage()).toBe('en');
});
