import {createUsedTopic} from '../../test/support/records';
import {reviewChecklist} from './reviewChecklist';

test('names the used topic that a line overlaps', () => {
  const topics = [createUsedTopic('봄맞이 할인 이벤트 안내', '2027-01-01')];

  expect(reviewChecklist(['봄맞이 할인 이벤트'], topics)).toEqual([
    {status: 'overlapsTopic', title: '봄맞이 할인 이벤트 안내'},
  ]);
});

test('keeps the first of a similar pair new', () => {
  expect(
    reviewChecklist(['Cold brew at home', 'Cold brew at home, fast'], []),
  ).toEqual([
    {status: 'new'},
    {status: 'overlapsLine', title: 'Cold brew at home', lineNumber: 1},
  ]);
});

test('does not compare a line with an invalid line above it', () => {
  expect(reviewChecklist(['봄', '봄맞이 할인'], [])).toEqual([
    {status: 'invalidLength'},
    {status: 'new'},
  ]);
});
