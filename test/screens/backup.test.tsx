import {act, screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {
  MAX_BACKUP_BYTE_COUNT,
  serializeBackup,
} from '../../lib/storage/backupFile';
import {FORMAT_VERSION, type Dataset} from '../../lib/storage/dataset';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {renderTab} from '../support/planningActions';
import {getButton, getHeading, queryButton} from '../support/queries';
import {
  createBlock,
  createContentSet,
  createDataset,
  createReadyTopic,
  createReadyTopics,
  createSettings,
  PROFILE,
} from '../support/records';
import {advanceTime, restartApp} from '../support/renderApp';
import {readStoredData, readStoredTitles} from '../support/storedData';
import {
  getMarchDate,
  pressAndroidBack,
  setUpScreenTests,
} from '../support/systemEvents';
import {pressButton} from '../support/userActions';

const WRITE_DELAY_MS = 100;
const BACKUP_TOPIC = createReadyTopic('Restored topic');
const BACKUP_TEXT = serializeBackup(
  createDataset({
    profile: {...PROFILE, name: 'Restored shop'},
    blocks: [createBlock('Book online.')],
    topics: [BACKUP_TOPIC],
    contentSets: [createContentSet(BACKUP_TOPIC, {blogText: 'One\n\nTwo'})],
    settings: createSettings({reminderEnabled: true, reminderTime: '18:00'}),
  }),
  getMarchDate(1).toISOString(),
);

setUpScreenTests();

async function openBackup(
  data: Partial<Dataset> = {topics: createReadyTopics('Current topic')},
  services = createFakeServices(),
) {
  await renderTab('Settings', {data, services});
  await pressButton(/^Back up and restore/);
  return services;
}

async function pickFile({files}: FakeServices, text: string) {
  files.fileToPick = {text};
  await pressButton('Restore');
}

async function restoreFile(services: FakeServices, text: string) {
  await pickFile(services, text);
  await pressButton('Replace data');
}

describe('backup', () => {
  test('saves one dated file without the API key', async () => {
    const services = createFakeServices();
    services.apiKeyStorage.apiKey = 'stored-key';
    await openBackup(undefined, services);

    await pressButton('Back up');

    const [{fileName, text}] = services.files.savedFiles;
    expect(fileName).toBe('harupost-backup-2027-03-10.json');
    expect(text).toContain('Current topic');
    expect(text).not.toContain('stored-key');
  });

  test('Settings shows the date of the last backup', async () => {
    await openBackup();

    await pressButton('Back up');
    await pressButton('Back');

    expect(getButton(/Last backup: Mar 10, 2027/)).toBeOnTheScreen();
  });

  test('cancelling the save dialog is no error and no backup', async () => {
    const {files} = await openBackup();
    files.saveResult = 'cancelled';

    await pressButton('Back up');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn’t/)).toBeNull();
  });

  test('a failed save is reported', async () => {
    const {files} = await openBackup();
    files.failOn('saveJsonFile');

    await pressButton('Back up');

    expect(screen.getByText(/Couldn’t save the backup/)).toBeOnTheScreen();
  });

  test('makes no partial backup when a post cannot be read', async () => {
    const {storage, files} = await openBackup({
      topics: [BACKUP_TOPIC],
      contentSets: [createContentSet(BACKUP_TOPIC)],
    });
    storage.isKeyUnreadable = key => key.includes('contentSet');

    await pressButton('Back up');

    expect(screen.getByText(/no backup was made/)).toBeOnTheScreen();
    expect(files.savedFiles).toEqual([]);
  });
});

