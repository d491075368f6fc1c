import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/createFakeServices';
import {fakeInlineTimePicker} from '../fakes/fakeInlineTimePicker';
import {FakeTimePicker} from '../fakes/FakeTimePicker';
import {
  pickReminderTime,
  renderTab,
  toggleReminder,
} from '../support/planningActions';
import {getButton, getHeading} from '../support/queries';
import {createReadyTopics, createSettings} from '../support/records';
import {advanceTime} from '../support/renderApp';
import {
  changeAppState,
  setPlatform,
  setUpScreenTests,
} from '../support/systemEvents';
import {enterText, pressButton, pressTab} from '../support/userActions';

setUpScreenTests();

function renderWithReminder(services = createFakeServices()) {
  return renderTab('Settings', {
    services,
    data: {
      topics: createReadyTopics('Latte art', 'Cold brew'),
      settings: createSettings({reminderEnabled: true}),
    },
  });
}

function getSwitch() {
  return screen.getByRole('switch', {name: 'Daily reminder'});
}

test('names today’s topic and follows it', async () => {
  const {reminder} = await renderWithReminder();
  expect(reminder.scheduledReminders).toMatchObject([{body: 'Latte art'}]);

  await pressTab('Topic bank');
  await pressButton('More actions: Latte art');
  await pressButton('Mark as used');

  expect(reminder.scheduledReminders).toMatchObject([{body: 'Cold brew'}]);
});

test('says that the bank is empty', async () => {
  const {reminder} = await renderTab('Settings');

  await toggleReminder();

  expect(reminder.scheduledReminders[0].body).toMatch(/bank is empty/);
});

test.each([
  [4, 0],
  [5, 1],
])('%i rapid toggles leave %i scheduled', async (pressCount, expectedCount) => {
  const {reminder} = await renderTab('Settings');

  for (let index = 0; index < pressCount; index++) {
    fireEvent.press(getSwitch());
  }
  await advanceTime();

  expect(reminder.scheduledReminders).toHaveLength(expectedCount);
});

test('is scheduled again on return to the foreground', async () => {
  const {reminder} = await renderWithReminder();
  reminder.scheduledReminders = [];

  await changeAppState('active');

  expect(reminder.scheduledReminders).toHaveLength(1);
});

test('a scheduling failure is shown, and Retry schedules', async () => {
  const {reminder} = await renderTab('Settings');
  reminder.failOn('schedule');
  await toggleReminder();
  expect(screen.getByText('Couldn’t update the reminder.')).toBeOnTheScreen();
  reminder.clearFailures();

  await pressButton('Retry');

  expect(reminder.scheduledReminders).toHaveLength(1);
  expect(screen.queryByText('Couldn’t update the reminder.')).toBeNull();
});

test('a tap on the notification opens Home', async () => {
  const {reminder} = await renderWithReminder();
  await pressButton(/^Back up and restore/);

  act(() => reminder.pressNotification());
  await advanceTime();

  expect(getHeading('Latte art')).toBeOnTheScreen();
});

test('a tap on the notification asks before it discards typed text', async () => {
  const {reminder} = await renderWithReminder();
  await pressTab('Topic bank');
  await pressButton('Add topic');
  await enterText('Topic title', 'Gift ideas');

  act(() => reminder.pressNotification());
  await advanceTime();

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});

test('rapid changes of time leave one reminder, for the last time', async () => {
  const services = await renderWithReminder();
  const {reminder} = services;
  jest
    .spyOn(reminder, 'requestPermission')
    .mockImplementation(
      () => new Promise(resolve => setTimeout(() => resolve(true), 100)),
    );

  for (const time of ['07:00', '12:30', '18:00']) {
    await pickReminderTime(services, time);
  }
  await advanceTime(300);

  expect(reminder.scheduledReminders).toMatchObject([{time: '18:00'}]);
});

describe('permission', () => {
  test('a denial turns the toggle off and links to system settings', async () => {
    const {reminder, systemLinks} = await renderTab('Settings');
    reminder.isPermissionGranted = false;

    await toggleReminder();
    await pressButton('Open system settings');

    expect(getSwitch()).not.toBeChecked();
    expect(reminder.scheduledReminders).toEqual([]);
    expect(systemLinks.openAppSettingsCount).toBe(1);
  });

  test('a later revocation turns the toggle off on return to the app', async () => {
    const {reminder} = await renderWithReminder();
    reminder.isPermissionGranted = false;

    await changeAppState('active');

    expect(getSwitch()).not.toBeChecked();
    expect(getButton('Open system settings')).toBeOnTheScreen();
    expect(reminder.scheduledReminders).toEqual([]);
  });
});

describe('dialog time picker', () => {
  test('cancelling keeps the time', async () => {
    const timePicker = new FakeTimePicker();
    await renderWithReminder(createFakeServices({timePicker}));

    await pressButton('Time, 09:00');

    expect(timePicker.initialTimes).toEqual(['09:00']);
    expect(getButton('Time, 09:00')).toBeOnTheScreen();
  });

  test('a failure is reported', async () => {
    const timePicker = new FakeTimePicker();
    timePicker.failOn('pickTime');
    await renderWithReminder(createFakeServices({timePicker}));

    await pressButton('Time, 09:00');

    expect(screen.getByText(/Couldn’t open the time picker/)).toBeOnTheScreen();
  });

  test('picking a time schedules nothing while the reminder is off', async () => {
    const services = await renderTab('Settings');

    await pickReminderTime(services, '18:00');

    expect(getButton('Time, 18:00')).toBeOnTheScreen();
    expect(services.reminder.scheduledReminders).toEqual([]);
  });
});

test.each([
  ['Save', '07:30'],
  ['Cancel', '09:00'],
])('%s in the inline time picker leaves %s', async (buttonName, time) => {
  const {reminder} = await renderWithReminder(
    createFakeServices({timePicker: fakeInlineTimePicker}),
  );
  await pressButton('Time, 09:00');
  await enterText('Time picker', '07:30');

  await pressButton(buttonName);

  expect(reminder.scheduledReminders).toMatchObject([{time}]);
});

test.each([
  ['android', 1],
  ['ios', 0],
] as const)(
  'on %s, shows %i warning of a late reminder',
  async (platform, expectedCount) => {
    setPlatform(platform);

    await renderTab('Settings');

    expect(screen.queryAllByText(/an hour late/)).toHaveLength(expectedCount);
  },
);
