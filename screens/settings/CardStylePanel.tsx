import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {CardThumbnail} from '../../components/CardThumbnail';
import {useContentWidth} from '../../components/hooks/useContentWidth';
import {useSampleCardContent} from '../../components/hooks/useSampleCardContent';
import {Panel} from '../../components/Panel';
import {SectionHeading} from '../../components/SectionHeading';
import {useActions, useAppState} from '../../lib/store/hooks';
import {createStylesHook} from '../../styles/theme';
import {RADII, SPACING} from '../../styles/tokens';
import {CARD_THEME_INDEXES} from '../../types/model';

/** The border and padding on each side of a thumbnail. */
const RING_WIDTH = 4;

export function CardStylePanel(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {setCardTheme} = useActions();
  const selectedIndex = useAppState(state => state.settings.cardTheme);
  const content = useSampleCardContent('cover');
  const optionWidth =
    (useContentWidth() - 2 * SPACING.lg) / CARD_THEME_INDEXES.length;
  const thumbnailSize = Math.floor(optionWidth - SPACING.xs - 2 * RING_WIDTH);
  return (
    <Panel>
      <SectionHeading title={t('settings.cardStyle')} />
      <View
        role="radiogroup"
        aria-label={t('settings.cardStyle')}
        style={styles.options}>
        {CARD_THEME_INDEXES.map(themeIndex => (
          <Pressable
            key={themeIndex}
            role="radio"
            aria-label={t(`settings.cardThemes.${themeIndex}`)}
            aria-checked={themeIndex === selectedIndex}
            onPress={() => setCardTheme(themeIndex)}
            style={({pressed}) => [
              styles.option,
              themeIndex === selectedIndex && styles.selectedOption,
              pressed && styles.pressed,
            ]}>
            <CardThumbnail
              content={content}
              themeIndex={themeIndex}
              size={thumbnailSize}
            />
          </Pressable>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStylesHook(palette => ({
  options: {flexDirection: 'row', justifyContent: 'space-between'},
  option: {
    padding: RING_WIDTH / 2,
    borderWidth: RING_WIDTH / 2,
    borderRadius: RADII.control + RING_WIDTH,
    borderColor: 'transparent',
  },
  selectedOption: {borderColor: palette.primary},
  pressed: {opacity: 0.7},
}));
