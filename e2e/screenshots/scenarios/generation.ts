import {createSampleAnswer} from '../../../dev/samples/sampleAnswers';
import type {AiErrorKind} from '../../../lib/api/aiError';
import kebabCase from 'lodash/kebabCase';
import {enterApiKey, openTopicRequest} from '../../support/flows';
import {restartApp, skipDelays, storeApiKey} from '../deviceControl';
import type {ScenarioContext, Scenarios} from '../scenario';

const AI_ERROR_KINDS: AiErrorKind[] = [
  'keyRejected',
  'quotaReached',
  'noConnection',
  'regionUnsupported',
  'contentFiltered',
  'serviceUnavailable',
];

async function captureApiKey({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  await app.openSampleShop();
  await app.tapTab(t('tabs.Settings'));
  await app.tap(t('settings.apiKey.help'));
  await screenshots.capturePages(
    'key-help-dialog',
    t('settings.apiKey.openPage'),
  );
  await app.tap(t('common.close'));
  await app.getField(t('settings.apiKey.title')).fill('not a key');
  await screenshots.captureState('key-invalid', t('settings.apiKey.invalid'));
  await enterApiKey(app, 'demo-key-rejected');
  await skipDelays(app);
  await screenshots.captureState(
    'key-rejected',
    t('generation.errors.keyRejected.message'),
  );
  await enterApiKey(app, 'demo-success');
  await skipDelays(app);
  await screenshots.captureState('key-works', t('settings.apiKey.works'));
  await app.tap(t('settings.apiKey.remove'));
  await screenshots.capturePages(
    'key-remove-dialog',
    t('settings.apiKey.removeTitle'),
  );
}

async function captureGeneration({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const dataset = await app.openSampleShop();
  await storeApiKey(app, 'demo-never-answers');
  await restartApp(app);
  await app.tap(t('home.createContent'));
  await screenshots.capturePages('create-with-key', t('create.dataNotice'));
  await app.tap(t('generation.generate'));
  await screenshots.captureState('create-loading', t('generation.running'));
  await app.tap(t('common.cancel'));

  for (const kind of AI_ERROR_KINDS) {
    await storeApiKey(app, `demo-${kebabCase(kind)}`);
    await app.tap(t('generation.generate'));
    await skipDelays(app);
    await screenshots.captureState(
      `create-${kebabCase(kind)}`,
      t(`generation.errors.${kind}.title`),
    );
  }

  await storeApiKey(app, 'demo-truncated');
  await app.tap(t('generation.generate'));
  await skipDelays(app);
  await screenshots.captureState('blog-truncated', t('result.truncated'));
  await app.tap(t('common.back'));
  await app.tap(t('home.createContent'));
  await app.tap(t('generation.generate'));
  await screenshots.capturePages(
    'create-replace-dialog',
    t('create.replaceTitle'),
  );

  await storeApiKey(app, 'demo-never-answers');
  await app.loadDataset({
    ...dataset,
    topics: dataset.topics.filter(topic =>
      dataset.contentSets.some(({topicId}) => topicId === topic.id),
    ),
    contentSets: dataset.contentSets.map(contentSet => ({
      ...contentSet,
      pendingAnswerText: createSampleAnswer(app.language),
    })),
  });
  await app.tap(t('create.openDraft'));
  await screenshots.captureState(
    'blog-pending-answer',
    t('result.pendingAnswer'),
  );
  await app.tap(t('common.back'));
  await openTopicRequest(app);
  await screenshots.capturePages(
    'topic-request-with-key',
    t('generation.usePromptMode'),
  );
  await app.tap(t('generation.generate'));
  await screenshots.captureState(
    'topic-request-loading',
    t('generation.running'),
  );
}

export const GENERATION_SCENARIOS: Scenarios = {
  'API key': captureApiKey,
  'in-app generation': captureGeneration,
};
