import {expect} from '@playwright/test';
import {createSampleAnswer} from '../dev/samples/sampleAnswers';
import {SAMPLE_SHOPS} from '../dev/samples/sampleShops';
import {START_TIME} from './support/AppDriver';
import {test} from './support/fixtures';
import {downloadSharedImages} from './support/sharedImages';

const {profile, todayPost} = SAMPLE_SHOPS.ko;
const EDITED_CARD_TITLE = '직접 고친 카드 제목';
const MIN_COLOR_DEVIATION = 10;

test.use({language: 'ko'});

test('turns a topic into posts and six images that survive a reload', async ({
  app,
  context,
  page,
  t,
}) => {
  const editedCardName = `${t('cards.name', {
    cardIndex: 2,
  })}, ${EDITED_CARD_TITLE}`;
  await app.openAt(START_TIME);

  await test.step('set up the brand', async () => {
    await app.tap(t('onboarding.setUpBrand'));
    await app.getField(t('brand.name')).fill(profile.name);
    await app.getField(t('brand.industry')).fill(profile.industry);
    await app.getField(t('brand.intro')).fill(profile.intro);
    await app.tap(t('common.save'));
  });

  await test.step('add a topic', async () => {
    await app.tap(t('topics.add'));
    await app.getField(t('topics.titleLabel')).fill(todayPost.title);
    await app.tap(t('common.save'));
  });

  await test.step('copy the prompt', async () => {
    await app.tap(t('home.createContent'));
    await app.tap(t('common.copy'));
    await expect(app.getText(t('prompt.copied'))).toBeVisible();
    const prompt = await app.readClipboard();
    expect(prompt).toContain(profile.intro);
    expect(prompt).toContain(todayPost.title);
  });

  await test.step('paste the answer and edit a card', async () => {
    await app.pasteFromClipboard(createSampleAnswer('ko'));
    await app.tapTab(t('result.cards'));
    await app.tap(t('cards.name', {cardIndex: 2}));
    await app.getField(t('cards.fields.title')).fill(EDITED_CARD_TITLE);
    await app.tap(t('common.done'));
    await expect(app.getControl(editedCardName)).toBeVisible();
  });

  await test.step('make six images offline', async () => {
    await context.setOffline(true);
    await app.tap(t('cards.makeImages'));
    const images = await downloadSharedImages(app);
    await context.setOffline(false);

    expect(images).toHaveLength(6);
    for (const image of images) {
      expect(image).toMatchObject({format: 'png', width: 1080, height: 1080});
      expect(image.colorDeviation).toBeGreaterThan(MIN_COLOR_DEVIATION);
    }
    expect(new Set(images.map(image => image.pixelHash)).size).toBe(6);
  });

  await test.step('mark the topic as used', async () => {
    await app.shareSheet.getByRole('button', {name: 'Close'}).tap();
    await app.tap(t('topics.markUsed'));
    await expect.poll(() => app.readStoredText()).toContain('"status":"used"');
  });

  await test.step('find everything after a reload', async () => {
    await page.reload();
    await expect(app.getControl(profile.name, 'heading')).toBeVisible();
    await expect(app.getText(t('home.doneLabel'))).toBeVisible();
    await app.tap(t('home.openPosts'));
    await expect(app.getControl(todayPost.title, 'heading')).toBeVisible();
    await expect(app.getField(t('result.editorLabels.blog'))).toHaveValue(
      todayPost.blogParagraphs.join('\n\n'),
    );
    await app.tapTab(t('result.cards'));
    await expect(app.getControl(editedCardName)).toBeVisible();
    await app.tapTab(t('result.thread'));
    await expect(app.getField(t('result.editorLabels.thread'))).toHaveValue(
      todayPost.threadText,
    );
  });
});
