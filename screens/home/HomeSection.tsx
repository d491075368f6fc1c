import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RowPanel} from '../../components/Panel';
import {SectionHeading} from '../../components/SectionHeading';
import {SPACING} from '../../styles/tokens';

export function HomeSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <RowPanel>{children}</RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.md, marginTop: SPACING.sm},
});
