import {readFileSync} from 'node:fs';
import path from 'node:path';
import omit from 'lodash/omit';
import range from 'lodash/range';
import {createFakeServices} from '../../test/fakes/createFakeServices';
import {FakeStorage} from '../../test/fakes/FakeStorage';
import {
  launchStore,
  restartStore,
  type TestStore,
} from '../../test/support/launchStore';
import {parseBackup} from './backupFile';
import {FORMAT_VERSION} from './dataset';

function readFixture(fileName: string) {
  return readFileSync(
    path.join(__dirname, '../../test/fixtures/formats', fileName),
    'utf8',
  );
}

/** A backup is the only view that includes every record. */
async function exportData({actions, services}: TestStore) {
  expect(await actions.exportBackup()).toBe('saved');
  return JSON.parse(services.files.savedFiles.at(-1)!.text).data;
}

function createServicesWithKey(storage: FakeStorage) {
  const services = createFakeServices({storage});
  services.apiKeyStorage.apiKey = 'test-key';
  return services;
}

// A version without fixtures fails here, since its files cannot be read.
describe.each(range(1, FORMAT_VERSION + 1))('format version %i', version => {
  const readBackupText = () => readFixture(`backup-v${version}.json`);
  const readStorageValues = (): Record<string, string> =>
    JSON.parse(readFixture(`storage-v${version}.json`));

  test('has fixtures that declare this version', () => {
    expect(JSON.parse(readBackupText()).formatVersion).toBe(version);
    expect(JSON.parse(readStorageValues().currentDataset!).formatVersion).toBe(
      version,
    );
  });

  test('opens every stored record', async () => {
    const storage = new FakeStorage(
      new Map(Object.entries(readStorageValues())),
    );

    const app = await launchStore(createServicesWithKey(storage));

    expect(await exportData(app)).toMatchObject(
      JSON.parse(readBackupText()).data,
    );
    expect(app.getState().corruptRecordCount).toBe(0);
  });

  test('restores every record of the backup', async () => {
    const app = await launchStore();
    const result = parseBackup(readBackupText());
    if ('error' in result) {
      throw new Error(`parseBackup failed: ${result.error}`);
    }

    await app.actions.restoreBackup(result.backup);

    expect(await exportData(await restartStore(app))).toMatchObject(
      omit(JSON.parse(readBackupText()).data, [
        'settings.apiKeySet',
        'settings.reminderNotificationId',
        'settings.trackingAsked',
      ]),
    );
  });
});
