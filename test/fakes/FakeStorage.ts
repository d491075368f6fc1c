import type {KeyValueStorage} from '../../types/services';

/** Android's cursor window cannot hold a larger row. */
export const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;
/** SQLite's variable limit before Android 12. */
export const MAX_KEYS_PER_CALL = 999;

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`Key count ${keys.length} exceeds ${MAX_KEYS_PER_CALL}`);
  }
}

function checkValueSize(key: string, value: string): void {
  const byteCount = Buffer.byteLength(value);
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new Error(
      `Value of ${key} has ${byteCount} bytes, over ${MAX_VALUE_BYTE_COUNT}`,
    );
  }
}

/** One process's connection to the phone's storage. A write is a setMany or removeMany call. */
export class FakeStorage implements KeyValueStorage {
  /** Makes getAllKeys and getMany reject. */
  shouldFailReads = false;
  /** Makes a getMany call reject when any of its keys matches. */
  isKeyUnreadable: (key: string) => boolean = () => false;
  /** Makes setMany reject, as on a full disk. */
  shouldFailWrites = false;
  shouldFailRemovals = false;
  /** Delays the result of a read, which has already taken its values. */
  readDelayMs = 0;
  writeDelayMs = 0;

  /** Every key passed to getMany. */
  readonly readKeys: string[] = [];
  /** The entries of each setMany call that took effect. */
  readonly writtenBatches: Record<string, string>[] = [];
  readonly removedKeys: string[] = [];

  private remainingWriteCount = Infinity;
  private pausedWriteResolvers: (() => void)[] | null = null;
  private resolveTermination: () => void = () => {};
  private readonly termination = new Promise<void>(resolve => {
    this.resolveTermination = resolve;
  });

  constructor(readonly values: Map<string, string> = new Map()) {}

  get isTerminated(): boolean {
    return this.remainingWriteCount === 0;
  }

  getAllKeys(): Promise<string[]> {
    return this.runRead(() => {
      if (this.shouldFailReads) {
        throw new Error('Injected failure in getAllKeys');
      }
      // SQLite promises no insertion order.
      return [...this.values.keys()].sort();
    });
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.runRead(() => {
      checkKeyCount(keys);
      this.readKeys.push(...keys);
      if (this.shouldFailReads || keys.some(key => this.isKeyUnreadable(key))) {
        throw new Error('Injected failure in getMany');
      }
      return Object.fromEntries(
        keys.map(key => {
          const value = this.values.get(key) ?? null;
          checkValueSize(key, value ?? '');
          return [key, value];
        }),
      );
    });
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.runWrite(() => {
      checkKeyCount(Object.keys(entries));
      if (this.shouldFailWrites) {
        throw new Error('Injected failure in setMany: disk is full');
      }
      const pairs = Object.entries(entries);
      pairs.forEach(([key, value]) => checkValueSize(key, value));
      pairs.forEach(([key, value]) => this.values.set(key, value));
      this.writtenBatches.push({...entries});
    });
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runWrite(() => {
      checkKeyCount(keys);
      if (this.shouldFailRemovals) {
        throw new Error('Injected failure in removeMany');
      }
      keys.forEach(key => this.values.delete(key));
      this.removedKeys.push(...keys);
    });
  }

  /** Keeps later writes pending until resumeWrites. */
  pauseWrites(): void {
    this.pausedWriteResolvers ??= [];
  }

  resumeWrites(): void {
    this.pausedWriteResolvers?.forEach(resolve => resolve());
    this.pausedWriteResolvers = null;
  }

  /** After writeCount more successful writes, no call takes effect or settles. */
  terminateAfterWrites(writeCount: number): void {
    this.remainingWriteCount = Math.min(this.remainingWriteCount, writeCount);
    if (this.isTerminated) {
      this.resolveTermination();
    }
  }

  /** Race this against an action that may never settle. */
  waitForTermination(): Promise<void> {
    return this.termination;
  }

  /** Terminates this process and returns a fault-free connection to the same values. */
  restartProcess(): FakeStorage {
    this.terminateAfterWrites(0);
    return new FakeStorage(this.values);
  }

  clearFailures(): void {
    this.shouldFailReads = false;
    this.isKeyUnreadable = () => false;
    this.shouldFailWrites = false;
    this.shouldFailRemovals = false;
  }

  clearLogs(): void {
    this.readKeys.length = 0;
    this.writtenBatches.length = 0;
    this.removedKeys.length = 0;
  }

  private async runRead<Result>(readValues: () => Result): Promise<Result> {
    if (this.isTerminated) {
      return createPendingPromise();
    }
    const result = readValues();
    if (this.readDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.readDelayMs));
    }
    return result;
  }

  private async runWrite(applyWrite: () => void): Promise<void> {
    if (this.pausedWriteResolvers) {
      await new Promise<void>(resolve =>
        this.pausedWriteResolvers?.push(resolve),
      );
    }
    if (this.writeDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.writeDelayMs));
    }
    if (this.isTerminated) {
      return createPendingPromise();
    }
    applyWrite();
    this.terminateAfterWrites(this.remainingWriteCount - 1);
  }
}
