import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/tokens';
import {AppButton, type AppButtonProps} from './AppButton';

/** A false entry is skipped, which allows conditional buttons. */
export type ButtonList = (AppButtonProps | false)[];

/** Buttons side by side, stacked when their labels do not fit. */
export function ButtonRow({buttons}: {buttons: ButtonList}): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map(
        button =>
          button && (
            <AppButton key={button.label} style={styles.button} {...button} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: 112},
});
