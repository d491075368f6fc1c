import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {createStylesHook, usePalette} from '../../styles/theme';
import {RADII, SIZES, SPACING} from '../../styles/tokens';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {useAnnouncement} from '../hooks/useAnnouncement';

interface ClaimSummaryButtonProps {
  /** The first phrase found. */
  phrase: string;
  findingCount: number;
  onPress: () => void;
}

/** Memoized, since its parent renders on every keystroke. */
export const ClaimSummaryButton = memo(function ClaimSummaryButtonView({
  phrase,
  findingCount,
  onPress,
}: ClaimSummaryButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const summary = t('claims.count', {count: findingCount});
  useAnnouncement(summary);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${summary}: ${phrase}`}
      aria-live="polite"
      onPress={onPress}
      style={styles.notice}>
      <View style={styles.content}>
        <AppIcon name="alert-outline" size={18} color={palette.warning} />
        <AppText
          variant="captionStrong"
          color={palette.warning}
          numberOfLines={2}
          style={styles.text}>
          {`${summary}: `}
          <AppText
            variant="caption"
            color={palette.warning}>{`“${phrase}”`}</AppText>
        </AppText>
        <AppIcon name="chevron-right" size={20} color={palette.warning} />
      </View>
    </TouchableRipple>
  );
});

const useStyles = createStylesHook(palette => ({
  notice: {
    borderRadius: RADII.control,
    backgroundColor: palette.warningContainer,
  },
  content: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: {flex: 1},
}));
