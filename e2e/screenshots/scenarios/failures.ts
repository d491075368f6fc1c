import {SAMPLE_SHOPS} from '../../../dev/samples/sampleShops';
import {FORMAT_VERSION} from '../../../lib/storage/dataset';
import {POINTER_KEY} from '../../../lib/storage/datasetPointer';
import {TOPIC_PREFIX} from '../../../lib/storage/recordKeys';
import {createTodayPosts} from '../../support/flows';
import {
  breakService,
  overwriteStoredValue,
  restartApp,
  setDeviceState,
} from '../deviceControl';
import type {ScenarioContext, Scenarios} from '../scenario';

async function captureStorageFailures({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openSampleShop();
  await setDeviceState(app, {shouldFailWrites: true});
  await createTodayPosts(app);
  await screenshots.capturePages('save-error', t('storage.saveFailed'));
  await setDeviceState(app, {shouldFailWrites: false});

  await restartApp(app);
  await app.tapTab(t('tabs.TopicBank'));
  const endHang = await breakService(app, 'storage', 'getMany', 'hang');
  await app.tap(SAMPLE_SHOPS[app.language].draftPost.title);
  await screenshots.captureState(
    'posts-loading',
    app.root.getByLabel(t('common.loading'), {exact: true}),
  );
  await endHang();

  await restartApp(app);
  await app.tapTab(t('tabs.TopicBank'));
  await setDeviceState(app, {shouldFailReads: true});
  await app.tap(SAMPLE_SHOPS[app.language].draftPost.title);
  await screenshots.capturePages(
    'posts-unreadable',
    t('storage.contentUnreadableTitle'),
  );

  await restartApp(app);
  await screenshots.captureState('read-error-home', t('home.unreadableTitle'));
  await app.tapTab(t('tabs.Settings'));
  await app.tap(t('brand.title'));
  await screenshots.capturePages(
    'read-error-brand',
    t('storage.readOnlyTitle'),
  );
  await setDeviceState(app, {shouldFailReads: false});

  await overwriteStoredValue(app, TOPIC_PREFIX, '{');
  await restartApp(app);
  await screenshots.captureState(
    'corrupt-record',
    t('storage.corruptRecords', {count: 1}),
  );

  await overwriteStoredValue(
    app,
    POINTER_KEY,
    JSON.stringify({formatVersion: FORMAT_VERSION + 1}),
  );
  await restartApp(app);
  await screenshots.capturePages('newer-format', t('storage.newerFormatTitle'));
}

async function captureRenderFailure({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openSampleShop();
  await app.tapTab(t('tabs.Settings'));
  await app.page.evaluate(() => {
    // React logs the error that its boundary catches, which is expected here.
    console.error = () => {};
    Object.defineProperty(window.previewApi.services.timePicker, 'Picker', {
      get() {
        throw new Error('Injected failure while rendering the time picker');
      },
    });
  });
  await app.tap(t('settings.reminder.time'));
  await screenshots.capturePages('render-error', t('recovery.title'));
}

export const FAILURE_SCENARIOS: Scenarios = {
  'storage failures': captureStorageFailures,
  'render failure': captureRenderFailure,
};
