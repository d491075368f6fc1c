import {useTranslation} from 'react-i18next';
import {useActions, useServices} from '../../lib/store/hooks';
import {useExclusiveTask} from './useExclusiveTask';

interface TextExport {
  copyText(text: string, successMessage: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export function useTextExport(): TextExport {
  const {t} = useTranslation();
  const {clipboard, sharing} = useServices();
  const {showToast, flushWrites} = useActions();
  const runShare = useShareRunner();
  return {
    async copyText(text, successMessage) {
      flushWrites();
      try {
        await clipboard.copyText(text);
        showToast(successMessage);
      } catch {
        showToast(t('export.copyFailed'));
      }
    },
    shareText: text => runShare(() => sharing.shareText(text)),
  };
}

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
