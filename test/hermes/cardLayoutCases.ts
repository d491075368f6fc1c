import {
  computeCardLayout,
  type CardContent,
} from '../../lib/domain/cards/cardLayout';
import type {DomainCase} from './domainCases';

const VARIANTS: CardContent['variant'][] = ['cover', 'inner', 'closing'];

const BASE_CONTENT: Omit<CardContent, 'variant'> = {
  title: '원두, 냉장고에 넣지 마세요',
  body: '습기와 냄새가 배어 향이 빨리 날아가요. 서늘한 그늘에 두세요.',
  endingBlockText: '예약은 프로필 링크에서 받아요.',
  businessName: '모퉁이 커피',
  pageNumber: 2,
  pageCount: 6,
};

const CONTENT_OVERRIDES: Record<string, Partial<CardContent>> = {
  'Korean text': {},
  'English text': {
    title: 'Why rye bread keeps longer',
    body: 'Its dense crumb holds moisture, so a loaf stays soft for a week.',
  },
  'empty text': {title: '', body: '', endingBlockText: '', businessName: ''},
  'a word wider than the line': {title: '가'.repeat(30)},
  'a body of 12 lines': {body: '평일 10시부터\n'.repeat(12)},
  'overflowing text': {
    body: '매일 아침 직접 볶습니다. '.repeat(100),
    endingBlockText: '상담은 전화로 예약해 주세요. '.repeat(17),
    businessName: '모퉁이 커피 로스터스 '.repeat(10),
  },
  'emoji and rare glyphs': {
    title: '똠얌꿍 茶 ₩9,900',
    body: '가족 할인 👨‍👩‍👧 🇰🇷 ❤️ 1️⃣ 👍🏽 '.repeat(6),
  },
  'decomposed Hangul': {title: '봄맞이 할인'.normalize('NFD')},
};

export const CARD_LAYOUT_CASES: DomainCase[] = VARIANTS.flatMap(variant =>
  Object.entries(CONTENT_OVERRIDES).map(([name, overrides]) => ({
    name: `computeCardLayout: ${variant} card with ${name}`,
    run: () => computeCardLayout({...BASE_CONTENT, ...overrides, variant}),
  })),
);
