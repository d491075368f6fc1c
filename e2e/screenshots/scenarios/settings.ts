import licenses from '../../../assets/licenses.json';
import {SAMPLE_SHOPS} from '../../../dev/samples/sampleShops';
import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from '../../support/flows';
import {breakService, setDeviceState, skipDelays} from '../deviceControl';
import type {ScenarioContext, Scenarios} from '../scenario';

async function captureSettings({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openSampleShop();
  await app.tapTab(t('tabs.Settings'));
  await screenshots.capturePages('settings', t('settings.cardStyle'));
  await app.tap(t('settings.reminder.time'));
  await screenshots.capturePages(
    'time-dialog',
    t('settings.reminder.pickerMessage'),
  );
  await app.tap(t('common.cancel'));
  await app.tap(t('settings.reminder.title'), 'switch');
  await setDeviceState(app, {hasNotificationPermission: false});
  await app.tap(t('settings.reminder.title'), 'switch');
  await screenshots.captureState(
    'reminder-denied',
    t('settings.reminder.openSystemSettings'),
  );

  await app.tap(t('about.title'));
  await screenshots.capturePages('about', t('about.licenses'));
  await app.tap(licenses[0]?.name ?? '');
  await screenshots.captureState(
    'license-dialog',
    app.root.getByRole('dialog'),
  );
  await app.tap(t('common.close'));
  await app.tap(t('common.back'));

  await app.tap(t('deleteAll.title'));
  await screenshots.capturePages(
    'delete-all-dialog',
    t('deleteAll.confirmMessage'),
  );
  await breakService(app, 'apiKeyStorage', 'removeApiKey', 'reject');
  await app.tap(t('deleteAll.confirm'));
  await screenshots.capturePages(
    'delete-all-error',
    t('deleteAll.failedTitle'),
  );
  await breakService(app, 'apiKeyStorage', 'removeApiKey', 'hang');
  await app.tap(t('common.retry'));
  await screenshots.captureState('delete-all-loading', t('deleteAll.progress'));
}

async function captureBrand({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openSampleShop();
  await app.tapTab(t('tabs.Settings'));
  await app.tap(t('brand.title'));
  await screenshots.capturePages('brand', t('brand.description'));
  await app.tap(t('blocks.title'));
  await screenshots.capturePages('blocks', t('blocks.add'));
  await app.tap(t('blocks.add'));
  await app.tap(t('common.save'));
  await screenshots.captureState('block-add-error', t('validation.required'));
  await app.tap(t('common.close'));
  await app.getText(SAMPLE_SHOPS[app.language].blockTexts.ending).tap();
  await screenshots.capturePages(
    'block-edit',
    t('blocks.positionHints.ending'),
  );
  await app.tap(t('common.delete'));
  await screenshots.capturePages(
    'block-delete-dialog',
    t('blocks.deleteTitle'),
  );
}

async function captureBackup({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openSampleShop();
  await openBackupScreen(app);
  await screenshots.capturePages('backup', t('backup.description'));
  const backupPath = await (await downloadBackup(app)).path();
  await screenshots.captureState('backup-saved-toast', t('backup.saved'));
  await skipDelays(app);
  await pickBackupFile(app, __filename);
  await screenshots.captureState('restore-error', t('backup.errors.foreign'));
  await pickBackupFile(app, backupPath);
  await screenshots.capturePages('restore-dialog', t('backup.confirmTitle'));
  await breakService(app, 'storage', 'setMany', 'hang');
  await app.tap(t('backup.confirm'));
  await screenshots.captureState(
    'restore-loading',
    t('backup.progress.restore'),
  );
}

export const SETTINGS_SCENARIOS: Scenarios = {
  settings: captureSettings,
  'brand and blocks': captureBrand,
  backup: captureBackup,
};
