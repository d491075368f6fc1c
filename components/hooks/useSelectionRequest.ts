import {useEffect, useRef, useState, type RefObject} from 'react';
import type {TextInput} from 'react-native';

export interface TextRange {
  start: number;
  end: number;
}

interface SelectionProps {
  ref: RefObject<TextInput | null>;
  autoFocus: boolean;
  selection: TextRange | undefined;
}

/**
 * Returns input props that focus the input and select each new request once.
 * The selection is released afterwards, because a controlled selection breaks
 * Hangul composition.
 */
export function useSelectionRequest(
  request: TextRange | undefined,
): SelectionProps {
  const ref = useRef<TextInput>(null);
  const [selection, setSelection] = useState<TextRange>();

  useEffect(() => {
    if (request) {
      // Focusing can move the caret, so the selection comes after it.
      ref.current?.focus();
      setSelection(request);
    }
  }, [request]);

  useEffect(() => {
    if (selection) {
      setSelection(undefined);
    }
  }, [selection]);

  // On a screen that is still opening, focus() can precede the native input's
  // attachment to the window and then opens no keyboard. autoFocus waits for it.
  return {ref, autoFocus: request !== undefined, selection};
}
