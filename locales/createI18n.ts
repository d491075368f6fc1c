import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from '../types/model';
import {englishCatalog} from './en/catalog';
import {koreanCatalog} from './ko/catalog';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: {
      en: {translation: englishCatalog},
      ko: {translation: koreanCatalog},
    },
    // React Native draws text verbatim, so HTML escaping would show as entities.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
