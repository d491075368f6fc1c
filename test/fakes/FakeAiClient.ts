import {AiError, type AiErrorKind} from '../../lib/api/aiError';
import type {AiClient} from '../../types/services';
import {rejectOnAbort} from './rejectOnAbort';

interface PendingRequest {
  resolve(answerText: string): void;
  reject(error: AiError): void;
}

export class FakeAiClient implements AiClient {
  readonly prompts: string[] = [];
  /** The key of each Services.createAiClient call. */
  readonly apiKeys: string[] = [];
  readonly abortSignals: (AbortSignal | undefined)[] = [];

  private readonly pendingRequests: PendingRequest[] = [];
  private createResponse: () => Promise<string> = async () => 'OK';

  generate(prompt: string, abortSignal?: AbortSignal): Promise<string> {
    this.prompts.push(prompt);
    this.abortSignals.push(abortSignal);
    return rejectOnAbort(this.createResponse(), abortSignal);
  }

  respondWith(answerText: string): void {
    this.createResponse = async () => answerText;
  }

  failWith(kind: AiErrorKind): void {
    this.createResponse = () => Promise.reject(new AiError(kind));
  }

  /** Keeps later requests pending until resolvePending or rejectPending. */
  deferResponses(): void {
    this.createResponse = () =>
      new Promise((resolve, reject) => {
        this.pendingRequests.push({resolve, reject});
      });
  }

  resolvePending(answerText: string): void {
    this.takePendingRequests().forEach(request => request.resolve(answerText));
  }

  rejectPending(kind: AiErrorKind): void {
    this.takePendingRequests().forEach(request =>
      request.reject(new AiError(kind)),
    );
  }

  private takePendingRequests(): PendingRequest[] {
    if (this.pendingRequests.length === 0) {
      throw new Error('No generate request is pending');
    }
    return this.pendingRequests.splice(0);
  }
}
