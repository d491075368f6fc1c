import type {CategoryRules} from '../ruleTypes';
import {
  ADDITIVE,
  ENTIRELY,
  HUNDRED_PERCENT,
  PARTICLE,
  WORD_START,
} from './terms';

export const naturalOrGreen: CategoryRules = {
  phrases: [
    `(${HUNDRED_PERCENT} |순 |완전 )?«천연»( (성분|재료|원료|유래|비누|화장품|조미료|세제|오일|염색|소재))?`,
    '«100%|100프로|100퍼센트» (자연|유기농|식물성|생분해|친환경|순식물)',
    '«자연» (유래|성분|그대로의 (성분|재료|원료))',
    `${WORD_START}«친환경|무공해|무독성|무첨가|무방부제|무msg|무색소|무농약|무항생제|무화학|무파라벤|슈퍼푸드|수퍼푸드|자연친화|생분해»( (소재|세제|제품|자재|재료|포장))?`,
    '(환경|자연) «친화»',
    '(無|무|노|no) «msg|방부제|첨가물|색소|케미|파라벤»',
    `${ADDITIVE}( 걱정)?${PARTICLE}${ENTIRELY}(안 )?«없는|없이|없습|없어|없음|제로|프리|무첨가|0%|free|zero»`,
    `${ADDITIVE}${PARTICLE}${ENTIRELY}«넣지|쓰지|사용하지|첨가하지|들어가지|치지|섞지» 않`,
    `${ADDITIVE}${PARTICLE}${ENTIRELY}안 «넣은|넣어|넣고|넣습|쓰는|씁니|써요|들어»`,
    '(지구|환경)[을를에] «살리는|지키는|무해|해롭지»',
    `«탄소»( 배출)?${PARTICLE}(제로|중립|없|0)`,
  ],
  exceptions: [
    '[가-힣]천연',
    '천연 (기념물|가스|잔디|동굴|덕|두|색(?!소)|가죽|대리석|암반|온천)',
    '친환경 (자동차|차|마크|캠페인|교육|주차|박람회|보일러 지원)',
    `방부제${PARTICLE}없[어으]…(보관|드세요|드셔)`,
    '탄소 중립 (포인트|캠페인|교육|정책)',
  ],
};
