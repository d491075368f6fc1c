import {createFakeServices} from '../../test/fakes/createFakeServices';
import {
  launchStore,
  launchWithData,
  restartStore,
} from '../../test/support/launchStore';
import {PROFILE} from '../../test/support/records';
import {createServicesWithData} from '../../test/support/storedData';

const API_KEY = 'secret-test-key';

function createReinstalledServices() {
  const services = createFakeServices();
  services.apiKeyStorage.apiKey = 'key-of-an-earlier-install';
  return services;
}

async function launchWithUnremovableKey() {
  const services = createReinstalledServices();
  services.apiKeyStorage.failOn('removeApiKey');
  const app = await launchStore(services);
  app.actions.saveProfile(PROFILE);
  await app.actions.flushWrites();
  return app;
}

test('keeps the key out of storage, backups and the state', async () => {
  const {actions, services, storage, getState} = await launchWithData();

  await actions.saveApiKey(API_KEY);
  await actions.testApiKey();
  await actions.exportBackup();
  await actions.flushWrites();

  expect(services.aiClient.apiKeys).toEqual([API_KEY]);
  expect(services.files.savedFiles).toHaveLength(1);
  expect(
    JSON.stringify([
      storage.writtenBatches,
      services.files.savedFiles,
      getState(),
    ]),
  ).not.toContain(API_KEY);
});

test.each([
  ['contentFiltered', null],
  ['keyRejected', 'keyRejected'],
  ['quotaReached', 'quotaReached'],
] as const)(
  'resolves a key test that fails with %s to %s',
  async (kind, expected) => {
    const {actions, services} = await launchWithData();
    await actions.saveApiKey(API_KEY);
    services.aiClient.failWith(kind);

    expect(await actions.testApiKey()).toBe(expected);
  },
);

test('keeps a key that was saved on the first run', async () => {
  const app = await launchStore();
  await app.actions.saveApiKey(API_KEY);

  const {services} = await restartStore(app);

  expect(services.apiKeyStorage.apiKey).toBe(API_KEY);
});

test('keeps the key when storage cannot be read', async () => {
  const services = await createServicesWithData();
  services.apiKeyStorage.apiKey = API_KEY;
  services.storage.shouldFailReads = true;

  await launchStore(services);

  expect(services.apiKeyStorage.apiKey).toBe(API_KEY);
});

test('does not use a key that "delete all" failed to remove', async () => {
  const {actions, services} = await launchWithData();
  await actions.saveApiKey(API_KEY);
  services.apiKeyStorage.failOn('removeApiKey');
  await actions.deleteAllData();

  await actions.testApiKey();

  expect(services.aiClient.apiKeys).toEqual([]);
});

describe('the key of an earlier install', () => {
  test('is removed on the first launch', async () => {
    const {services} = await launchStore(createReinstalledServices());

    expect(services.apiKeyStorage.apiKey).toBeNull();
  });

  test('is not used while its removal fails', async () => {
    const app = await restartStore(await launchWithUnremovableKey());

    await app.actions.testApiKey();

    expect(app.getState().settings.apiKeySet).toBe(false);
    expect(app.services.aiClient.apiKeys).toEqual([]);
  });

  test('is removed on a later launch after a failed removal', async () => {
    const app = await launchWithUnremovableKey();
    app.services.apiKeyStorage.clearFailures();

    const {services} = await restartStore(app);

    expect(services.apiKeyStorage.apiKey).toBeNull();
  });

  test('is removed on a later launch after a failed first read', async () => {
    const services = createReinstalledServices();
    services.storage.shouldFailReads = true;
    const app = await launchStore(services);
    services.storage.clearFailures();
    app.actions.addTopic('Added before Retry');

    await restartStore(app);

    expect(services.apiKeyStorage.apiKey).toBeNull();
  });

  test('is not mistaken for the key that replaced it', async () => {
    const app = await launchWithUnremovableKey();
    await app.actions.saveApiKey(API_KEY);
    app.services.apiKeyStorage.clearFailures();

    const {services} = await restartStore(app);

    expect(services.apiKeyStorage.apiKey).toBe(API_KEY);
  });
});
