import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ko} from 'date-fns/locale/ko';
import {useTranslation} from 'react-i18next';
import {useAppState} from '../../lib/store/hooks';
import type {Catalog} from '../../locales/catalog';
import {useLanguage} from '../../locales/useLanguage';

type DateStyle = keyof Catalog['dateFormats'];

/** Returns a formatter. The "short" style adds the year when it is not this year. */
export function useDateFormat(): (
  date: Date | number | string,
  style?: DateStyle,
) => string {
  const {t} = useTranslation();
  const locale = useLanguage() === 'ko' ? ko : enUS;
  const today = useAppState(state => state.today);
  return (date, style = 'short') => {
    const needsYear =
      style === 'short' &&
      new Date(date).getFullYear() !== new Date(today).getFullYear();
    return format(
      date,
      t(`dateFormats.${needsYear ? 'shortWithYear' : style}`),
      {locale},
    );
  };
}
