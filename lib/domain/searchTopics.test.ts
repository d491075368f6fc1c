import {createReadyTopic} from '../../test/support/records';
import {searchTopics} from './searchTopics';

const topics = ['Cold Brew at home', '원두 보관법', '1+1 (sale)'].map(title =>
  createReadyTopic(title),
);

test.each([
  ['ignores case and spacing', 'COLDBREW a t', ['Cold Brew at home']],
  ['accepts decomposed Hangul', '원두보관'.normalize('NFD'), ['원두 보관법']],
  ['treats pattern syntax as text', '1+1(', ['1+1 (sale)']],
  ['finds nothing for an absent word', 'latte', []],
])('%s', (_name, query, expectedTitles) => {
  expect(searchTopics(topics, query).map(topic => topic.title)).toEqual(
    expectedTitles,
  );
});
