import {addMonths} from 'date-fns/addMonths';
import {endOfMonth} from 'date-fns/endOfMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {memo, useDeferredValue, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {FormScrollView} from '../../components/FormScrollView';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {ScreenLayout} from '../../components/ScreenLayout';
import {SectionHeading} from '../../components/SectionHeading';
import {countStreakDays, getDay, getSchedule} from '../../lib/domain/schedule';
import type {TopicGroups} from '../../lib/domain/topics';
import {useAppState} from '../../lib/store/hooks';
import {selectTopicGroups} from '../../lib/store/selectors';
import type {TabScreenProps} from '../../navigation/routeTypes';
import {MonthGrid} from './MonthGrid';
import {ScheduleList} from './ScheduleList';

const RANGES = ['day', 'month'] as const;

export function CalendarScreen(
  props: TabScreenProps<'Calendar'>,
): ReactElement {
  // This tab stays mounted, and must not delay a change made in another one.
  const topicGroups = useDeferredValue(useAppState(selectTopicGroups));
  return <CalendarContent topicGroups={topicGroups} {...props} />;
}

const CalendarContent = memo(function CalendarContentView({
  navigation,
  route,
  topicGroups,
}: TabScreenProps<'Calendar'> & {topicGroups: TopicGroups}): ReactElement {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const today = useAppState(state => state.today);
  const range = route.params?.range ?? 'month';
  const selectedDay = getDay(route.params?.day ?? today);
  const firstDay = getDay(startOfMonth(selectedDay));

  const schedule = useMemo(
    () =>
      getSchedule(topicGroups, today, firstDay, getDay(endOfMonth(firstDay))),
    [topicGroups, today, firstDay],
  );
  const streakDayCount = useMemo(
    () => countStreakDays(topicGroups.usedTopics, today),
    [topicGroups, today],
  );
  const isCurrentMonth = firstDay === getDay(startOfMonth(today));
  const monthTitle = isCurrentMonth
    ? t('calendar.thisMonth')
    : formatDate(firstDay, 'month');

  function changeMonth(monthCount: number): void {
    navigation.setParams({day: getDay(addMonths(selectedDay, monthCount))});
  }

  return (
    <ScreenLayout>
      <FormScrollView>
        <SectionHeading
          variant="title"
          title={t('tabs.Calendar')}
          trailing={
            streakDayCount > 0 && (
              <Badge
                tone="success"
                label={t('calendar.streak', {count: streakDayCount})}
              />
            )
          }
        />
        <MonthGrid
          firstDay={firstDay}
          schedule={schedule}
          selectedDay={range === 'day' ? selectedDay : undefined}
          onSelectDay={day => navigation.setParams({day, range: 'day'})}
          onChangeMonth={changeMonth}
          onShowToday={
            isCurrentMonth
              ? undefined
              : () => navigation.setParams({day: undefined})
          }
        />
        <SectionHeading
          title={
            range === 'day'
              ? formatDate(selectedDay, 'shortWithWeekday')
              : monthTitle
          }
          trailing={
            <ChoiceGroup
              isLabelHidden
              label={t('calendar.range')}
              values={RANGES}
              selectedValue={range}
              getValueLabel={value => t(`calendar.ranges.${value}`)}
              onChange={value => navigation.setParams({range: value})}
            />
          }
        />
        <ScheduleList
          key={firstDay}
          schedule={
            range === 'day'
              ? schedule.filter(entry => entry.day === selectedDay)
              : schedule
          }
          isPast={
            (range === 'day' ? selectedDay : getDay(endOfMonth(firstDay))) <
            today
          }
        />
      </FormScrollView>
    </ScreenLayout>
  );
});
