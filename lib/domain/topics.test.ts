import times from 'lodash/times';
import {createReadyTopic, createUsedTopic} from '../../test/support/records';
import {groupTopics, sortTopics} from './topics';

test('sorts topics with one timestamp in creation order', () => {
  const topics = times(100, index =>
    createReadyTopic(`Title ${index}`, {createdAt: '2027-01-01T00:00:00.000Z'}),
  );

  expect(sortTopics([...topics].reverse())).toEqual(topics);
});

test('lists used topics most recently used first', () => {
  const topics = [
    createUsedTopic('Second', '2027-01-02'),
    createUsedTopic('Third', '2027-01-03'),
    createUsedTopic('First', '2027-01-01'),
  ];

  expect(groupTopics(topics).usedTopics.map(topic => topic.title)).toEqual([
    'Third',
    'Second',
    'First',
  ]);
});
