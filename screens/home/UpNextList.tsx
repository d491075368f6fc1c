import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {ListRow} from '../../components/ListRow';
import {RowPanel} from '../../components/Panel';
import {SectionHeading} from '../../components/SectionHeading';
import {getSchedule, offsetDay} from '../../lib/domain/schedule';
import {useAppState} from '../../lib/store/hooks';
import {selectTopicGroups} from '../../lib/store/selectors';
import {useOpenTopic} from '../../navigation/useOpenTopic';
import {SPACING} from '../../styles/tokens';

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
    <View style={styles.section}>
      <SectionHeading title={t('home.upNext')} />
      <RowPanel>
        {schedule.map(({day, topic}) => (
          <ListRow
            key={topic.id}
            title={topic.title}
            subtitle={
              day === tomorrow
                ? t('common.tomorrow')
                : formatDate(day, 'weekday')
            }
            onPress={() => openTopic(topic)}
          />
        ))}
      </RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.md, marginTop: SPACING.sm},
});
