import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import keyBy from 'lodash/keyBy';
import type {Backup} from '../lib/storage/backupFile';
import type {Dataset} from '../lib/storage/dataset';
import {test} from './support/fixtures';
import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from './support/flows';

/** Leaves out the record order and the settings, which a backup itself changes. */
function getUserContent({profile, blocks, topics, contentSets}: Dataset) {
  return {
    profile,
    blocks,
    topics: keyBy(topics, 'id'),
    contentSets: keyBy(contentSets, 'id'),
  };
}

test('restores deleted data from a downloaded backup', async ({app, t}) => {
  const dataset = await app.openSampleShop();
  await openBackupScreen(app);
  const backupPath = await (await downloadBackup(app)).path();
  await app.tap(t('common.back'));
  await app.tap(t('deleteAll.title'));
  await app.tap(t('deleteAll.confirm'));
  await expect(app.getText(t('home.noBrandTitle'))).toBeVisible();

  await openBackupScreen(app);
  await pickBackupFile(app, backupPath);
  await app.tap(t('backup.confirm'));

  await expect(app.getControl(t('home.createContent'))).toBeVisible();
  await openBackupScreen(app);
  const secondBackup: Backup = JSON.parse(
    await readFile(await (await downloadBackup(app)).path(), 'utf8'),
  );
  expect(getUserContent(secondBackup.data)).toEqual(getUserContent(dataset));
});
