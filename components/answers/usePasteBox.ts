import {useState} from 'react';
import type {PasteError, PasteResult} from '../../lib/domain/pastedAnswers';
import {useServices} from '../../lib/store/hooks';
import {useInputLimit} from '../hooks/useInputLimit';

export interface PasteBox {
  text: string;
  hasText: boolean;
  error: PasteError | 'clipboardFailed' | null;
  setText(text: string): void;
  submitText(): void;
  /** Reads the clipboard and submits its text. */
  pasteFromClipboard(): Promise<void>;
}

/** The state of a box for an AI answer. Text that cannot be read stays in it. */
export function usePasteBox<Answer>(
  readAnswer: (text: string) => PasteResult<Answer>,
  onAnswer: (answer: Answer) => void,
): PasteBox {
  const {clipboard} = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<PasteBox['error']>(null);

  function submitAnswer(answerText: string): void {
    const result = readAnswer(answerText);
    const resultError = 'error' in result ? result.error : null;
    // The prompt is not the user's text, and would be in the way of the answer.
    setText(resultError === 'promptPasted' ? '' : answerText);
    setError(resultError);
    if ('value' in result) {
      onAnswer(result.value);
    }
  }
  const submitClipboardText = useInputLimit(submitAnswer);

  return {
    text,
    hasText: text.trim() !== '',
    error,
    setText(nextText) {
      setText(nextText);
      setError(null);
    },
    submitText: () => submitAnswer(text),
    pasteFromClipboard: () =>
      clipboard
        .readText()
        .then(submitClipboardText, () => setError('clipboardFailed')),
  };
}
