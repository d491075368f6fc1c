import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {GenerationStatus} from '../../lib/store/appState';
import {useActions, useAppState, useAppStore} from '../../lib/store/hooks';
import type {AppButtonProps} from '../AppButton';
import type {LinkAction} from '../TextLink';

export interface GenerationMode {
  isInApp: boolean;
  status: GenerationStatus | undefined;
  switchToPromptMode(): void;
  /** The app bar action that changes the mode. Undefined without a key. */
  switchAction: LinkAction | undefined;
  getGenerateButton(
    onGenerate: () => void,
    isDisabled?: boolean,
  ): AppButtonProps;
}

export function isGenerationError(
  status: GenerationStatus | undefined,
): boolean {
  return status !== undefined && status !== 'running';
}

/** Chooses between in-app generation and prompt mode for one generation key. */
export function useGenerationMode(generationKey: string): GenerationMode {
  const {t} = useTranslation();
  const {store} = useAppStore();
  const {cancelGeneration} = useActions();
  const hasApiKey = useAppState(state => state.settings.apiKeySet);
  const status = useAppState(state => state.generationStatuses[generationKey]);
  const [prefersPromptMode, setPrefersPromptMode] = useState(false);

  // A failure that the user has seen would be out of date on the next visit.
  useEffect(
    () => () => {
      if (
        isGenerationError(store.getState().generationStatuses[generationKey])
      ) {
        cancelGeneration(generationKey);
      }
    },
    [cancelGeneration, generationKey, store],
  );

  function switchToPromptMode(): void {
    cancelGeneration(generationKey);
    setPrefersPromptMode(true);
  }

  const switchAction = prefersPromptMode
    ? {
        label: t('generation.useGemini'),
        onPress: () => setPrefersPromptMode(false),
      }
    : {label: t('generation.usePromptMode'), onPress: switchToPromptMode};

  return {
    isInApp: hasApiKey && !prefersPromptMode,
    status,
    switchToPromptMode,
    switchAction: hasApiKey ? switchAction : undefined,
    getGenerateButton: (onGenerate, isDisabled) => ({
      label: t('generation.generate'),
      icon: 'creation',
      isLoading: status === 'running',
      isDisabled,
      onPress: onGenerate,
    }),
  };
}
