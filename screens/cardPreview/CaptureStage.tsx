import {useRef, type ReactElement, type RefObject} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {CardView} from '../../components/CardView';
import {
  CARD_SIZE_PIXELS,
  type CardContent,
} from '../../lib/domain/cards/cardLayout';
import type {CardThemeIndex} from '../../types/model';

interface CaptureStageProps {
  content: CardContent;
  themeIndex: CardThemeIndex;
  /** Called once, when the card has been laid out and drawn. */
  onReady: (viewRef: RefObject<View | null>) => void;
}

/** Mounts one card off screen at exactly the exported size in device pixels. */
export function CaptureStage({
  content,
  themeIndex,
  onReady,
}: CaptureStageProps): ReactElement {
  const viewRef = useRef<View>(null);
  const hasLayoutRef = useRef(false);

  function handleLayout(): void {
    if (!hasLayoutRef.current) {
      hasLayoutRef.current = true;
      // The layout event can precede the mounting of the native views.
      requestAnimationFrame(() => viewRef.current && onReady(viewRef));
    }
  }

  return (
    <View
      testID="capture-stage"
      ref={viewRef}
      collapsable={false}
      onLayout={handleLayout}
      style={styles.stage}>
      <CardView
        content={content}
        themeIndex={themeIndex}
        size={CARD_SIZE_PIXELS / PixelRatio.get()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Hidden by position, since a transparent view is captured blank.
  stage: {position: 'absolute', top: 0, left: -2 * CARD_SIZE_PIXELS},
});
