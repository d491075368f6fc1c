import {AiError} from '../api/aiError';
import {createMutex} from '../storage/createMutex';
import type {GenerationError} from './appState';
import {
  checkWritable,
  isWritable,
  showToast,
  updateSettings,
  type StoreContext,
} from './storeContext';

const KEY_TEST_PROMPT = 'Reply with one word: OK';

export type AiResult = {text: string} | {error: GenerationError};

export interface ApiKeyActions {
  /** Sets settings.apiKeySet from a keychain read. */
  syncApiKeyStatus(): Promise<void>;
  /** Resolves false, and tells the user, when the keychain refuses. */
  saveApiKey(apiKey: string): Promise<boolean>;
  removeApiKey(): Promise<boolean>;
  /** Removes the keychain entry whatever the settings' state. Rejects on failure. */
  clearKeychain(): Promise<void>;
  /** Resolves null when the key works. */
  testApiKey(): Promise<GenerationError | null>;
  /** Sends prompt with the stored key. Never rejects. */
  requestAiText(prompt: string, abortSignal?: AbortSignal): Promise<AiResult>;
}

export function createApiKeyActions(context: StoreContext): ApiKeyActions {
  const {store, services, i18n} = context;
  const {apiKeyStorage} = services;
  const runExclusive = createMutex();

  function setApiKeyStatus(
    apiKeySet: boolean,
    isApiKeyUnreadable = false,
  ): void {
    store.setState({isApiKeyUnreadable});
    if (
      isWritable(context, 'settings') &&
      store.getState().settings.apiKeySet !== apiKeySet
    ) {
      updateSettings(context, {apiKeySet});
    }
  }

  function readApiKey(): Promise<string | null> {
    return runExclusive(async () => {
      try {
        const apiKey = await apiKeyStorage.getApiKey();
        setApiKeyStatus(apiKey !== null);
        return apiKey;
      } catch {
        setApiKeyStatus(false, true);
        return null;
      }
    });
  }

  function writeApiKey(apiKey: string | null): Promise<void> {
    return runExclusive(async () => {
      await (apiKey === null
        ? apiKeyStorage.removeApiKey()
        : apiKeyStorage.setApiKey(apiKey));
      setApiKeyStatus(apiKey !== null);
    });
  }

  async function changeApiKey(
    apiKey: string | null,
    failureMessage: string,
  ): Promise<boolean> {
    if (!checkWritable(context, 'settings')) {
      return false;
    }
    try {
      await writeApiKey(apiKey);
      return true;
    } catch {
      showToast(context, failureMessage);
      return false;
    }
  }

  async function requestAiText(
    prompt: string,
    abortSignal?: AbortSignal,
  ): Promise<AiResult> {
    const apiKey = await readApiKey();
    if (apiKey === null) {
      return {error: 'keyUnreadable'};
    }
    const {backgroundCount} = store.getState();
    try {
      return {
        text: await services
          .createAiClient(apiKey)
          .generate(prompt, abortSignal),
      };
    } catch (error) {
      const kind = error instanceof AiError ? error.kind : 'serviceUnavailable';
      // iOS fails the request of a suspended app as if it were offline.
      const wasSuspended = store.getState().backgroundCount !== backgroundCount;
      return {
        error: kind === 'noConnection' && wasSuspended ? 'interrupted' : kind,
      };
    }
  }

  return {
    async syncApiKeyStatus() {
      await readApiKey();
    },
    saveApiKey: apiKey =>
      changeApiKey(apiKey, i18n.t('settings.apiKey.saveFailed')),
    removeApiKey: () =>
      changeApiKey(null, i18n.t('settings.apiKey.removeFailed')),
    clearKeychain: () => writeApiKey(null),
    async testApiKey() {
      const result = await requestAiText(KEY_TEST_PROMPT);
      return 'error' in result ? result.error : null;
    },
    requestAiText,
  };
}
