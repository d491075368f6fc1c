import {expect} from '@playwright/test';
import {SAMPLE_SHOPS} from '../dev/samples/sampleShops';
import {test} from './support/fixtures';

// Before 09:00 in Seoul, the UTC date is still the previous day and month.
const EARLY_MORNING = new Date('2027-02-01T07:30:00+09:00');
const LOCAL_DATE = 'Monday, February 1';
const {todayPost} = SAMPLE_SHOPS.en;

test.use({timezoneId: 'Asia/Seoul'});

test.beforeEach(({app}) => app.openSampleShop(EARLY_MORNING));

test('plans today’s topic on the local date', async ({app, t}) => {
  await app.tapTab(t('tabs.Calendar'));

  await expect(app.getControl(LOCAL_DATE)).toHaveAccessibleName(
    [LOCAL_DATE, t('common.today'), t('calendar.dayStatus.planned')].join(', '),
  );
});

test('records a used topic on the local date', async ({app, t}) => {
  await app.tapTab(t('tabs.TopicBank'));
  await app.tap(`${t('topics.moreActions')}: ${todayPost.title}`);
  await app.tap(t('topics.markUsed'));

  await app.tapTab(t('tabs.Calendar'));
  await app.tap(LOCAL_DATE);

  await expect(app.getControl(todayPost.title)).toHaveAccessibleName(
    [todayPost.title, 'Feb 1', t('topics.used')].join(', '),
  );
});
