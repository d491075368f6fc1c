import type {CategoryRules} from '../ruleTypes';
import {OUTCOME, TOTALLY} from './terms';

export const guaranteedResult: CategoryRules = {
  phrases: [
    `(${OUTCOME} (are |is )?)?(${TOTALLY}|always) «guaranteed»`,
    `${OUTCOME},? (are |is )?«guarantee»d?`,
    `«guarantee»(d|s)? …${OUTCOME}`,
    '«guaranteed» (to [a-z]{2,12}|or your money back)',
    "(we|i) «guarantee|promise» (that )?(you|your)('ll| will| [a-z]{2,10} will) [a-z]{2,12}",
    '(we|i) «guarantee» (it|a|an|the|that|you)',
    '(?<=[,-]\\s)«guaranteed»(?=[.!]|$)',
    '«100%|100» (percent )?(guarantee|effective|success|pass|results?|satisf|accura|reliable|certain)[a-z]{0,8}( rate)?',
    '«work»s? (every (single )?time|for every(one|body)|without fail|on everyone)',
    '«always» works',
    '«never» (fails|fail to deliver)',
    '«risk» free',
    '(zero|no) «risk»',
    "(can't|cannot|won't) «fail|lose»",
    '«surefire|foolproof|failproof» (results?|investment|system|returns?|method|way to (lose|pass|earn|make money))',
    '«sure|certain|bound» to (pass|lose|profit|succeed|double|rise|sell)',
    "(you|your [a-z]{2,10})('ll| will) (definitely |certainly )?«pass|lose|double|triple» (your (test|exam|money|income|sales)|first time|weight|\\d{1,3})",
    '«every|all» (single |of our |our )?(student|client|member|learner|pupil)s? (passes|pass|gets results|sees results|loses|succeeds?)',
    `${OUTCOME} (is |are )?«assured|certain|inevitable»`,
    '«ensure|assure»s? (your |a )?(success|pass|results|admission|profits?)',
    "(or|if you don't [a-z]{3,10},) (get )?your «money» back",
  ],
  exceptions: [
    'guaranteed? (for|against) …(\\d|one|two|three|five|six|ten|twelve|defects)',
    '(\\d|one|two|three|five|six|ten|twelve) (day|month|year)s? …guarantee',
    'never fails to (make|amaze|cheer|surprise|bring)',
    "(can't|cannot|won't) lose (your|the|any|it|them)",
    'pass (the|by|through|it|on)',
  ],
};
