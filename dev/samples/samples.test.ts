import {findClaims} from '../../lib/domain/findClaims';
import {getMissingSections} from '../../lib/domain/contentSets';
import {parseAnswer} from '../../lib/domain/parseAnswer';
import {parseTopicList} from '../../lib/domain/parseTopicList';
import {findOverlaps} from '../../lib/domain/topicOverlap';
import {datasetSchema} from '../../lib/storage/dataset';
import {createSampleDataset} from './createSampleDataset';
import {createSampleAnswer, createSampleTopicList} from './sampleAnswers';

describe.each(['ko', 'en'] as const)('the %s samples', language => {
  const dataset = createSampleDataset(language, new Date(2027, 0, 14, 9));

  test('form a valid dataset', () => {
    expect(datasetSchema.parse(dataset)).toEqual(dataset);
  });

  test('have an answer with every section', () => {
    expect(
      getMissingSections(parseAnswer(createSampleAnswer(language))),
    ).toEqual([]);
  });

  test('have an answer with one claim', () => {
    expect(findClaims(createSampleAnswer(language))).toHaveLength(1);
  });

  test('suggest one topic that overlaps the bank', () => {
    const titles = parseTopicList(createSampleTopicList(language));

    expect(findOverlaps(titles, dataset.topics).flat()).toHaveLength(1);
  });
});
