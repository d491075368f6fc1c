import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {ProgressDialog} from '../../components/ProgressDialog';
import type {DeletionStep} from '../../lib/store/datasetActions';
import {useActions} from '../../lib/store/hooks';
import {usePalette} from '../../styles/theme';

interface DeleteAllRowProps {
  onDeleteStart: () => void;
  onDeleted: () => void;
}

export function DeleteAllRow({
  onDeleteStart,
  onDeleted,
}: DeleteAllRowProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {deleteAllData, showToast} = useActions();
  const [phase, setPhase] = useState<
    'idle' | 'confirming' | 'deleting' | 'failed'
  >('idle');
  const [failedSteps, setFailedSteps] = useState<DeletionStep[]>([]);

  async function deleteData(): Promise<void> {
    onDeleteStart();
    setPhase('deleting');
    const steps = await deleteAllData();
    setFailedSteps(steps);
    setPhase(steps.length > 0 ? 'failed' : 'idle');
    if (steps.length === 0) {
      showToast(t('deleteAll.done'));
      onDeleted();
    }
  }

  const dialogProps = {
    isDestructive: true,
    onConfirm: deleteData,
    onClose: () => setPhase('idle'),
  };
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        color={palette.error}
        title={t('deleteAll.title')}
        trailing={null}
        onPress={() => setPhase('confirming')}
      />
      {phase === 'confirming' && (
        <ConfirmDialog
          title={t('deleteAll.confirmTitle')}
          message={t('deleteAll.confirmMessage')}
          confirmLabel={t('deleteAll.confirm')}
          {...dialogProps}
        />
      )}
      {phase === 'deleting' && (
        <ProgressDialog
          title={t('deleteAll.title')}
          label={t('deleteAll.progress')}
        />
      )}
      {phase === 'failed' && (
        <ConfirmDialog
          title={t('deleteAll.failedTitle')}
          message={t('deleteAll.failedMessage', {
            steps: failedSteps
              .map(step => t(`deleteAll.steps.${step}`))
              .join(', '),
          })}
          cancelLabel={t('common.close')}
          confirmLabel={t('common.retry')}
          {...dialogProps}
        />
      )}
    </>
  );
}
