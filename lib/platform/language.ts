import {findBestLanguageTag} from 'react-native-localize';
import type {Language} from '../../types/model';

export function getLanguage(): Language {
  return findBestLanguageTag<Language>(['ko', 'en'])?.languageTag ?? 'en';
}
