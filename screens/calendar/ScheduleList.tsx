import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import type {BadgeProps} from '../../components/Badge';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {usePagination} from '../../components/hooks/usePagination';
import {ListRow} from '../../components/ListRow';
import {RowPanel} from '../../components/Panel';
import type {ScheduleEntry} from '../../lib/domain/schedule';
import {useAppState} from '../../lib/store/hooks';
import type {RootNavigation} from '../../navigation/routeTypes';
import {useOpenTopic} from '../../navigation/useOpenTopic';

interface ScheduleListProps {
  schedule: ScheduleEntry[];
  /** True when the listed range has ended, so nothing can be planned in it. */
  isPast: boolean;
}

export function ScheduleList({
  schedule,
  isPast,
}: ScheduleListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const formatDate = useDateFormat();
  const openTopic = useOpenTopic();
  const today = useAppState(state => state.today);
  const {loadedItems, hasMore, loadNextPage} = usePagination(schedule);

  function getBadges({day, topic}: ScheduleEntry): BadgeProps[] {
    if (topic.status === 'used') {
      return [{label: t('topics.used'), tone: 'success'}];
    }
    return day === today ? [{label: t('common.today'), tone: 'info'}] : [];
  }

  if (schedule.length === 0) {
    return (
      <RowPanel>
        {isPast ? (
          <ListRow
            icon="calendar-blank-outline"
            title={t('calendar.nothingPosted')}
            subtitle={t('calendar.nothingPostedCaption')}
          />
        ) : (
          <ListRow
            icon="creation"
            title={t('calendar.nothingPlanned')}
            subtitle={t('calendar.nothingPlannedCaption')}
            onPress={() => navigation.navigate('GenerateTopics')}
          />
        )}
      </RowPanel>
    );
  }
  return (
    <>
      <RowPanel>
        {loadedItems.map(entry => (
          <ListRow
            key={entry.topic.id}
            title={entry.topic.title}
            subtitle={formatDate(entry.day)}
            badges={getBadges(entry)}
            onPress={() => openTopic(entry.topic)}
          />
        ))}
      </RowPanel>
      {hasMore && (
        <AppButton
          variant="text"
          label={t('calendar.showMore')}
          onPress={loadNextPage}
        />
      )}
    </>
  );
}
