import {expect} from '@playwright/test';
import times from 'lodash/times';
import {SAMPLE_SHOPS} from '../../../dev/samples/sampleShops';
import {
  MAX_GENERATED_TOPIC_COUNT,
  TEXT_LIMITS,
} from '../../../lib/domain/textLimits';
import {createTopic, getTitleFields} from '../../../lib/domain/topics';
import {MAX_BATCH_KEY_COUNT} from '../../../lib/storage/batches';
import type {Dataset} from '../../../lib/storage/dataset';
import type {Language} from '../../../types/model';
import {createTodayPosts} from '../../support/flows';
import {restartApp, setDeviceState, stallLargeReads} from '../deviceControl';
import type {ScenarioContext, Scenarios} from '../scenario';

function createLongText(language: Language, length: number): string {
  return ''.padEnd(length, `${SAMPLE_SHOPS[language].profile.intro} `).trim();
}

function fillToLimits(dataset: Dataset, language: Language): Dataset {
  const createText = (field: keyof typeof TEXT_LIMITS): string =>
    createLongText(language, TEXT_LIMITS[field].max);
  return {
    ...dataset,
    profile: dataset.profile && {
      ...dataset.profile,
      name: createText('businessName'),
    },
    blocks: dataset.blocks.map(block => ({
      ...block,
      text: createText('blockText'),
    })),
    topics: dataset.topics.map(topic => ({
      ...topic,
      ...getTitleFields(createText('topicTitle')),
    })),
  };
}

/** Has a card at its limits, one over them, one that is cut and two missing. */
function createLongAnswer(language: Language): string {
  const createCard = (titleLength: number, bodyLength: number): string =>
    `${createLongText(language, titleLength)}\n${createLongText(
      language,
      bodyLength,
    )}`;
  return [
    `[BLOG]\n${createLongText(language, 3000)}`,
    `[CARD1]\n${createCard(30, 120)}`,
    `[CARD2]\n${createCard(40, 140)}`,
    `[CARD3]\n${createCard(100, 1200)}`,
    `[CARD6]\n${createCard(30, 120)}`,
    `[THREAD]\n${createLongText(language, 600)}`,
  ].join('\n');
}

async function captureLongPlanningText({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const title = createLongText(app.language, TEXT_LIMITS.topicTitle.max);
  await app.loadDataset(fillToLimits(await app.openSampleShop(), app.language));
  await screenshots.capturePages('long-home', t('home.createContent'));
  await app.tapTab(t('tabs.Calendar'));
  await screenshots.captureState(
    'long-calendar',
    app.getControl(title).first(),
  );
  await app.tapTab(t('tabs.Settings'));
  await screenshots.captureState(
    'long-settings',
    app.getControl(t('brand.title')),
  );
  await app.tap(t('blocks.title'));
  await screenshots.captureState('long-blocks', t('blocks.add'));
  await app.tap(t('common.back'));
  await app.tapTab(t('tabs.TopicBank'));
  await screenshots.captureState('long-bank', t('topics.generate'));
  await app.tap(t('topics.generate'));
  await app.pasteFromClipboard(
    times(
      MAX_GENERATED_TOPIC_COUNT + 20,
      index => `${index} ${title.slice(0, -4)}`,
    ).join('\n'),
  );
  await screenshots.captureState('long-checklist', t('checklist.selectAllNew'));
  await app.tap(t('common.close'));
  await app.tap(t('topics.add'));
  await app.getField(t('topics.titleLabel')).fill(title);
  await app.tap(t('common.save'));
  await screenshots.captureState('long-overlap-dialog', t('overlap.title'));
}

async function captureLongPosts({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.loadDataset(fillToLimits(await app.openSampleShop(), app.language));
  await app.tap(t('home.createContent'));
  await screenshots.captureState(
    'long-create',
    app.getControl(t('create.title'), 'heading'),
  );
  await app.pasteFromClipboard(createLongAnswer(app.language));
  await screenshots.captureState('long-blog', t('result.copyTitle'));
  await app.tapTab(t('result.thread'));
  await screenshots.captureState('long-thread', t('result.threadTooLong'));
  await app.tapTab(t('result.cards'));
  await screenshots.capturePages(
    'long-cards',
    t('cards.warningLabels.truncated'),
  );
  await app.tap(t('cards.name', {cardIndex: 3}));
  await screenshots.capturePages('long-card-editor', t('cards.truncated'));
  await app.tap(t('common.done'));
  await app.tap(t('cards.makeImages'));
  await app.shareSheet.getByRole('button', {name: 'Close'}).tap();
  await screenshots.captureState(
    'long-preview',
    t('preview.skipped', {cardIndexes: '4, 5'}),
  );
}

async function captureAdSlot({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const ad = app.getText('Sample ad');
  await app.openSampleShop();
  await setDeviceState(app, {isAdVisible: true});
  await screenshots.captureState('ad-home', ad);
  await createTodayPosts(app);
  await screenshots.captureState('ad-blog', ad);
  await app.tap(t('common.back'));
  await app.tapTab(t('tabs.TopicBank'));
  await screenshots.captureState('ad-bank', t('topics.generate'));
}

async function captureLargeBank({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const dataset = await app.openSampleShop();
  const {title} = SAMPLE_SHOPS[app.language].todayPost;
  const topics = times(2 * MAX_BATCH_KEY_COUNT, index =>
    createTopic(`${title} ${index + 1}`, 'generated'),
  );
  await app.loadDataset({...dataset, topics: [...dataset.topics, ...topics]});
  await app.tapTab(t('tabs.TopicBank'));
  await screenshots.captureState('large-bank', t('topics.generate'));

  // Without a stored launch index, Home would wait for the whole bank too.
  await expect.poll(() => app.readStoredText()).toContain('omittedCounts');
  await stallLargeReads(app, MAX_BATCH_KEY_COUNT / 2);
  await restartApp(app);
  await screenshots.captureState('large-home', t('home.createContent'));
  await app.tapTab(t('tabs.TopicBank'));
  await screenshots.captureState(
    'bank-loading',
    app.root.getByLabel(t('common.loading'), {exact: true}),
  );
}

export const EXTREME_SCENARIOS: Scenarios = {
  'long planning text': captureLongPlanningText,
  'long posts': captureLongPosts,
  'large bank': captureLargeBank,
  'ad slot': captureAdSlot,
};
