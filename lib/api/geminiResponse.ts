import {z} from 'zod';
import {AiError, type AiErrorKind} from './aiError';

export interface GeminiResponse {
  status: number;
  bodyText: string;
}

const partSchema = z.object({
  text: z.string().nullish(),
  thought: z.boolean().nullish(),
});

const candidateSchema = z.object({
  content: z.object({parts: z.array(partSchema).nullish()}).nullish(),
  finishReason: z.string().nullish(),
});

const answerBodySchema = z.object({
  candidates: z.array(candidateSchema).nullish(),
  promptFeedback: z.object({blockReason: z.string().nullish()}).nullish(),
});

const errorBodySchema = z.object({
  error: z.object({
    status: z.string().nullish(),
    details: z.array(z.object({reason: z.string().nullish()})).nullish(),
  }),
});

const FILTER_FINISH_REASONS = [
  'SAFETY',
  'RECITATION',
  'BLOCKLIST',
  'PROHIBITED_CONTENT',
  'SPII',
  'LANGUAGE',
  'ESCALATION',
];

/** Returns the first candidate's text, or throws the AiError for the response. */
export function readAnswerText(response: GeminiResponse): string {
  if (response.status !== 200) {
    throw new AiError(classifyFailure(response));
  }
  const body = parseBody(response.bodyText, answerBodySchema);
  const candidate = body?.candidates?.[0];
  if (
    body?.promptFeedback?.blockReason ||
    FILTER_FINISH_REASONS.includes(candidate?.finishReason ?? '')
  ) {
    throw new AiError('contentFiltered');
  }
  const answerText = (candidate?.content?.parts ?? [])
    .filter(part => !part.thought)
    .map(part => part.text ?? '')
    .join('');
  if (answerText.trim() === '') {
    throw new AiError('serviceUnavailable');
  }
  return answerText;
}

function classifyFailure({status, bodyText}: GeminiResponse): AiErrorKind {
  if (status === 401 || status === 403) {
    return 'keyRejected';
  }
  if (status === 429 || status === 402) {
    return 'quotaReached';
  }
  if (status === 400) {
    const error = parseBody(bodyText, errorBodySchema)?.error;
    if (error?.details?.some(detail => detail.reason === 'API_KEY_INVALID')) {
      return 'keyRejected';
    }
    if (error?.status === 'FAILED_PRECONDITION') {
      return 'regionUnsupported';
    }
  }
  return 'serviceUnavailable';
}

function parseBody<T>(bodyText: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(bodyText));
  } catch {
    return null;
  }
}
