import {expect} from '@playwright/test';
import {composeSyllables, setCaret} from './support/deviceInput';
import {test} from './support/fixtures';
import {createTodayPosts, openTopicRequest} from './support/flows';

const SYLLABLES = [
  ['ㅎ', '하', '한'],
  ['ㄱ', '그', '글'],
];

test.use({language: 'ko'});

test.beforeEach(({app}) => app.openSampleShop());

test('composes Hangul in the middle of the blog text', async ({
  app,
  page,
  t,
}) => {
  await createTodayPosts(app);
  const blogField = app.getField(t('result.editorLabels.blog'));
  const blogText = await blogField.inputValue();
  const caretIndex = 50;
  const expectedText = `${blogText.slice(0, caretIndex)}한글${blogText.slice(
    caretIndex,
  )}`;

  await setCaret(blogField, caretIndex);
  await composeSyllables(page, SYLLABLES);

  await expect(blogField).toHaveValue(expectedText);
  await expect
    .poll(() => app.readStoredText())
    .toContain(JSON.stringify(expectedText));
});

test('composes Hangul in the middle of a checklist line', async ({
  app,
  page,
  t,
}) => {
  await openTopicRequest(app);
  await app.pasteFromClipboard('1. 우리 메뉴판\n2. 겨울 디저트');
  await app.tap(`${t('common.edit')}: 우리 메뉴판`);

  await setCaret(app.getField(t('topics.titleLabel')), '우리 '.length);
  await composeSyllables(page, SYLLABLES);
  await app.tap(t('common.save'));

  await expect(app.getControl('우리 한글메뉴판', 'checkbox')).toBeVisible();
});
