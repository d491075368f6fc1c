import fc from 'fast-check';
import topicListCases from '../../test/fixtures/cases/topicLists.json';
import {
  emphasisArbitrary,
  pasteEffectArbitrary,
  plainLineArbitrary,
  PROPERTY_PARAMETERS,
  syntaxNoiseArbitrary,
} from '../../test/fixtures/markdownArbitraries';
import {parseTopicList} from './parseTopicList';

test.each(topicListCases)('$name', ({input, expected}) => {
  expect(parseTopicList(input)).toEqual(expected);
});

test.each([
  '1.봄 메뉴',
  '1\\. 봄 메뉴',
  '**1. 봄 메뉴**',
  '１． 봄 메뉴',
  '1 - 봄 메뉴',
  '[12] 봄 메뉴',
  '㉑ 봄 메뉴',
  '1️⃣ 봄 메뉴',
  '주제 1: 봄 메뉴',
  '\t1.\t봄 메뉴',
  '- 1. 「봄 메뉴」',
  '· 봄 메뉴',
  '-봄 메뉴',
])('removes the list mark of %j', line => {
  expect(parseTopicList(line)).toEqual(['봄 메뉴']);
});

test.each([
  '1:1 상담 안내',
  '10 - 20대 추천 메뉴',
  '2027. 새해 인사',
  '-5도에 마시는 라테',
  '#1 question we get',
  '"Light" or "dark"',
  '[공지] 휴무 안내',
  '☕ 원두 보관법',
])('keeps the title %j', title => {
  expect(parseTopicList(title)).toEqual([title]);
});

test('removes single quotes around a title with an apostrophe', () => {
  expect(parseTopicList('‘A baker’s day’')).toEqual(['A baker’s day']);
});

test('keeps the plain lines when only half are list items', () => {
  expect(parseTopicList('봄 메뉴\n- 여름 음료')).toEqual([
    '봄 메뉴',
    '여름 음료',
  ]);
});

test('reads the title column of a table', () => {
  const table = '| 번호 | 주제 | 제목 |\n|---|---|---|\n| 1 | 계절 | 봄 메뉴 |';

  expect(parseTopicList(table)).toEqual(['봄 메뉴']);
});

test('reads the first text column of a table without a title column', () => {
  const table = '| # | Idea | Why |\n|---|---|---|\n| 1 | Rye | It keeps |';

  expect(parseTopicList(table)).toEqual(['Rye']);
});

test('reads a table that was copied with tabs', () => {
  const table = '번호\t주제\t설명\n1\t봄 메뉴\t계절\n2\t원두 보관법\t정보';

  expect(parseTopicList(table)).toEqual(['봄 메뉴', '원두 보관법']);
});

test('returns more than 100 titles, so that the caller can report the rest', () => {
  expect(parseTopicList('봄 메뉴\n'.repeat(120))).toHaveLength(120);
});

test('a decorated list gives the titles of the clean list', () => {
  const itemArbitrary = fc.record({
    title: plainLineArbitrary,
    listMark: fc.constantFrom('1. ', '27) ', '(3) ', '④ ', '- ', '* ', '• '),
    quotes: fc.constantFrom(['', ''], ['"', '"'], ['“', '”']),
    addEmphasis: emphasisArbitrary,
  });
  const property = fc.property(
    fc.array(itemArbitrary, {minLength: 3}),
    pasteEffectArbitrary,
    (items, applyPasteEffects) => {
      const lines = items.map(
        ({title, listMark, quotes, addEmphasis}) =>
          listMark + quotes[0] + addEmphasis(title) + quotes[1],
      );
      const answer = ['Sure!', '## Ideas', ...lines, '---', 'More?'].join('\n');

      expect(parseTopicList(applyPasteEffects(answer))).toEqual(
        items.map(item => item.title),
      );
    },
  );

  fc.assert(property, PROPERTY_PARAMETERS);
});

test('any text gives trimmed, non-empty, single-line titles', () => {
  const property = fc.property(syntaxNoiseArbitrary, text => {
    for (const title of parseTopicList(text)) {
      expect(title).toMatch(/^\S(?:.*\S)?$/);
    }
  });

  fc.assert(property, PROPERTY_PARAMETERS);
});
