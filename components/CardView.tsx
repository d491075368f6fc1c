import {memo, useMemo, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, Text, View} from 'react-native';
import {
  CARD_SIZE_PIXELS,
  computeCardLayout,
  type CardContent,
  type CardTextBlock,
  type CardTextRole,
} from '../lib/domain/cards/cardLayout';
import type {Rectangle} from '../lib/domain/cards/cardMetrics';
import {getCardColors, type CardColors} from '../styles/cardThemes';
import {FONT_FAMILIES} from '../styles/tokens';
import type {CardThemeIndex} from '../types/model';

interface CardViewProps {
  content: CardContent;
  themeIndex: CardThemeIndex;
  /** Width and height in dp. */
  size: number;
}

interface FillProps {
  rectangle: Rectangle;
  cornerRadius: number;
  color: string;
  dpPerPixel: number;
}

interface TextLinesProps {
  block: CardTextBlock;
  color: string;
  dpPerPixel: number;
}

const ENDING_BOX_RADIUS = 28;
const TITLE_LETTER_SPACING_EM = -0.02;
/** Android rounds font sizes up, so a floating-point excess would add a pixel. */
const FONT_SIZE_EPSILON = 0.001;

const TEXT_COLOR_KEYS: Record<CardTextRole, keyof CardColors> = {
  title: 'title',
  body: 'body',
  endingBlock: 'title',
  pageNumber: 'accent',
  businessName: 'body',
  pageIndicator: 'body',
};

function Fill({
  rectangle,
  cornerRadius,
  color,
  dpPerPixel,
}: FillProps): ReactElement {
  return (
    <View
      style={[
        styles.fill,
        {
          left: rectangle.x * dpPerPixel,
          top: rectangle.y * dpPerPixel,
          width: rectangle.width * dpPerPixel,
          height: rectangle.height * dpPerPixel,
          borderRadius: cornerRadius * dpPerPixel,
          backgroundColor: color,
        },
      ]}
    />
  );
}

function TextLines({block, color, dpPerPixel}: TextLinesProps): ReactElement[] {
  const fontSize = (block.fontSize - FONT_SIZE_EPSILON) * dpPerPixel;
  const lineHeight = block.lineHeight * dpPerPixel;
  const letterSpacingEm = block.role === 'title' ? TITLE_LETTER_SPACING_EM : 0;
  return block.lines.map((line, lineIndex) => (
    <Text
      key={lineIndex}
      allowFontScaling={false}
      style={[
        styles.line,
        {
          left: block.x * dpPerPixel,
          top: block.y * dpPerPixel + lineIndex * lineHeight,
          // Far wider than the block, so the platform never wraps the line.
          width: CARD_SIZE_PIXELS * dpPerPixel,
          fontFamily: FONT_FAMILIES[block.fontWeight],
          fontSize,
          lineHeight,
          letterSpacing: letterSpacingEm * fontSize,
          color,
        },
      ]}>
      {line}
    </Text>
  ));
}

/** Draws a card for thumbnails, the editor's preview and the export. */
export const CardView = memo(function CardViewContent({
  content,
  themeIndex,
  size,
}: CardViewProps): ReactElement {
  const {shape, accentBar, endingBox, textBlocks} = useMemo(
    () => computeCardLayout(content),
    [content],
  );
  const colors = getCardColors(themeIndex, content.variant);
  // A small card is laid out at the export size and scaled down, because
  // platforms round tiny font sizes up or enforce a minimum.
  const canvasSize = Math.max(size, CARD_SIZE_PIXELS / PixelRatio.get());
  const dpPerPixel = canvasSize / CARD_SIZE_PIXELS;

  return (
    <View
      aria-hidden
      style={[
        styles.card,
        {width: size, height: size, backgroundColor: colors.background},
      ]}>
      <View
        style={[
          styles.canvas,
          {
            width: canvasSize,
            height: canvasSize,
            transform: [{scale: size / canvasSize}],
          },
        ]}>
        <Fill
          rectangle={shape}
          cornerRadius={shape.width / 2}
          color={colors.shape}
          dpPerPixel={dpPerPixel}
        />
        {accentBar && (
          <Fill
            rectangle={accentBar}
            cornerRadius={accentBar.height / 2}
            color={colors.accent}
            dpPerPixel={dpPerPixel}
          />
        )}
        {endingBox && (
          <Fill
            rectangle={endingBox}
            cornerRadius={ENDING_BOX_RADIUS}
            color={colors.shape}
            dpPerPixel={dpPerPixel}
          />
        )}
        {textBlocks.map(block => (
          <TextLines
            key={block.role}
            block={block}
            color={colors[TEXT_COLOR_KEYS[block.role]]}
            dpPerPixel={dpPerPixel}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {overflow: 'hidden', pointerEvents: 'none'},
  canvas: {position: 'absolute', left: 0, top: 0, transformOrigin: 'left top'},
  fill: {position: 'absolute'},
  line: {
    position: 'absolute',
    includeFontPadding: false,
    textAlign: 'left',
    writingDirection: 'ltr',
  },
});
