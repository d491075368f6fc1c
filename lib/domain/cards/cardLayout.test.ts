import {
  computeCardLayout,
  type CardContent,
  type CardTextRole,
} from './cardLayout';

const VARIANTS = ['cover', 'inner', 'closing'] as const;
const KOREAN_TEXT = '원두는 주변의 습기와 냄새를 빠르게 빨아들입니다. ';
const ENGLISH_TEXT = 'Wipe the chain after every wet ride and add fresh oil. ';

function createContent(overrides: Partial<CardContent>): CardContent {
  return {
    variant: 'inner',
    title: '',
    body: '',
    endingBlockText: '',
    businessName: '모퉁이 로스터스',
    pageNumber: 2,
    pageCount: 6,
    ...overrides,
  };
}

function getBlock(role: CardTextRole, overrides: Partial<CardContent>) {
  return computeCardLayout(createContent(overrides)).textBlocks.find(
    block => block.role === role,
  );
}

function isTruncated(overrides: Partial<CardContent>) {
  return computeCardLayout(createContent(overrides)).isTruncated;
}

describe('line breaks', () => {
  test('balances the lines of a title', () => {
    expect(
      getBlock('title', {
        variant: 'closing',
        title: '오늘부터 찬장에 넣어 두세요',
      })?.lines,
    ).toEqual(['오늘부터 찬장에', '넣어 두세요']);
  });

  test('breaks Korean between words', () => {
    const body =
      '꺼낼 때마다 생기는 물방울이 원두에 스며듭니다. 반찬 냄새까지 함께 배어요.';

    expect(getBlock('body', {body})?.lines).toEqual([
      '꺼낼 때마다 생기는 물방울이 원두에',
      '스며듭니다. 반찬 냄새까지 함께 배어요.',
    ]);
  });

  test('breaks inside a word that is wider than the line', () => {
    expect(getBlock('title', {title: '가'.repeat(30)})?.lines).toEqual([
      '가'.repeat(15),
      '가'.repeat(15),
    ]);
  });

  test('shrinks a title to keep a long word whole', () => {
    expect(
      getBlock('title', {variant: 'cover', title: 'Internationalization'})
        ?.lines,
    ).toEqual(['Internationalization']);
  });

  test('keeps explicit newlines and blank lines', () => {
    expect(getBlock('body', {body: 'one\r\n\ntwo \n three'})?.lines).toEqual([
      'one',
      '',
      'two',
      'three',
    ]);
  });

  test('never splits an emoji sequence', () => {
    const lines = getBlock('body', {body: '👩🏽‍🍳'.repeat(20)})?.lines ?? [];

    expect(lines.length).toBeGreaterThan(1);
    lines.forEach(line => expect(line).toMatch(/^(👩🏽‍🍳)+$/u));
  });

  test('composes decomposed Hangul', () => {
    expect(
      getBlock('title', {title: '똠얌꿍'.normalize('NFD')})?.lines,
    ).toEqual(['똠얌꿍']);
  });

  test.each(['$&', '{{name}}', '<b>', '[CARD1]'])('keeps %s as typed', body => {
    expect(getBlock('body', {body})?.lines).toEqual([body]);
  });
});

describe('fitting', () => {
  test.each([
    ['cover', 96],
    ['inner', 76],
    ['closing', 80],
  ] as const)(
    'draws a short %s title at %d pixels',
    (variant, expectedSize) => {
      expect(getBlock('title', {variant, title: '원두 보관'})?.fontSize).toBe(
        expectedSize,
      );
    },
  );

  describe.each(VARIANTS)('on the %s card', variant => {
    test.each([KOREAN_TEXT, ENGLISH_TEXT, '가'])(
      'fits every field filled to its limit with "%s"',
      text => {
        expect(
          isTruncated({
            variant,
            title: ''.padEnd(30, text),
            body: ''.padEnd(120, text),
            endingBlockText: ''.padEnd(300, text),
          }),
        ).toBe(false);
      },
    );

    test('fits a body of 12 lines under a 30-character title', () => {
      expect(
        isTruncated({
          variant,
          title: '가'.repeat(30),
          body: '한 줄\n'.repeat(12),
        }),
      ).toBe(false);
    });
  });

  test('ends an overflowing body with an ellipsis at the minimum size', () => {
    const block = getBlock('body', {body: KOREAN_TEXT.repeat(40)});

    expect(block?.fontSize).toBe(32);
    expect(block?.lines.at(-1)).toMatch(/…$/);
  });

  test('keeps the title and ending block whole when only the body overflows', () => {
    const content = {
      variant: 'closing',
      title: '원두 보관',
      body: KOREAN_TEXT.repeat(40),
      endingBlockText: '상담 환영',
    } as const;

    expect(getBlock('title', content)?.lines).toEqual(['원두 보관']);
    expect(getBlock('endingBlock', content)?.lines).toEqual(['상담 환영']);
  });

  test.each(['title', 'body', 'endingBlockText'])(
    'reports a 100,000-character %s as truncated',
    fieldName => {
      expect(
        isTruncated({variant: 'closing', [fieldName]: '가'.repeat(100_000)}),
      ).toBe(true);
    },
  );

  test('draws no ending block on an inner card', () => {
    expect(
      getBlock('endingBlock', {endingBlockText: '상담 환영'}),
    ).toBeUndefined();
  });
});

describe('footer', () => {
  const businessName = KOREAN_TEXT.repeat(3);

  test('ellipsizes a long business name on one line', () => {
    expect(getBlock('businessName', {businessName})?.lines).toEqual([
      expect.stringMatching(/^원두는.*…$/),
    ]);
  });

  test('does not report a long business name as truncated', () => {
    expect(isTruncated({businessName})).toBe(false);
  });
});
