import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {Day, DayStatus} from '../lib/domain/schedule';
import {useAppState} from '../lib/store/hooks';
import {createStylesHook, usePalette} from '../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, RADII, SIZES} from '../styles/tokens';
import {AppText} from './AppText';
import {useDateFormat} from './hooks/useDateFormat';

const CIRCLE_SIZE = 36;

interface DayCellProps {
  day: Day;
  status: DayStatus;
  isSelected?: boolean;
  onPress: (day: Day) => void;
}

/** A day of the week strip or the month: green when done, a dot when planned. */
export function DayCell({
  day,
  status,
  isSelected = false,
  onPress,
}: DayCellProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const formatDate = useDateFormat();
  const isToday = useAppState(state => state.today === day);
  const isDone = status === 'done';

  const todayColors = {
    background: isDone ? palette.success : palette.primary,
    text: palette.onPrimary,
  };
  const otherColors = isDone
    ? {background: palette.successContainer, text: palette.success}
    : {background: 'transparent', text: palette.text};
  const colors = isToday ? todayColors : otherColors;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={[
        formatDate(day, 'full'),
        isToday && t('common.today'),
        t(`calendar.dayStatus.${status}`),
      ]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(day)}
      style={styles.cell}>
      <View style={styles.content}>
        <View
          // Android creates a flattened view from its changed props only, so a
          // transparent circle would lose its radius on gaining a color or border.
          collapsable={false}
          style={[
            styles.circle,
            {backgroundColor: colors.background},
            isSelected && styles.selectedCircle,
          ]}>
          <AppText
            variant="bodyStrong"
            color={colors.text}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {new Date(day).getDate()}
          </AppText>
        </View>
        {status === 'planned' && !isToday && <View style={styles.dot} />}
      </View>
    </TouchableRipple>
  );
}

const useStyles = createStylesHook(palette => ({
  cell: {alignSelf: 'stretch', borderRadius: RADII.control},
  content: {
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCircle: {borderWidth: 2, borderColor: palette.primary},
  dot: {
    position: 'absolute',
    bottom: 9,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.primary,
  },
}));
