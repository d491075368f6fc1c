import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {ListRow} from '../../components/ListRow';
import type {Backup} from '../../lib/storage/backupFile';

interface RestoreDialogProps {
  backup: Backup;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreDialog({
  backup,
  ...dialogProps
}: RestoreDialogProps): ReactElement {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {profile, blocks, topics, contentSets} = backup.data;
  return (
    <ConfirmDialog
      isDestructive
      title={t('backup.confirmTitle')}
      message={t('backup.confirmMessage')}
      confirmLabel={t('backup.confirm')}
      {...dialogProps}>
      <ListRow
        icon="storefront-outline"
        title={profile ? profile.name || profile.industry : t('backup.noBrand')}
        subtitle={t('backup.createdAt', {
          date: formatDate(backup.createdAt, 'shortWithYear'),
        })}
      />
      <ListRow
        icon="lightbulb-outline"
        title={t('backup.topicCount', {count: topics.length})}
        subtitle={`${t('backup.contentSetCount', {
          count: contentSets.length,
        })} · ${t('blocks.count', {count: blocks.length})}`}
      />
    </ConfirmDialog>
  );
}
