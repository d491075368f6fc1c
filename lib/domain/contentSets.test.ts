import {
  createAnswerText,
  createBlock,
  createContentSet,
  createReadyTopic,
} from '../../test/support/records';
import {
  createEmptyContentSet,
  fillWithBlocks,
  getMissingSections,
  mergeAnswer,
  wouldReplacePostText,
} from './contentSets';
import {parseAnswer} from './parseAnswer';

const topic = createReadyTopic('Storing beans');
const block = createBlock('Book ahead.');
const draft = createContentSet(topic, {
  blockIdsApplied: [block.id],
  endingBlockText: block.text,
});
const fullAnswer = parseAnswer(createAnswerText());

describe('mergeAnswer', () => {
  test('keeps a blog that the answer lacks, although a block is due', () => {
    const answer = parseAnswer(createAnswerText('New', ['BLOG']));

    expect(mergeAnswer(draft, answer, [block], 'all').blogText).toBe(
      'Draft blog',
    );
  });

  test('keeps the body of a card whose answer has only a title', () => {
    const mergedSet = mergeAnswer(
      draft,
      parseAnswer('[CARD1]\nNew title'),
      [],
      'all',
    );

    expect(mergedSet.cards[0]).toEqual({
      index: 1,
      title: 'New title',
      body: 'Draft body 1',
    });
  });

  test('keeps the title of a card whose answer has only a body', () => {
    const mergedSet = mergeAnswer(
      draft,
      parseAnswer('[CARD1]\nBody: New body'),
      [],
      'all',
    );

    expect(mergedSet.cards[0]).toEqual({
      index: 1,
      title: 'Draft title 1',
      body: 'New body',
    });
  });

  test('fills an empty thread but not a written blog with scope cardsOnly', () => {
    const mergedSet = mergeAnswer(
      {...draft, threadText: ''},
      fullAnswer,
      [],
      'cardsOnly',
    );

    expect(mergedSet).toMatchObject({
      blogText: 'Draft blog',
      threadText: 'New thread',
    });
  });

  test('gives card 6 the first applied ending block', () => {
    const blocks = [block, createBlock('Second ending.')];

    const mergedSet = mergeAnswer(
      createEmptyContentSet(topic.id, blocks),
      fullAnswer,
      blocks,
      'all',
    );

    expect(mergedSet.endingBlockText).toBe('Book ahead.');
  });

  test('leaves out an applied block that was deleted since', () => {
    expect(mergeAnswer(draft, fullAnswer, [], 'all')).toMatchObject({
      blogText: 'New blog',
      endingBlockText: '',
    });
  });

  test('leaves out a block that was added since', () => {
    const mergedSet = mergeAnswer(
      draft,
      fullAnswer,
      [block, createBlock('Later.')],
      'all',
    );

    expect(mergedSet.threadText).toBe('New thread\n\nBook ahead.');
  });

  test('keeps ending text that the user typed without a block', () => {
    const typedSet = createContentSet(topic, {endingBlockText: 'Typed'});

    expect(mergeAnswer(typedSet, fullAnswer, [], 'all').endingBlockText).toBe(
      'Typed',
    );
  });
});

describe('wouldReplacePostText', () => {
  test('is true when the answer changes a written blog', () => {
    expect(wouldReplacePostText(draft, fullAnswer, [block])).toBe(true);
  });

  test('is false when the posts hold only their blocks', () => {
    const manualDraft = fillWithBlocks(
      createEmptyContentSet(topic.id, [block]),
      [block],
    );

    expect(wouldReplacePostText(manualDraft, fullAnswer, [block])).toBe(false);
  });
});

test('lists the missing sections in reading order', () => {
  const answer = parseAnswer(
    createAnswerText('New', ['THREAD', 'CARD3', 'BLOG']),
  );

  expect(getMissingSections(answer)).toEqual(['blog', 3, 'thread']);
});
