import type {Dataset} from '../lib/storage/dataset';
import type {Services} from '../types/services';
import {
  restartApp,
  stopApp,
  useDeviceState,
  type DeviceState,
} from './previewState';
import {writeDataset} from './services/browserStorage';
import {previewServices} from './services/previewServices';

/** Controls the simulated phone from browser tests, screenshots and benchmarks. */
export interface PreviewApi {
  services: Services;
  setDeviceState(changes: Partial<DeviceState>): void;
  /** Replaces the stored data and restarts the app. */
  loadDataset(dataset: Dataset): Promise<void>;
  restartApp(): void;
}

declare global {
  interface Window {
    previewApi: PreviewApi;
  }
}

export const previewApi: PreviewApi = {
  services: previewServices,
  setDeviceState: changes => useDeviceState.setState(changes),
  async loadDataset(dataset) {
    stopApp();
    await writeDataset(dataset);
    restartApp();
  },
  restartApp() {
    stopApp();
    restartApp();
  },
};
