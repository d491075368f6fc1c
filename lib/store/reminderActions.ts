import type {DailyReminder} from '../../types/services';
import {createId} from '../domain/createId';
import {createMutex} from '../storage/createMutex';
import {selectNextTopic} from './selectors';
import {isWritable, updateSettings, type StoreContext} from './storeContext';

/** Each action resolves false when the settings are read-only or a Reminder call fails. */
export interface ReminderActions {
  setReminderEnabled(reminderEnabled: boolean): Promise<boolean>;
  setReminderTime(reminderTime: string): Promise<boolean>;
  /** Schedules or cancels the reminder to match the current settings and topic. */
  refreshReminder(): Promise<boolean>;
  /** Like refreshReminder, but asks for permission and uses a fresh id. */
  resetReminder(): Promise<boolean>;
}

export function createReminderActions(context: StoreContext): ReminderActions {
  const {store, services, i18n} = context;
  const {getState, setState} = store;
  const {reminder} = services;
  // Every synchronization reads the latest settings once it holds the mutex,
  // so rapid changes converge on the last one.
  const runExclusive = createMutex();

  function getReminderBody(): string {
    const nextTopic = selectNextTopic(getState());
    if (getState().unreadableParts.includes('topics')) {
      return i18n.t('reminder.genericBody');
    }
    return nextTopic ? nextTopic.title : i18n.t('reminder.emptyBankBody');
  }

  function createDailyReminder(id: string): DailyReminder {
    return {
      id,
      time: getState().settings.reminderTime,
      title: i18n.t('reminder.title'),
      body: getReminderBody(),
      channelName: i18n.t('reminder.channelName'),
    };
  }

  async function verifyPermission(isUserChange: boolean): Promise<void> {
    if (getState().settings.reminderEnabled) {
      const isGranted = await (isUserChange
        ? reminder.requestPermission()
        : reminder.hasPermission());
      setState({reminderError: isGranted ? null : 'permissionDenied'});
      if (!isGranted) {
        updateSettings(context, {reminderEnabled: false});
      }
    } else if (
      getState().reminderError !== 'permissionDenied' ||
      (await reminder.hasPermission())
    ) {
      setState({reminderError: null});
    }
  }

  async function applySettings(isUserChange: boolean): Promise<void> {
    await verifyPermission(isUserChange);

    const {reminderEnabled, reminderNotificationId} = getState().settings;
    const reusableId = isUserChange ? null : reminderNotificationId;
    const activeId = reminderEnabled ? reusableId ?? createId() : null;
    // Scheduling comes first: on Android, a cancellation can overtake a later
    // schedule call and remove the new reminder.
    if (activeId !== null) {
      await reminder.schedule(createDailyReminder(activeId));
    }
    if (activeId !== getState().settings.reminderNotificationId) {
      updateSettings(context, {reminderNotificationId: activeId});
    }
    const scheduledIds = await reminder.getScheduledIds();
    await Promise.all(
      scheduledIds.filter(id => id !== activeId).map(id => reminder.cancel(id)),
    );
  }

  function synchronizeReminder(isUserChange: boolean): Promise<boolean> {
    return runExclusive(async () => {
      if (!isWritable(context, 'settings')) {
        return false;
      }
      try {
        await applySettings(isUserChange);
        return true;
      } catch {
        setState({reminderError: 'schedulingFailed'});
        return false;
      }
    });
  }

  return {
    setReminderEnabled: async reminderEnabled =>
      updateSettings(context, {reminderEnabled}) && synchronizeReminder(true),
    setReminderTime: async reminderTime =>
      updateSettings(context, {reminderTime}) && synchronizeReminder(true),
    refreshReminder: () => synchronizeReminder(false),
    resetReminder: () => synchronizeReminder(true),
  };
}
