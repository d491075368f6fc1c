import {matchBareCardMarker, matchBracketMarker} from './answerMarkers';

describe('matchBracketMarker', () => {
  test.each([
    ['[Blog Post]', 'blog'],
    ['<블로그>', 'blog'],
    ['📝 [BLOG]', 'blog'],
    ['1️⃣ [BLOG]', 'blog'],
    ['1. [BLOG]', 'blog'],
    ['=== [BLOG] ===', 'blog'],
    ['✨ [THREADS] ✨', 'thread'],
    ['[쓰레드]:', 'thread'],
    ['• [CARD_2]', 2],
    ['**[CARD 02]', 2],
    ['［ＣＡＲＤ３］', 3],
    ['[카드뉴스 4].', 4],
    ['[5장] —', 5],
    ['[Card 6/6]', 6],
  ])('reads %j as section %j without text', (line, sectionId) => {
    expect(matchBracketMarker(line)).toEqual({
      kind: 'section',
      sectionId,
      firstLine: '',
    });
  });

  test.each([
    ['[CARD1]: 봄 할인', '봄 할인'],
    ['[CARD1] - 봄 할인', '봄 할인'],
    ['[CARD1: 봄 할인]', '봄 할인'],
    ['[CARD1 - 표지] 봄 할인', '봄 할인'],
    ['[CARD1] -20% 할인', '-20% 할인'],
    ['[CARD1] ...and more', '...and more'],
    ['[BLOG] ## 봄 할인', '봄 할인'],
    ['[THREAD] #봄맞이', '#봄맞이'],
  ])('reads the first line of %j as %j', (line, firstLine) => {
    expect(matchBracketMarker(line)).toMatchObject({firstLine});
  });

  test.each(['[/BLOG]', '</CARD1>', '[END OF THREAD]', '[블로그 끝]'])(
    'reads %j as a closing tag',
    line => {
      expect(matchBracketMarker(line)).toEqual({kind: 'closingTag'});
    },
  );

  test.each([
    '[CARD7]',
    '[CARD12]',
    '[블로그 이벤트] 안내',
    '[카드 결제] 가능',
    '[Weekend]',
    'See [CARD1] below',
  ])('finds no marker in %j', line => {
    expect(matchBracketMarker(line)).toBeNull();
  });
});

describe('matchBareCardMarker', () => {
  test.each([
    '2장. 봄',
    '📌 2장) 봄',
    'card2: 봄',
    '카드 2 – 봄',
    'Card 2/6 봄',
  ])('reads %j as card 2', line => {
    expect(matchBareCardMarker(line)).toEqual({
      kind: 'section',
      sectionId: 2,
      firstLine: '봄',
    });
  });

  test.each(['1장당 500원', '12장', '7장', 'Card 10', 'Card 1.5', 'Card 1st'])(
    'finds no marker in %j',
    line => {
      expect(matchBareCardMarker(line)).toBeNull();
    },
  );
});
