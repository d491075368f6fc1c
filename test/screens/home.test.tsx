import {screen} from '@testing-library/react-native';
import {
  getButton,
  getControlNames,
  getHeading,
  queryButton,
} from '../support/queries';
import {
  createContentSet,
  createReadyTopic,
  createReadyTopics,
  createSettings,
  createUsedTopic,
} from '../support/records';
import {advanceTime, renderApp} from '../support/renderApp';
import {
  changeAppState,
  getMarchDate,
  setUpScreenTests,
} from '../support/systemEvents';
import {pressButton} from '../support/userActions';

const TITLES = ['Latte art', 'Cold brew', 'Gift ideas', 'Our team', 'Decaf'];

setUpScreenTests();

function renderDoneForToday() {
  const topics = [
    createUsedTopic('Bean origins', getMarchDate(10, 8)),
    createReadyTopic('Latte art'),
  ];
  return renderApp({data: {topics}});
}

test('without a brand, leads to Brand Setup', async () => {
  await renderApp({data: {profile: null}});
  expect(getHeading('Add your brand, then create topics.')).toBeOnTheScreen();

  await pressButton('Set up my brand');

  expect(getHeading('Brand')).toBeOnTheScreen();
});

test('with an empty bank, asks for topics once', async () => {
  await renderApp();

  expect(getHeading('What will you post about?')).toBeOnTheScreen();
  expect(screen.queryByText('No topics left')).toBeNull();
});

test('"Create content" opens Create with the oldest ready topic', async () => {
  await renderApp({data: {topics: createReadyTopics(...TITLES)}});
  expect(getHeading('Latte art')).toBeOnTheScreen();

  await pressButton('Create content');

  expect(getHeading('Create')).toBeOnTheScreen();
  expect(screen.getByText('Latte art')).toBeOnTheScreen();
});

test('shows the topic counts and the reminder time', async () => {
  const topics = [
    ...createReadyTopics(...TITLES),
    createUsedTopic('Bean origins', getMarchDate(1)),
  ];
  const settings = createSettings({
    reminderEnabled: true,
    reminderTime: '18:30',
  });

  await renderApp({data: {topics, settings}});

  expect(getControlNames('button', /^(Ready|Used|Reminder), /)).toEqual([
    'Ready, 5',
    'Used, 1',
    'Reminder, 18:30',
  ]);
});

test('the Used count opens the Used tab of the bank', async () => {
  await renderDoneForToday();

  await pressButton('Used, 1');

  expect(screen.getByRole('tab', {name: 'Used 1'})).toBeSelected();
});

test('opens the draft of today’s topic', async () => {
  const topic = createReadyTopic('Latte art');
  await renderApp({
    data: {topics: [topic], contentSets: [createContentSet(topic)]},
  });

  await pressButton('Open draft');

  expect(screen.getByDisplayValue('Draft blog')).toBeOnTheScreen();
});

test('once a topic is used today, is done and moves the next one to tomorrow', async () => {
  await renderDoneForToday();

  expect(screen.getByText('Done for today')).toBeOnTheScreen();
  expect(queryButton('Create content')).toBeNull();
  expect(getButton('Latte art, Tomorrow')).toBeOnTheScreen();
});

test.each([
  [4, []],
  [3, ['Only 3 topics left, Generate more for the weeks ahead.']],
  [1, ['Only 1 topic left, Generate more for the weeks ahead.']],
])('with %i ready topics, the notice is %j', async (readyCount, expected) => {
  const topics = createReadyTopics(...TITLES.slice(0, readyCount));

  await renderApp({data: {topics}});

  expect(getControlNames('button', /left, /)).toEqual(expected);
});

test('"Up next" lists the three days after today', async () => {
  await renderApp({data: {topics: createReadyTopics(...TITLES)}});

  expect(getControlNames('button', /, (Tomorrow|\w+day)$/)).toEqual([
    'Cold brew, Tomorrow',
    'Gift ideas, Friday',
    'Our team, Saturday',
  ]);
});

test('the week strip marks posted and planned days', async () => {
  const topics = [
    createUsedTopic('Bean origins', getMarchDate(8)),
    ...createReadyTopics('Latte art', 'Cold brew'),
  ];

  await renderApp({data: {topics}});

  expect(getControlNames('button', /, March /)).toEqual([
    'Sunday, March 7, No topic',
    'Monday, March 8, Posted',
    'Tuesday, March 9, No topic',
    'Wednesday, March 10, Today, Planned',
    'Thursday, March 11, Planned',
    'Friday, March 12, No topic',
    'Saturday, March 13, No topic',
  ]);
});

test('a day of the week strip opens that day in Calendar', async () => {
  await renderApp({data: {topics: createReadyTopics(...TITLES)}});

  await pressButton(/^Friday, March 12/);

  expect(getHeading('Fri, Mar 12')).toBeOnTheScreen();
  expect(getButton('Gift ideas, Mar 12')).toBeOnTheScreen();
});

test('starts the next day at midnight with the app open', async () => {
  jest.setSystemTime(getMarchDate(10, 23, 59));
  await renderDoneForToday();

  await advanceTime(60_000);

  expect(screen.getByText('Thursday, March 11')).toBeOnTheScreen();
  expect(getHeading('Latte art')).toBeOnTheScreen();
});

test('recomputes today on return to the foreground', async () => {
  await renderDoneForToday();
  await changeAppState('background');
  jest.setSystemTime(getMarchDate(12));

  await changeAppState('active');

  expect(screen.getByText('Friday, March 12')).toBeOnTheScreen();
  expect(getHeading('Latte art')).toBeOnTheScreen();
});

describe('setup suggestions', () => {
  test('turn the reminder on with one tap', async () => {
    await renderApp();

    await pressButton(/^Get a daily reminder/);

    expect(screen.getByRole('switch', {name: 'Daily reminder'})).toBeChecked();
  });

  test('end with the first used topic', async () => {
    await renderApp({
      data: {topics: [createUsedTopic('Latte art', getMarchDate(9))]},
    });

    expect(screen.queryByText('Make it yours')).toBeNull();
  });
});
