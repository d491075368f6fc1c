import {lightFormat} from 'date-fns/lightFormat';
import pick from 'lodash/pick';
import {sortTopics} from '../domain/topics';
import {
  exceedsBackupLimit,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupError,
} from '../storage/backupFile';
import type {ProgressListener} from '../storage/batches';
import {SINGLETON_NAMES, type Dataset} from '../storage/dataset';
import type {ApiKeyActions} from './apiKeyActions';
import {EMPTY_DATA_STATE, type DataState} from './appState';
import type {GenerationActions} from './generationActions';
import type {ReminderActions} from './reminderActions';
import {updateSettings, type StoreContext} from './storeContext';

export type BackupOutcome =
  | 'saved'
  | 'cancelled'
  | 'dataUnreadable'
  | 'dataTooLarge'
  | 'saveFailed';
export type PickError = BackupError | 'tooLarge' | 'fileUnreadable';
export type DeletionStep = 'storage' | 'apiKey' | 'reminder' | 'files';

/** The actions on all data at once. None rejects. */
export interface DatasetActions {
  exportBackup(onProgress?: ProgressListener): Promise<BackupOutcome>;
  /** Resolves null when the user cancels the dialog. Changes nothing. */
  pickBackup(): Promise<{backup: Backup} | {error: PickError} | null>;
  /** Resolves false when a write failed and the current data was kept. */
  restoreBackup(
    backup: Backup,
    onProgress?: ProgressListener,
  ): Promise<boolean>;
  /** Runs every step and resolves the ones that failed. */
  deleteAllData(): Promise<DeletionStep[]>;
}

export function createDatasetActions(
  context: StoreContext,
  {clearKeychain, syncApiKeyStatus}: ApiKeyActions,
  {cancelAllGenerations}: GenerationActions,
  {resetReminder}: ReminderActions,
): DatasetActions {
  const {store, database, withDatasetLock, services} = context;
  const {getState, setState} = store;

  /** Prefers the state to storage, so a backup includes writes that failed. */
  async function collectDataset(
    onProgress?: ProgressListener,
  ): Promise<Dataset> {
    const state = getState();
    if (state.unreadableParts.length > 0) {
      throw new Error(`Unreadable parts: ${state.unreadableParts.join(', ')}`);
    }
    const unloadedTopicIds = [...state.contentTopicIds].filter(
      topicId => !state.contentSets[topicId],
    );
    const storedContentSets = await database.readContentSets(
      unloadedTopicIds,
      onProgress,
    );
    return {
      ...pick(state, SINGLETON_NAMES),
      topics: state.topics,
      contentSets: [...storedContentSets, ...Object.values(state.contentSets)],
      recoveredValues: await database.readRecoveredValues(),
    };
  }

  function replaceDataState(dataState: Partial<DataState>): void {
    cancelAllGenerations();
    setState({...EMPTY_DATA_STATE, ...dataState});
  }

  function restoreStoredData(
    {data, createdAt}: Backup,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const settings = {
      ...data.settings,
      // These describe this phone, not the one that made the backup.
      ...pick(
        getState().settings,
        'apiKeySet',
        'reminderNotificationId',
        'trackingAsked',
      ),
      onboardingDone: true,
      lastBackupAt: createdAt,
    };
    const dataState = {
      ...pick(data, SINGLETON_NAMES),
      settings,
      topics: sortTopics(data.topics),
      contentTopicIds: new Set(data.contentSets.map(({topicId}) => topicId)),
    };
    return database.replaceDataset(
      {...data, settings},
      {onProgress, onSwitch: () => replaceDataState(dataState)},
    );
  }

  async function deleteStoredData(): Promise<void> {
    const settings = {
      ...EMPTY_DATA_STATE.settings,
      onboardingDone: true,
      trackingAsked: true,
    };
    await withDatasetLock(() =>
      database.detachDataset({onSwitch: () => replaceDataState({settings})}),
    );
    await database.removeStaleDatasets();
  }

  async function cancelReminder(): Promise<void> {
    // Also applies when deleteStoredData failed and the settings remain.
    if (getState().settings.reminderEnabled) {
      updateSettings(context, {reminderEnabled: false});
    }
    if (!(await resetReminder())) {
      throw new Error('resetReminder failed');
    }
  }

  return {
    async exportBackup(onProgress) {
      let dataset: Dataset;
      try {
        dataset = await withDatasetLock(() => collectDataset(onProgress));
      } catch {
        return 'dataUnreadable';
      }
      const createdAt = new Date();
      try {
        const fileText = serializeBackup(dataset, createdAt.toISOString());
        // Restore would refuse the file, after the user has come to rely on it.
        if (exceedsBackupLimit(fileText)) {
          return 'dataTooLarge';
        }
        const outcome = await services.files.saveJsonFile(
          `harupost-backup-${lightFormat(createdAt, 'yyyy-MM-dd')}.json`,
          fileText,
        );
        if (outcome === 'saved') {
          updateSettings(context, {lastBackupAt: createdAt.toISOString()});
        }
        return outcome;
      } catch {
        return 'saveFailed';
      }
    },

    async pickBackup() {
      try {
        const file = await services.files.pickTextFile(MAX_BACKUP_BYTE_COUNT);
        if (file.status === 'cancelled') {
          return null;
        }
        return file.status === 'picked'
          ? parseBackup(file.text)
          : {error: 'tooLarge'};
      } catch {
        return {error: 'fileUnreadable'};
      }
    },

    async restoreBackup(backup, onProgress) {
      let isRestored = true;
      try {
        await withDatasetLock(() => restoreStoredData(backup, onProgress));
        await Promise.all([syncApiKeyStatus(), resetReminder()]);
      } catch {
        isRestored = false;
      }
      // Frees the replaced or the partly written dataset. Launch retries a failure.
      await Promise.allSettled([database.removeStaleDatasets()]);
      return isRestored;
    },

    async deleteAllData() {
      const steps: [DeletionStep, () => Promise<void>][] = [
        ['storage', deleteStoredData],
        ['apiKey', clearKeychain],
        ['reminder', cancelReminder],
        ['files', () => services.files.clearCache()],
      ];
      const failedSteps: DeletionStep[] = [];
      for (const [step, runStep] of steps) {
        await runStep().catch(() => failedSteps.push(step));
      }
      return failedSteps;
    },
  };
}
