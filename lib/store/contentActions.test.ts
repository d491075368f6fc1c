import {launchWithData, restartStore} from '../../test/support/launchStore';
import {
  createAnswerText,
  createBlock,
  createContentSet,
  createReadyTopic,
} from '../../test/support/records';
import {findStorageKey} from '../../test/support/storedData';

const topic = createReadyTopic('Written');
const newTopic = createReadyTopic('Not written');
const DATA = {
  blocks: [createBlock('Visit us')],
  topics: [topic, newTopic],
  contentSets: [createContentSet(topic)],
};

async function launchWithOpenContent() {
  const app = await launchWithData(DATA);
  await app.actions.loadContentSet(topic.id);
  return app;
}

test('writes only the content set for an edit', async () => {
  const {actions, services, storage} = await launchWithOpenContent();

  actions.editText(topic.id, {blogText: 'Edited'});
  await actions.flushWrites();

  expect(storage.writtenBatches.map(Object.keys)).toEqual([
    [findStorageKey(services, `contentSet/${topic.id}`)],
  ]);
});

test('writes a new content set and the block counters in one transaction', async () => {
  const {actions, services, storage} = await launchWithData(DATA);

  actions.startManualDraft(newTopic.id);
  await actions.flushWrites();

  expect(storage.writtenBatches.map(Object.keys)).toEqual([
    [
      findStorageKey(services, 'blocks'),
      findStorageKey(services, `contentSet/${newTopic.id}`),
    ],
  ]);
});

test('keeps an edit in the state when its write fails', async () => {
  const {actions, storage, getState} = await launchWithOpenContent();
  storage.shouldFailWrites = true;

  actions.editText(topic.id, {blogText: 'Edited'});
  await actions.flushWrites();

  expect(getState().saveStatus).toBe('failed');
  expect(getState().contentSets[topic.id]?.blogText).toBe('Edited');
});

test('refuses an edit that storage could not hold', async () => {
  const {actions, getState} = await launchWithOpenContent();

  actions.editText(topic.id, {blogText: '가'.repeat(700_000)});

  expect(getState().saveStatus).toBe('saved');
  expect(getState().toast?.message).toMatch('too long to save');
});

test('does not replace a content set that has not been loaded', async () => {
  const {actions, storage} = await launchWithData(DATA);

  actions.startManualDraft(topic.id);
  await actions.flushWrites();

  expect(storage.writtenBatches).toEqual([]);
});

test('requests no answer for a content set that has not been loaded', async () => {
  const {actions, services} = await launchWithData(DATA);
  await actions.saveApiKey('test-key');

  await actions.generateContent(topic.id, 'Prompt');

  expect(services.aiClient.prompts).toEqual([]);
});

test('records a generated answer as in-app', async () => {
  const {actions, services, getState} = await launchWithData(DATA);
  await actions.saveApiKey('test-key');
  services.aiClient.respondWith(createAnswerText());

  await actions.generateContent(newTopic.id, 'Prompt');

  expect(getState().contentSets[newTopic.id]?.mode).toBe('inapp');
});

test('stores the content set again when a deletion is undone', async () => {
  const app = await launchWithData(DATA);
  await app.actions.deleteTopic(topic.id);
  await app.actions.flushWrites();

  app.actions.pressToastAction();

  const {actions, getState} = await restartStore(app);
  await actions.loadContentSet(topic.id);
  expect(Object.values(getState().contentSets)).toEqual(DATA.contentSets);
});
