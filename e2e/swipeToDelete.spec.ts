import {expect} from '@playwright/test';
import {SAMPLE_SHOPS} from '../dev/samples/sampleShops';
import {test} from './support/fixtures';
import {revealDeleteAction} from './support/flows';

const {draftPost} = SAMPLE_SHOPS.en;

test.beforeEach(async ({app, t}) => {
  await app.openSampleShop();
  await app.tapTab(t('tabs.TopicBank'));
  const deleteAction = await revealDeleteAction(app, draftPost.title);
  await deleteAction.tap();
});

test('deletes a swiped topic', async ({app}) => {
  await expect(app.getControl(draftPost.title)).toBeHidden();
  await expect.poll(() => app.readStoredText()).not.toContain(draftPost.title);
});

test('restores a swiped topic and its draft on Undo', async ({app, t}) => {
  await app.tap(t('common.undo'));

  await app.tap(draftPost.title);
  await app.tap(t('create.openDraft'));
  await expect(app.getField(t('result.editorLabels.blog'))).toHaveValue(
    new RegExp(draftPost.lead),
  );
});
