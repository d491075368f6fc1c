import type {DeviceState} from '../../dev/previewState';
import type {Services} from '../../types/services';
import type {AppDriver} from '../support/AppDriver';

const MAX_TOAST_DURATION_MS = 10_000;

/** Runs the page's timers ahead, which ends a toast or a demo key's delay. */
export function skipDelays(app: AppDriver): Promise<void> {
  return app.page.clock.fastForward(MAX_TOAST_DURATION_MS);
}

export function setDeviceState(
  app: AppDriver,
  changes: Partial<DeviceState>,
): Promise<void> {
  return app.page.evaluate(
    state => window.previewApi.setDeviceState(state),
    changes,
  );
}

export function restartApp(app: AppDriver): Promise<void> {
  return app.page.evaluate(() => window.previewApi.restartApp());
}

/** The app finds the key when it next starts. */
export function storeApiKey(app: AppDriver, apiKey: string): Promise<void> {
  return app.page.evaluate(
    key => window.previewApi.services.apiKeyStorage.setApiKey(key),
    apiKey,
  );
}

/** Makes a service method hang or reject, and returns a function that undoes it. */
export async function breakService<Name extends keyof Services>(
  app: AppDriver,
  serviceName: Name,
  methodName: keyof Services[Name] & string,
  failure: 'hang' | 'reject',
): Promise<() => Promise<void>> {
  const restoreMethod = await app.page.evaluateHandle(
    ([name, method, mode]) => {
      const service = Reflect.get(window.previewApi.services, name);
      const originalMethod = service[method];
      service[method] = (): Promise<never> =>
        mode === 'hang'
          ? new Promise(() => {})
          : Promise.reject(new Error(`Injected failure in ${name}.${method}`));
      return (): void => {
        service[method] = originalMethod;
      };
    },
    [serviceName, methodName, failure] as [string, string, string],
  );
  return () => restoreMethod.evaluate(restore => restore());
}

/** Makes reads of more than maxKeyCount keys hang. */
export function stallLargeReads(
  app: AppDriver,
  maxKeyCount: number,
): Promise<void> {
  return app.page.evaluate(keyCountLimit => {
    const {storage} = window.previewApi.services;
    const getMany = storage.getMany.bind(storage);
    storage.getMany = keys =>
      keys.length > keyCountLimit ? new Promise(() => {}) : getMany(keys);
  }, maxKeyCount);
}

/** Overwrites the first stored value whose key contains keyPart. */
export function overwriteStoredValue(
  app: AppDriver,
  keyPart: string,
  rawValue: string,
): Promise<void> {
  return app.page.evaluate(
    async ([part, value]) => {
      const {storage} = window.previewApi.services;
      const key = (await storage.getAllKeys()).find(candidate =>
        candidate.includes(part),
      );
      if (key === undefined) {
        throw new Error(`No storage key contains "${part}"`);
      }
      await storage.setMany({[key]: value});
    },
    [keyPart, rawValue] as const,
  );
}
