import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {usePalette} from '../styles/theme';
import {
  DONE_HERO_COLORS,
  HERO_COLORS,
  RADII,
  SIZES,
  SPACING,
  type Palette,
} from '../styles/tokens';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';

type ButtonVariant =
  | 'primary'
  | 'tonal'
  | 'text'
  | 'danger'
  | 'hero'
  | 'heroTonal'
  | 'heroDone';

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's Button clips its label to one line, which large fonts exceed. */
export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: AppButtonProps): ReactElement {
  const palette = usePalette();
  const [backgroundColor, color] = isDisabled
    ? [palette.fieldFill, palette.mutedText]
    : getButtonColors(palette)[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor}, style]}>
      <View style={styles.content}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <AppIcon name={icon} size={20} color={color} />
        )}
        <AppText variant="button" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

function getButtonColors(
  palette: Palette,
): Record<ButtonVariant, [background: string, label: string]> {
  return {
    primary: [palette.primary, palette.onPrimary],
    tonal: [palette.primaryContainer, palette.onPrimaryContainer],
    text: ['transparent', palette.primary],
    danger: [palette.error, palette.onPrimary],
    hero: [HERO_COLORS.text, HERO_COLORS.background],
    heroTonal: [HERO_COLORS.shape, HERO_COLORS.text],
    heroDone: [DONE_HERO_COLORS.text, DONE_HERO_COLORS.background],
  };
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.control,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  content: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
