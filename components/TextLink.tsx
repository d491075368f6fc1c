import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {usePalette} from '../styles/theme';
import {
  COMPACT_FONT_SCALE_LIMIT,
  RADII,
  SIZES,
  SPACING,
} from '../styles/tokens';
import {AppText} from './AppText';

export interface LinkAction {
  label: string;
  onPress: () => void;
}

interface TextLinkProps extends LinkAction {
  color?: string;
  /** Limits font scaling, for a link that shares a bar with a title. */
  isCompact?: boolean;
}

/** A small text button whose label aligns with the text around it. */
export function TextLink({
  label,
  onPress,
  color,
  isCompact = false,
}: TextLinkProps): ReactElement {
  const palette = usePalette();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.link}>
      <AppText
        variant="bodyStrong"
        color={color ?? palette.primary}
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE_LIMIT : undefined}
        style={styles.label}>
        {label}
      </AppText>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
  },
  label: {fontSize: 14},
});
