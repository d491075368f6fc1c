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
  mutedText: '#dbeafe',
} as const;
