import {createSampleTopicList} from '../../../dev/samples/sampleAnswers';
import {SAMPLE_SHOPS} from '../../../dev/samples/sampleShops';
import {
  MAX_GENERATED_TOPIC_COUNT,
  TEXT_LIMITS,
} from '../../../lib/domain/textLimits';
import {groupTopics} from '../../../lib/domain/topics';
import {openTopicRequest, revealDeleteAction} from '../../support/flows';
import {skipDelays} from '../deviceControl';
import type {ScenarioContext, Scenarios} from '../scenario';

async function captureHomeAndCalendar({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const dataset = await app.openSampleShop();
  const {todayPost} = SAMPLE_SHOPS[app.language];
  await screenshots.capturePages('home', t('home.outputsCaption'));

  await app.tapTab(t('tabs.Calendar'));
  await screenshots.capturePages('calendar', t('calendar.thisMonth'));
  await app.tap(t('calendar.ranges.day'), 'radio');
  await screenshots.captureState(
    'calendar-day',
    app.getControl(todayPost.title),
  );
  await app.tap(t('calendar.previousMonth'));
  await screenshots.captureState('calendar-past', t('calendar.nothingPosted'));

  const {readyTopics, usedTopics} = groupTopics(dataset.topics);
  await app.loadDataset({
    ...dataset,
    topics: [...usedTopics, ...readyTopics.slice(1, 3)],
  });
  await screenshots.captureState(
    'home-draft-few-topics',
    t('home.fewTopicsCaption'),
  );
}

async function captureTopicBank({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const {usedTopics} = groupTopics((await app.openSampleShop()).topics);
  const {todayPost, draftPost} = SAMPLE_SHOPS[app.language];
  const searchField = app.getControl(t('topics.search'), 'searchbox');
  await app.tapTab(t('tabs.TopicBank'));
  await screenshots.capturePages('bank', app.getControl(draftPost.title));
  await searchField.fill(draftPost.title.slice(0, 4));
  await screenshots.captureState(
    'bank-search',
    app.getControl(t('topics.clearSearch')),
  );
  await searchField.fill('zzz');
  await screenshots.captureState('bank-no-results', t('topics.noResultsTitle'));
  await app.tap(t('topics.clearSearch'));

  await app.tap(`${t('topics.moreActions')}: ${todayPost.title}`);
  await screenshots.capturePages('bank-actions-dialog', t('topics.rename'));
  await app.tap(t('topics.rename'));
  await screenshots.captureState('topic-rename', t('topics.titleHint'));
  await app.tap(t('common.close'));

  await app.tap(t('topics.add'));
  await screenshots.captureState('topic-add', t('topics.titleHint'));
  await app.getField(t('topics.titleLabel')).fill('a');
  await app.tap(t('common.save'));
  await screenshots.captureState(
    'topic-error',
    t('validation.tooShort', {...TEXT_LIMITS.topicTitle}),
  );
  await app.getField(t('topics.titleLabel')).fill(todayPost.title);
  await app.tap(t('common.save'));
  await screenshots.capturePages('topic-overlap-dialog', t('overlap.title'));
  await app.tap(t('overlap.saveAnyway'));
  await screenshots.captureState(
    'topic-added-toast',
    t('topics.added', {count: 1}),
  );
  await skipDelays(app);

  const deleteAction = await revealDeleteAction(app, draftPost.title);
  await screenshots.captureState('bank-swiped', deleteAction);
  await deleteAction.tap();
  await screenshots.captureState('bank-undo-toast', t('topics.deleted'));
  await skipDelays(app);
  const usedTabName = t('topics.usedTab', {count: usedTopics.length});
  await app.tapTab(usedTabName);
  await screenshots.captureState(
    'bank-used',
    app.getControl(usedTabName, 'tab'),
  );
}

async function captureTopicGeneration({
  app,
  t,
  screenshots,
}: ScenarioContext): Promise<void> {
  const limit = {max: MAX_GENERATED_TOPIC_COUNT};
  const countField = app.getField(t('topicRequest.count', limit));
  await app.openSampleShop();
  await openTopicRequest(app);
  await screenshots.capturePages('topic-request', t('prompt.title'));
  await countField.fill('101');
  await screenshots.captureState(
    'topic-request-error',
    t('topicRequest.countError', limit),
  );
  await countField.fill('12');

  await app.pasteFromClipboard(`${createSampleTopicList(app.language)}\n13. A`);
  await app.tap(t('checklist.selectAllNew'));
  await screenshots.capturePages('checklist', t('checklist.needsEdit'));
  await app.tap(`${t('common.edit')}: A`);
  await screenshots.capturePages(
    'checklist-edit-dialog',
    t('checklist.editTitle'),
  );
  await app.tap(t('common.cancel'));
  await app.tap(t('checklist.startOver'));
  await screenshots.capturePages(
    'checklist-discard-dialog',
    t('checklist.discardTitle'),
  );
  await app.tap(t('common.cancel'));
  await app.tap(t('common.close'));
  await app.tapTab(t('tabs.Home'));
  await screenshots.captureState(
    'home-unfinished-checklist',
    t('home.checklistTitle'),
  );
}

export const PLANNING_SCENARIOS: Scenarios = {
  'home and calendar': captureHomeAndCalendar,
  'topic bank': captureTopicBank,
  'topic generation': captureTopicGeneration,
};
