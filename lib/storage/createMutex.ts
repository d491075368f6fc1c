import noop from 'lodash/noop';

/** Runs task after every task passed earlier has settled. */
export type RunExclusive = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
}
