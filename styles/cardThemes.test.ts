import {getContrastRatio} from '../test/support/getContrastRatio';
import {CARD_THEMES} from './cardThemes';

const colorPairs = Object.values(CARD_THEMES)
  .flatMap(
    theme =>
      (['outer', 'inner'] as const).flatMap(side =>
        (['title', 'body', 'accent'] as const).flatMap(foreground =>
          (['background', 'shape'] as const).map(background => ({
            description: `${theme.name} ${side} ${foreground} on ${background}`,
            foregroundColor: theme[side][foreground],
            backgroundColor: theme[side][background],
          })),
        ),
      ),
    // The outer accent colors only the cover's bar, never text.
  )
  .filter(({description}) => !description.includes('outer accent'));

test('measures the known WCAG ratios', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
  expect(getContrastRatio('#ffffff', '#767676')).toBeCloseTo(4.54);
});

test.each(colorPairs)(
  '$description has a contrast of at least 4.5',
  ({foregroundColor, backgroundColor}) => {
    expect(
      getContrastRatio(foregroundColor, backgroundColor),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
