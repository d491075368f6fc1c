import type {CategoryRules} from '../ruleTypes';
import {SHORT_PERIOD, TOTALLY} from './terms';

export const permanentOrInstant: CategoryRules = {
  phrases: [
    '«permanent» …(loss|results?|removal|solution|fix|cure|relief|reduction|whitening|protection)',
    '«permanently» (remov|eliminat|eras|cur|fix|stop|get|los|destroy|smooth|straighten|whiten|solv|end|banish)[a-z]{0,4}',
    '(remove|eliminate|erase|fix|stop|rid of|lose|end|banish|gone|off)s? …«permanently|forever»',
    '(remove|eliminate|erase|fix|stop|rid of|lose|end|banish|gone|it off)s? …for «good»(?! [a-z])',
    '«last»(s|ing)? (forever|a lifetime|for life)',
    '«never» (ever )?(comes? back|returns|fades?|rusts?|wears? out|breaks?|chips?)',
    '«instant|immediate|overnight» (results?|relief|weight loss|lift|facelift|glow|effects?|improvement|whitening|transformation|cure|fix|success|approval)',
    '«instantly|immediately» (remov|eras|lift|smooth|whiten|reliev|tighten|transform|cur|eliminat|look|younger|slim|brighten|repair)(e?s|er)',
    '«instantly» (remove|erase|lift|smooth|whiten|relieve|tighten|transform|eliminate|look|slim)',
    '(results?|works?|relief|disappears?|vanish(es)?|gone|younger|whiter|slimmer|clears?) (up )?«instantly|immediately|overnight»',
    `(results?|lose|drop|shed|fluent|younger|whiter|slimmer|gone|disappears?|abs|six pack|transform|clear skin|visible|master) …«in|within|after» (just |only |under |as little as )?${SHORT_PERIOD}`,
    '«without» (any |ever )?(diet|dieting|exercise|exercising|working out|the gym|giving up)',
    'no «diet|dieting|exercise»,? (or|no|and) (exercise|diet|dieting|gym)',
    'no «diet|dieting|exercise» (needed|required)',
    '«lose|burn|slim»s? …while you sleep',
    '«perfect|flawless» (results?|skin|teeth|smile|finish|vision|repairs?|scores?|every time)',
    '«years» younger',
    `${TOTALLY} «eliminat|remov|eras|restor»(e|es)`,
    '«never» (ever )?(have to |need to )?(shave|wax|diet|paint|worry about|suffer|clean|see (a|another)) …again',
    '«instantly» (whiter|smoother|firmer|brighter|tighter|slimmer|thicker)',
  ],
  exceptions: [
    'semi permanent',
    '(test|exam|lab|survey|your|the) results (are |will be )?(ready |back |available |sent |posted |emailed |arrive )(in|within|after|immediately)',
    'drop (off|in|by|us|it|them|your)',
    "(sold|were|was|all|they're|usually) gone",
    '(days?|weeks?|go|going) without (any )?exercis',
    'never break (the|a|your)',
    'without giving up (on|your)',
    "(sold|were|was|all|they're|usually) gone (in|within|after)",
  ],
};
