import fc from 'fast-check';
import sum from 'lodash/sum';
import {
  computeCardLayout,
  type CardContent,
  type CardLayout,
} from './cardLayout';
import {measureText} from './measureText';

const FRAGMENTS = [
  '원두',
  '가가가가가가가',
  'coffee',
  'WWWWWW',
  ' ',
  ' ',
  ' ',
  '\n',
  '\r\n',
  '\t',
  '☕️',
  '👨‍👩‍👧',
  '🇰🇷',
  '茶',
  '₩9,900',
  '\u0301',
  '\u200d',
  '\u1100\u1161',
  '$&',
  '{{name}}',
  '<b>',
  'https://example.com/a?b=c',
];

function createTextArbitrary(maxLength: number) {
  return fc.oneof(
    fc.string({unit: fc.constantFrom(...FRAGMENTS), maxLength, size: 'max'}),
    fc.string({unit: fc.constantFrom(...FRAGMENTS), maxLength: 5}),
    fc.string({unit: 'binary', maxLength, size: 'max'}),
  );
}

const contentArbitrary: fc.Arbitrary<CardContent> = fc.record({
  variant: fc.constantFrom('cover', 'inner', 'closing'),
  title: createTextArbitrary(40),
  body: createTextArbitrary(150),
  endingBlockText: createTextArbitrary(150),
  businessName: createTextArbitrary(30),
  pageNumber: fc.integer({min: 1, max: 6}),
  pageCount: fc.integer({min: 1, max: 6}),
});

function assertForAllLayouts(
  assertLayout: (layout: CardLayout, content: CardContent) => void,
) {
  fc.assert(
    fc.property(contentArbitrary, content =>
      assertLayout(computeCardLayout(content), content),
    ),
    {seed: 1080, numRuns: 300},
  );
}

function getRectangles({textBlocks, accentBar, endingBox}: CardLayout) {
  return [
    ...textBlocks.filter(block => block.role !== 'endingBlock'),
    accentBar,
    endingBox,
  ].filter(rectangle => rectangle !== null);
}

function removeWhitespace(text: string) {
  return text.replace(/[\s\u0085]/g, '');
}

test('every line fits its block', () => {
  assertForAllLayouts(({textBlocks}) => {
    for (const {
      lines,
      fontWeight,
      fontSize,
      lineHeight,
      width,
      height,
    } of textBlocks) {
      const lineWidths = lines.map(
        line => sum(measureText(line, fontWeight).widths) * fontSize,
      );
      expect(Math.max(...lineWidths)).toBeLessThanOrEqual(width);
      expect(lines.length * lineHeight).toBe(height);
    }
  });
});

test('no line contains a line break', () => {
  assertForAllLayouts(({textBlocks}) => {
    expect(textBlocks.flatMap(block => block.lines).join('')).not.toMatch(
      /[\n\r\u2028\u2029]/,
    );
  });
});

test('blocks stay inside the margins', () => {
  assertForAllLayouts(layout => {
    for (const {x, y, width, height} of getRectangles(layout)) {
      expect(x).toBeGreaterThanOrEqual(160);
      expect(y).toBeGreaterThanOrEqual(120);
      expect(x + width).toBeLessThanOrEqual(920);
      expect(y + height).toBeLessThanOrEqual(960);
    }
  });
});

test('blocks never overlap', () => {
  assertForAllLayouts(layout => {
    const rectangles = getRectangles(layout);
    rectangles.forEach((first, index) => {
      const overlappingRectangles = rectangles
        .slice(index + 1)
        .filter(
          second =>
            first.x < second.x + second.width &&
            second.x < first.x + first.width &&
            first.y < second.y + second.height &&
            second.y < first.y + first.height,
        );
      expect(overlappingRectangles).toEqual([]);
    });
  });
});

test('text is cut exactly when isTruncated is set', () => {
  assertForAllLayouts(({textBlocks, isTruncated}, content) => {
    const sourceTexts = {
      title: content.title,
      body: content.body,
      endingBlock: content.variant === 'closing' ? content.endingBlockText : '',
    };

    const isCut = Object.entries(sourceTexts).some(([role, sourceText]) => {
      const lines = textBlocks.find(block => block.role === role)?.lines ?? [];
      return (
        removeWhitespace(lines.join('')) !==
        removeWhitespace(sourceText.normalize('NFC'))
      );
    });

    expect(isTruncated).toBe(isCut);
  });
});
