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
  const [handledRequest, setHandledRequest] = useState<TextRange>();
  useEffect(() => {
    if (request) {
      ref.current?.focus();
      setHandledRequest(request);
    }
  }, [request]);
  return {ref, selection: request === handledRequest ? undefined : request};
}
