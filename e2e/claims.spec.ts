import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {createTodayPosts} from './support/flows';

test('selects the phrase of a tapped claim', async ({app, t}) => {
  const phrase = 'the lowest price';
  await app.openSampleShop();
  await createTodayPosts(app, `[BLOG]\nWe sell tires at ${phrase}.`);
  const blogField = app.getField(t('result.editorLabels.blog'));

  await app.tap(t('claims.count', {count: 1}));
  await app.tap(new RegExp(`^${t('claimCategories.lowestPrice.name')}`));

  await expect(blogField).toBeFocused();
  await expect
    .poll(() =>
      blogField.evaluate((input: HTMLTextAreaElement) =>
        input.value.slice(input.selectionStart, input.selectionEnd),
      ),
    )
    .toBe(phrase);
});
