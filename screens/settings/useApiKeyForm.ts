import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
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

/** Stores the typed key when the user leaves the field, the screen or the app, or tests it. */
export function useApiKeyForm(): ApiKeyForm {
  const {t} = useTranslation();
  const {saveApiKey, removeApiKey, testApiKey, showToast} = useActions();
  const hasApiKey = useAppState(state => state.settings.apiKeySet);
  const backgroundCount = useAppState(state => state.backgroundCount);
  const {isRunning, runTask} = useExclusiveTask();
  const [typedText, setTypedText] = useState('');
  const [testResult, setTestResult] = useState<ApiKeyForm['testResult']>(null);
  const typedTextRef = useRef('');
  const editCountRef = useRef(0);

  const setFieldText = useCallback((text: string): void => {
    typedTextRef.current = text;
    setTypedText(text);
  }, []);

  function changeText(text: string): void {
    editCountRef.current += 1;
    setFieldText(text);
    setTestResult(null);
  }

  /** Resolves false when typed text remains that could not be stored. */
  const saveTypedKey = useCallback(async (): Promise<boolean> => {
    const text = typedTextRef.current;
    const apiKey = parseApiKey(text);
    if (apiKey === null) {
      return text.trim() === '';
    }
    const isSaved = await saveApiKey(apiKey);
    if (isSaved && typedTextRef.current === text) {
      setFieldText('');
    }
    return isSaved;
  }, [saveApiKey, setFieldText]);

  async function testKey(): Promise<void> {
    const editCount = editCountRef.current;
    setTestResult(null);
    if (await saveTypedKey()) {
      const error = await testApiKey();
      // After an edit, the result describes a key that is no longer current.
      if (editCountRef.current === editCount) {
        setTestResult(error ?? 'works');
      }
    }
  }

  // The field keeps its focus in the background, where the system may end the app.
  useEffect(() => {
    saveTypedKey();
  }, [backgroundCount, saveTypedKey]);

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
    testKey: () => runTask(testKey),
    async removeKey() {
      changeText('');
      if (await removeApiKey()) {
        showToast(t('settings.apiKey.removed'));
      }
    },
  };
}
