import type {ClaimCategory} from '../../lib/domain/claims/claimCategory';

export const claimCategories: Record<
  ClaimCategory,
  {name: string; reason: string; suggestion: string}
> = {
  diseaseEffect: {
    name: '질병·치료 효과',
    reason:
      '병을 고치거나 막아 준다고 읽힐 수 있어요. 식품과 화장품은 특히 조심해야 해요.',
    suggestion:
      '효능 대신 재료나 느낌을 적어 보세요. 예: “생강을 넣어 따뜻하게 마시기 좋아요”',
  },
  guaranteedResult: {
    name: '결과 보장',
    reason:
      '결과는 사람마다 달라서, 누구에게나 약속하려면 근거가 필요할 수 있어요.',
    suggestion:
      '해 드리는 일이나 보증 범위와 기간을 적어 보세요. 예: “수리한 부품은 6개월간 무상으로 봐 드려요”',
  },
  absoluteSafety: {
    name: '안전 단정',
    reason: '부작용이나 위험이 전혀 없다는 말은 입증하기 어려워요.',
    suggestion:
      '어떻게 조심하는지 알려 주세요. 예: “시술 전에 피부 상태를 먼저 확인해요”',
  },
  lowestPrice: {
    name: '최저가',
    reason:
      '가장 싸다고 하려면 다른 가게와 비교한 최신 자료가 필요할 수 있어요.',
    suggestion:
      '실제 가격이나 할인 내용을 적어 보세요. 예: “이번 주는 아메리카노가 3,000원이에요”',
  },
  rank: {
    name: '1위·최초·유일',
    reason:
      '순위나 최초, 유일이라는 말에는 조사 기관과 기간 같은 근거가 필요할 수 있어요.',
    suggestion:
      '출처를 밝히거나 확인할 수 있는 사실을 적어 보세요. 예: “2015년부터 한자리를 지켜 왔어요”',
  },
  superlative: {
    name: '최상급 표현',
    reason: '다른 모든 가게보다 낫다는 뜻으로 읽히면 근거가 필요할 수 있어요.',
    suggestion:
      '무엇이 좋은지 구체적으로 적어 보세요. 예: “매일 아침 직접 반죽해서 구워요”',
  },
  permanentOrInstant: {
    name: '영구·즉시·완벽',
    reason:
      '효과가 바로, 완벽하게, 영원히 나타난다는 말은 실제보다 큰 기대를 줄 수 있어요.',
    suggestion:
      '보통 걸리는 기간과 개인차를 알려 주세요. 예: “보통 4주쯤 유지되고, 사람마다 달라요”',
  },
  authority: {
    name: '인증·추천·후기',
    reason:
      '기관 인증이나 전문가 추천, 후기를 내세우려면 증빙이 필요할 수 있고 업종에 따라 제한도 있어요.',
    suggestion:
      '누가 언제 무엇을 확인했는지 적거나, 직접 하는 일을 소개해 보세요. 예: “전 성분을 매장에 안내해 두었어요”',
  },
  naturalOrGreen: {
    name: '천연·무첨가·친환경',
    reason:
      '범위를 밝히지 않으면 제품 전체가 그렇다고 읽혀서 근거가 필요할 수 있어요.',
    suggestion:
      '어떤 재료나 부분인지 적어 보세요. 예: “포장 상자는 재생 종이로 만들었어요”',
  },
  comparison: {
    name: '다른 곳과 비교',
    reason: '다른 가게보다 낫다고 하려면 비교 대상과 기준이 분명해야 해요.',
    suggestion:
      '비교 대신 우리 가게가 하는 일을 적어 보세요. 예: “육수는 매일 12시간 끓여요”',
  },
};
