import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {ListRow} from '../../components/ListRow';
import {getSchedule, offsetDay} from '../../lib/domain/schedule';
import {useAppState} from '../../lib/store/hooks';
import {selectTopicGroups} from '../../lib/store/selectors';
import {useOpenTopic} from '../../navigation/useOpenTopic';
import {HomeSection} from './HomeSection';

const UPCOMING_DAY_COUNT = 3;

export function UpNextList(): ReactElement | null {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const openTopic = useOpenTopic();
  const today = useAppState(state => state.today);
  const topicGroups = useAppState(selectTopicGroups);
  const tomorrow = offsetDay(today, 1);
  const schedule = getSchedule(
    topicGroups,
    today,
    tomorrow,
    offsetDay(today, UPCOMING_DAY_COUNT),
  );
  if (schedule.length === 0) {
    return null;
  }
  return (
    <HomeSection title={t('home.upNext')}>
      {schedule.map(({day, topic}) => (
        <ListRow
          key={topic.id}
          title={topic.title}
          subtitle={
            day === tomorrow ? t('common.tomorrow') : formatDate(day, 'weekday')
          }
          onPress={() => openTopic(topic)}
        />
      ))}
    </HomeSection>
  );
}
