import {setImmediate as flushPromises} from 'node:timers/promises';
import times from 'lodash/times';
import {
  launchStore,
  launchWithData,
  restartStore,
  type TestStore,
} from '../../test/support/launchStore';
import {
  createAnswerText,
  createBackup,
  createContentSet,
  createReadyTopic,
  createSettings,
} from '../../test/support/records';
import {
  createServicesWithData,
  findStorageKey,
} from '../../test/support/storedData';
import {MAX_BACKUP_BYTE_COUNT} from '../storage/backupFile';

const topic = createReadyTopic('Current');
const DATA = {topics: [topic], contentSets: [createContentSet(topic)]};

function createRecords(count: number, blogText = 'Restored blog') {
  const topics = times(count, index => createReadyTopic(`Restored ${index}`));
  return {
    topics,
    contentSets: topics.map(other => createContentSet(other, {blogText})),
  };
}

function getExportedData({services}: TestStore) {
  return JSON.parse(services.files.savedFiles[0]!.text).data;
}

async function launchWithRunningGeneration() {
  const app = await launchWithData({topics: [topic]});
  await app.actions.saveApiKey('test-key');
  app.services.aiClient.deferResponses();
  const generation = app.actions.generateContent(topic.id, 'Prompt');
  await flushPromises();
  function deliverAnswer() {
    app.services.aiClient.resolvePending(createAnswerText());
    return generation;
  }
  return {...app, deliverAnswer};
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('exportBackup', () => {
  test('includes a change whose write failed', async () => {
    const app = await launchWithData(DATA);
    app.storage.shouldFailWrites = true;
    app.actions.addTopic('Not saved');

    await app.actions.exportBackup();

    expect(getExportedData(app).topics).toMatchObject([
      topic,
      {title: 'Not saved'},
    ]);
  });

  test('includes a corrupt value whose recovery copy is not written yet', async () => {
    const services = await createServicesWithData(DATA);
    services.storage.values.set(findStorageKey(services, 'profile'), '{"name');
    services.storage.shouldFailWrites = true;
    const app = await launchStore(services);

    await app.actions.exportBackup();

    expect(getExportedData(app).recoveredValues).toMatchObject([
      {rawValue: '{"name'},
    ]);
  });

  test('saves no file that lacks an unreadable content set', async () => {
    const {actions, services, storage} = await launchWithData(DATA);
    storage.isKeyUnreadable = key => key.includes('/contentSet/');

    expect(await actions.exportBackup()).toBe('dataUnreadable');
    expect(services.files.savedFiles).toEqual([]);
  });

  test('saves no file that is too large to restore', async () => {
    const blogText = '가'.repeat(500_000);
    const count = Math.ceil(
      MAX_BACKUP_BYTE_COUNT / Buffer.byteLength(blogText),
    );
    const {actions, services} = await launchWithData(
      createRecords(count, blogText),
    );

    expect(await actions.exportBackup()).toBe('dataTooLarge');
    expect(services.files.savedFiles).toEqual([]);
  });
});

describe('restoreBackup', () => {
  test('restores ten years of content sets to equal data, with progress', async () => {
    const records = createRecords(3650);
    const app = await launchWithData(DATA);
    const fractions: number[] = [];

    await app.actions.restoreBackup(createBackup(records), fraction =>
      fractions.push(fraction),
    );

    const restartedApp = await restartStore(app);
    await restartedApp.actions.exportBackup();
    expect(getExportedData(restartedApp)).toMatchObject(records);
    expect(fractions[0]).toBeLessThan(0.1);
    expect(fractions.at(-1)).toBe(1);
  });

  // 600 topics and content sets take three batches. The pointer is write 4.
  test.each([
    [1, 1],
    [3, 1],
    [4, 600],
    [5, 600],
  ])(
    'ended after %i writes leaves %i topics and nothing else',
    async (writeCount, expectedCount) => {
      const {actions, services, storage} = await launchWithData(DATA);
      storage.terminateAfterWrites(writeCount);
      actions.restoreBackup(createBackup(createRecords(600)));
      await storage.waitForTermination();

      const {getState} = await launchStore({
        ...services,
        storage: storage.restartProcess(),
      });

      expect(getState().topics).toHaveLength(expectedCount);
      expect(
        [...storage.values.keys()].filter(key => key.includes('/contentSet/')),
      ).toHaveLength(expectedCount);
    },
  );

  test('keeps an unsaved change when it fails', async () => {
    const app = await launchWithData(DATA);
    app.storage.shouldFailWrites = true;
    app.actions.addTopic('Not saved');

    expect(await app.actions.restoreBackup(createBackup())).toBe(false);

    app.storage.clearFailures();
    expect((await restartStore(app)).getTitles()).toEqual([
      'Current',
      'Not saved',
    ]);
  });

  test('keeps a running generation when it fails', async () => {
    const {actions, storage, deliverAnswer} =
      await launchWithRunningGeneration();
    storage.shouldFailWrites = true;

    await actions.restoreBackup(createBackup());

    expect(await deliverAnswer()).toBe(true);
  });

  test('discards an answer that was requested for the replaced data', async () => {
    const {actions, deliverAnswer} = await launchWithRunningGeneration();

    await actions.restoreBackup(createBackup(DATA));

    expect(await deliverAnswer()).toBe(false);
  });

  test('is not mixed with the result of a slow Retry', async () => {
    const services = await createServicesWithData(DATA);
    services.storage.isKeyUnreadable = key => key.includes('/topic/');
    const app = await launchStore(services);
    services.storage.clearFailures();
    services.storage.readDelayMs = 50;
    app.actions.loadData();
    await flushPromises();

    app.actions.restoreBackup(createBackup(createRecords(1)));
    await jest.runAllTimersAsync();

    expect(app.getTitles()).toEqual(['Restored 0']);
  });

  test('asks a new phone for permission before it schedules the reminder', async () => {
    const {actions, services} = await launchStore();
    const {reminder} = services;
    // Android reports "denied" until the first request.
    reminder.hasPermission = async () => reminder.permissionRequestCount > 0;
    const settings = createSettings({
      reminderEnabled: true,
      reminderTime: '18:00',
    });

    await actions.restoreBackup(createBackup({...DATA, settings}));

    expect(reminder.scheduledReminders).toMatchObject([
      {time: '18:00', body: 'Current'},
    ]);
  });
});

describe('deleteAllData', () => {
  test('empties a full disk and drops the queued writes', async () => {
    const {actions, storage} = await launchWithData({
      ...DATA,
      recoveredValues: [{id: 'old', rawValue: '{'}],
    });
    storage.shouldFailWrites = true;
    actions.addTopic('Not saved');

    expect(await actions.deleteAllData()).toEqual([]);

    storage.clearFailures();
    await actions.flushWrites();
    expect(storage.values.size).toBe(0);
  });

  test('is completed by the next launch when the process ends midway', async () => {
    const {actions, services, storage} = await launchWithData(DATA);
    await actions.saveApiKey('test-key');
    await actions.setReminderEnabled(true);
    await actions.flushWrites();
    storage.terminateAfterWrites(1);
    actions.deleteAllData();
    await storage.waitForTermination();

    await launchStore({...services, storage: storage.restartProcess()});

    expect(storage.values.size).toBe(0);
    expect(services.apiKeyStorage.apiKey).toBeNull();
    expect(services.reminder.scheduledReminders).toEqual([]);
  });

  test('runs the other steps when storage fails', async () => {
    const {actions, services, storage} = await launchWithData(DATA);
    await actions.saveApiKey('test-key');
    await actions.setReminderEnabled(true);
    storage.shouldFailRemovals = true;

    expect(await actions.deleteAllData()).toEqual(['storage']);

    expect(services.apiKeyStorage.apiKey).toBeNull();
    expect(services.reminder.scheduledReminders).toEqual([]);
  });
});
