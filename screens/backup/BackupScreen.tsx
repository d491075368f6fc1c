import {usePreventRemove} from '@react-navigation/native';
import noop from 'lodash/noop';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {FormScrollView} from '../../components/FormScrollView';
import {useExclusiveTask} from '../../components/hooks/useExclusiveTask';
import {useLastBackupText} from '../../components/hooks/useLastBackupText';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowPanel} from '../../components/Panel';
import {ProgressDialog} from '../../components/ProgressDialog';
import {ScreenLayout} from '../../components/ScreenLayout';
import {MAX_BACKUP_MEGABYTES, type Backup} from '../../lib/storage/backupFile';
import type {PickError} from '../../lib/store/datasetActions';
import {useActions} from '../../lib/store/hooks';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {RestoreDialog} from './RestoreDialog';

type BackupScreenError =
  | PickError
  | 'dataUnreadable'
  | 'dataTooLarge'
  | 'saveFailed'
  | 'restoreFailed';

interface Progress {
  task: 'export' | 'read' | 'restore';
  fraction?: number;
}

export function BackupScreen({
  navigation,
}: RootScreenProps<'Backup'>): ReactElement {
  const {t} = useTranslation();
  const {exportBackup, pickBackup, restoreBackup, showToast} = useActions();
  const lastBackupText = useLastBackupText();
  const {runTask} = useExclusiveTask();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [error, setError] = useState<BackupScreenError | null>(null);
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  // A notification tap would close the dialog that blocks edits meanwhile.
  usePreventRemove(progress?.task === 'restore' && !isRestored, noop);

  useEffect(() => {
    if (isRestored) {
      navigation.popTo('Tabs', {screen: 'Home'});
    }
  }, [isRestored, navigation]);

  function runWithProgress(
    task: Progress['task'],
    run: (onProgress: (fraction: number) => void) => Promise<void>,
  ): void {
    runTask(async () => {
      setError(null);
      setProgress({task});
      await run(fraction => setProgress({task, fraction}));
      setProgress(null);
    });
  }

  function saveBackupFile(): void {
    runWithProgress('export', async onProgress => {
      const outcome = await exportBackup(onProgress);
      if (outcome === 'saved') {
        showToast(t('backup.saved'));
      } else if (outcome !== 'cancelled') {
        setError(outcome);
      }
    });
  }

  function pickBackupFile(): void {
    runWithProgress('read', async () => {
      const result = await pickBackup();
      if (result && 'error' in result) {
        setError(result.error);
      } else if (result) {
        setPickedBackup(result.backup);
      }
    });
  }

  function restorePickedBackup(backup: Backup): void {
    runWithProgress('restore', async onProgress => {
      if (await restoreBackup(backup, onProgress)) {
        showToast(t('backup.restored'));
        setIsRestored(true);
      } else {
        setError('restoreFailed');
      }
    });
  }

  return (
    <ScreenLayout
      header={<AppBar title={t('backup.title')} />}
      buttons={[
        {
          label: t('backup.restore'),
          icon: 'backup-restore',
          variant: 'tonal',
          onPress: pickBackupFile,
        },
        {
          label: t('backup.save'),
          icon: 'tray-arrow-up',
          onPress: saveBackupFile,
        },
      ]}>
      <FormScrollView>
        {error && (
          <Notice
            tone="error"
            message={t(`backup.errors.${error}`, {max: MAX_BACKUP_MEGABYTES})}
          />
        )}
        <AppText isMuted>{t('backup.description')}</AppText>
        <RowPanel>
          <ListRow
            icon="history"
            title={lastBackupText}
            subtitle={t('backup.storageAdvice')}
          />
        </RowPanel>
        <RowPanel>
          <ListRow
            icon="check-circle-outline"
            title={t('backup.includedTitle')}
            subtitle={t('backup.includedMessage')}
          />
          <ListRow
            icon="key-remove"
            title={t('backup.excludedTitle')}
            subtitle={t('backup.excludedMessage')}
          />
        </RowPanel>
      </FormScrollView>
      {progress && (
        <ProgressDialog
          title={t(`backup.progress.${progress.task}`)}
          label={t('backup.keepOpen')}
          fraction={progress.fraction}
        />
      )}
      {pickedBackup && (
        <RestoreDialog
          backup={pickedBackup}
          onConfirm={() => restorePickedBackup(pickedBackup)}
          onClose={() => setPickedBackup(null)}
        />
      )}
    </ScreenLayout>
  );
}
