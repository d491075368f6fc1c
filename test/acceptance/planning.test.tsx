import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/createFakeServices';
import {LoadedAdBanner} from '../fakes/FakeAdBanner';
import {
  deleteAllData,
  pasteTopicList,
  pickReminderTime,
  renderTab,
  saveTopicTitle,
  toggleReminder,
} from '../support/planningActions';
import {getButton, getHeading} from '../support/queries';
import {
  createAnswerText,
  createContentSet,
  createReadyTopic,
  createReadyTopics,
  createSettings,
  PROFILE,
} from '../support/records';
import {renderApp} from '../support/renderApp';
import {readStoredData, readStoredTitles} from '../support/storedData';
import {setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../support/userActions';

setUpScreenTests();

async function completeFirstRun() {
  await pressButton('Set up my brand');
  await enterText('Industry (required)', PROFILE.industry);
  await enterText('Introduction (required)', PROFILE.intro);
  await pressButton('Save');
}

test('check 1, overlap warning: lists the existing topic, and "Save anyway" stores the new one', async () => {
  const services = await renderApp({data: null});
  await completeFirstRun();
  await pressTab('Topic bank');
  await pressButton('Add topic');
  await saveTopicTitle('봄맞이 할인 이벤트 안내');

  await pressButton('Add topic');
  await saveTopicTitle('봄맞이 할인 이벤트');

  expect(getHeading('This may be a repeat')).toBeOnTheScreen();
  expect(screen.getByText('봄맞이 할인 이벤트 안내')).toBeOnTheScreen();
  expect(await readStoredTitles(services)).toHaveLength(1);

  await pressButton('Save anyway');

  expect(await readStoredTitles(services)).toEqual([
    '봄맞이 할인 이벤트 안내',
    '봄맞이 할인 이벤트',
  ]);
});

test('check 2, generation limit: a count of 101 shows an error and disables Generate', async () => {
  const services = createFakeServices();
  services.apiKeyStorage.apiKey = 'stored-key';
  await renderApp({services});
  await pressButton('Generate topics');

  await enterText('Number of topics (1–100)', '101');

  expect(
    screen.getByText('Enter a whole number from 1 to 100.'),
  ).toBeOnTheScreen();
  expect(getButton('Generate')).toBeDisabled();
});

test('check 3, selective add: checking 3 of 5 pasted lines adds exactly those as ready topics', async () => {
  const services = await renderApp();
  await pressButton('Generate topics');
  await pasteTopicList([
    'Latte art',
    'Bean origins',
    'Cold brew',
    'Our team',
    'Gift ideas',
  ]);

  await pressControl('checkbox', 'Gift ideas');
  await pressControl('checkbox', 'Latte art');
  await pressControl('checkbox', 'Cold brew');
  await pressButton('Add selected (3)');

  expect(getButton('Ready, 3')).toBeOnTheScreen();
  expect((await readStoredData(services)).topics).toMatchObject([
    {title: 'Latte art', status: 'ready', source: 'generated'},
    {title: 'Cold brew', status: 'ready', source: 'generated'},
    {title: 'Gift ideas', status: 'ready', source: 'generated'},
  ]);
});

test('check 9, reminder reschedule: changing 09:00 to 18:00 leaves one notification, for 18:00', async () => {
  const services = await renderTab('Settings');
  await toggleReminder();
  expect(services.reminder.scheduledReminders).toMatchObject([{time: '09:00'}]);

  await pickReminderTime(services, '18:00');

  expect(services.reminder.scheduledReminders).toMatchObject([{time: '18:00'}]);
});

test('check 10, delete all: Home is empty, the key is absent and no reminder is scheduled', async () => {
  const topic = createReadyTopic('Latte art');
  const services = createFakeServices();
  services.apiKeyStorage.apiKey = 'stored-key';
  await renderTab('Settings', {
    services,
    data: {
      topics: [topic, ...createReadyTopics('Cold brew')],
      contentSets: [createContentSet(topic)],
      settings: createSettings({apiKeySet: true, reminderEnabled: true}),
      recoveredValues: [{id: 'damaged', rawValue: 'Latte'}],
    },
  });
  expect(services.reminder.scheduledReminders).toHaveLength(1);
  services.files.cachedImageUris = ['file:///cache/card-1.png'];

  await deleteAllData();

  expect(getHeading('Add your brand, then create topics.')).toBeOnTheScreen();
  expect(services.apiKeyStorage.apiKey).toBeNull();
  expect(services.reminder.scheduledReminders).toEqual([]);
  expect(services.files.cachedImageUris).toEqual([]);
  expect([...services.storage.values.values()].join()).not.toMatch(
    /Latte|Cold brew|Draft|Corner Roasters/,
  );
});

test('check 11, tracking refused: the screens and generation work, with non-personalized ads', async () => {
  const services = createFakeServices({AdBanner: LoadedAdBanner});
  services.tracking.status = 'refused';
  await renderApp({data: null, services});
  await completeFirstRun();

  await pressTab('Settings');
  await enterText('Gemini API key', 'typed-key');
  await pressButton('Test');
  await pressTab('Topic bank');
  await pressButton('Generate topics');
  services.aiClient.respondWith('Latte art');
  await pressButton('Generate');
  await pressButton('Select all new');
  await pressButton('Add selected (1)');
  await pressTab('Calendar');
  await pressButton(/^Latte art/);
  services.aiClient.respondWith(createAnswerText());
  await pressButton('Generate');

  expect(services.tracking.permissionRequestCount).toBe(1);
  expect(screen.getByDisplayValue('New blog')).toBeOnTheScreen();
  expect(screen.getByText('Non-personalized ad')).toBeOnTheScreen();
});
