import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/tokens';
import {AppDialog} from './AppDialog';
import {ProgressStatus, type ProgressStatusProps} from './ProgressStatus';

/** Blocks the app while all data is read or replaced. */
export function ProgressDialog({
  title,
  ...progressProps
}: ProgressStatusProps & {title: string}): ReactElement {
  return (
    <AppDialog title={title}>
      <View style={styles.progress}>
        <ProgressStatus {...progressProps} />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({progress: {paddingHorizontal: SPACING.lg}});