describe('restore', () => {
  test('shows what the file holds', async () => {
    const services = await openBackup();

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /Restored shopBacked up on Mar 1, 2027.*1 topic1 post · 1 brand block/,
    );
  });

  test('Cancel changes nothing', async () => {
    const services = await openBackup();
    await pickFile(services, BACKUP_TEXT);

    await pressButton('Cancel');

    expect(await readStoredTitles(services)).toEqual(['Current topic']);
  });

  test('replaces the data and opens Home', async () => {
    const services = await openBackup();

    await restoreFile(services, BACKUP_TEXT);

    expect(getHeading('Restored shop')).toBeOnTheScreen();
    expect(await readStoredTitles(services)).toEqual(['Restored topic']);
  });

  test('accepts a file re-saved with a BOM, CRLF and indentation', async () => {
    const services = await openBackup();
    const backup = JSON.parse(BACKUP_TEXT);
    const text = JSON.stringify(backup, null, '\t').replace(/\n/g, '\r\n');

    await restoreFile(services, `\ufeff${text}\r\n`);

    expect((await readStoredData(services)).contentSets).toEqual(
      backup.data.contentSets,
    );
  });

  test('3,650 content sets restore to equal data, with progress shown', async () => {
    const topics = range(3650).map(index => createReadyTopic(`Post ${index}`));
    const contentSets = topics.map(topic =>
      createContentSet(topic, {blogText: `${topic.title} 가나다`.repeat(100)}),
    );
    const sourceServices = await openBackup({topics, contentSets});
    await pressButton('Back up');
    screen.unmount();
    const targetServices = await openBackup();
    targetServices.storage.writeDelayMs = WRITE_DELAY_MS;

    await restoreFile(targetServices, sourceServices.files.savedFiles[0].text);
    await advanceTime(5 * WRITE_DELAY_MS);
    const {now} = screen.getByRole('progressbar').props.accessibilityValue;
    await advanceTime(50 * WRITE_DELAY_MS);

    expect(now).toBeGreaterThan(0);
    expect(now).toBeLessThan(100);
    expect(await readStoredData(targetServices)).toEqual(
      await readStoredData(sourceServices),
    );
  });

  test.each([
    ['Android’s back button', pressAndroidBack],
    [
      'a tap on the notification',
      ({reminder}: FakeServices) => act(() => reminder.pressNotification()),
    ],
  ])('%s cannot leave a running restore', async (_name, leave) => {
    const services = await openBackup();
    services.storage.pauseWrites();
    await restoreFile(services, BACKUP_TEXT);

    await leave(services);

    expect(getHeading('Restoring')).toBeOnTheScreen();
  });

  test('a failed write keeps the current data', async () => {
    const services = await openBackup();
    services.storage.shouldFailWrites = true;

    await restoreFile(services, BACKUP_TEXT);

    expect(screen.getByText(/Couldn’t write the backup/)).toBeOnTheScreen();
    expect(await readStoredTitles(services)).toEqual(['Current topic']);
  });

  test('an app ended midway keeps the current data', async () => {
    const services = await openBackup();
    services.storage.terminateAfterWrites(1);
    await restoreFile(services, BACKUP_TEXT);

    await restartApp(services);

    expect(getHeading('Current topic')).toBeOnTheScreen();
  });

  test('schedules the restored reminder', async () => {
    const services = await openBackup({
      settings: createSettings({reminderEnabled: true}),
    });

    await restoreFile(services, BACKUP_TEXT);

    expect(services.reminder.scheduledReminders).toMatchObject([
      {time: '18:00', body: 'Restored topic'},
    ]);
  });

  test('turns the restored reminder off without this phone’s permission', async () => {
    const services = await openBackup();
    services.reminder.isPermissionGranted = false;

    await restoreFile(services, BACKUP_TEXT);

    expect(getButton('Reminder, Off')).toBeOnTheScreen();
    expect(services.reminder.scheduledReminders).toEqual([]);
  });
});

describe('a file that cannot be restored', () => {
  const newerText = JSON.stringify({
    ...JSON.parse(BACKUP_TEXT),
    formatVersion: FORMAT_VERSION + 1,
  });

  test.each([
    ['is empty', {text: ''}],
    ['isn’t a HaruPost backup', {text: '{"name": "other"}'}],
    ['is cut off', {text: BACKUP_TEXT.slice(0, -40)}],
    ['from a newer version', {text: newerText}],
    ['altered entries', {text: BACKUP_TEXT.replace('"ready"', '"done"')}],
    [
      'over the limit of 100 MB',
      {text: BACKUP_TEXT, byteCount: MAX_BACKUP_BYTE_COUNT + 1},
    ],
  ])('gets the message "%s" and changes nothing', async (expected, file) => {
    const {files, storage} = await openBackup();
    files.fileToPick = file;

    await pressButton('Restore');

    expect(screen.getByText(expected, {exact: false})).toBeOnTheScreen();
    expect(storage.writtenBatches).toEqual([]);
  });

  test('a failed read is reported', async () => {
    const {files} = await openBackup();
    files.failOn('pickTextFile');

    await pressButton('Restore');

    expect(screen.getByText(/Couldn’t read the file/)).toBeOnTheScreen();
  });

  test('cancelling the picker is no error', async () => {
    await openBackup();

    await pressButton('Restore');

    expect(screen.queryByText(/Nothing was changed/)).toBeNull();
    expect(queryButton('Replace data')).toBeNull();
  });
});
