import type {Toast} from './appState';
import {showToast, type StoreContext} from './storeContext';

export interface NoticeActions {
  showToast(message: string, action?: Toast['action']): void;
  dismissToast(toastId: string): void;
  /** Runs the toast's action at most once. */
  pressToastAction(): void;
  dismissCorruptionNotice(): void;
}

export function createNoticeActions(context: StoreContext): NoticeActions {
  const {getState, setState} = context.store;

  return {
    showToast: (message, action) => showToast(context, message, action),

    dismissToast(toastId) {
      if (getState().toast?.id === toastId) {
        setState({toast: null});
      }
    },

    pressToastAction() {
      const action = getState().toast?.action;
      setState({toast: null});
      action?.onPress();
    },

    dismissCorruptionNotice: () => setState({corruptRecordCount: 0}),
  };
}
