import type {ReactElement, ReactNode} from 'react';
import type {TextProps} from 'react-native';
import {Text} from 'react-native-paper';
import {usePalette} from '../styles/theme';
import {FONT_SCALE_LIMITS, TEXT_STYLES} from '../styles/tokens';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: keyof typeof TEXT_STYLES;
  color?: string;
  isMuted?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isMuted = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant]}
      style={[
        TEXT_STYLES[variant],
        {color: color ?? (isMuted ? palette.mutedText : palette.text)},
        style,
      ]}
      {...textProps}
    />
  );
}
