import type {LanguageRules} from '../ruleTypes';
import {absoluteSafety} from './absoluteSafety';
import {authority} from './authority';
import {comparison} from './comparison';
import {diseaseEffect} from './diseaseEffect';
import {guaranteedResult} from './guaranteedResult';
import {lowestPrice} from './lowestPrice';
import {naturalOrGreen} from './naturalOrGreen';
import {permanentOrInstant} from './permanentOrInstant';
import {rank} from './rank';
import {superlative} from './superlative';

const TRAILING_PARTICLE: string =
  '(?:[이가은는을를의에도로와과]|으로|입니다|이에요|예요)(?![가-힣])';

export const koreanRules: LanguageRules = {
  separator: '\\x20?',
  gap: '[^.!?\\n]{0,20}?',
  wordStart: '[가-힣]{0,8}',
  // A noun ends before its particle; a verb stem takes its ending.
  wordEnd: `(?:(?<![없않지])(?=${TRAILING_PARTICLE})|[가-힣]{0,8})`,
  disclaimerPrefixes: ['(어떤|어느) [가-힣]{1,4}도 (?=100|완전|절대|완벽)'],
  disclaimerSuffixes: [
    '[가-힣]{0,2}( [가-힣]{1,4}[은는이가])? (아니(?!면)|아닙|아닌|아님|아닐)',
    '(?<=지|지는|진|지도)[는도]? (않|못)',
    '[은는을를]? (하|되|드리|해 드리)(지|진)[는도]? (않|못)',
    '[은는을를]? (할|드릴|해 드릴)? 수[는가도]? 없',
    '[은는이가]? ((하|드리)기[는가]? )?(어렵|어려워|어려운|불가능)',
    '[은는이가도] (없습|없어요|없다|없죠)',
    '(?<=[한는인]) [가-힣]{1,5}(은|는|이란|란) (세상에 )?(없습|없어요|없다|없죠)',
    '[을를]? (기대하|바라|장담하|단정하)…(어렵|어려|않|마세요|안 [돼됩되]|무리|금물)',
    '(?<=만) (보고|믿고|따지|찾|좇|쫓)',
    '(?<=는지|려면|도록|을까요?|나요)',
    '…(것은|건|뜻은|것이|게) (아니|아닙)',
    '…(?<=다고|라고|라곤|다곤)는? (말|장담|단정|약속|주장|광고|할|하|보)…(않|없|못|어렵|어려)',
    '…(광고|문구|말|표현|곳|업체)[은는에을를]…(조심|주의|의심|속지|믿지|현혹|피하|쓰지|하지 않)',
  ],
  categories: {
    diseaseEffect,
    guaranteedResult,
    absoluteSafety,
    lowestPrice,
    rank,
    superlative,
    permanentOrInstant,
    authority,
    naturalOrGreen,
    comparison,
  },
};
