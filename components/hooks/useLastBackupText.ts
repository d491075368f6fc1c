import {useTranslation} from 'react-i18next';
import {useAppState} from '../../lib/store/hooks';
import {useDateFormat} from './useDateFormat';

export function useLastBackupText(): string {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const lastBackupAt = useAppState(state => state.settings.lastBackupAt);
  return lastBackupAt
    ? t('backup.lastBackup', {date: formatDate(lastBackupAt, 'shortWithYear')})
    : t('backup.noBackup');
}
