import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {DiscardDialog} from '../DiscardDialog';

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
      <DiscardDialog
        onDiscard={() => leaveUnguarded(pendingExit.leave)}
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
