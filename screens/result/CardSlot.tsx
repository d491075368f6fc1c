import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppIcon} from '../../components/AppIcon';
import {AppText} from '../../components/AppText';
import {CardThumbnail} from '../../components/CardThumbnail';
import {getCardWarning, isCardEmpty} from '../../lib/domain/cards/cardContents';
import type {CardContent} from '../../lib/domain/cards/cardLayout';
import {useAppState} from '../../lib/store/hooks';
import {createStylesHook, usePalette} from '../../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, RADII, SPACING} from '../../styles/tokens';

interface CardSlotProps {
  content: CardContent;
  size: number;
  onPress: () => void;
}

export function CardSlot({
  content,
  size,
  onPress,
}: CardSlotProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const themeIndex = useAppState(state => state.settings.cardTheme);
  const name = t('cards.name', {cardIndex: content.pageNumber});
  const isEmpty = isCardEmpty(content);
  const warning = isEmpty ? null : getCardWarning(content);
  const warningLabel = warning && t(`cards.warningLabels.${warning}`);

  return (
    <Pressable
      role="button"
      aria-label={[
        name,
        isEmpty && t('cards.empty'),
        content.title,
        content.body,
        warningLabel,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={({pressed}) => pressed && styles.pressed}>
      {isEmpty ? (
        <View style={[styles.emptySlot, {width: size, height: size}]}>
          <AppIcon name="plus" />
          <AppText variant="captionStrong" isMuted>
            {name}
          </AppText>
        </View>
      ) : (
        <CardThumbnail content={content} themeIndex={themeIndex} size={size} />
      )}
      {warningLabel && (
        <View style={styles.warning}>
          <AppIcon name="alert-outline" size={14} color={palette.warning} />
          <AppText
            variant="captionStrong"
            color={palette.warning}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.warningText}>
            {warningLabel}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(palette => ({
  pressed: {opacity: 0.7},
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.mutedText,
    backgroundColor: palette.fieldFill,
  },
  warning: {
    position: 'absolute',
    top: 6,
    right: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADII.chip,
    backgroundColor: palette.warningContainer,
  },
  warningText: {fontSize: 12},
}));
