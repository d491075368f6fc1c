import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import clamp from 'lodash/clamp';
import noop from 'lodash/noop';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/tokens';

/** A field passes its view on focus, and null on blur. */
export const FocusedFieldContext =
  createContext<(fieldView: View | null) => void>(noop);

interface FormScrollViewProps {
  children: ReactNode;
  gap?: number;
  bottomPadding?: number;
}

/** A screen's scrolling content. It keeps the focused field visible while the keyboard is open. */
export function FormScrollView({
  children,
  gap = SPACING.md,
  bottomPadding = SPACING.screen,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({offset: 0, height: 0});

  const revealFocusedField = useCallback((): void => {
    if (!Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset =
          top + height + SPACING.md - viewportRef.current.height;
        // Content above the field can shrink when the keyboard opens.
        const maxOffset = Math.max(minOffset, top);
        const offset = clamp(viewportRef.current.offset, minOffset, maxOffset);
        if (offset !== viewportRef.current.offset) {
          scrollViewRef.current?.scrollTo({y: offset});
        }
      },
    );
  }, []);

  const setFocusedField = useCallback(
    (fieldView: View | null): void => {
      focusedFieldRef.current = fieldView;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedField,
    );
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      contentContainerStyle={styles.container}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, {gap, paddingBottom: bottomPadding}]}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
  },
});
