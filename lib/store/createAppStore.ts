import type {i18n as I18n} from 'i18next';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Services} from '../../types/services';
import {createDatabase} from '../storage/createDatabase';
import {createMutex} from '../storage/createMutex';
import {createApiKeyActions, type ApiKeyActions} from './apiKeyActions';
import {createInitialState, type AppState} from './appState';
import {createBrandActions, type BrandActions} from './brandActions';
import {
  createChecklistActions,
  type ChecklistActions,
} from './checklistActions';
import {createContentActions, type ContentActions} from './contentActions';
import {createDatasetActions, type DatasetActions} from './datasetActions';
import {
  createGenerationActions,
  type GenerationActions,
} from './generationActions';
import {createLoadActions, type LoadActions} from './loadActions';
import {createReminderActions, type ReminderActions} from './reminderActions';
import {selectNextTopic} from './selectors';
import {createSessionActions, type SessionActions} from './sessionActions';
import {createTopicActions, type TopicActions} from './topicActions';

export type AppActions = ApiKeyActions &
  BrandActions &
  ChecklistActions &
  ContentActions &
  DatasetActions &
  GenerationActions &
  LoadActions &
  ReminderActions &
  SessionActions &
  TopicActions;

export interface AppStore {
  store: StoreApi<AppState>;
  actions: AppActions;
  services: Services;
}

export function createAppStore(services: Services, i18n: I18n): AppStore {
  const store = createStore<AppState>(createInitialState);
  const database = createDatabase(services.storage, {
    onSaveStatusChange: saveStatus => store.setState({saveStatus}),
    onCorruptRecord: () =>
      store.setState(state => ({
        corruptRecordCount: state.corruptRecordCount + 1,
      })),
  });
  const context = {
    store,
    database,
    withDatasetLock: createMutex(),
    services,
    i18n,
  };

  const apiKeyActions = createApiKeyActions(context);
  const checklistActions = createChecklistActions(context);
  const contentActions = createContentActions(context);
  const reminderActions = createReminderActions(context);
  const generationActions = createGenerationActions(
    context,
    apiKeyActions,
    contentActions,
    checklistActions,
  );

  // The reminder names the next topic, so it follows that topic's title.
  store.subscribe((state, previousState) => {
    // A restore that enables the reminder must ask for permission first, and a
    // refresh would disable it without asking.
    const isScheduled =
      state.loadStatus === 'ready' &&
      state.settings.reminderEnabled &&
      previousState.settings.reminderEnabled;
    if (
      isScheduled &&
      selectNextTopic(state)?.title !== selectNextTopic(previousState)?.title
    ) {
      reminderActions.refreshReminder();
    }
  });

  const actions = {
    ...apiKeyActions,
    ...checklistActions,
    ...contentActions,
    ...reminderActions,
    ...generationActions,
    ...createBrandActions(context),
    ...createDatasetActions(
      context,
      apiKeyActions,
      generationActions,
      reminderActions,
    ),
    ...createLoadActions(context, apiKeyActions, reminderActions),
    ...createSessionActions(context, reminderActions),
    ...createTopicActions(context, contentActions, generationActions),
  };
  return {store, actions, services};
}
