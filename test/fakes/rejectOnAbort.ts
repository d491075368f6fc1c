/** Settles as promise does, or rejects with an AbortError once abortSignal fires. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  abortSignal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectWithAbortError = (): void =>
      reject(Object.assign(new Error('Request aborted'), {name: 'AbortError'}));
    if (abortSignal?.aborted) {
      rejectWithAbortError();
    }
    abortSignal?.addEventListener('abort', rejectWithAbortError);
    promise.then(resolve, reject);
  });
}
