import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppState} from '../lib/store/hooks';
import {usePalette} from '../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, SPACING} from '../styles/tokens';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';

const STATUS_ICONS = {
  saved: 'check',
  saving: 'dots-horizontal',
  failed: 'alert-circle-outline',
} as const;

export function SaveIndicator(): ReactElement | null {
  const {t} = useTranslation();
  const palette = usePalette();
  const isFocused = useIsFocused();
  // Typing in one tab must not render the indicator of another.
  const saveStatus = useAppState(state =>
    isFocused ? state.saveStatus : null,
  );
  if (saveStatus === null) {
    return null;
  }
  const color = saveStatus === 'failed' ? palette.error : palette.mutedText;
  return (
    <View style={styles.indicator}>
      <AppIcon name={STATUS_ICONS[saveStatus]} size={15} color={color} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        color={color}>
        {t(`storage.saveStatus.${saveStatus}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
