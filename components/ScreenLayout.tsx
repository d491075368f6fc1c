import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../styles/theme';
import {SPACING} from '../styles/tokens';
import {ButtonRow, type ButtonList} from './ButtonRow';
import {ToastHost} from './ToastHost';

interface ScreenLayoutProps {
  header?: ReactNode;
  children: ReactNode;
  /** Shown in a footer that stays above the keyboard. */
  buttons?: ButtonList;
  /** Drops the footer's own surface, for a screen above the tab bar. */
  isFooterPlain?: boolean;
}

export function ScreenLayout({
  header,
  children,
  buttons = [],
  isFooterPlain = false,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      <View style={styles.content}>
        {children}
        <ToastHost />
      </View>
      {buttons.some(Boolean) && (
        <View style={[styles.footer, !isFooterPlain && styles.footerSurface]}>
          <ButtonRow buttons={buttons} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
  content: {flex: 1},
  footer: {paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md},
  footerSurface: {
    backgroundColor: palette.surface,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
