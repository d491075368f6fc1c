import type {ReactElement, ReactNode} from 'react';
import {
  PixelRatio,
  StyleSheet,
  View,
  type AccessibilityProps,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {SPACING} from '../styles/tokens';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';
import {Badge, type BadgeProps} from './Badge';

/** Badges move below the text rather than make it narrower than this. */
const MIN_TEXT_WIDTH = 150;

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  /** Color of the title and the icon. */
  color?: string;
  badges?: BadgeProps[];
  /** Replaces the chevron of a pressable row. Null removes it. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  iconColor = color,
  badges = [],
  trailing,
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const hasChevron =
    onPress && trailing === undefined && badges.length === 0 && !accessory;
  const content = (
    <View
      style={[
        styles.content,
        accessory !== undefined && styles.contentBeforeAccessory,
      ]}>
      {icon && <AppIcon name={icon} color={iconColor} />}
      <View style={styles.body}>
        <View
          style={[
            styles.texts,
            {flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale()},
          ]}>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" isMuted>
              {subtitle}
            </AppText>
          )}
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
      {hasChevron ? <AppIcon name="chevron-right" /> : trailing}
    </View>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple
          role="button"
          aria-label={[title, subtitle, ...badges.map(badge => badge.label)]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onPress()}
          style={styles.main}
          {...accessibilityProps}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {flex: 1},
  content: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeAccessory: {paddingRight: 0},
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  badges: {flexDirection: 'row', gap: SPACING.xs},
});
