import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import {getTexts} from '../domain/contentSets';
import {hasEndMarker} from '../domain/parseAnswer';
import {parseTopicList} from '../domain/parseTopicList';
import {hasSections, parseAnswerOrBlog} from '../domain/pastedAnswers';
import type {ApiKeyActions} from './apiKeyActions';
import type {GenerationStatus} from './appState';
import type {ChecklistActions} from './checklistActions';
import type {ContentActions} from './contentActions';
import {selectIsContentUnloaded} from './selectors';
import {checkWritable, type StoreContext} from './storeContext';

export const TOPIC_LIST_GENERATION_KEY = 'topicList';

/**
 * A generation belongs to the store, not to a screen, so its answer is saved
 * even after the user has left. Both generate actions resolve true once an
 * answer is saved, and report a failure in generationStatuses.
 */
export interface GenerationActions {
  generateContent(topicId: string, prompt: string): Promise<boolean>;
  generateTopics(prompt: string): Promise<boolean>;
  applyPendingAnswer(topicId: string): void;
  /** Aborts a running generation, or clears the error of a failed one. */
  cancelGeneration(generationKey: string): void;
  cancelAllGenerations(): void;
}

export function createGenerationActions(
  context: StoreContext,
  {requestAiText}: ApiKeyActions,
  {applyAnswer, setPendingAnswer}: ContentActions,
  {addChecklistLines}: ChecklistActions,
): GenerationActions {
  const {getState, setState} = context.store;
  const abortControllers = new Map<string, AbortController>();

  function setStatus(
    generationKey: string,
    status: GenerationStatus | null,
  ): void {
    const otherStatuses = omit(getState().generationStatuses, generationKey);
    setState({
      generationStatuses: status
        ? {...otherStatuses, [generationKey]: status}
        : otherStatuses,
    });
  }

  async function runGeneration(
    generationKey: string,
    prompt: string,
    saveAnswer: (answerText: string) => boolean,
  ): Promise<boolean> {
    if (abortControllers.has(generationKey)) {
      return false;
    }
    const abortController = new AbortController();
    abortControllers.set(generationKey, abortController);
    setStatus(generationKey, 'running');

    const result = await requestAiText(prompt, abortController.signal);
    if (abortController.signal.aborted) {
      return false;
    }
    abortControllers.delete(generationKey);
    setStatus(generationKey, 'error' in result ? result.error : null);
    return 'text' in result && saveAnswer(result.text);
  }

  function cancelGeneration(generationKey: string): void {
    abortControllers.get(generationKey)?.abort();
    abortControllers.delete(generationKey);
    setStatus(generationKey, null);
  }

  function applyGeneratedAnswer(topicId: string, answerText: string): boolean {
    const answer = parseAnswerOrBlog(answerText);
    if (!hasSections(answer)) {
      setStatus(topicId, 'serviceUnavailable');
      return false;
    }
    return applyAnswer(topicId, answer, {
      scope: 'all',
      mode: 'inapp',
      isAnswerTruncated: !hasEndMarker(answerText),
    });
  }

  function getCurrentTexts(topicId: string): string[] | undefined {
    const contentSet = getState().contentSets[topicId];
    return contentSet && getTexts(contentSet);
  }

  return {
    async generateContent(topicId, prompt) {
      // The answer would be billed, but could not be saved.
      if (selectIsContentUnloaded(getState(), topicId)) {
        return false;
      }
      const textsAtRequest = getCurrentTexts(topicId);
      return runGeneration(topicId, prompt, answerText => {
        if (isEqual(textsAtRequest, getCurrentTexts(topicId))) {
          return applyGeneratedAnswer(topicId, answerText);
        }
        setPendingAnswer(topicId, answerText);
        return true;
      });
    },

    async generateTopics(prompt) {
      if (!checkWritable(context, 'topicChecklist')) {
        return false;
      }
      return runGeneration(TOPIC_LIST_GENERATION_KEY, prompt, answerText => {
        const titles = parseTopicList(answerText);
        if (titles.length === 0) {
          setStatus(TOPIC_LIST_GENERATION_KEY, 'noTopics');
          return false;
        }
        return addChecklistLines(titles);
      });
    },

    applyPendingAnswer(topicId) {
      const answerText = getState().contentSets[topicId]?.pendingAnswerText;
      if (answerText && applyGeneratedAnswer(topicId, answerText)) {
        setPendingAnswer(topicId, null);
      }
    },

    cancelGeneration,

    cancelAllGenerations() {
      [...abortControllers.keys()].forEach(cancelGeneration);
    },
  };
}
