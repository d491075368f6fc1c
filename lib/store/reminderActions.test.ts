import {launchStore, launchWithData} from '../../test/support/launchStore';
import {createSettings} from '../../test/support/records';
import {createServicesWithData} from '../../test/support/storedData';

const STORED_ID = 'stored-id';
const DATA = {
  settings: createSettings({
    reminderEnabled: true,
    reminderNotificationId: STORED_ID,
  }),
};

test('schedules a new time under a fresh id', async () => {
  const {actions, services, getState} = await launchWithData(DATA);

  await actions.setReminderTime('18:00');

  const id = getState().settings.reminderNotificationId;
  expect(id).not.toBe(STORED_ID);
  expect(services.reminder.scheduledReminders).toMatchObject([
    {id, time: '18:00'},
  ]);
});

test('cancels the old reminder only after the new one is scheduled', async () => {
  const {actions, services} = await launchWithData(DATA);
  const schedule = jest.spyOn(services.reminder, 'schedule');
  const cancel = jest.spyOn(services.reminder, 'cancel');

  await actions.setReminderTime('18:00');

  expect(cancel.mock.calls).toEqual([[STORED_ID]]);
  expect(cancel.mock.invocationCallOrder[0]).toBeGreaterThan(
    schedule.mock.invocationCallOrder[0]!,
  );
});

test('keeps the old reminder when scheduling fails', async () => {
  const {actions, services, getState} = await launchWithData(DATA);
  services.reminder.failOn('schedule');

  await actions.setReminderTime('18:00');

  expect(await services.reminder.getScheduledIds()).toEqual([STORED_ID]);
  expect(getState().reminderError).toBe('schedulingFailed');
});

test('refreshes under the stored id without cancelling it', async () => {
  const {actions, services} = await launchWithData(DATA);

  actions.addTopic('Next topic');
  await actions.refreshReminder();

  expect(services.reminder.scheduledReminders).toMatchObject([
    {id: STORED_ID, body: 'Next topic'},
  ]);
  expect(services.reminder.cancelledIds).toEqual([]);
});

test('ends rapid changes with one reminder at the last time', async () => {
  const {actions, services} = await launchWithData(DATA);

  await Promise.all([
    actions.setReminderTime('10:00'),
    actions.setReminderEnabled(false),
    actions.setReminderEnabled(true),
    actions.setReminderTime('18:00'),
  ]);

  expect(services.reminder.scheduledReminders).toMatchObject([{time: '18:00'}]);
});

test('leaves the reminder scheduled when the settings are unreadable', async () => {
  const services = await createServicesWithData(DATA);
  await launchStore(services);
  services.storage.isKeyUnreadable = key => key.endsWith('/settings');

  await launchStore(services);

  expect(await services.reminder.getScheduledIds()).toEqual([STORED_ID]);
});
