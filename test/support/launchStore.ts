import type {Dataset} from '../../lib/storage/dataset';
import {createAppStore} from '../../lib/store/createAppStore';
import {createI18n} from '../../locales/createI18n';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {createServicesWithData} from './storedData';

export type TestStore = Awaited<ReturnType<typeof launchStore>>;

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
  return launchStore(await createServicesWithData(data));
}

/** Lets pending writes finish, then launches on the same data without faults. */
export async function restartStore({actions, services}: TestStore) {
  await actions.flushWrites();
  return launchStore({...services, storage: services.storage.restartProcess()});
}
