import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getToneColors, usePalette, type Tone} from '../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, RADII, SPACING} from '../styles/tokens';
import {AppText} from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({label, tone}: BadgeProps): ReactElement {
  const {background, foreground} = getToneColors(usePalette(), tone);
  return (
    <View style={[styles.badge, {backgroundColor: background}]}>
      <AppText
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADII.chip,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  label: {fontSize: 12},
});
