import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {TouchableRipple} from 'react-native-paper';
import {AppIconButton} from '../../components/AppIconButton';
import {AppText} from '../../components/AppText';
import type {BadgeProps} from '../../components/Badge';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {ListRow} from '../../components/ListRow';
import {PanelListItem} from '../../components/Panel';
import {useActions, useAppState} from '../../lib/store/hooks';
import {useOpenTopic} from '../../navigation/useOpenTopic';
import {createStylesHook, usePalette} from '../../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, SPACING} from '../../styles/tokens';
import type {Topic} from '../../types/model';

interface TopicRowProps {
  topic: Topic;
  isToday: boolean;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: (topic: Topic) => void;
}

export const TopicRow = memo(function TopicRowView({
  topic,
  isToday,
  isFirst,
  isLast,
  onOpenMenu,
}: TopicRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const formatDate = useDateFormat();
  const openTopic = useOpenTopic();
  const {deleteTopic} = useActions();
  const hasDraft = useAppState(
    state => topic.status === 'ready' && state.contentTopicIds.has(topic.id),
  );

  const badges: BadgeProps[] = [
    ...(isToday ? [{label: t('common.today'), tone: 'info' as const}] : []),
    ...(hasDraft ? [{label: t('topics.draft'), tone: 'warning' as const}] : []),
  ];

  // Screen readers and keyboards delete through the row's menu.
  const renderDeleteAction = (): ReactElement => (
    <TouchableRipple
      aria-hidden
      focusable={false}
      onPress={() => deleteTopic(topic.id)}
      style={styles.deleteAction}>
      <AppText
        variant="bodyStrong"
        color={palette.onPrimary}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {t('common.delete')}
      </AppText>
    </TouchableRipple>
  );

  return (
    <PanelListItem isFirst={isFirst} isLast={isLast}>
      <Swipeable overshootRight={false} renderRightActions={renderDeleteAction}>
        <View style={styles.row}>
          <ListRow
            title={topic.title}
            subtitle={formatDate(topic.usedAt ?? topic.createdAt)}
            badges={badges}
            onPress={() => openTopic(topic)}
            accessory={
              <AppIconButton
                icon="dots-vertical"
                label={`${t('topics.moreActions')}: ${topic.title}`}
                onPress={() => onOpenMenu(topic)}
              />
            }
          />
        </View>
      </Swipeable>
    </PanelListItem>
  );
});

const useStyles = createStylesHook(palette => ({
  row: {backgroundColor: palette.surface},
  deleteAction: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.error,
  },
}));
