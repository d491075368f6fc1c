import type {AiClient} from '../../types/services';
import {isValidApiKey} from '../domain/formSchemas';
import {AiError} from './aiError';
import {readAnswerText, type GeminiResponse} from './geminiResponse';

const MODELS_URL = 'https://generativelanguage.googleapis.com/v1beta/models';
const DEFAULT_MODEL = 'gemini-3.5-flash-lite';
const FALLBACK_MODEL = 'gemini-flash-lite-latest';
const TIMEOUT_MS = 60_000;

export function createGeminiClient(apiKey: string): AiClient {
  return {
    generate: (prompt, abortSignal) =>
      generateText(apiKey.trim(), prompt, abortSignal),
  };
}

async function generateText(
  apiKey: string,
  prompt: string,
  abortSignal?: AbortSignal,
): Promise<string> {
  throwIfAborted(abortSignal);
  // fetch rejects an invalid header value with the TypeError of a network failure.
  if (!isValidApiKey(apiKey)) {
    throw new AiError('keyRejected');
  }
  const response = await requestAnswer(apiKey, prompt, abortSignal);
  throwIfAborted(abortSignal);
  return readAnswerText(response);
}

async function requestAnswer(
  apiKey: string,
  prompt: string,
  abortSignal?: AbortSignal,
): Promise<GeminiResponse> {
  // React Native has no AbortSignal.timeout. The timer only aborts: after the
  // app resumes, a race against it could discard an answer that has arrived.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutId = setTimeout(abortRequest, TIMEOUT_MS);
  abortSignal?.addEventListener('abort', abortRequest);

  const request: RequestInit = {
    method: 'POST',
    headers: {'Content-Type': 'application/json', 'x-goog-api-key': apiKey},
    body: JSON.stringify({contents: [{role: 'user', parts: [{text: prompt}]}]}),
    signal: controller.signal,
  };
  try {
    let response = await sendRequest(DEFAULT_MODEL, request);
    // Only a retired model is retried, since any other retry may be billed.
    if (response.status === 404) {
      response = await sendRequest(FALLBACK_MODEL, request);
    }
    return response;
  } catch {
    throwIfAborted(abortSignal);
    throw new AiError('noConnection');
  } finally {
    clearTimeout(timeoutId);
    abortSignal?.removeEventListener('abort', abortRequest);
  }
}

async function sendRequest(
  model: string,
  request: RequestInit,
): Promise<GeminiResponse> {
  const response = await fetch(
    `${MODELS_URL}/${model}:generateContent`,
    request,
  );
  return {status: response.status, bodyText: await response.text()};
}

/** React Native's AbortSignal has no throwIfAborted method. */
function throwIfAborted(abortSignal?: AbortSignal): void {
  if (abortSignal?.aborted) {
    const error = new Error('AI request was cancelled through abortSignal.');
    error.name = 'AbortError';
    throw error;
  }
}
