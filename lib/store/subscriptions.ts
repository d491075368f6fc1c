import isEqual from 'lodash/isEqual';
import {createLaunchIndex} from '../storage/launchIndex';
import type {ReminderActions} from './reminderActions';
import {selectNextTopic, selectTopicGroups} from './selectors';
import type {StoreContext} from './storeContext';

/** Refreshes the reminder whenever the title that it names changes. */
export function subscribeReminder(
  {store}: StoreContext,
  {refreshReminder}: ReminderActions,
): void {
  store.subscribe((state, previousState) => {
    // A restore that enables the reminder must ask for permission first, and a
    // refresh would disable it without asking.
    const isScheduled =
      state.loadStatus === 'ready' &&
      state.settings.reminderEnabled &&
      previousState.settings.reminderEnabled;
    if (
      isScheduled &&
      selectNextTopic(state)?.title !== selectNextTopic(previousState)?.title
    ) {
      refreshReminder();
    }
  });
}

/** Stores the launch index whenever the whole bank gives a different one. */
export function subscribeLaunchIndex({store, database}: StoreContext): void {
  store.subscribe((state, previousState) => {
    const isBankComplete =
      !state.isBankLoading && !state.unreadableParts.includes('topics');
    if (!isBankComplete || state.topics === previousState.topics) {
      return;
    }
    const launchIndex = createLaunchIndex(selectTopicGroups(state));
    if (!isEqual(launchIndex, state.launchIndex)) {
      store.setState({launchIndex});
      database.saveLaunchIndex(launchIndex);
    }
  });
}
