import type {CardVariant} from '../lib/domain/cards/cardMetrics';
import type {CardThemeIndex} from '../types/model';

export interface CardColors {
  background: string;
  title: string;
  body: string;
  accent: string;
  /** Fill of the decorative circle and of the ending block's box. */
  shape: string;
}

export interface CardTheme {
  name: 'blue' | 'cream' | 'green' | 'black';
  /** Colors of the cover and closing cards. */
  outer: CardColors;
  inner: CardColors;
}

export const CARD_THEMES: Record<CardThemeIndex, CardTheme> = {
  0: {
    name: 'blue',
    outer: {
      background: '#1d4ed8',
      title: '#ffffff',
      body: '#dbeafe',
      accent: '#fde047',
      shape: '#2b5de5',
    },
    inner: {
      background: '#f8fafc',
      title: '#111827',
      body: '#374151',
      accent: '#1d4ed8',
      shape: '#e3ecfd',
    },
  },
  1: {
    name: 'cream',
    outer: {
      background: '#f6ead8',
      title: '#3b2415',
      body: '#6b4a32',
      accent: '#b93d0b',
      shape: '#eedabb',
    },
    inner: {
      background: '#fffaf2',
      title: '#3b2415',
      body: '#6b4a32',
      accent: '#b93d0b',
      shape: '#f6ead8',
    },
  },
  2: {
    name: 'green',
    outer: {
      background: '#14432f',
      title: '#f4fbf2',
      body: '#cde7d3',
      accent: '#bef264',
      shape: '#1c573e',
    },
    inner: {
      background: '#f3f8f1',
      title: '#12301f',
      body: '#35513f',
      accent: '#15703a',
      shape: '#dfeedb',
    },
  },
  3: {
    name: 'black',
    outer: {
      background: '#111318',
      title: '#ffffff',
      body: '#c9cdd6',
      accent: '#fb7185',
      shape: '#20232c',
    },
    inner: {
      background: '#1a1d24',
      title: '#ffffff',
      body: '#c9cdd6',
      accent: '#fb7185',
      shape: '#262a34',
    },
  },
};

export function getCardColors(
  themeIndex: CardThemeIndex,
  variant: CardVariant,
): CardColors {
  const theme = CARD_THEMES[themeIndex];
  return variant === 'inner' ? theme.inner : theme.outer;
}
