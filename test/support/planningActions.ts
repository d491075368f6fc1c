import type {FakeServices} from '../fakes/createFakeServices';
import {FakeTimePicker} from '../fakes/FakeTimePicker';
import {renderApp} from './renderApp';
import {enterText, pressButton, pressControl, pressTab} from './userActions';

export async function renderTab(
  tabName: string,
  options?: Parameters<typeof renderApp>[0],
) {
  const services = await renderApp(options);
  await pressTab(tabName);
  return services;
}

export async function saveTopicTitle(title: string) {
  await enterText('Topic title', title);
  await pressButton('Save');
}

export async function pasteTopicList(titles: string[]) {
  await enterText('AI answer', titles.join('\n'));
  await pressButton('Use this answer');
}

export function toggleReminder() {
  return pressControl('switch', 'Daily reminder');
}

export function pickReminderTime({timePicker}: FakeServices, time: string) {
  if (!(timePicker instanceof FakeTimePicker)) {
    throw new Error('services.timePicker is not a FakeTimePicker');
  }
  timePicker.timeToPick = time;
  return pressButton(/^Time, /);
}

export async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete all');
}
