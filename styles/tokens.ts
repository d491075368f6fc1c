/** PostScript names. Android ignores these fonts when fontWeight is also set. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
} as const;
export const RADII = {chip: 8, control: 12, panel: 16} as const;
export const SIZES = {button: 52, touchTarget: 48, icon: 22} as const;

export const LIGHT_PALETTE = {
  background: '#f8fafc',
  surface: '#ffffff',
  fieldFill: '#f1f5f9',
  border: '#e5e7eb',
  text: '#111827',
  mutedText: '#5b6472',
  inactiveControl: '#8490a3',
  primary: '#1d4ed8',
  onPrimary: '#ffffff',
  primaryContainer: '#dbeafe',
  onPrimaryContainer: '#1e3a8a',
  successContainer: '#dcfce7',
  success: '#166534',
  warningContainer: '#fef3c7',
  warning: '#92400e',
  errorContainer: '#fee2e2',
  error: '#b91c1c',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#0b1220',
  surface: '#151e30',
  fieldFill: '#1c2740',
  border: '#26324a',
  text: '#f1f5f9',
  mutedText: '#9aa7bb',
  inactiveControl: '#64748b',
  primary: '#93b4ff',
  onPrimary: '#0b1220',
  primaryContainer: '#1c2f5e',
  onPrimaryContainer: '#dbeafe',
  successContainer: '#12351f',
  success: '#86efac',
  warningContainer: '#3a2c0a',
  warning: '#fcd34d',
  errorContainer: '#3f1518',
  error: '#fca5a5',
};

/** Colors of the Home hero panel, which is the same in both themes. */
export const HERO_COLORS = {
  background: '#1d4ed8',
  shape: '#2f62e9',
  text: '#ffffff',
  mutedText: '#eff6ff',
} as const;

export const DONE_HERO_COLORS = {
  background: '#166534',
  shape: '#1c7a40',
  text: '#ffffff',
  mutedText: '#dcfce7',
} as const;

export const TEXT_STYLES = {
  title: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 26,
    lineHeight: 35,
    letterSpacing: -0.5,
  },
  headline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 22,
    lineHeight: 31,
    letterSpacing: -0.4,
  },
  barTitle: {fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 24},
  button: {fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22},
  editor: {fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 25},
  body: {fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22},
  bodyStrong: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 15,
    lineHeight: 22,
  },
  caption: {fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 19},
  captionStrong: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 13,
    lineHeight: 19,
  },
} as const;

/** Font scale limit for text in bars and grids whose width is fixed. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** Text that is already large, or in a fixed footer, grows less than body text. */
export const FONT_SCALE_LIMITS: Partial<
  Record<keyof typeof TEXT_STYLES, number>
> = {title: 1.4, headline: 1.5, button: 1.5};
