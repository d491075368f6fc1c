import {memo, useEffect, useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {usePagination} from '../../components/hooks/usePagination';
import {useAppState} from '../../lib/store/hooks';
import {getTodayTopic, selectTopicGroups} from '../../lib/store/selectors';
import {usePalette} from '../../styles/theme';
import {SPACING} from '../../styles/tokens';
import type {Topic} from '../../types/model';
import {TopicRow} from './TopicRow';

interface TopicListProps {
  status: Topic['status'];
  topics: Topic[];
  query: string;
  onOpenMenu: (topic: Topic) => void;
}

export const TopicList = memo(function TopicListView({
  status,
  topics,
  query,
  onOpenMenu,
}: TopicListProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const topicGroups = useAppState(selectTopicGroups);
  const today = useAppState(state => state.today);
  const todayTopic = useMemo(
    () => getTodayTopic(topicGroups, today),
    [topicGroups, today],
  );
  const {loadedItems, hasMore, loadNextPage, resetPages} =
    usePagination(topics);
  const listRef = useRef<FlatList<Topic>>(null);

  useEffect(() => {
    resetPages();
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, resetPages]);

  return (
    <FlatList
      ref={listRef}
      testID={`${status}-topic-list`}
      data={loadedItems}
      keyExtractor={topic => topic.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={3}
      contentContainerStyle={styles.content}
      renderItem={({item, index}) => (
        <TopicRow
          topic={item}
          isToday={item === todayTopic}
          isFirst={index === 0}
          isLast={index === topics.length - 1}
          onOpenMenu={onOpenMenu}
        />
      )}
      onEndReached={loadNextPage}
      ListFooterComponent={
        hasMore ? (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('topics.loadingMore')}
            color={palette.primary}
            style={styles.indicator}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyTopicList status={status} isSearching={query !== ''} />
      }
    />
  );
});

function EmptyTopicList({
  status,
  isSearching,
}: {
  status: Topic['status'];
  isSearching: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const isBankEmpty = useAppState(state => state.topics.length === 0);
  const isUnreadable = useAppState(state =>
    state.unreadableParts.includes('topics'),
  );
  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title={t('topics.noResultsTitle')}
        message={t('topics.noResultsMessage')}
      />
    );
  }
  if (isUnreadable) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title={t('home.unreadableTitle')}
        message={t('home.unreadableCaption')}
      />
    );
  }
  if (status === 'used') {
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t('topics.noUsedTitle')}
        message={t('topics.noUsedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="lightbulb-outline"
      title={t(isBankEmpty ? 'topics.emptyBankTitle' : 'topics.noReadyTitle')}
      message={t('topics.noReadyMessage')}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.screen},
  indicator: {padding: SPACING.lg},
});
