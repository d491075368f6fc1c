import {parseCardText} from './parseCardText';

test.each([
  '봄 할인\n\n3월 한정',
  '• 제목: 봄 할인\n• 내용: 3월 한정',
  '[제목] 봄 할인\n[본문] 3월 한정',
  'TITLE：봄 할인\nBody text : 3월 한정',
  '제목:\n봄 할인\n\n본문:\n3월 한정',
  '제목: 봄 할인 / 본문: 3월 한정',
  '(표지)\n제목: 봄 할인\n본문: 3월 한정',
])('splits %j into title and body', sectionText => {
  expect(parseCardText(sectionText)).toEqual({
    title: '봄 할인',
    body: '3월 한정',
  });
});

test('keeps a title label that is part of the body', () => {
  expect(parseCardText('이달의 책\n제목: 토지\n저자: 박경리')).toEqual({
    title: '이달의 책',
    body: '제목: 토지\n저자: 박경리',
  });
});

test('keeps a label word that has no colon', () => {
  expect(parseCardText('제목 짓는 법\nBody care basics')).toEqual({
    title: '제목 짓는 법',
    body: 'Body care basics',
  });
});

test('leaves the title empty when only the body has text', () => {
  expect(parseCardText('제목:\n본문: 3월 한정')).toEqual({
    title: '',
    body: '3월 한정',
  });
});

test('returns null for labels without text', () => {
  expect(parseCardText('Title:\nBody:')).toBeNull();
});
