import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getWeekDays} from '../lib/domain/schedule';
import {useAppState} from '../lib/store/hooks';
import {COMPACT_FONT_SCALE_LIMIT} from '../styles/tokens';
import {AppText} from './AppText';
import {useDateFormat} from './hooks/useDateFormat';

export function WeekdayLabels(): ReactElement {
  const formatDate = useDateFormat();
  const today = useAppState(state => state.today);
  return (
    <View aria-hidden style={styles.row}>
      {getWeekDays(today).map(day => (
        <AppText
          key={day}
          variant="caption"
          isMuted
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}>
          {formatDate(day, 'weekdayInitial')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  label: {flex: 1, textAlign: 'center'},
});
