import times from 'lodash/times';
import {createI18n} from '../../locales/createI18n';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {
  launchStore,
  launchWithData,
  restartStore,
} from '../../test/support/launchStore';
import {
  createBackup,
  createContentSet,
  createReadyTopic,
  createUsedTopic,
} from '../../test/support/records';
import {findStorageKey} from '../../test/support/storedData';
import {createAppStore} from './createAppStore';
import {selectNextTopic, selectTopicCount} from './selectors';

const usedTopics = times(400, index =>
  createUsedTopic(`Used ${index}`, new Date(2025, 0, index)),
);
const readyTopics = times(700, index => createReadyTopic(`Ready ${index}`));
const [firstTopic, secondTopic] = readyTopics;
const LARGE_BANK = {
  topics: [...usedTopics, ...readyTopics],
  contentSets: [createContentSet(firstTopic)],
};

async function createIndexedServices() {
  const {actions, services} = await launchWithData(LARGE_BANK);
  await actions.flushWrites();
  return services;
}

/** Resolves when Home can show. The remaining topics load after resumeReads. */
async function launchUntilHome(services: FakeServices) {
  const {storage} = services;
  const {store, actions} = createAppStore(services, createI18n('en'));
  const getAllKeys = storage.getAllKeys.bind(storage);
  let resolvePause = () => {};
  await new Promise<void>(resolvePaused => {
    jest.spyOn(storage, 'getAllKeys').mockImplementation(async () => {
      if (store.getState().isBankLoading) {
        resolvePaused();
        await new Promise<void>(resolve => (resolvePause = resolve));
      }
      return getAllKeys();
    });
    actions.loadData();
  });
  return {
    actions,
    getState: store.getState,
    async resumeReads() {
      resolvePause();
      await actions.loadData();
    },
  };
}

describe('before a large bank has loaded', () => {
  test('Home has its topic, its draft and both counts', async () => {
    const state = (
      await launchUntilHome(await createIndexedServices())
    ).getState();

    expect(state.topics).toHaveLength(30);
    expect(selectNextTopic(state)).toEqual(firstTopic);
    expect(state.contentTopicIds).toContain(firstTopic.id);
    expect(selectTopicCount(state, 'ready')).toBe(700);
    expect(selectTopicCount(state, 'used')).toBe(400);
  });

  test('a draft opens', async () => {
    const {actions, getState} = await launchUntilHome(
      await createIndexedServices(),
    );

    await actions.loadContentSet(firstTopic.id);

    expect(getState().contentSets[firstTopic.id].blogText).toBe('Draft blog');
  });

  test('a change to a topic survives the rest of the load', async () => {
    const {actions, getState, resumeReads} = await launchUntilHome(
      await createIndexedServices(),
    );

    actions.setTopicStatus(firstTopic.id, 'used');
    await actions.deleteTopic(secondTopic.id);
    await resumeReads();

    expect(selectTopicCount(getState(), 'ready')).toBe(698);
    expect(selectTopicCount(getState(), 'used')).toBe(401);
  });

  test('a backup waits for every topic', async () => {
    const services = await createIndexedServices();
    const {actions, resumeReads} = await launchUntilHome(services);

    await Promise.all([actions.exportBackup(), resumeReads()]);

    expect(
      JSON.parse(services.files.savedFiles[0].text).data.topics,
    ).toHaveLength(1100);
  });

  test('an exported image survives the rest of the load', async () => {
    const services = await createIndexedServices();
    const {resumeReads} = await launchUntilHome(services);

    await services.files.storeImage('capture', 'export', 'card-1.png');
    await resumeReads();

    expect(services.files.cachedImageUris).toHaveLength(1);
  });

  test('a failed read of the rest offers Retry', async () => {
    const services = await createIndexedServices();
    const {getState, resumeReads} = await launchUntilHome(services);

    services.storage.shouldFailReads = true;
    await resumeReads();

    expect(getState()).toMatchObject({
      isBankLoading: false,
      unreadableParts: ['topics'],
    });
  });
});

test('the index follows a topic that was marked as used', async () => {
  const {actions, services} = await launchWithData(LARGE_BANK);
  actions.setTopicStatus(firstTopic.id, 'used');
  await actions.flushWrites();

  const state = (await launchUntilHome(services)).getState();

  expect(selectNextTopic(state)).toEqual(secondTopic);
  expect(selectTopicCount(state, 'used')).toBe(401);
});

test('a restore writes the index of the restored bank', async () => {
  const {actions, services} = await launchWithData();
  await actions.restoreBackup(createBackup(LARGE_BANK));
  await actions.flushWrites();

  const state = (await launchUntilHome(services)).getState();

  expect(selectNextTopic(state)).toEqual(firstTopic);
});

test.each([
  ['corrupt', '{"topicIds":'],
  ['stale', '{"topicIds":["deleted"],"omittedCounts":{"ready":1,"used":1}}'],
])('a %s index loses no topic', async (_name, rawValue) => {
  const services = await createIndexedServices();
  services.storage.values.set(
    findStorageKey(services, 'launchIndex'),
    rawValue,
  );

  const {getState} = await launchStore(services);

  expect(getState().topics).toEqual(LARGE_BANK.topics);
});

test('a launch with a current index writes nothing', async () => {
  const {storage} = await restartStore(await launchWithData(LARGE_BANK));

  expect(storage.writtenBatches).toEqual([]);
});
