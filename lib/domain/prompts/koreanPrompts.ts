import type {BrandProfile} from '../../../types/model';
import {joinPromptLines, type PromptTemplates} from './promptTemplates';

const TONE_DESCRIPTIONS: Record<BrandProfile['tone'], string> = {
  friendly: '친근하고 따뜻하게',
  professional: '전문적이고 믿음직하게',
  casual: '가볍고 편안하게',
};

const COMMON_RULES = joinPromptLines([
  '규칙',
  '- "최저가", "100% 보장", "효과 보장", "최고"처럼 단정하거나 과장하는 표현은 쓰지 마세요.',
  '- 가격, 날짜, 주소, 고객 후기를 지어내지 마세요.',
  '- 위 소개 글과 같은 언어로 써 주세요.',
  '- 마크다운 없이 일반 텍스트로 써 주세요.',
]);

function formatProfile(profile: BrandProfile): string {
  return joinPromptLines([
    '가게 정보',
    profile.name !== '' && `- 가게 이름: ${profile.name}`,
    `- 업종: ${profile.industry}`,
    `- 소개: ${profile.intro}`,
    profile.audience !== '' && `- 주요 고객: ${profile.audience}`,
    `- 말투: ${TONE_DESCRIPTIONS[profile.tone]}`,
  ]);
}

export const koreanPrompts: PromptTemplates = {
  formatContentRequest: (profile, values) =>
    joinPromptLines([
      `아래 가게의 블로그 글, 카드뉴스 6장, 스레드 글을 써 주세요. 주제: ${values.topicTitle}`,
      '',
      formatProfile(profile),
      '',
      COMMON_RULES,
      `- 카드 6장은 하나의 이야기로 이어 주세요. 카드의 첫 줄은 제목(${values.cardTitleLength}자 이내), 그다음 줄은 본문(${values.cardBodyLength}자 이내)입니다.`,
      '',
      '형식: 대괄호 표시는 그대로, 한 줄에 하나씩 적어 주세요.',
      '[BLOG]',
      '1,500~2,500자(영어라면 500~800단어). 문단은 짧게 쓰고 문단 사이는 한 줄 띄웁니다. 제목 줄은 넣지 않습니다.',
      '[CARD1]',
      '넘겨 보고 싶어지는 첫마디',
      '[CARD2]',
      '첫 번째 핵심',
      '[CARD3]',
      '두 번째 핵심',
      '[CARD4]',
      '세 번째 핵심',
      '[CARD5]',
      '네 번째 핵심',
      '[CARD6]',
      '독자가 해 볼 행동 한 가지',
      '[THREAD]',
      `${values.threadLength}자 이내의 짧은 글`,
      '[END]',
    ]),

  formatTopicRequest: (profile, {topicCount, themeHint, recentTitles}) =>
    joinPromptLines([
      `아래 가게의 블로그 주제를 추천해 주세요. 주제 개수: ${topicCount}`,
      themeHint !== '' && `키워드: ${themeHint}`,
      '',
      formatProfile(profile),
      '',
      COMMON_RULES,
      '- 한 줄에 주제 하나씩, 설명 없이 40자 이내의 제목만 적어 주세요.',
      '- 고객에게 도움이 되거나 흥미로운 내용으로, 서로 겹치지 않게 골라 주세요.',
      recentTitles.length > 0 &&
        joinPromptLines([
          '',
          '아래 주제는 표현을 바꿔서도 반복하지 마세요',
          ...recentTitles.map(title => `- ${title}`),
        ]),
    ]),

  closingLine: '인사말이나 설명 없이 요청한 형식으로만 답해 주세요.',
};
