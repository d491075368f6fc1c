import times from 'lodash/times';
import {
  launchStore,
  launchWithData,
  restartStore,
} from '../../test/support/launchStore';
import {
  createBackup,
  createBlock,
  createContentSet,
  createReadyTopic,
  PROFILE,
} from '../../test/support/records';
import {
  createServicesWithData,
  findStorageKey,
} from '../../test/support/storedData';
import {createI18n} from '../../locales/createI18n';
import {FORMAT_VERSION} from '../storage/dataset';
import {POINTER_KEY} from '../storage/datasetPointer';
import {createAppStore} from './createAppStore';

const CORRUPT_VALUE = '{"title":"봄맞이';
const firstTopic = createReadyTopic('First');
const secondTopic = createReadyTopic('Second');
const contentSet = createContentSet(firstTopic);
const DATA = {
  blocks: [createBlock('Visit us')],
  topics: [firstTopic, secondTopic],
  contentSets: [contentSet],
};

async function launchWithCorruptRecord(recordKey: string) {
  const services = await createServicesWithData(DATA);
  services.storage.values.set(
    findStorageKey(services, recordKey),
    CORRUPT_VALUE,
  );
  return launchStore(services);
}

async function launchWithUnreadableKeys(keyPart: string) {
  const services = await createServicesWithData(DATA);
  services.storage.isKeyUnreadable = key => key.includes(keyPart);
  return launchStore(services);
}

describe('launch', () => {
  test('reads no content set', async () => {
    const {storage, getState} = await launchWithData(DATA);

    expect(storage.readKeys.filter(key => key.includes('contentSet'))).toEqual(
      [],
    );
    expect([...getState().contentTopicIds]).toEqual([firstTopic.id]);
  });

  test('loads more topics than one storage call allows', async () => {
    const topics = times(1200, index => createReadyTopic(`Topic ${index}`));

    const {getState} = await launchWithData({topics});

    expect(getState().topics).toEqual(topics);
  });

  test('keeps the order of topics that were added together', async () => {
    const app = await launchWithData();
    const titles = times(100, index => `Topic ${100 - index}`);
    app.actions.addChecklistLines(titles);
    app.actions.setCheckedLines(() => true);
    app.actions.addCheckedTopics();

    expect((await restartStore(app)).getTitles()).toEqual(titles);
  });

  test('refuses to write a record that has not been read yet', async () => {
    const {actions} = createAppStore(
      await createServicesWithData(DATA),
      createI18n('en'),
    );

    expect(actions.addBlock(createBlock('Too early'))).toBe(false);
  });

  test('leaves data of a newer format untouched', async () => {
    const services = await createServicesWithData(DATA);
    const {values} = services.storage;
    values.set(
      POINTER_KEY,
      JSON.stringify({formatVersion: FORMAT_VERSION + 1}),
    );
    const expectedValues = new Map(values);

    const {getState} = await launchStore(services);

    expect(getState().loadStatus).toBe('newerFormat');
    expect(values).toEqual(expectedValues);
  });
});

describe('a corrupt record', () => {
  test('affects no other record', async () => {
    const {getState} = await launchWithCorruptRecord(secondTopic.id);

    expect(getState()).toMatchObject({
      profile: PROFILE,
      blocks: DATA.blocks,
      topics: [firstTopic],
      corruptRecordCount: 1,
    });
  });

  test('keeps its raw value after its key is written again', async () => {
    const app = await launchWithCorruptRecord('profile');
    app.actions.saveProfile({...PROFILE, name: 'Entered again'});

    const {storage, getState} = await restartStore(app);

    expect(getState().profile?.name).toBe('Entered again');
    expect([...storage.values.values()]).toContain(CORRUPT_VALUE);
  });

  test('is reported once', async () => {
    const app = await restartStore(await launchWithCorruptRecord('blocks'));

    expect(app.getState().corruptRecordCount).toBe(0);
  });

  test('leaves the content set of a topic reachable', async () => {
    const app = await launchWithCorruptRecord(`topic/${firstTopic.id}`);

    await app.actions.loadContentSet(firstTopic.id);

    expect(app.getTitles()).toEqual(['Second', 'Recovered post']);
    expect(app.getState().contentSets[firstTopic.id]).toEqual(contentSet);
  });

  test('leaves the topic of a content set ready for a new one', async () => {
    const app = await launchWithCorruptRecord(`contentSet/${firstTopic.id}`);

    await app.actions.loadContentSet(firstTopic.id);

    expect(app.getTitles()).toEqual(['First', 'Second']);
    expect(app.getState().contentTopicIds.size).toBe(0);
  });
});

test('rebuilds a corrupt pointer without choosing an interrupted restore', async () => {
  const app = await launchStore();
  app.actions.addTopic('Current');
  await app.actions.flushWrites();
  app.storage.terminateAfterWrites(1);
  app.actions.restoreBackup(createBackup(DATA));
  await app.storage.waitForTermination();
  const storage = app.storage.restartProcess();
  storage.values.set(POINTER_KEY, CORRUPT_VALUE);

  const {getTitles} = await launchStore({...app.services, storage});

  expect(getTitles()).toEqual(['Current']);
});

describe('a failed read', () => {
  test('hides only the unreadable topic', async () => {
    const {getState, getTitles} = await launchWithUnreadableKeys(firstTopic.id);

    expect(getTitles()).toEqual(['Second']);
    expect(getState().unreadableParts).toEqual(['topics']);
  });

  test('makes the unreadable record read-only', async () => {
    const app = await launchWithUnreadableKeys('blocks');

    expect(app.actions.addBlock(createBlock('New'))).toBe(false);

    expect((await restartStore(app)).getState().blocks).toEqual(DATA.blocks);
  });

  test.each([POINTER_KEY, '/topic/', '/'])(
    'of "%s" is undone by Retry, which keeps what was added meanwhile',
    async keyPart => {
      const app = await launchWithUnreadableKeys(keyPart);
      app.actions.addTopic('Added meanwhile');
      app.actions.startManualDraft(app.getState().topics[0]!.id);
      await app.actions.flushWrites();

      app.storage.clearFailures();
      await app.actions.loadData();

      for (const {getState, getTitles} of [app, await restartStore(app)]) {
        expect(getTitles()).toEqual(['First', 'Second', 'Added meanwhile']);
        expect(getState().contentTopicIds.size).toBe(2);
        expect(getState()).toMatchObject({
          profile: PROFILE,
          unreadableParts: [],
          saveStatus: 'saved',
        });
      }
    },
  );
});
