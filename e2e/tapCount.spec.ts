import {expect} from '@playwright/test';
import {createSampleAnswer} from '../dev/samples/sampleAnswers';
import {test} from './support/fixtures';
import {enterApiKey} from './support/flows';

test.beforeEach(({app}) => app.openSampleShop());

test('goes from Home to six shared cards in five taps in prompt mode', async ({
  app,
  t,
}) => {
  await app.tap(t('home.createContent'));
  await app.tap(t('common.copy'));
  await app.pasteFromClipboard(createSampleAnswer('en'));
  await app.tapTab(t('result.cards'));
  await app.tap(t('cards.makeImages'));

  await expect(app.shareSheet.getByRole('img')).toHaveCount(6);
  expect(app.tapCount).toBeLessThanOrEqual(5);
});

test('goes from Home to six shared cards in four taps with a key', async ({
  app,
  t,
}) => {
  await app.tapTab(t('tabs.Settings'));
  await enterApiKey(app, 'demo-success');
  await app.getText(t('settings.apiKey.works')).waitFor();
  await app.tapTab(t('tabs.Home'));
  app.tapCount = 0;

  await app.tap(t('home.createContent'));
  await app.tap(t('generation.generate'));
  await app.tapTab(t('result.cards'));
  await app.tap(t('cards.makeImages'));

  await expect(app.shareSheet.getByRole('img')).toHaveCount(6);
  expect(app.tapCount).toBeLessThanOrEqual(4);
});
