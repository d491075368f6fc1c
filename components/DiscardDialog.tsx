import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      cancelLabel={t('unsaved.keepEditing')}
      confirmLabel={t('common.discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
