import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  wouldReplacePostText,
  type AnswerScope,
} from '../../lib/domain/contentSets';
import type {ParsedAnswer} from '../../lib/domain/parseAnswer';
import {
  parseAnswerOrBlog,
  readContentAnswer,
} from '../../lib/domain/pastedAnswers';
import {useAppStore} from '../../lib/store/hooks';
import {AppDialog} from '../AppDialog';
import {useUnsavedChangesGuard} from '../hooks/useUnsavedChangesGuard';
import {usePasteBox, type PasteBox} from './usePasteBox';

interface ContentAnswerPaste {
  pasteBox: PasteBox;
  applyAsBlog(): void;
  /** Calls leave, after asking if the box has text. */
  confirmLeave(leave: () => void): void;
  dialogs: ReactNode;
}

/** Applies a pasted answer to the topic's content set, then calls leave. */
export function useContentAnswerPaste(
  topicId: string,
  leave: () => void,
): ContentAnswerPaste {
  const {t} = useTranslation();
  const {store, actions} = useAppStore();
  const [conflictingAnswer, setConflictingAnswer] =
    useState<ParsedAnswer | null>(null);
  const pasteBox = usePasteBox(readContentAnswer, handleAnswer);
  const {discardDialog, saveAndLeave, confirmLeave} = useUnsavedChangesGuard(
    pasteBox.hasText,
  );

  function applyAnswer(answer: ParsedAnswer, scope: AnswerScope): void {
    setConflictingAnswer(null);
    saveAndLeave(
      () =>
        actions.applyAnswer(topicId, answer, {
          scope,
          mode: 'prompt',
          isAnswerTruncated: false,
        }),
      leave,
    );
  }

  function handleAnswer(answer: ParsedAnswer): void {
    const {contentSets, blocks} = store.getState();
    const contentSet = contentSets[topicId];
    if (contentSet && wouldReplacePostText(contentSet, answer, blocks)) {
      setConflictingAnswer(answer);
    } else {
      applyAnswer(answer, 'all');
    }
  }

  const closeConflictDialog = (): void => setConflictingAnswer(null);

  return {
    pasteBox,
    applyAsBlog: () => handleAnswer(parseAnswerOrBlog(pasteBox.text)),
    confirmLeave,
    dialogs: (
      <>
        {discardDialog}
        {conflictingAnswer && (
          <AppDialog
            title={t('paste.conflictTitle')}
            message={t('paste.conflictMessage')}
            onDismiss={closeConflictDialog}
            buttons={[
              conflictingAnswer.cards.some(Boolean)
                ? {
                    label: t('paste.cardsOnly'),
                    variant: 'tonal',
                    onPress: () => applyAnswer(conflictingAnswer, 'cardsOnly'),
                  }
                : {
                    label: t('common.cancel'),
                    variant: 'tonal',
                    onPress: closeConflictDialog,
                  },
              {
                label: t('paste.replaceAll'),
                onPress: () => applyAnswer(conflictingAnswer, 'all'),
              },
            ]}
          />
        )}
      </>
    ),
  };
}
