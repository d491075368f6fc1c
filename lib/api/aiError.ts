export type AiErrorKind =
  | 'keyRejected'
  | 'quotaReached'
  | 'noConnection'
  | 'regionUnsupported'
  | 'contentFiltered'
  | 'serviceUnavailable';

/** Holds no provider message and no cause, since either can contain the API key. */
export class AiError extends Error {
  readonly kind: AiErrorKind;

  constructor(kind: AiErrorKind) {
    super(`AI request failed: ${kind}`);
    this.name = 'AiError';
    this.kind = kind;
  }
}
