import {createDatabase} from '../../lib/storage/createDatabase';
import type {Dataset} from '../../lib/storage/dataset';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {FakeStorage} from '../fakes/FakeStorage';
import {createDataset} from './records';

/** Stores data over a dataset that has only a brand, and logs no write for it. */
export async function writeStoredData(
  {storage}: FakeServices,
  data: Partial<Dataset>,
) {
  await createDatabase(storage).replaceDataset(createDataset(data));
  storage.clearLogs();
}

/** Returns services whose storage holds data, so a test can inject faults before launch. */
export async function createServicesWithData(data: Partial<Dataset> = {}) {
  const services = createFakeServices();
  await writeStoredData(services, data);
  return services;
}

/** Returns what the next launch would load. */
export async function readStoredData({storage}: FakeServices) {
  const database = createDatabase(new FakeStorage(new Map(storage.values)));
  const {singletons} = await database.loadSingletons();
  const {topics, contentTopicIds} = await database.loadTopics();
  const contentSets = await database.readContentSets(contentTopicIds);
  return {...singletons, topics, contentSets};
}

export async function readStoredTitles(services: FakeServices) {
  return (await readStoredData(services)).topics.map(topic => topic.title);
}

export function findStorageKey({storage}: FakeServices, recordKey: string) {
  return [...storage.values.keys()].find(key => key.endsWith(`/${recordKey}`))!;
}
