import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/tokens';
import {AppButton, type AppButtonProps} from './AppButton';
import {useContentWidth} from './hooks/useContentWidth';

const MIN_WIDTH_WITH_ICONS = 310;

/** A false entry is skipped, which allows conditional buttons. */
export type ButtonList = (AppButtonProps | false)[];

/** Buttons side by side, stacked when their labels do not fit. */
export function ButtonRow({buttons}: {buttons: ButtonList}): ReactElement {
  const visibleButtons = buttons.filter(button => button !== false);
  const hasRoomForIcons =
    useContentWidth() >= MIN_WIDTH_WITH_ICONS || visibleButtons.length === 1;
  return (
    <View style={styles.row}>
      {visibleButtons.map(({icon, ...button}) => (
        <AppButton
          key={button.label}
          icon={hasRoomForIcons ? icon : undefined}
          style={styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: 104},
});
