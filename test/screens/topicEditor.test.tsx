import {screen} from '@testing-library/react-native';
import range from 'lodash/range';
import type {Topic} from '../../types/model';
import {renderTab, saveTopicTitle} from '../support/planningActions';
import {getButton, getHeading} from '../support/queries';
import {
  createReadyTopic,
  createReadyTopics,
  createUsedTopic,
} from '../support/records';
import {readStoredTitles} from '../support/storedData';
import {getMarchDate, setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  getInput,
  pressButton,
  pressButtonTwice,
} from '../support/userActions';

setUpScreenTests();

async function openAddTopic(topics: Topic[] = []) {
  const services = await renderTab('Topic bank', {data: {topics}});
  await pressButton('Add topic');
  return services;
}

async function openRename() {
  const topics = createReadyTopics('Latte art', 'Cold brew');
  const services = await renderTab('Topic bank', {data: {topics}});
  await pressButton('More actions: Latte art');
  await pressButton('Rename');
  return services;
}

test.each([
  [' a ', 'Enter at least 2 characters.'],
  ['가'.repeat(81), 'Keep it to 80 characters or fewer.'],
])('refuses the title "%s"', async (title, expectedError) => {
  const services = await openAddTopic();

  await saveTopicTitle(title);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(await readStoredTitles(services)).toEqual([]);
});

test('Write now opens Create for the added topic', async () => {
  await openAddTopic(createReadyTopics('Cold brew'));
  await saveTopicTitle('Latte  art');

  await pressButton('Write now');

  expect(getHeading('Latte art')).toBeOnTheScreen();
});

test('a double tap on Save stores one topic', async () => {
  const services = await openAddTopic();
  await enterText('Topic title', 'Latte art');

  await pressButtonTwice('Save');

  expect(getButton(/^Latte art/)).toBeOnTheScreen();
  expect(await readStoredTitles(services)).toEqual(['Latte art']);
});

test('lists the overlaps closest first, with status and date', async () => {
  await openAddTopic([
    createReadyTopic('Latte art for complete beginners'),
    createUsedTopic('Latte art', getMarchDate(2)),
  ]);

  await saveTopicTitle('Latte art!');

  expect(screen.getByLabelText('This may be a repeat')).toHaveTextContent(
    /Latte artMar 2UsedLatte art for complete beginnersMar 10Ready/,
  );
});

test('"Edit" returns to the typed title without saving', async () => {
  const services = await openAddTopic(createReadyTopics('Latte art'));
  await saveTopicTitle('Latte art tips');

  await pressButton('Edit');

  expect(getInput('Topic title')).toHaveDisplayValue('Latte art tips');
  expect(await readStoredTitles(services)).toEqual(['Latte art']);
});

test('with 200 overlaps, renders a window of rows and keeps its buttons', async () => {
  await openAddTopic(range(200).map(index => createReadyTopic(`Tip ${index}`)));

  await saveTopicTitle('Tip');

  expect(screen.getByText(/overlaps 200 topics/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Tip \d/).length).toBeLessThan(50);
  expect(getButton('Save anyway')).toBeEnabled();
});

test('a renamed topic is not compared with itself', async () => {
  const services = await openRename();

  await saveTopicTitle('Latte art tips');

  expect(getButton(/^Latte art tips/)).toBeOnTheScreen();
  expect(await readStoredTitles(services)).toEqual([
    'Latte art tips',
    'Cold brew',
  ]);
});

test('a renamed topic is compared with the others', async () => {
  await openRename();

  await saveTopicTitle('Cold brew tips');

  expect(getHeading('This may be a repeat')).toBeOnTheScreen();
});
