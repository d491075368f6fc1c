import {fireEvent, screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {renderTab, saveTopicTitle} from '../support/planningActions';
import {getButton, getControlNames, queryButton} from '../support/queries';
import {
  createContentSet,
  createReadyTopic,
  createReadyTopics,
  createUsedTopic,
} from '../support/records';
import {advanceTime} from '../support/renderApp';
import {readStoredData, readStoredTitles} from '../support/storedData';
import {getMarchDate, setUpScreenTests} from '../support/systemEvents';
import {enterText, pressButton, pressTab} from '../support/userActions';

setUpScreenTests();

function renderBank() {
  const [draftTopic, ...otherTopics] = createReadyTopics(
    'Latte art',
    'Cold brew',
  );
  const usedTopic = createUsedTopic('Bean origins', getMarchDate(2));
  return renderTab('Topic bank', {
    data: {
      topics: [draftTopic, ...otherTopics, usedTopic],
      contentSets: [createContentSet(draftTopic), createContentSet(usedTopic)],
    },
  });
}

function getRowNames() {
  return getControlNames('button', /, Mar \d/);
}

function getStatusTabNames() {
  return getControlNames('tab', /^(Ready|Used)/);
}

async function chooseMenuAction(title: string, actionName: string) {
  await pressButton(`More actions: ${title}`);
  await pressButton(actionName);
}

test('counts the topics of each tab', async () => {
  await renderBank();

  expect(getStatusTabNames()).toEqual(['Ready 2', 'Used 1']);
});

test('shows each ready topic with its date and badges', async () => {
  await renderBank();

  expect(getRowNames()).toEqual([
    'Latte art, Mar 10, Today, Draft',
    'Cold brew, Mar 10',
  ]);
});

test('a used topic shows the day of use and opens its posts', async () => {
  await renderBank();
  await pressTab('Used 1');

  await pressButton('Bean origins, Mar 2');

  expect(screen.getByDisplayValue('Draft blog')).toBeOnTheScreen();
});

test('loads 50 topics at a time', async () => {
  const topics = range(120).map(index => createReadyTopic(`Topic ${index}`));
  await renderTab('Topic bank', {data: {topics}});
  const getList = () => screen.getByTestId('ready-topic-list');
  const loadedCounts = [getList().props.data.length];
  expect(screen.getByLabelText('Loading more topics')).toBeOnTheScreen();

  range(2).forEach(() => {
    fireEvent(getList(), 'endReached');
    loadedCounts.push(getList().props.data.length);
  });

  expect(loadedCounts).toEqual([50, 100, 120]);
  expect(screen.queryByLabelText('Loading more topics')).toBeNull();
});

describe('search', () => {
  test('ignores case and spacing', async () => {
    await renderBank();

    await enterText('Search topics', 'COLDbr ew');

    expect(getRowNames()).toEqual(['Cold brew, Mar 10']);
  });

  test('counts the matches of the other tab when this one has none', async () => {
    await renderBank();

    await enterText('Search topics', 'bean');

    expect(screen.getByText('No matching topics')).toBeOnTheScreen();
    expect(getStatusTabNames()).toEqual(['Ready 0', 'Used 1']);
  });

  test('"Clear search" shows every topic again', async () => {
    await renderBank();
    await enterText('Search topics', 'bean');

    await pressButton('Clear search');

    expect(getRowNames()).toHaveLength(2);
  });

  test('an earlier query does not hide the first topic of an emptied bank', async () => {
    await renderTab('Topic bank', {
      data: {topics: createReadyTopics('Latte art')},
    });
    await enterText('Search topics', 'latte');
    await chooseMenuAction('Latte art', 'Delete');

    await pressButton('Add topic');
    await saveTopicTitle('Cold brew');

    expect(getRowNames()).toEqual(['Cold brew, Mar 10, Today']);
  });
});

describe('deletion', () => {
  test('the swipe action deletes the topic and its content', async () => {
    const services = await renderBank();

    fireEvent.press(
      screen.getAllByText('Delete', {includeHiddenElements: true})[0],
    );
    await advanceTime();

    expect(getRowNames()).toEqual(['Cold brew, Mar 10, Today']);
    expect(await readStoredTitles(services)).not.toContain('Latte art');
    expect((await readStoredData(services)).contentSets).toHaveLength(1);
  });

  test('Undo after the menu’s Delete restores the topic and its content', async () => {
    const services = await renderBank();
    const expectedData = await readStoredData(services);
    await chooseMenuAction('Latte art', 'Delete');
    expect(queryButton(/^Latte art/)).toBeNull();

    await pressButton('Undo');

    expect(getRowNames()[0]).toBe('Latte art, Mar 10, Today, Draft');
    expect(await readStoredData(services)).toEqual(expectedData);
  });

  test('keeps a topic whose content cannot be read for Undo', async () => {
    const services = await renderBank();
    services.storage.shouldFailReads = true;

    await chooseMenuAction('Latte art', 'Delete');

    expect(screen.getByText(/so it wasn’t deleted/)).toBeOnTheScreen();
    expect(getButton(/^Latte art/)).toBeOnTheScreen();
  });
});

test('a used topic moves back to Ready with its posts as a draft', async () => {
  await renderBank();
  await pressTab('Used 1');

  await chooseMenuAction('Bean origins', 'Move to Ready');
  await pressTab('Ready 3');

  expect(getButton('Bean origins, Mar 10, Draft')).toBeOnTheScreen();
});

describe('empty states', () => {
  test.each([
    ['Ready 0', 'Your topic bank is empty'],
    ['Used 0', 'No used topics yet'],
  ])('the %s tab of an empty bank says "%s"', async (tabName, expected) => {
    await renderTab('Topic bank');

    await pressTab(tabName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a bank of used topics has none ready', async () => {
    const topics = [createUsedTopic('Bean origins', getMarchDate(2))];

    await renderTab('Topic bank', {data: {topics}});

    expect(screen.getByText('No topics ready')).toBeOnTheScreen();
  });
});
