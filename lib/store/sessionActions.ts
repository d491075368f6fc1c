import type {CardThemeIndex} from '../../types/model';
import {getDay} from '../domain/schedule';
import type {Toast} from './appState';
import type {ReminderActions} from './reminderActions';
import {showToast, updateSettings, type StoreContext} from './storeContext';

export interface SessionActions {
  showToast(message: string, action?: Toast['action']): void;
  dismissToast(toastId: string): void;
  /** Runs the toast's action at most once. */
  pressToastAction(): void;
  dismissCorruptionNotice(): void;
  flushWrites(): Promise<void>;
  refreshToday(): void;
  handleForeground(): void;
  handleBackground(): void;
  requestTrackingOnce(): Promise<void>;
  completeOnboarding(): void;
  setCardTheme(cardTheme: CardThemeIndex): void;
}

export function createSessionActions(
  context: StoreContext,
  {refreshReminder}: ReminderActions,
): SessionActions {
  const {store, database, services, i18n} = context;
  const {getState, setState} = store;

  function refreshToday(): void {
    setState({today: getDay(new Date())});
  }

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

    flushWrites: database.flushWrites,

    refreshToday,

    handleForeground() {
      refreshToday();
      if (i18n.language !== services.getLanguage()) {
        i18n.changeLanguage(services.getLanguage());
      }
      if (getState().loadStatus === 'ready') {
        refreshReminder();
      }
    },

    handleBackground() {
      setState({backgroundCount: getState().backgroundCount + 1});
      database.flushWrites();
    },

    async requestTrackingOnce() {
      if (getState().settings.trackingAsked) {
        return;
      }
      updateSettings(context, {trackingAsked: true});
      const status = await services.tracking
        .requestPermission()
        .catch(() => 'refused');
      setState({isTrackingGranted: status === 'granted'});
    },

    completeOnboarding() {
      updateSettings(context, {onboardingDone: true});
    },

    setCardTheme(cardTheme) {
      updateSettings(context, {cardTheme});
    },
  };
}
