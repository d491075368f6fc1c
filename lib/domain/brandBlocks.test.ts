import {createBlock} from '../../test/support/records';
import {
  advanceBlockCounters,
  countPostsUntilDue,
  getDueBlocks,
  insertBlogBlocks,
  insertThreadBlocks,
} from './brandBlocks';

describe('block frequency', () => {
  test.each([
    ['every', [1, 2, 3, 4, 5, 6]],
    ['half', [2, 4, 6]],
    ['third', [3, 6]],
  ] as const)(
    'a block with frequency %s is due in sets %j',
    (frequency, expectedSetNumbers) => {
      let blocks = [createBlock('Text', {frequency})];

      const setNumbers = [1, 2, 3, 4, 5, 6].filter(() => {
        const isDue = getDueBlocks(blocks).length > 0;
        blocks = advanceBlockCounters(blocks);
        return isDue;
      });

      expect(setNumbers).toEqual(expectedSetNumbers);
    },
  );

  test('a disabled block is never due', () => {
    expect(getDueBlocks([createBlock('Text', {enabled: false})])).toEqual([]);
  });

  test('a disabled block keeps its counter', () => {
    const [block] = advanceBlockCounters([
      createBlock('Text', {enabled: false, useCounter: 4}),
    ]);

    expect(block.useCounter).toBe(4);
  });

  test('counts the posts until a block is due', () => {
    expect(
      countPostsUntilDue(
        createBlock('Text', {frequency: 'third', useCounter: 4}),
      ),
    ).toBe(2);
  });
});

describe('insertBlogBlocks', () => {
  const middleBlock = createBlock('M', {position: 'middle'});

  test('puts the intro first and the ending last', () => {
    const blocks = [
      createBlock('Ending'),
      createBlock('Intro', {position: 'intro'}),
    ];

    expect(insertBlogBlocks('Post', blocks)).toBe('Intro\n\nPost\n\nEnding');
  });

  test.each([
    ['1', '1M'],
    ['12', '1M2'],
    ['123', '1M23'],
    ['1234', '12M34'],
    ['12345', '12M345'],
  ])(
    'inserts the middle block into paragraphs %s as %s',
    (paragraphs, expected) => {
      const blogText = insertBlogBlocks([...paragraphs].join('\n\n'), [
        middleBlock,
      ]);

      expect(blogText).toBe([...expected].join('\n\n'));
    },
  );

  test('treats lines as paragraphs when the post has no blank line', () => {
    expect(insertBlogBlocks('1\n2\n3\n4', [middleBlock])).toBe(
      '1\n2\n\nM\n\n3\n4',
    );
  });

  test('keeps the creation order of blocks at one position', () => {
    expect(insertBlogBlocks('Post', [createBlock('B'), createBlock('A')])).toBe(
      'Post\n\nB\n\nA',
    );
  });
});

test('a thread post takes only the ending blocks', () => {
  const blocks = [
    createBlock('Intro', {position: 'intro'}),
    createBlock('Middle', {position: 'middle'}),
    createBlock('Ending'),
  ];

  expect(insertThreadBlocks('Post', blocks)).toBe('Post\n\nEnding');
});
