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

export const englishRules: LanguageRules = {
  separator: '[\\x20-]',
  gap: "(?:[a-z0-9'%&]{1,16}[\\x20-]){0,3}?",
  wordStart: "(?<![a-z0-9'])",
  wordEnd: '(?![a-z])',
  disclaimerPrefixes: [
    "(?<![a-z])(not|never|cannot|nor|[a-z]{2,6}n't) ((be|always|necessarily|an?|the|yet|to|offer|promise|claim|say|give|expect|intended|meant|designed|pretend|that|it|is|it's|we|are|we're|see|get|pick|choose|buy|go for|chase|just pick|believe in|guarantee|call) ){0,5}",
    '(?<![a-z])no (such thing as )?(an? )?',
    '(nobody|no one|nothing|no [a-z]{3,12}) (can|is|will) (ever |honestly |truly )?(promise |offer |be )?(an? |you )?',
    '(beware|wary|sceptical|skeptical|suspicious|careful) (of|about) …"?',
    '(don\'t|never) (believe|trust|fall for) …"?',
    '(?<![a-z])(nothing|nobody|no one) (really |ever )?((gets|becomes|sees|loses) )?',
    '(^|[.!?\\n])\\s?(is|are|does|can) (?=[^.!\\n]{0,60}\\?)…',
    'diagnose, (treat, )?(cure,? )?(or )?',
  ],
  disclaimerSuffixes: [
    ' (is|are) (not|never|rarely|a myth)(?![a-z])(?! (just|only))',
    " (isn't|aren't|doesn't exist|don't exist|does not exist|do not exist)(?! (just|only))",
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
