import {useTranslation} from 'react-i18next';
import {useActions, useServices} from '../../lib/store/hooks';
import type {SystemLinks} from '../../types/services';

/** Returns the system links, with a failure shown as a toast. */
export function useSystemLinks(): SystemLinks {
  const {t} = useTranslation();
  const {systemLinks} = useServices();
  const {showToast} = useActions();
  return {
    openAppSettings: () =>
      systemLinks
        .openAppSettings()
        .catch(() => showToast(t('common.openSettingsFailed'))),
    openUrl: url =>
      systemLinks
        .openUrl(url)
        .catch(() => showToast(`${t('common.openUrlFailed')} ${url}`)),
  };
}
