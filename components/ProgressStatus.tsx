import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {createStylesHook} from '../styles/theme';
import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {useAnnouncement} from './hooks/useAnnouncement';
import {LiveRegion} from './LiveRegion';

const BAR_HEIGHT = 6;

export interface ProgressStatusProps {
  label: string;
  /** From 0 to 1. Omit it when the duration is unknown. */
  fraction?: number;
}

export function ProgressStatus({
  label,
  fraction,
}: ProgressStatusProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(label);
  return (
    <LiveRegion style={styles.container}>
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={styles.barFrame}>
        <ProgressBar
          aria-label={label}
          progress={fraction}
          indeterminate={fraction === undefined}
          style={styles.bar}
        />
      </View>
    </LiveRegion>
  );
}

const useStyles = createStylesHook(palette => ({
  container: {gap: SPACING.sm},
  barFrame: {height: BAR_HEIGHT},
  bar: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: palette.primaryContainer,
  },
}));
