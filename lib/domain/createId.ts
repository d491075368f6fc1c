const RADIX = 36;
const SEQUENCE_STEPS_PER_MILLISECOND = 1000;

let lastSequence = 0;

/**
 * Returns an id that sorts after every id created earlier in this process, so
 * records created in the same millisecond keep their order.
 */
export function createId(): string {
  lastSequence = Math.max(
    lastSequence + 1,
    Date.now() * SEQUENCE_STEPS_PER_MILLISECOND,
  );
  const randomSuffix = Math.random().toString(RADIX).slice(2, 6);
  return `${lastSequence.toString(RADIX).padStart(11, '0')}${randomSuffix}`;
}
