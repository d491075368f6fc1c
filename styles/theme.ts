import type {Theme as NavigationTheme} from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import {StyleSheet} from 'react-native';
// MD3DarkTheme and MD3LightTheme would pull all of Paper into the bundle, because
// Paper's Babel plugin has no mapping for them.
import {
  DefaultTheme as PaperTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import {
  DARK_PALETTE,
  FONT_FAMILIES,
  LIGHT_PALETTE,
  type Palette,
} from './tokens';

export type AppTheme = MD3Theme & {
  palette: Palette;
  navigation: NavigationTheme;
};

/** The color pairs of badges and notices. */
export type Tone = 'info' | 'success' | 'warning' | 'error';

export const LIGHT_THEME: AppTheme = createTheme(false);
export const DARK_THEME: AppTheme = createTheme(true);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}

/** Returns a hook that gives the style sheet of the current palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyleSheet = memoize((palette: Palette) =>
    StyleSheet.create(getStyles(palette)),
  );
  return function useStyles() {
    return getStyleSheet(usePalette());
  };
}

export function getToneColors(
  palette: Palette,
  tone: Tone,
): {background: string; foreground: string} {
  return tone === 'info'
    ? {
        background: palette.primaryContainer,
        foreground: palette.onPrimaryContainer,
      }
    : {background: palette[`${tone}Container`], foreground: palette[tone]};
}

function createTheme(isDark: boolean): AppTheme {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const inversePalette = isDark ? LIGHT_PALETTE : DARK_PALETTE;
  const regularFont = {
    fontFamily: FONT_FAMILIES.regular,
    fontWeight: 'normal',
  } as const;
  const semiBoldFont = {
    fontFamily: FONT_FAMILIES.semiBold,
    fontWeight: 'normal',
  } as const;
  return {
    ...PaperTheme,
    dark: isDark,
    palette,
    fonts: mapValues(PaperTheme.fonts, (font, variant) => ({
      ...font,
      ...(variant.startsWith('label') ? semiBoldFont : regularFont),
      letterSpacing: 0,
    })) as MD3Theme['fonts'],
    colors: {
      ...PaperTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryContainer,
      onPrimaryContainer: palette.onPrimaryContainer,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.fieldFill,
      onSurfaceVariant: palette.mutedText,
      onSurfaceDisabled: palette.mutedText,
      outline: palette.border,
      outlineVariant: palette.border,
      error: palette.error,
      inverseSurface: inversePalette.fieldFill,
      inverseOnSurface: inversePalette.text,
      inversePrimary: inversePalette.primary,
      backdrop: 'rgba(2, 6, 23, 0.6)',
      elevation: mapValues(PaperTheme.colors.elevation, (color, level) =>
        level === 'level0' ? color : palette.surface,
      ),
    },
    navigation: {
      dark: isDark,
      colors: {
        notification: palette.error,
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
      },
      fonts: {
        regular: regularFont,
        medium: semiBoldFont,
        bold: semiBoldFont,
        heavy: semiBoldFont,
      },
    },
  };
}
