import nativeNotifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {registerNotificationHandlers, reminder} from './reminder';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifee = jest.mocked(nativeNotifee);
const dailyReminder = {
  id: 'reminder-1',
  time: '18:00',
  title: '오늘의 주제',
  body: '봄맞이 할인',
  channelName: '매일 알림',
};

function createSettings(authorizationStatus: AuthorizationStatus) {
  return {authorizationStatus} as NotificationSettings;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date(2027, 0, 10, 9, 30, 15)});
});

describe('schedule', () => {
  test('creates an audible channel', async () => {
    await reminder.schedule(dailyReminder);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'daily-reminder',
      name: '매일 알림',
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    });
  });

  test.each(['android', 'ios'] as const)(
    'creates an inexact daily trigger on %s',
    async platform => {
      jest.replaceProperty(Platform, 'OS', platform);

      await reminder.schedule(dailyReminder);

      expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
        {
          id: 'reminder-1',
          title: '오늘의 주제',
          body: '봄맞이 할인',
          android: {
            channelId: 'daily-reminder',
            smallIcon: 'ic_notification',
            color: '#1d4ed8',
            sound: 'default',
            pressAction: {id: 'default'},
          },
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: new Date(2027, 0, 10, 18, 0).getTime(),
          repeatFrequency: RepeatFrequency.DAILY,
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },
  );

  test.each([
    ['android', '&lt;Sale&gt; Q&amp;A'],
    ['ios', '<Sale> Q&A'],
  ] as const)(
    'passes HTML characters on %s as %s',
    async (platform, expected) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await reminder.schedule({
        ...dailyReminder,
        title: '<Sale> Q&A',
        body: '<Sale> Q&A',
      });

      expect(
        notifee.createTriggerNotification.mock.lastCall?.[0],
      ).toMatchObject({title: expected, body: expected});
    },
  );

  test('creates no trigger when the channel fails', async () => {
    notifee.createChannel.mockRejectedValueOnce(new Error('Channel failed'));

    await expect(reminder.schedule(dailyReminder)).rejects.toThrow(
      'Channel failed',
    );
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('rejects when the trigger fails', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('Trigger failed'),
    );

    await expect(reminder.schedule(dailyReminder)).rejects.toThrow(
      'Trigger failed',
    );
  });
});

describe.each([
  ['hasPermission', 'getNotificationSettings'],
  ['requestPermission', 'requestPermission'],
] as const)('%s', (method, notifeeMethod) => {
  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ] as const)('maps %s to %s', async (status, expected) => {
    notifee[notifeeMethod].mockResolvedValueOnce(
      createSettings(AuthorizationStatus[status]),
    );

    await expect(reminder[method]()).resolves.toBe(expected);
  });

  test('is false when the channel is blocked', async () => {
    notifee[notifeeMethod].mockResolvedValueOnce(
      createSettings(AuthorizationStatus.AUTHORIZED),
    );
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    await expect(reminder[method]()).resolves.toBe(false);
    expect(notifee.isChannelBlocked).toHaveBeenCalledWith('daily-reminder');
  });
});

test('lists the ids of the triggers', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['reminder-1']);

  await expect(reminder.getScheduledIds()).resolves.toEqual(['reminder-1']);
});

test('cancels the trigger and the delivered notification of an id', async () => {
  await reminder.cancel('reminder-1');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('reminder-1');
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  '%s',
  source => {
    async function emitEvent(type: EventType) {
      await notifee[source].mock.lastCall?.[0]({type, detail: {}});
    }

    beforeEach(() => registerNotificationHandlers());

    test('reports a press', async () => {
      const listener = jest.fn();
      reminder.addPressListener(listener);

      await emitEvent(EventType.PRESS);

      expect(listener).toHaveBeenCalledTimes(1);
    });

    test('ignores a delivery', async () => {
      const listener = jest.fn();
      reminder.addPressListener(listener);

      await emitEvent(EventType.DELIVERED);

      expect(listener).not.toHaveBeenCalled();
    });

    test('does not call a removed listener', async () => {
      const listener = jest.fn();
      const removeListener = reminder.addPressListener(listener);

      removeListener();
      await emitEvent(EventType.PRESS);

      expect(listener).not.toHaveBeenCalled();
    });
  },
);
