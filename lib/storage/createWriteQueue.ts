import debounce from 'lodash/debounce';
import {MAX_BATCH_KEY_COUNT} from './batches';
import type {RunExclusive} from './createMutex';
import type {Entries} from './serialization';

const DEBOUNCE_DELAY_MS = 400;
const MAX_DEBOUNCE_DELAY_MS = 2000;

/** One storage transaction. */
export type WriteOperation =
  | {type: 'set'; entries: Entries}
  | {type: 'remove'; keys: string[]};

export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface WriteQueue {
  enqueue(operation: WriteOperation): void;
  /** Like enqueue, but waits for a pause in typing before it writes. */
  enqueueDebounced(operation: WriteOperation): void;
  /** Attempts every pending operation, a failed one included. Never rejects. */
  flush(): Promise<void>;
  /** Drops every pending operation. Call it only while holding the mutex. */
  clear(): void;
}

interface WriteQueueOptions {
  executeOperation(operation: WriteOperation): Promise<void>;
  runExclusive: RunExclusive;
  onStatusChange(status: SaveStatus): void;
}

/**
 * Executes operations strictly in order. A failed operation stays at the head
 * and blocks later ones, so a content set is never stored before its topic.
 */
export function createWriteQueue({
  executeOperation,
  runExclusive,
  onStatusChange,
}: WriteQueueOptions): WriteQueue {
  let pendingOperations: WriteOperation[] = [];
  let status: SaveStatus = 'saved';

  function setStatus(nextStatus: SaveStatus): void {
    if (status !== nextStatus) {
      status = nextStatus;
      onStatusChange(status);
    }
  }

  function appendOperation(operation: WriteOperation): void {
    const lastOperation = pendingOperations.at(-1);
    const mergedOperation =
      lastOperation && mergeOperations(lastOperation, operation);
    if (mergedOperation) {
      pendingOperations[pendingOperations.length - 1] = mergedOperation;
    } else {
      pendingOperations.push(operation);
    }
    if (status === 'saved') {
      setStatus('saving');
    }
  }

  async function drainOperations(): Promise<void> {
    let operation = pendingOperations.shift();
    while (operation) {
      try {
        await executeOperation(operation);
      } catch {
        pendingOperations.unshift(operation);
        setStatus('failed');
        return;
      }
      operation = pendingOperations.shift();
    }
    setStatus('saved');
  }

  function flush(): Promise<void> {
    flushDebounced.cancel();
    return runExclusive(drainOperations);
  }

  const flushDebounced = debounce(flush, DEBOUNCE_DELAY_MS, {
    maxWait: MAX_DEBOUNCE_DELAY_MS,
  });

  return {
    enqueue(operation) {
      appendOperation(operation);
      flush();
    },
    enqueueDebounced(operation) {
      appendOperation(operation);
      flushDebounced();
    },
    flush,
    clear() {
      flushDebounced.cancel();
      pendingOperations = [];
      setStatus('saved');
    },
  };
}

/** Returns one transaction with the effect of both, or null if none exists. */
function mergeOperations(
  first: WriteOperation,
  second: WriteOperation,
): WriteOperation | null {
  if (first.type !== 'set' || second.type !== 'set') {
    return null;
  }
  const entries = {...first.entries, ...second.entries};
  return Object.keys(entries).length <= MAX_BATCH_KEY_COUNT
    ? {type: 'set', entries}
    : null;
}
