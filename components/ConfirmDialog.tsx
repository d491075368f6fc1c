import {useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppDialog} from './AppDialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before onConfirm. */
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const isConfirmedRef = useRef(false);

  function confirmOnce(): void {
    if (!isConfirmedRef.current) {
      isConfirmedRef.current = true;
      onClose();
      onConfirm();
    }
  }

  return (
    <AppDialog
      onDismiss={onClose}
      buttons={[
        {
          label: cancelLabel ?? t('common.cancel'),
          variant: 'tonal',
          onPress: onClose,
        },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: confirmOnce,
        },
      ]}
      {...dialogProps}
    />
  );
}
