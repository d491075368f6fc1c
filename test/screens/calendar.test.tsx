import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {renderTab} from '../support/planningActions';
import {getControlNames, getHeading} from '../support/queries';
import {
  createContentSet,
  createReadyTopics,
  createUsedTopic,
} from '../support/records';
import {advanceTime} from '../support/renderApp';
import {getMarchDate, setUpScreenTests} from '../support/systemEvents';
import {pressButton, pressControl} from '../support/userActions';

setUpScreenTests();

function renderCalendar() {
  const usedTopic = createUsedTopic('Bean origins', getMarchDate(9, 23, 59));
  const topics = [
    createUsedTopic('Winter menu', new Date(2027, 1, 20)),
    createUsedTopic('Our team', getMarchDate(8, 0, 1)),
    usedTopic,
    ...createReadyTopics('Latte art', 'Cold brew'),
  ];
  return renderTab('Calendar', {
    data: {topics, contentSets: [createContentSet(usedTopic)]},
  });
}

function getRowNames() {
  return getControlNames('button', /, (Feb|Mar) \d/);
}

test('lists used topics on their day and ready topics one a day from today', async () => {
  await renderCalendar();

  expect(getRowNames()).toEqual([
    'Our team, Mar 8, Used',
    'Bean origins, Mar 9, Used',
    'Latte art, Mar 10, Today',
    'Cold brew, Mar 11',
  ]);
});

test('shows the current run of days', async () => {
  await renderCalendar();

  expect(screen.getByText('2 days in a row')).toBeOnTheScreen();
});

test('selecting a day lists only that day', async () => {
  await renderCalendar();

  await pressButton('Thursday, March 11, Planned');

  expect(screen.getByRole('radio', {name: 'Day'})).toBeChecked();
  expect(getRowNames()).toEqual(['Cold brew, Mar 11']);
});

test('the Day switch starts on today', async () => {
  await renderCalendar();

  await pressControl('radio', 'Day');

  expect(getRowNames()).toEqual(['Latte art, Mar 10, Today']);
});

test('lists 50 topics at a time', async () => {
  const topics = times(51, index =>
    createUsedTopic(`Topic ${index}`, getMarchDate(1)),
  );
  await renderTab('Calendar', {data: {topics}});
  const firstPageRowCount = getRowNames().length;

  await pressButton('Show more');

  expect([firstPageRowCount, getRowNames().length]).toEqual([50, 51]);
});

test('lists another month', async () => {
  await renderCalendar();

  await pressButton('Previous month');

  expect(getRowNames()).toEqual(['Winter menu, Feb 20, Used']);
});

test('"Today" returns to the current month', async () => {
  await renderCalendar();
  await pressButton('Next month');

  await pressButton('Today');

  expect(getHeading('March 2027')).toBeOnTheScreen();
});

test('the row of a used topic opens its posts', async () => {
  await renderCalendar();

  await pressButton(/^Bean origins/);

  expect(screen.getByDisplayValue('Draft blog')).toBeOnTheScreen();
});

test('an empty past day says that nothing was posted', async () => {
  await renderCalendar();

  await pressButton(/^Monday, March 1,/);

  expect(screen.getByText('Nothing posted')).toBeOnTheScreen();
});

test('an empty month ahead leads to Generate Topics', async () => {
  await renderTab('Calendar');

  await pressButton(/^Nothing planned/);

  expect(getHeading('Generate topics')).toBeOnTheScreen();
});

test('moves the projection at midnight', async () => {
  jest.setSystemTime(getMarchDate(10, 23, 59));
  await renderCalendar();

  await advanceTime(60_000);

  expect(getRowNames().slice(2)).toEqual([
    'Latte art, Mar 11, Today',
    'Cold brew, Mar 12',
  ]);
});
