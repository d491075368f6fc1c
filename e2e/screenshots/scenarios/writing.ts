import {createSampleAnswer} from '../../../dev/samples/sampleAnswers';
import {SAMPLE_SHOPS} from '../../../dev/samples/sampleShops';
import {createTodayPosts} from '../../support/flows';
import {breakService, skipDelays} from '../deviceControl';
import type {ScenarioContext, Scenarios} from '../scenario';

async function captureCreate({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const dataset = await app.openSampleShop();
  await app.tap(t('home.createContent'));
  await screenshots.capturePages('create', t('prompt.title'));
  await app.tap(t('prompt.showAll'));
  await screenshots.captureState('create-full-prompt', t('prompt.showLess'));
  await app.tap(t('prompt.showLess'));
  await app.tap(t('common.copy'));
  await screenshots.captureState('create-copied-toast', t('prompt.copied'));
  await skipDelays(app);
  await app.tap(t('paste.fromClipboard'));
  await screenshots.captureState(
    'create-prompt-pasted',
    t('paste.errors.promptPasted'),
  );
  await app.pasteFromClipboard(SAMPLE_SHOPS[app.language].todayPost.lead);
  await screenshots.captureState('create-no-markers', t('paste.useAsBlog'));

  await app.loadDataset({...dataset, blocks: []});
  await app.tap(t('home.createContent'));
  await app.tap(t('create.writeMyself'));
  await screenshots.captureState('blog-empty', t('result.accuracyWarning'));
  await app.tapTab(t('result.cards'));
  await screenshots.capturePages('cards-empty', t('cards.makeImages'));
  await app.tap(t('cards.makeImages'));
  await screenshots.captureState('cards-empty-toast', t('cards.allEmpty'));
  await skipDelays(app);
  await app.tap(t('common.back'));
  await app.tap(t('home.createContent'));
  await screenshots.captureState('create-with-draft', t('create.draftCaption'));
}

async function captureResult({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openSampleShop();
  await createTodayPosts(app);
  await screenshots.capturePages('blog', t('storage.saveStatus.saved'));
  await app.tap(t('claims.count', {count: 1}));
  await screenshots.capturePages('claims-dialog', t('claims.message'));
  await app.tap(t('common.close'));
  await app.tapTab(t('result.thread'));
  await screenshots.capturePages(
    'thread',
    app.getField(t('result.editorLabels.thread')),
  );
  await app.tapTab(t('result.cards'));
  await screenshots.capturePages('cards', t('cards.makeImages'));
  await app.tap(t('cards.name', {cardIndex: 6}));
  await screenshots.capturePages('card-editor', t('cards.endingHint'));
  await app.tap(t('common.done'));

  await app.tap(t('result.pasteWholeAnswer'));
  await screenshots.capturePages('paste-answer', t('paste.description'));
  await app.pasteFromClipboard(
    `[BLOG]\n${t('sampleCards.inner.body')}\n[CARD1]\n${t(
      'sampleCards.cover.title',
    )}`,
  );
  await screenshots.capturePages(
    'paste-conflict-dialog',
    t('paste.conflictTitle'),
  );
  await app.tap(t('paste.cardsOnly'));
  await screenshots.captureState(
    'cards-missing-sections',
    app.getControl(t('common.undo')),
  );
  await app.tap(t('common.undo'));
  await app.tap(t('result.pasteWholeAnswer'));
  await app.pasteFromClipboard(
    createSampleAnswer(app.language).replace('[CARD1]', '[CARD1]\n★'),
  );
  await screenshots.captureState(
    'cards-replaced',
    app.getControl(t('common.undo')),
  );
}

async function captureCardExport({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openSampleShop();
  await createTodayPosts(app);
  await app.tapTab(t('result.cards'));

  const endHang = await breakService(
    app,
    'imageCapture',
    'captureView',
    'hang',
  );
  await app.tap(t('cards.makeImages'));
  await screenshots.captureState(
    'preview-loading',
    t('preview.progress', {cardIndex: 1, cardCount: 6}),
  );
  await app.tap(t('common.back'));
  await endHang();

  const endFailure = await breakService(
    app,
    'imageCapture',
    'captureView',
    'reject',
  );
  await app.tap(t('cards.makeImages'));
  await screenshots.captureState('preview-error', t('preview.failed'));
  await endFailure();

  await app.tap(t('common.retry'));
  await app.shareSheet.getByRole('button', {name: 'Close'}).tap();
  await screenshots.capturePages('preview', t('preview.done', {count: 6}));
  await app.tap(t('preview.saveToGallery'));
  await screenshots.captureState(
    'preview-saved-toast',
    t('preview.savedToGallery', {count: 6}),
  );
  await app.tap(t('topics.markUsed'));
  await screenshots.captureState('home-done', t('home.doneLabel'));
}

export const WRITING_SCENARIOS: Scenarios = {
  create: captureCreate,
  result: captureResult,
  'card export': captureCardExport,
};
