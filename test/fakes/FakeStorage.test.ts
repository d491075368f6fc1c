import {
  FakeStorage,
  MAX_KEYS_PER_CALL,
  MAX_VALUE_BYTE_COUNT,
} from './FakeStorage';

test('rolls back a batch that has a value over the UTF-8 size limit', async () => {
  const storage = new FakeStorage();
  const oversizedValue = '가'.repeat(Math.ceil(MAX_VALUE_BYTE_COUNT / 3));

  await expect(storage.setMany({a: '1', b: oversizedValue})).rejects.toThrow();

  expect(storage.values.size).toBe(0);
});

test('rejects a call with too many keys', async () => {
  const keys = Array.from(
    {length: MAX_KEYS_PER_CALL + 1},
    (_, index) => `${index}`,
  );

  await expect(new FakeStorage().getMany(keys)).rejects.toThrow('Key count');
});

test('fails only the reads that include an unreadable key', async () => {
  const storage = new FakeStorage();
  storage.isKeyUnreadable = key => key === 'b';

  await expect(storage.getMany(['a', 'b'])).rejects.toThrow();
  await expect(storage.getMany(['a'])).resolves.toEqual({a: null});
});

test('applies no write after termination', async () => {
  const storage = new FakeStorage();
  storage.terminateAfterWrites(1);

  storage.setMany({a: '1'});
  storage.setMany({b: '2'});
  await storage.waitForTermination();

  expect(await storage.restartProcess().getAllKeys()).toEqual(['a']);
});

test('applies a paused write when writes resume', async () => {
  const storage = new FakeStorage();
  storage.pauseWrites();
  const write = storage.setMany({a: '1'});
  expect(await storage.getAllKeys()).toEqual([]);

  storage.resumeWrites();
  await write;

  expect(await storage.getAllKeys()).toEqual(['a']);
});

test('loses a paused write when the process restarts', async () => {
  const storage = new FakeStorage();
  storage.pauseWrites();
  storage.setMany({a: '1'});

  const restartedStorage = storage.restartProcess();
  storage.resumeWrites();
  await Promise.resolve();

  expect(await restartedStorage.getAllKeys()).toEqual([]);
});
