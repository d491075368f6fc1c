import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../ConfirmDialog';

interface UnsavedChangesGuard {
  discardDialog: ReactNode;
  /**
   * Calls save and, if it returns true, leaves without asking. It does nothing
   * once the screen has been left, so a double tap saves once.
   */
  saveAndLeave(save: () => boolean, leave?: () => void): void;
  /** Calls leave, after asking if there are unsaved changes. */
  confirmLeave(leave: () => void): void;
}

/** Asks before any navigation removes a screen that has unsaved changes. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
): UnsavedChangesGuard {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canLeaveRef = useRef(false);
  const [pendingExit, setPendingExit] = useState<{leave: () => void} | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (canLeaveRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingExit({leave: () => navigation.dispatch(data.action)});
    }
  });

  function leaveUnguarded(leave: () => void): void {
    canLeaveRef.current = true;
    leave();
  }

  return {
    discardDialog: pendingExit && (
      <ConfirmDialog
        isDestructive
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        cancelLabel={t('unsaved.keepEditing')}
        confirmLabel={t('common.discard')}
        onConfirm={() => leaveUnguarded(pendingExit.leave)}
        onClose={() => setPendingExit(null)}
      />
    ),
    saveAndLeave(save, leave = navigation.goBack) {
      if (navigation.isFocused() && save()) {
        leaveUnguarded(leave);
      }
    },
    confirmLeave: leave =>
      hasUnsavedChanges ? setPendingExit({leave}) : leave(),
  };
}
