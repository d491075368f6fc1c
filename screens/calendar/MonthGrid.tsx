import {lightFormat} from 'date-fns/lightFormat';
import {createContext, useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Calendar,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars';
import {AppIconButton} from '../../components/AppIconButton';
import {AppText} from '../../components/AppText';
import {DayCell} from '../../components/DayCell';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {Panel} from '../../components/Panel';
import {TextLink} from '../../components/TextLink';
import {WeekdayLabels} from '../../components/WeekdayLabels';
import {
  getDay,
  getDayStatus,
  type Day,
  type ScheduleEntry,
} from '../../lib/domain/schedule';
import {usePalette} from '../../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, SPACING} from '../../styles/tokens';

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

interface MonthGridProps {
  firstDay: Day;
  schedule: ScheduleEntry[];
  selectedDay: Day | undefined;
  onSelectDay: (day: Day) => void;
  onChangeMonth: (monthCount: number) => void;
  onShowToday: (() => void) | undefined;
}

// The library renders the days itself, and passes them no custom props.
const MonthGridContext = createContext<MonthGridProps | null>(null);

export function MonthGrid(props: MonthGridProps): ReactElement {
  const dateText = lightFormat(props.firstDay, 'yyyy-MM-dd');
  return (
    <Panel style={styles.panel}>
      <MonthHeader {...props} />
      <MonthGridContext value={props}>
        {/* The key remounts the grid, since changing its month announces an English month name. */}
        <Calendar
          key={dateText}
          hideExtraDays
          current={dateText}
          theme={CALENDAR_THEME}
          customHeader={WeekdayLabels}
          dayComponent={MonthDay}
          style={styles.calendar}
        />
      </MonthGridContext>
    </Panel>
  );
}

function MonthHeader({
  firstDay,
  onChangeMonth,
  onShowToday,
}: MonthGridProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const formatDate = useDateFormat();
  return (
    <View style={styles.header}>
      <AppIconButton
        icon="chevron-left"
        color={palette.text}
        label={t('calendar.previousMonth')}
        onPress={() => onChangeMonth(-1)}
      />
      <View style={styles.title}>
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          variant="button"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatDate(firstDay, 'month')}
        </AppText>
        {onShowToday && (
          <TextLink isCompact label={t('common.today')} onPress={onShowToday} />
        )}
      </View>
      <AppIconButton
        icon="chevron-right"
        color={palette.text}
        label={t('calendar.nextMonth')}
        onPress={() => onChangeMonth(1)}
      />
    </View>
  );
}

function MonthDay({date}: {date?: DateData}): ReactElement | null {
  const grid = useContext(MonthGridContext);
  if (!grid || !date) {
    return null;
  }
  const day = getDay(new Date(date.year, date.month - 1, date.day));
  return (
    <DayCell
      day={day}
      status={getDayStatus(grid.schedule, day)}
      isSelected={day === grid.selectedDay}
      onPress={grid.onSelectDay}
    />
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs},
  calendar: {paddingLeft: 0, paddingRight: 0},
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
});
