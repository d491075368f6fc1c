import {AiError, type AiErrorKind} from '../../lib/api/aiError';
import {createGeminiClient} from '../../lib/api/geminiClient';
import {rejectOnAbort} from '../../test/fakes/rejectOnAbort';
import type {AiClient} from '../../types/services';
import {
  createSampleAnswer,
  createSampleTopicList,
} from '../samples/sampleAnswers';

const RESPONSE_DELAY_MS = 1200;

const ERROR_API_KEYS: Record<AiErrorKind, string> = {
  keyRejected: 'demo-key-rejected',
  quotaReached: 'demo-quota-reached',
  noConnection: 'demo-no-connection',
  regionUnsupported: 'demo-region-unsupported',
  contentFiltered: 'demo-content-filtered',
  serviceUnavailable: 'demo-service-unavailable',
};

type Responder = (prompt: string) => string | Promise<string>;

function createAnswer(prompt: string): string {
  const language = /[가-힣]/.test(prompt) ? 'ko' : 'en';
  return prompt.includes('[BLOG]')
    ? createSampleAnswer(language)
    : createSampleTopicList(language);
}

function createTruncatedAnswer(prompt: string): string {
  const answerText = createAnswer(prompt);
  return answerText.slice(0, Math.floor(answerText.length * 0.78));
}

function createFailingResponder(kind: AiErrorKind): Responder {
  return () => {
    throw new AiError(kind);
  };
}

const RESPONDERS = new Map<string, Responder>([
  ['demo-success', createAnswer],
  ['demo-truncated', createTruncatedAnswer],
  ['demo-never-answers', () => new Promise(() => {})],
  ...Object.entries(ERROR_API_KEYS).map(
    ([kind, apiKey]): [string, Responder] => [
      apiKey,
      createFailingResponder(kind as AiErrorKind),
    ],
  ),
]);

export const DEMO_API_KEYS: string[] = [...RESPONDERS.keys()];

/** Returns the real Gemini client unless apiKey is a demo key. */
export function createPreviewAiClient(apiKey: string): AiClient {
  const responder = RESPONDERS.get(apiKey);
  if (responder === undefined) {
    return createGeminiClient(apiKey);
  }
  return {
    async generate(prompt, abortSignal) {
      const delay = new Promise(resolve =>
        setTimeout(resolve, RESPONSE_DELAY_MS),
      );
      return rejectOnAbort(
        delay.then(() => responder(prompt)),
        abortSignal,
      );
    },
  };
}
