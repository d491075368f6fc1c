import {getContrastRatio} from '../test/support/getContrastRatio';
import {
  DARK_PALETTE,
  DONE_HERO_COLORS,
  HERO_COLORS,
  LIGHT_PALETTE,
  type Palette,
} from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

type ColorPair = [foreground: keyof Palette, background: keyof Palette];

const TEXT_PAIRS: ColorPair[] = [
  ...(
    ['text', 'mutedText', 'primary', 'success', 'warning', 'error'] as const
  ).flatMap(foreground =>
    (['background', 'surface', 'fieldFill'] as const).map(
      (background): ColorPair => [foreground, background],
    ),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'success'],
  ['onPrimary', 'error'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s on %s is readable', (foreground, background) => {
    expect(
      getContrastRatio(palette[foreground], palette[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('an inactive switch is visible on a surface', () => {
    expect(
      getContrastRatio(palette.inactiveControl, palette.surface),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

describe.each([
  ['hero', HERO_COLORS],
  ['done hero', DONE_HERO_COLORS],
])('%s panel', (_name, colors) => {
  test.each([
    ['text', 'background'],
    ['text', 'shape'],
    ['mutedText', 'background'],
    ['mutedText', 'shape'],
  ] as const)('%s on %s is readable', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
