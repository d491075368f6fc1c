import type {Download, Locator} from '@playwright/test';
import {createSampleAnswer} from '../../dev/samples/sampleAnswers';
import type {AppDriver} from './AppDriver';
import {swipeLeft} from './deviceInput';

/** Goes from Home to Result by pasting an answer for today's topic. */
export async function createTodayPosts(
  app: AppDriver,
  answerText: string = createSampleAnswer(app.language),
): Promise<void> {
  await app.tap(app.t('home.createContent'));
  await app.pasteFromClipboard(answerText);
  await app.getField(app.t('result.editorLabels.blog')).waitFor();
}

export async function openTopicRequest(app: AppDriver): Promise<void> {
  await app.tapTab(app.t('tabs.TopicBank'));
  await app.tap(app.t('topics.generate'));
}

export async function openBackupScreen(app: AppDriver): Promise<void> {
  await app.tapTab(app.t('tabs.Settings'));
  await app.tap(app.t('backup.title'));
}

/** Enters and tests a key. It starts and ends on Settings. */
export async function enterApiKey(
  app: AppDriver,
  apiKey: string,
): Promise<void> {
  await app.getField(app.t('settings.apiKey.title')).fill(apiKey);
  await app.tap(app.t('settings.apiKey.test'));
}

/** Starts on the backup screen. */
export async function downloadBackup(app: AppDriver): Promise<Download> {
  const download = app.page.waitForEvent('download');
  await app.tap(app.t('backup.save'));
  return download;
}

/** Starts on the backup screen. */
export async function pickBackupFile(
  app: AppDriver,
  filePath: string,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(app.t('backup.restore'));
  await (await fileChooser).setFiles(filePath);
}

/** Swipes a row of the topic bank open, and returns its Delete action. */
export async function revealDeleteAction(
  app: AppDriver,
  title: string,
): Promise<Locator> {
  const row = app.getControl(title);
  await swipeLeft(row);
  // The action is hidden from screen readers, so it has no role.
  return app.root
    .locator('div', {has: app.page.getByText(title, {exact: true})})
    .filter({hasText: app.t('common.delete')})
    .last()
    .getByText(app.t('common.delete'), {exact: true});
}
