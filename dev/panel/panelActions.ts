import {getLanguage, restartApp, showStatus, stopApp} from '../previewState';
import {createSampleDataset} from '../samples/createSampleDataset';
import {indexedDbStorage, writeDataset} from '../services/browserStorage';
import {previewReminder} from '../services/previewServices';

/** Stops the app meanwhile, so that it cannot overwrite the new data. */
async function changeStorage(
  change: () => Promise<void>,
  successMessage: string,
): Promise<void> {
  showStatus('');
  stopApp();
  try {
    await change();
    showStatus(successMessage);
  } catch (error) {
    showStatus(`The browser's storage could not be changed: ${error}`);
  }
  restartApp();
  window.scrollTo(0, 0);
}

export function loadSampleShop(): Promise<void> {
  const dataset = createSampleDataset(getLanguage(), new Date());
  return changeStorage(() => writeDataset(dataset), 'Sample shop loaded.');
}

export function reinstallApp(): Promise<void> {
  return changeStorage(async () => {
    await indexedDbStorage.removeMany(await indexedDbStorage.getAllKeys());
    const reminderIds = await previewReminder.getScheduledIds();
    await Promise.all(reminderIds.map(id => previewReminder.cancel(id)));
  }, 'App reinstalled.');
}

export async function copyToClipboard(
  text: string,
  description: string,
): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    showStatus(`Copied ${description}.`);
  } catch {
    showStatus('Allow clipboard access for this page, then try again.');
  }
}
