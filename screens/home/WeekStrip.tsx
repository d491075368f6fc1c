import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DayCell} from '../../components/DayCell';
import {Panel} from '../../components/Panel';
import {WeekdayLabels} from '../../components/WeekdayLabels';
import {
  getDayStatus,
  getSchedule,
  getWeekDays,
} from '../../lib/domain/schedule';
import {useAppState} from '../../lib/store/hooks';
import {selectTopicGroups} from '../../lib/store/selectors';
import type {TabScreenProps} from '../../navigation/routeTypes';
import {SPACING} from '../../styles/tokens';

export function WeekStrip(): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const today = useAppState(state => state.today);
  const topicGroups = useAppState(selectTopicGroups);
  const weekDays = getWeekDays(today);
  const schedule = getSchedule(
    topicGroups,
    today,
    Math.min(...weekDays),
    Math.max(...weekDays),
  );
  return (
    <Panel style={styles.panel}>
      <WeekdayLabels />
      <View style={styles.days}>
        {weekDays.map(day => (
          <View key={day} style={styles.day}>
            <DayCell
              day={day}
              status={getDayStatus(schedule, day)}
              onPress={() =>
                navigation.navigate('Calendar', {day, range: 'day'})
              }
            />
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  days: {flexDirection: 'row'},
  day: {flex: 1},
});
