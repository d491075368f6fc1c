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
import {
  createLifecycleActions,
  type LifecycleActions,
} from './lifecycleActions';
import {createLoadActions, type LoadActions} from './loadActions';
import {createNoticeActions, type NoticeActions} from './noticeActions';
import {createReminderActions, type ReminderActions} from './reminderActions';
import {createSettingsActions, type SettingsActions} from './settingsActions';
import type {StoreContext} from './storeContext';
import {subscribeLaunchIndex, subscribeReminder} from './subscriptions';
import {createTopicActions, type TopicActions} from './topicActions';

export type AppActions = ApiKeyActions &
  BrandActions &
  ChecklistActions &
  ContentActions &
  DatasetActions &
  GenerationActions &
  LifecycleActions &
  LoadActions &
  NoticeActions &
  ReminderActions &
  SettingsActions &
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
  const withLoadLock = createMutex();
  const withContentLock = createMutex();
  const context: StoreContext = {
    store,
    database,
    withLoadLock,
    withContentLock,
    withDatasetLock: task => withLoadLock(() => withContentLock(task)),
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

  subscribeReminder(context, reminderActions);
  subscribeLaunchIndex(context);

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
    ...createLifecycleActions(context, reminderActions),
    ...createLoadActions(context, apiKeyActions, reminderActions),
    ...createNoticeActions(context),
    ...createSettingsActions(context),
    ...createTopicActions(context, contentActions, generationActions),
  };
  return {store, actions, services};
}
