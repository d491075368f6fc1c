import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {useContentWidth} from '../../components/hooks/useContentWidth';
import {useAppState} from '../../lib/store/hooks';
import {selectTopicCount} from '../../lib/store/selectors';
import type {TabScreenProps} from '../../navigation/routeTypes';
import {createStylesHook} from '../../styles/theme';
import {RADII, SPACING} from '../../styles/tokens';

export function StatTiles(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const contentWidth = useContentWidth();
  const readyCount = useAppState(state => selectTopicCount(state, 'ready'));
  const usedCount = useAppState(state => selectTopicCount(state, 'used'));
  const {reminderEnabled, reminderTime} = useAppState(state => state.settings);

  const tiles = [
    {
      label: t('topics.ready'),
      value: t('common.number', {value: readyCount}),
      onPress: () => navigation.navigate('TopicBank', {screen: 'Ready'}),
    },
    {
      label: t('topics.used'),
      value: t('common.number', {value: usedCount}),
      onPress: () => navigation.navigate('TopicBank', {screen: 'Used'}),
    },
    {
      label: t('home.reminder'),
      value: reminderEnabled ? reminderTime : t('home.reminderOff'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];
  // A minimum keeps the tiles equal, yet lets large text widen and wrap them.
  const minWidth = Math.floor(
    (contentWidth - SPACING.sm * (tiles.length - 1)) / tiles.length,
  );

  return (
    <View style={styles.row}>
      {tiles.map(({label, value, onPress}) => (
        <TouchableRipple
          key={label}
          borderless
          role="button"
          aria-label={`${label}, ${value}`}
          onPress={onPress}
          style={[styles.tile, {minWidth}]}>
          <View>
            <AppText variant="headline">{value}</AppText>
            <AppText variant="caption" isMuted>
              {label}
            </AppText>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {
    flexGrow: 1,
    padding: SPACING.md,
    // Leaves room for the widest time on a 320-point screen.
    paddingRight: SPACING.xs,
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
