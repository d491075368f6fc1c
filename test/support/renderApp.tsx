import {act, render, screen} from '@testing-library/react-native';
import App from '../../App';
import type {Dataset} from '../../lib/storage/dataset';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {writeStoredData} from './storedData';

interface RenderOptions {
  /** Stored before launch, over a dataset that has only a brand. Null is a fresh install. */
  data?: Partial<Dataset> | null;
  services?: FakeServices;
}

/** Launches the whole app on fake services and waits until it has loaded. */
export async function renderApp({
  data = {},
  services = createFakeServices(),
}: RenderOptions = {}) {
  if (data) {
    await writeStoredData(services, data);
  }
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Ends the process without any further write, and launches on the same data. */
export async function restartApp(services: FakeServices) {
  const storage = services.storage.restartProcess();
  screen.unmount();
  return renderApp({data: null, services: {...services, storage}});
}

/** Runs the timers due within durationMs and every promise that they settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
