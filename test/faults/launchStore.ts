import type {Backup} from '../../lib/storage/backupFile';
import {createDatabase} from '../../lib/storage/createDatabase';
import {FORMAT_VERSION, type Dataset} from '../../lib/storage/dataset';
import {createAppStore} from '../../lib/store/createAppStore';
import {createI18n} from '../../locales/createI18n';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {createDataset} from '../support/records';

export type TestStore = Awaited<ReturnType<typeof launchStore>>;

/** Returns services whose storage holds data, so a test can inject faults before launch. */
export async function seedServices(data: Partial<Dataset> = {}) {
  const services = createFakeServices();
  await createDatabase(services.storage).replaceDataset(createDataset(data));
  services.storage.clearLogs();
  return services;
}

/** Launches the store without screens. The default is a fresh install. */
export async function launchStore(
  services: FakeServices = createFakeServices(),
) {
  const {store, actions} = createAppStore(services, createI18n('en'));
  await actions.loadData();
  return {
    actions,
    services,
    storage: services.storage,
    getState: store.getState,
    getTitles: () => store.getState().topics.map(topic => topic.title),
  };
}

export async function launchWithData(data: Partial<Dataset> = {}) {
  return launchStore(await seedServices(data));
}

/** Lets pending writes finish, then launches on the same data without faults. */
export async function restartStore({actions, services}: TestStore) {
  await actions.flushWrites();
  return launchStore({...services, storage: services.storage.restartProcess()});
}

export function findStorageKey({storage}: FakeServices, recordKey: string) {
  return [...storage.values.keys()].find(key => key.endsWith(`/${recordKey}`))!;
}

export function createBackup(data: Partial<Dataset> = {}): Backup {
  return {
    applicationId: 'app.harupost',
    formatVersion: FORMAT_VERSION,
    createdAt: '2027-01-05T00:00:00.000Z',
    data: createDataset(data),
  };
}
