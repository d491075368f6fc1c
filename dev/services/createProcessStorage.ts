import type {KeyValueStorage} from '../../types/services';
import {usePageState} from '../previewState';

/**
 * Returns storage whose calls never run once this launch of the app has been
 * stopped. A phone ends the process, but an unmounted app's pending writes
 * would otherwise overwrite the data of the next launch.
 */
export function createProcessStorage(
  storage: KeyValueStorage,
  launchCount: number,
): KeyValueStorage {
  function runUnlessStopped<Result>(
    call: () => Promise<Result>,
  ): Promise<Result> {
    const pageState = usePageState.getState();
    const isRunning =
      pageState.isAppRunning && pageState.launchCount === launchCount;
    return isRunning ? call() : new Promise(() => {});
  }
  return {
    getAllKeys: () => runUnlessStopped(() => storage.getAllKeys()),
    getMany: keys => runUnlessStopped(() => storage.getMany(keys)),
    setMany: entries => runUnlessStopped(() => storage.setMany(entries)),
    removeMany: keys => runUnlessStopped(() => storage.removeMany(keys)),
  };
}
