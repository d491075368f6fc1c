import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';

interface SectionHeadingProps {
  title: string;
  variant?: 'title' | 'bodyStrong';
  trailing?: ReactNode;
}

export function SectionHeading({
  title,
  variant = 'bodyStrong',
  trailing,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.row, variant === 'title' && styles.screenTitle]}>
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  screenTitle: {paddingTop: SPACING.sm},
  title: {flexShrink: 1},
});
