import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Divider} from 'react-native-paper';
import {createStylesHook} from '../styles/theme';
import {RADII, SPACING} from '../styles/tokens';

interface PanelProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Panel({children, style}: PanelProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, styles.padded, style]}>{children}</View>;
}

/** A panel of rows with dividers between them. */
export function RowPanel({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface PanelListItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list that looks like a RowPanel. */
export function PanelListItem({
  children,
  isFirst,
  isLast,
}: PanelListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.panel,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  panel: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADII.panel,
    overflow: 'hidden',
  },
  padded: {padding: SPACING.lg, gap: SPACING.md},
  divider: {marginHorizontal: SPACING.lg, height: 1},
  openTop: {borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0},
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
