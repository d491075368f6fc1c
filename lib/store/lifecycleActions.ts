import {getDay} from '../domain/schedule';
import type {ReminderActions} from './reminderActions';
import type {StoreContext} from './storeContext';

export interface LifecycleActions {
  flushWrites(): Promise<void>;
  refreshToday(): void;
  handleForeground(): void;
  handleBackground(): void;
}

export function createLifecycleActions(
  {store, database, services, i18n}: StoreContext,
  {refreshReminder}: ReminderActions,
): LifecycleActions {
  const {getState, setState} = store;

  function refreshToday(): void {
    setState({today: getDay(new Date())});
  }

  return {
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
  };
}
