import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import {Platform} from 'react-native';
import {LIGHT_PALETTE} from '../../styles/tokens';
import type {DailyReminder, Reminder} from '../../types/services';
import {getNextOccurrence} from './localTime';

const CHANNEL_ID = 'daily-reminder';

const pressListeners = new Set<() => void>();

async function handleNotificationEvent({type}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener());
  }
}

/**
 * Must run in the entry module: Android delivers background events to a
 * headless task, which mounts no component.
 */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);
}

async function canDisplayReminder({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  // Android users can block the channel while the app stays authorized.
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

/** Notifee parses text as HTML on Android, which would drop "<Sale>" from a topic. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

export const reminder: Reminder = {
  async hasPermission(): Promise<boolean> {
    return canDisplayReminder(await notifee.getNotificationSettings());
  },

  async requestPermission(): Promise<boolean> {
    return canDisplayReminder(await notifee.requestPermission());
  },

  async schedule({
    id,
    time,
    title,
    body,
    channelName,
  }: DailyReminder): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeNotificationText(title),
        body: escapeNotificationText(body),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: LIGHT_PALETTE.primary,
          // Android 7 has no channels and takes the sound from here.
          sound: 'default',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getNextOccurrence(time, new Date()).getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        // Exact alarms need a permission that Android 14 denies by default.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },

  getScheduledIds(): Promise<string[]> {
    return notifee.getTriggerNotificationIds();
  },

  // Also removes a delivered reminder, whose text can name a deleted topic.
  cancel(id: string): Promise<void> {
    return notifee.cancelNotification(id);
  },

  addPressListener(listener: () => void): () => void {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },
};
