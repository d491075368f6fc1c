import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CardContent} from '../lib/domain/cards/cardLayout';
import {createStylesHook} from '../styles/theme';
import {RADII} from '../styles/tokens';
import type {CardThemeIndex} from '../types/model';
import {CardView} from './CardView';

const BORDER_WIDTH = 1;

interface CardThumbnailProps {
  content: CardContent;
  themeIndex: CardThemeIndex;
  /** The outer size, border included. */
  size: number;
}

/** A card as the app shows it: with rounded corners and a border. */
export function CardThumbnail({
  size,
  ...cardProps
}: CardThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <CardView size={size - 2 * BORDER_WIDTH} {...cardProps} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  frame: {
    alignSelf: 'center',
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.border,
    overflow: 'hidden',
  },
}));
