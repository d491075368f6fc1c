import {screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {createFakeServices} from '../fakes/createFakeServices';
import {
  deleteAllData,
  pasteTopicList,
  renderTab,
  saveTopicTitle,
} from '../support/planningActions';
import {
  getButton,
  getControlNames,
  getHeading,
  queryButton,
} from '../support/queries';
import {createReadyTopics, createUsedTopic, PROFILE} from '../support/records';
import {advanceTime, restartApp} from '../support/renderApp';
import {readStoredData, readStoredTitles} from '../support/storedData';
import {pressAndroidBack, setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  getInput,
  pressButton,
  pressButtonTwice,
  pressControl,
  pressTab,
} from '../support/userActions';

const COUNT_LABEL = 'Number of topics (1–100)';
const OVERLAPPING_TITLES = ['Latte art', 'Bean origins map', 'Latte art tips'];

setUpScreenTests();

async function openGenerateTopics(services = createFakeServices()) {
  const topics = createReadyTopics('Bean origins');
  await renderTab('Topic bank', {data: {topics}, services});
  await pressButton('Generate topics');
  return services;
}

async function openChecklist(titles: string[]) {
  const services = await openGenerateTopics();
  await pasteTopicList(titles);
  return services;
}

function getCheckedStates() {
  return screen
    .getAllByRole('checkbox')
    .map(({props}) => props.accessibilityState.checked);
}

test('redirects to Brand Setup without a brand', async () => {
  await renderTab('Topic bank', {data: {profile: null}});

  await pressButton('Generate topics');

  expect(screen.getByText(/Set up your brand first/)).toBeOnTheScreen();
});

describe('prompt mode', () => {
  test.each(['101', '0', '', '2.5', 'abc'])(
    'the count "%s" shows an error and disables the prompt',
    async countText => {
      await openGenerateTopics();

      await enterText(COUNT_LABEL, countText);

      expect(screen.getByText(/Enter a whole number/)).toBeOnTheScreen();
      expect(getButton('Copy')).toBeDisabled();
      expect(getButton('Share')).toBeDisabled();
    },
  );

  test('copies a prompt with the brand, count, theme and recent titles', async () => {
    const {clipboard} = await openGenerateTopics();
    await enterText(COUNT_LABEL, '77');
    await enterText('Theme (optional)', 'Rainy days');

    await pressButton('Copy');

    [PROFILE.intro, '77', 'Rainy days', 'Bean origins'].forEach(expected =>
      expect(clipboard.text).toContain(expected),
    );
  });

  test('shares the prompt that it copies', async () => {
    const {clipboard, sharing} = await openGenerateTopics();
    await pressButton('Copy');

    await pressButton('Share');

    expect(sharing.sharedTexts).toEqual([clipboard.text]);
  });

  test('reads a numbered list from the clipboard', async () => {
    const {clipboard} = await openGenerateTopics();
    clipboard.text = 'Here you go:\n1. **Latte art**\n2. Cold brew';

    await pressButton('Paste from clipboard');

    expect(getControlNames('checkbox')).toEqual(['Latte art', 'Cold brew']);
  });

  test('says when the prompt itself was pasted', async () => {
    await openGenerateTopics();
    await pressButton('Copy');

    await pressButton('Paste from clipboard');

    expect(screen.getByText(/That is the prompt itself/)).toBeOnTheScreen();
  });
});

describe('checklist', () => {
  test('starts unchecked, with nothing to add', async () => {
    await openChecklist(['Latte art', 'Cold brew']);

    expect(getCheckedStates()).toEqual([false, false]);
    expect(getButton('Add selected (0)')).toBeDisabled();
  });

  test('names what a line overlaps, in the bank or above it', async () => {
    await openChecklist(OVERLAPPING_TITLES);

    expect(getControlNames('checkbox')).toEqual([
      'Latte art',
      'Bean origins map, In your bank: Bean origins, Overlaps',
      'Latte art tips, Line 1: Latte art, Overlaps',
    ]);
  });

  test('compares a line with the used topics too', async () => {
    const topics = [createUsedTopic('Bean origins', '2027-03-01')];
    await renderTab('Topic bank', {data: {topics}});
    await pressButton('Generate topics');

    await pasteTopicList(['Bean origins map']);

    expect(getControlNames('checkbox')).toEqual([
      expect.stringMatching(/Overlaps$/),
    ]);
  });

  test('"Select all new" checks the valid lines that overlap nothing', async () => {
    await openChecklist([...OVERLAPPING_TITLES, 'x'.repeat(81)]);

    await pressButton('Select all new');

    expect(getCheckedStates()).toEqual([true, false, false, false]);
  });

  test('"Clear all" unchecks every line', async () => {
    await openChecklist(['Latte art', 'Cold brew']);
    await pressButton('Select all new');

    await pressButton('Clear all');

    expect(getCheckedStates()).toEqual([false, false]);
  });

  test('an overlapping line can be added', async () => {
    const services = await openChecklist(OVERLAPPING_TITLES);

    await pressControl('checkbox', /^Bean origins map/);
    await pressButton('Add selected (1)');

    expect(await readStoredTitles(services)).toContain('Bean origins map');
  });

  test('a line over 80 characters can be checked only after an edit', async () => {
    await openChecklist(['x'.repeat(81)]);

    await pressControl('checkbox', /A title needs 2 to 80 characters/);
    await saveTopicTitle('Latte art');
    expect(getCheckedStates()).toEqual([false]);
    await pressControl('checkbox', 'Latte art');

    expect(getCheckedStates()).toEqual([true]);
  });

  test('an edited line is checked for overlaps again', async () => {
    await openChecklist(['Latte art']);

    await pressButton('Edit: Latte art');
    await saveTopicTitle('Bean origins quiz');

    expect(getControlNames('checkbox')).toEqual([
      'Bean origins quiz, In your bank: Bean origins, Overlaps',
    ]);
  });

  test('Android’s back button asks before it discards the edit of a line', async () => {
    await openChecklist(['Latte art']);
    await pressButton('Edit: Latte art');
    await enterText('Topic title', 'Cold brew');

    await pressAndroidBack();
    await pressButton('Discard');

    expect(getControlNames('checkbox')).toEqual(['Latte art']);
  });

  test('says how many lines past 100 were left out', async () => {
    await openChecklist(range(103).map(index => `Topic number ${index}`));

    expect(getHeading('100 topics found')).toBeOnTheScreen();
    expect(screen.getByText(/3 more were left out/)).toBeOnTheScreen();
  });

  test('stores the checked topics in one write, also on a double tap', async () => {
    const services = await openChecklist(['Latte art', 'Cold brew']);
    await pressButton('Select all new');
    await advanceTime(1000);
    services.storage.clearLogs();

    await pressButtonTwice('Add selected (2)');

    expect(services.storage.writtenBatches).toHaveLength(1);
    expect(await readStoredTitles(services)).toEqual([
      'Bean origins',
      'Latte art',
      'Cold brew',
    ]);
  });

  test('an unfinished checklist comes back after a restart', async () => {
    const services = await openChecklist(['Latte art', 'Cold brew']);
    await pressControl('checkbox', 'Cold brew');

    await restartApp(services);
    await pressButton(/^Finish choosing topics/);

    expect(getCheckedStates()).toEqual([false, true]);
  });

  test('"Start over" discards the list after confirmation', async () => {
    const services = await openChecklist(['Latte art']);

    await pressButton('Start over');
    await pressButton('Discard');

    expect(getInput(COUNT_LABEL)).toBeOnTheScreen();
    expect((await readStoredData(services)).topicChecklist).toBeNull();
  });
});

describe('in-app mode', () => {
  function openWithKey() {
    const services = createFakeServices();
    services.apiKeyStorage.apiKey = 'stored-key';
    services.aiClient.deferResponses();
    return openGenerateTopics(services);
  }

  test('a double tap sends one request', async () => {
    const {aiClient} = await openWithKey();

    await pressButtonTwice('Generate');

    expect(aiClient.prompts).toHaveLength(1);
  });

  test('shows progress until the checklist opens', async () => {
    const {aiClient} = await openWithKey();

    await pressButton('Generate');
    expect(screen.getByText('Gemini is writing…')).toBeOnTheScreen();
    aiClient.resolvePending('Latte art\nCold brew');
    await advanceTime();

    expect(getControlNames('checkbox')).toEqual(['Latte art', 'Cold brew']);
  });

  test('a failure offers prompt mode and keeps the request', async () => {
    const {aiClient} = await openWithKey();
    aiClient.failWith('quotaReached');
    await enterText('Theme (optional)', 'Rainy days');
    await pressButton('Generate');
    expect(screen.getByText('Quota reached')).toBeOnTheScreen();

    await pressButton('Use prompt mode');

    expect(screen.getByText(/Rainy days/)).toBeOnTheScreen();
    expect(getButton('Copy')).toBeEnabled();
  });

  test('says when the answer has no topics', async () => {
    const {aiClient} = await openWithKey();
    aiClient.respondWith('---');

    await pressButton('Generate');

    expect(screen.getByText('No topics in the answer')).toBeOnTheScreen();
  });

  test('Cancel aborts the request and shows no error', async () => {
    const {aiClient} = await openWithKey();
    await pressButton('Generate');

    await pressButton('Cancel');

    expect(aiClient.abortSignals[0]?.aborted).toBe(true);
    expect(queryButton('Use prompt mode')).toBeNull();
    expect(getButton('Generate')).toBeEnabled();
  });

  test('an answer that arrives after leaving is offered', async () => {
    const {aiClient} = await openWithKey();
    await pressButton('Generate');
    await pressButton('Close');

    aiClient.resolvePending('Latte art');
    await advanceTime();
    await pressButton('Open');

    expect(getControlNames('checkbox')).toEqual(['Latte art']);
  });

  test('a failure after leaving is announced and leads to its cause', async () => {
    const {aiClient} = await openWithKey();
    await pressButton('Generate');
    await pressButton('Close');

    aiClient.rejectPending('quotaReached');
    await advanceTime();
    await pressButton('Open');

    expect(screen.getByText('Quota reached')).toBeOnTheScreen();
  });

  test('an answer that arrives after "Delete all data" is dropped', async () => {
    const services = await openWithKey();
    await pressButton('Generate');
    await pressButton('Close');
    await pressTab('Settings');
    await deleteAllData();

    services.aiClient.resolvePending('Latte art');
    await advanceTime();

    expect(queryButton(/^Finish choosing topics/)).toBeNull();
    expect([...services.storage.values.values()].join()).not.toContain('Latte');
  });
});
