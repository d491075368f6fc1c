import assert from 'node:assert/strict';
import {setImmediate as flushPromises} from 'node:timers/promises';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type {Backup} from '../../lib/storage/backupFile';
import type {AppState, DataPart} from '../../lib/store/appState';
import {
  createAppStore,
  type AppActions,
  type AppStore,
} from '../../lib/store/createAppStore';
import {createI18n} from '../../locales/createI18n';
import {FakeAiClient} from '../fakes/FakeAiClient';
import {FakeStorage} from '../fakes/FakeStorage';
import {createFakeServices} from '../fakes/createFakeServices';
import {
  convertToModel,
  EMPTY_MODEL,
  type ContentModel,
  type DataModel,
} from './model';

export const i18n = createI18n('en');

/** What the model must remember about the running process. */
interface ProcessModel {
  /** The content set before its last answer, by topic id. */
  undoSnapshots: Record<string, ContentModel | undefined>;
  /** Applies the action of a toast to the model, by toast id. */
  toastActions: Record<string, () => void>;
  /** Applies the answer of the request in flight to the model. */
  generation: {key: string; applyAnswer(): string} | null;
  /** The outcome of the restore or "delete all" in progress, if it succeeds. */
  replacementModel: DataModel | null;
}

function createProcessModel(): ProcessModel {
  return {
    undoSnapshots: {},
    toastActions: {},
    generation: null,
    replacementModel: null,
  };
}

/** One phone: the real store on fake services, and the model it must match. */
export class Simulation {
  services = createFakeServices();
  process = createProcessModel();
  model = EMPTY_MODEL;
  /** Every corrupt value that storage must still hold. */
  corruptValues: string[] = [];
  corruptTopicIds = new Set<string>();
  readonly backups: Backup[] = [];

  /** The model when it was last shown as saved, and each one since. */
  private recoverableModels = [EMPTY_MODEL];
  private appStore: AppStore = createAppStore(this.services, i18n);
  private textCount = 0;

  get state(): AppState {
    return this.appStore.store.getState();
  }

  get actions(): AppActions {
    return this.appStore.actions;
  }

  get storage(): FakeStorage {
    return this.services.storage;
  }

  createUniqueText(prefix: string): string {
    return `${prefix} 글 ${++this.textCount}`;
  }

  isReadable(part: DataPart): boolean {
    return !this.state.unreadableParts.includes(part);
  }

  updateModel(changes: Partial<DataModel>): void {
    this.model = {...this.model, ...changes};
    this.recoverableModels.push(this.model);
  }

  /** Records a change that is already in storage. */
  resetModel(model: DataModel): void {
    this.model = model;
    this.recoverableModels = [model];
  }

  async runNextTimer(): Promise<void> {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }

  /** Runs timers until isDone. Resolves false if the process ends first. */
  async waitUntil(isDone: () => boolean): Promise<boolean> {
    await flushPromises();
    while (!isDone() && !this.storage.isTerminated) {
      assert(jest.getTimerCount() > 0, 'Deadlock: no timer is pending');
      await this.runNextTimer();
    }
    return isDone();
  }

  /** Resolves undefined if the process ends before promise resolves. */
  async waitFor<Result>(promise: Promise<Result>): Promise<Result | undefined> {
    let isResolved = false;
    promise.then(() => (isResolved = true));
    return (await this.waitUntil(() => isResolved)) ? promise : undefined;
  }

  /** Ends the process, and checks that storage holds a recoverable model. */
  async terminate(): Promise<void> {
    const storage = this.storage.restartProcess();
    jest.clearAllTimers();
    const storedModel = await this.readStoredModel();
    const {replacementModel} = this.process;
    if (
      ![...this.recoverableModels, replacementModel].some(model =>
        isEqual(model, storedModel),
      )
    ) {
      assert.deepEqual(storedModel, this.recoverableModels[0]);
    }
    if (replacementModel) {
      this.corruptValues = [];
    }
    this.resetModel(storedModel);
    this.services = {
      ...createFakeServices({storage, aiClient: new FakeAiClient()}),
      apiKeyStorage: this.services.apiKeyStorage,
    };
    this.process = createProcessModel();
  }

  async launch(): Promise<void> {
    this.appStore = createAppStore(this.services, i18n);
    this.actions.loadData();
    await this.waitUntil(() => this.state.loadStatus === 'ready');
  }

  /** Runs after every command. */
  async checkInvariants(): Promise<void> {
    await flushPromises();
    this.checkContentSetsHaveTopics();
    if (this.storage.isTerminated) {
      await this.terminate();
      await this.launch();
    }
    if (this.process.replacementModel) {
      return;
    }
    this.checkStateMatchesModel();
    this.checkCorruptValuesAreKept();
    if (this.state.saveStatus === 'saved') {
      this.resetModel(this.model);
    }
  }

  /** Launches a fault-free app on a copy of storage, and opens everything. */
  private async readStoredModel(): Promise<DataModel> {
    const storage = new FakeStorage(new Map(this.storage.values));
    const {store, actions} = createAppStore(
      createFakeServices({storage}),
      i18n,
    );
    await actions.loadData();
    await Promise.all(
      [...store.getState().contentTopicIds].map(actions.loadContentSet),
    );
    assert.deepEqual(store.getState().unreadableParts, []);
    return convertToModel(store.getState());
  }

  private checkStateMatchesModel(): void {
    const {model, state} = this;
    const getExpected = <Field extends keyof DataModel>(
      part: DataPart,
      field: Field,
    ) => (this.isReadable(part) ? model : EMPTY_MODEL)[field];
    const topicIds = state.topics.map(topic => topic.id);

    assert.equal(new Set(topicIds).size, topicIds.length, 'Duplicate topic');
    assert.deepEqual(convertToModel(state), {
      profileName: getExpected('profile', 'profileName'),
      blocks: getExpected('blocks', 'blocks'),
      cardTheme: getExpected('settings', 'cardTheme'),
      checklistLines: getExpected('topicChecklist', 'checklistLines'),
      topics: this.isReadable('topics')
        ? model.topics
        : pick(model.topics, topicIds),
      contentSets: pick(model.contentSets, Object.keys(state.contentSets)),
    });
    assert.deepEqual(
      topicIds.filter(
        id => model.contentSets[id] && !state.contentTopicIds.has(id),
      ),
      [],
    );
  }

  private checkContentSetsHaveTopics(): void {
    const {values} = this.storage;
    for (const key of values.keys()) {
      const [datasetId, recordType, topicId = ''] = key.split('/');
      if (recordType === 'contentSet' && !this.corruptTopicIds.has(topicId)) {
        assert(values.has(`${datasetId}/topic/${topicId}`), `Orphan: ${key}`);
      }
    }
  }

  private checkCorruptValuesAreKept(): void {
    const storedValues = [...this.storage.values.values()];
    assert.deepEqual(
      this.corruptValues.filter(value => !storedValues.includes(value)),
      [],
    );
  }
}
