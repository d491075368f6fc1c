import {useEffect, useRef, useState, type RefObject} from 'react';
import type {TextInput} from 'react-native';

export interface TextRange {
  start: number;
  end: number;
}

interface SelectionProps {
  ref: RefObject<TextInput | null>;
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

  return {ref, selection};
}
