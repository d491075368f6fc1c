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
  /** Sets settings.apiKeySet from the keychain, after removing a stale entry. */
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
  const {store, database, services, i18n} = context;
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

  async function replaceKeychainEntry(apiKey: string | null): Promise<void> {
    await (apiKey === null
      ? apiKeyStorage.removeApiKey()
      : apiKeyStorage.setApiKey(apiKey));
    database.markKeychainCurrent();
    setApiKeyStatus(apiKey !== null);
  }

  /**
   * iOS keeps the keychain entry of an uninstalled app. Resolves false while
   * the entry may still be that one.
   */
  async function removeStaleEntry(): Promise<boolean> {
    try {
      if (await database.isKeychainStale()) {
        await replaceKeychainEntry(null);
      }
      return true;
    } catch {
      return false;
    }
  }

  function readApiKey(): Promise<string | null> {
    return runExclusive(async () => {
      try {
        const isEntryCurrent = await removeStaleEntry();
        const apiKey = isEntryCurrent ? await apiKeyStorage.getApiKey() : null;
        setApiKeyStatus(apiKey !== null);
        return apiKey;
      } catch {
        setApiKeyStatus(false, true);
        return null;
      }
    });
  }

  function writeApiKey(apiKey: string | null): Promise<void> {
    return runExclusive(() => replaceKeychainEntry(apiKey));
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
      // Gemini filters a request only after it has accepted the key.
      return 'error' in result && result.error !== 'contentFiltered'
        ? result.error
        : null;
    },
    requestAiText,
  };
}
