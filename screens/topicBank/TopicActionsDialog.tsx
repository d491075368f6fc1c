import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppDialog} from '../../components/AppDialog';
import type {IconName} from '../../components/AppIcon';
import {ListRow} from '../../components/ListRow';
import {useActions} from '../../lib/store/hooks';
import type {RootNavigation} from '../../navigation/routeTypes';
import {usePalette} from '../../styles/theme';
import type {Topic} from '../../types/model';

interface MenuItem {
  title: string;
  icon: IconName;
  color?: string;
  onPress: () => void;
}

export function TopicActionsDialog({
  topic,
  onClose,
}: {
  topic: Topic;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation<RootNavigation>();
  const {setTopicStatus, deleteTopic} = useActions();

  const items: MenuItem[] = [
    {
      title: t('topics.rename'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TopicEditor', {topicId: topic.id}),
    },
    topic.status === 'ready'
      ? {
          title: t('topics.markUsed'),
          icon: 'check-circle-outline',
          onPress: () => setTopicStatus(topic.id, 'used'),
        }
      : {
          title: t('topics.moveToReady'),
          icon: 'arrow-u-left-top',
          onPress: () => setTopicStatus(topic.id, 'ready'),
        },
    {
      title: t('common.delete'),
      icon: 'trash-can-outline',
      color: palette.error,
      onPress: () => deleteTopic(topic.id),
    },
  ];

  return (
    <AppDialog
      title={topic.title}
      onDismiss={onClose}
      buttons={[
        {label: t('common.cancel'), variant: 'tonal', onPress: onClose},
      ]}>
      {items.map(({onPress, ...rowProps}) => (
        <ListRow
          key={rowProps.title}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </AppDialog>
  );
}
