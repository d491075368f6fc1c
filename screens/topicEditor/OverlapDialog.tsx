import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {AppDialog} from '../../components/AppDialog';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {ListRow} from '../../components/ListRow';
import type {Topic} from '../../types/model';

interface OverlapDialogProps {
  /** Closest first. */
  topics: Topic[];
  onSave: () => void;
  onEdit: () => void;
}

export function OverlapDialog({
  topics,
  onSave,
  onEdit,
}: OverlapDialogProps): ReactElement {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  return (
    <AppDialog
      title={t('overlap.title')}
      message={t('overlap.message', {count: topics.length})}
      onDismiss={onEdit}
      buttons={[
        {label: t('overlap.saveAnyway'), variant: 'tonal', onPress: onSave},
        {label: t('common.edit'), onPress: onEdit},
      ]}
      renderList={header => (
        <FlatList
          data={topics}
          keyExtractor={topic => topic.id}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={header}
          renderItem={({item}) => (
            <ListRow
              title={item.title}
              subtitle={formatDate(item.usedAt ?? item.createdAt)}
              badges={[
                {
                  label: t(`topics.${item.status}`),
                  tone: item.status === 'used' ? 'success' : 'info',
                },
              ]}
            />
          )}
        />
      )}
    />
  );
}
