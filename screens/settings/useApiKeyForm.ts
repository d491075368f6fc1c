import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useExclusiveTask} from '../../components/hooks/useExclusiveTask';
import {parseApiKey} from '../../lib/domain/formSchemas';
import type {GenerationError} from '../../lib/store/appState';
import {useActions, useAppState} from '../../lib/store/hooks';

export interface ApiKeyForm {
  /** A key that has been typed but not yet stored. A stored key is never shown. */
  typedText: string;
  isInvalid: boolean;
  isTesting: boolean;
  testResult: GenerationError | 'works' | null;
  changeText(text: string): void;
  saveTypedKey(): void;
  testKey(): void;
  removeKey(): void;
}

/** Stores the typed key when the user leaves the field or the screen, or tests it. */
export function useApiKeyForm(): ApiKeyForm {
  const {t} = useTranslation();
  const {saveApiKey, removeApiKey, testApiKey, showToast} = useActions();
  const hasApiKey = useAppState(state => state.settings.apiKeySet);
  const {isRunning, runTask} = useExclusiveTask();
  const [typedText, setTypedText] = useState('');
  const [testResult, setTestResult] = useState<ApiKeyForm['testResult']>(null);
  const typedTextRef = useRef('');

  const changeText = useCallback((text: string): void => {
    typedTextRef.current = text;
    setTypedText(text);
    setTestResult(null);
  }, []);

  /** Resolves false when typed text remains that could not be stored. */
  const saveTypedKey = useCallback(async (): Promise<boolean> => {
    const text = typedTextRef.current;
    const apiKey = parseApiKey(text);
    if (apiKey === null) {
      return text.trim() === '';
    }
    const isSaved = await saveApiKey(apiKey);
    if (isSaved && typedTextRef.current === text) {
      changeText('');
    }
    return isSaved;
  }, [changeText, saveApiKey]);

  useFocusEffect(
    useCallback(
      () => () => {
        saveTypedKey();
      },
      [saveTypedKey],
    ),
  );

  return {
    typedText,
    isInvalid: typedText.trim() !== '' && parseApiKey(typedText) === null,
    isTesting: isRunning,
    testResult: hasApiKey ? testResult : null,
    changeText,
    saveTypedKey,
    testKey: () =>
      runTask(async () => {
        setTestResult(null);
        if (await saveTypedKey()) {
          setTestResult((await testApiKey()) ?? 'works');
        }
      }),
    async removeKey() {
      changeText('');
      if (await removeApiKey()) {
        showToast(t('settings.apiKey.removed'));
      }
    },
  };
}
