import {MAX_BATCH_KEY_COUNT} from './batches';
import {createMutex} from './createMutex';
import {
  createWriteQueue,
  type SaveStatus,
  type WriteOperation,
} from './createWriteQueue';

const REMOVAL: WriteOperation = {type: 'remove', keys: ['a']};

function createSet(key: string, value = '1'): WriteOperation {
  return {type: 'set', entries: {[key]: value}};
}

function createTestQueue() {
  const executeOperation = jest.fn(async (_operation: WriteOperation) => {});
  const statuses: SaveStatus[] = [];
  const queue = createWriteQueue({
    executeOperation,
    runExclusive: createMutex(),
    onStatusChange: status => statuses.push(status),
  });
  const getAttempts = () => executeOperation.mock.calls.flat();
  return {queue, executeOperation, statuses, getAttempts};
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('executes operations in order', async () => {
  const {queue, getAttempts} = createTestQueue();
  const operations = [createSet('a'), REMOVAL, createSet('a', '2')];

  operations.forEach(queue.enqueue);
  await queue.flush();

  expect(getAttempts()).toEqual(operations);
});

test('merges consecutive sets into one transaction with the latest values', async () => {
  const {queue, getAttempts} = createTestQueue();

  [createSet('a'), createSet('b'), createSet('a', '2')].forEach(queue.enqueue);
  await queue.flush();

  expect(getAttempts()).toEqual([{type: 'set', entries: {a: '2', b: '1'}}]);
});

test('starts a new transaction at the batch limit', async () => {
  const {queue, getAttempts} = createTestQueue();

  for (let index = 0; index <= MAX_BATCH_KEY_COUNT; index++) {
    queue.enqueue(createSet(`key${index}`));
  }
  await queue.flush();

  expect(getAttempts().slice(1)).toEqual([
    createSet(`key${MAX_BATCH_KEY_COUNT}`),
  ]);
});

test('stays "saving" until a change made during a write is written too', async () => {
  const {queue, executeOperation, statuses, getAttempts} = createTestQueue();
  executeOperation.mockImplementationOnce(async () =>
    queue.enqueueDebounced(createSet('a', '2')),
  );

  queue.enqueue(createSet('a'));
  await queue.flush();

  expect(getAttempts()).toEqual([createSet('a'), createSet('a', '2')]);
  expect(statuses).toEqual(['saving', 'saved']);
});

test('executes nothing behind a failed operation', async () => {
  const {queue, executeOperation, statuses, getAttempts} = createTestQueue();
  executeOperation.mockRejectedValue(new Error('Disk is full'));

  queue.enqueue(createSet('a'));
  queue.enqueue(REMOVAL);
  await queue.flush();

  expect(getAttempts()).not.toContainEqual(REMOVAL);
  expect(statuses).toEqual(['saving', 'failed']);
});

test('retries a failed operation on the next flush', async () => {
  const {queue, executeOperation, statuses, getAttempts} = createTestQueue();
  executeOperation.mockRejectedValueOnce(new Error('Disk is full'));
  queue.enqueueDebounced(createSet('a'));
  await queue.flush();

  await queue.flush();

  expect(getAttempts()).toEqual([createSet('a'), createSet('a')]);
  expect(statuses).toEqual(['saving', 'failed', 'saved']);
});

test('writes a debounced operation only after a pause', async () => {
  const {queue, getAttempts} = createTestQueue();

  queue.enqueueDebounced(createSet('a'));
  await jest.advanceTimersByTimeAsync(399);
  expect(getAttempts()).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(getAttempts()).toEqual([createSet('a')]);
});

test('writes during typing that never pauses', async () => {
  const {queue, getAttempts} = createTestQueue();

  for (let keystrokeCount = 0; keystrokeCount < 25; keystrokeCount++) {
    queue.enqueueDebounced(createSet('a'));
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(getAttempts()).toEqual([createSet('a')]);
});

test('drops pending operations on clear', async () => {
  const {queue, statuses, getAttempts} = createTestQueue();
  queue.enqueueDebounced(createSet('a'));

  queue.clear();
  await queue.flush();

  expect(getAttempts()).toEqual([]);
  expect(statuses).toEqual(['saving', 'saved']);
});
