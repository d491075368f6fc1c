import {getClaimContext, MAX_CONTEXT_LENGTH} from './getClaimContext';

function getContext(textBefore: string, phrase: string, textAfter: string) {
  return getClaimContext(textBefore + phrase + textAfter, {
    startIndex: textBefore.length,
    endIndex: textBefore.length + phrase.length,
    category: 'superlative',
  });
}

describe('getClaimContext', () => {
  test('returns the sentence around the claim', () => {
    expect(
      getContext('안녕하세요. 저희는 ', '업계 최고', '입니다! 또 오세요.'),
    ).toEqual({
      textBefore: '저희는 ',
      phrase: '업계 최고',
      textAfter: '입니다!',
    });
  });

  test('stops at line breaks', () => {
    expect(
      getContext('Hello\nTry ', 'the best', ' bread\r\nBye'),
    ).toMatchObject({textBefore: 'Try ', textAfter: ' bread'});
  });

  test('does not end a sentence at a decimal point', () => {
    expect(
      getContext('At 4.5 stars, ', 'the best', ' for $2.50.'),
    ).toMatchObject({textBefore: 'At 4.5 stars, ', textAfter: ' for $2.50.'});
  });

  test('shortens a long sentence between words', () => {
    const context = getContext(
      'wonderful '.repeat(30) + 'and ',
      'finest',
      ' and' + ' wonderful'.repeat(30),
    );

    expect(context.textBefore).toMatch(/^…(wonderful )+and $/);
    expect(context.textAfter).toMatch(/^ and( wonderful)+…$/);
  });

  test('bounds text that has no spaces', () => {
    const context = getContext('가'.repeat(500), '최고', '나'.repeat(500));

    expect(context.textBefore).toHaveLength(MAX_CONTEXT_LENGTH + 1);
    expect(context.textAfter).toHaveLength(MAX_CONTEXT_LENGTH + 1);
  });

  test('does not split a surrogate pair', () => {
    const context = getContext(
      '🎉'.repeat(99) + 'a',
      '최고',
      'a' + '🎉'.repeat(99),
    );

    expect(context.textBefore).toMatch(/^…(🎉)+a$/);
    expect(context.textAfter).toMatch(/^a(🎉)+…$/);
  });
});
