import {useTranslation} from 'react-i18next';
import {useActions, useServices} from '../../lib/store/hooks';
import {useShareRunner} from './useShareRunner';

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
