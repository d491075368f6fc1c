import {SAMPLE_SHOPS} from '../../../dev/samples/sampleShops';
import {START_TIME} from '../../support/AppDriver';
import type {ScenarioContext, Scenarios} from '../scenario';

async function captureBrandSetup({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const {profile} = SAMPLE_SHOPS[app.language];
  await app.openAt(START_TIME);
  await screenshots.capturePages('onboarding', t('onboarding.title'));
  await app.tap(t('onboarding.setUpBrand'));
  await screenshots.capturePages('brand-empty', t('brand.description'));
  await app.tap(t('common.save'));
  await screenshots.captureState('brand-errors', t('validation.required'));
  await app.getField(t('brand.name')).fill(profile.name);
  await app.tap(t('common.back'));
  await screenshots.capturePages('brand-discard-dialog', t('unsaved.title'));
  await app.tap(t('unsaved.keepEditing'));
  await app.getField(t('brand.industry')).fill(profile.industry);
  await app.getField(t('brand.intro')).fill(profile.intro);
  await app.tap(t('common.save'));
  await screenshots.captureState('home-no-topics', t('home.noTopicsTitle'));
}

async function captureEmptyApp({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openAt(START_TIME);
  await app.tap(t('onboarding.setUpBrand'));
  await app.tap(t('common.back'));
  await screenshots.capturePages('home-empty', t('home.noBrandTitle'));
  await app.tapTab(t('tabs.Calendar'));
  await screenshots.captureState(
    'calendar-empty',
    t('calendar.nothingPlanned'),
  );
  await app.tapTab(t('tabs.Settings'));
  await screenshots.captureState('settings-empty', t('settings.noBrand'));
  await app.tap(t('blocks.title'));
  await screenshots.capturePages('blocks-empty', t('blocks.emptyTitle'));
  await app.tap(t('common.back'));
  await app.tapTab(t('tabs.TopicBank'));
  await screenshots.capturePages('bank-empty', t('topics.emptyBankTitle'));
  await app.tapTab(t('topics.usedTab', {count: 0}));
  await screenshots.captureState('bank-used-empty', t('topics.noUsedTitle'));
  await app.tap(t('topics.generate'));
  await screenshots.captureState('brand-required', t('brand.required'));
}

export const FIRST_RUN_SCENARIOS: Scenarios = {
  'brand setup': captureBrandSetup,
  'empty app': captureEmptyApp,
};
