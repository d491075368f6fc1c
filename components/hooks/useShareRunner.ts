import {useTranslation} from 'react-i18next';
import {useActions} from '../../lib/store/hooks';
import {useExclusiveTask} from './useExclusiveTask';

/** Returns a function that opens one share sheet at a time and reports a failure. */
export function useShareRunner(): (
  share: () => Promise<void>,
) => Promise<void> {
  const {t} = useTranslation();
  const {showToast, flushWrites} = useActions();
  const {runTask} = useExclusiveTask();
  return share =>
    runTask(() => {
      flushWrites();
      return share().catch(() => showToast(t('export.shareFailed')));
    });
}
