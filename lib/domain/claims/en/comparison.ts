import type {CategoryRules} from '../ruleTypes';
import {BUSINESS, COMPETITOR} from './terms';

export const comparison: CategoryRules = {
  phrases: [
    `(far |much |way )?[a-z]{2,12}(?<=er|more|less)( [a-z]{2,12})? «than» (at |in |from )?${COMPETITOR}`,
    `«unlike» (${COMPETITOR}|(other|most|many|ordinary|typical) [a-z]{3,14}|others)`,
    `«outperform|outlast|outshine|outclass|beat»s? ${COMPETITOR}`,
    `«superior» to (${COMPETITOR}|any|all|other)`,
    `«compared» (to|with) ${COMPETITOR}`,
    `(twice|three times|ten times|double|\\d{1,2}x|\\d{1,2} times|half|a fraction of) (as|the) [a-z]{3,12} «as|of» ${COMPETITOR}`,
    '«ahead» of (the|our) (competition|competitors|rest)',
    '(nobody|no one) «does|makes|cleans|knows» …better',
    `no «other» ([a-z]{2,12} )?${BUSINESS} (can|comes|offers|does|matches|has|gives)`,
    `(other ${BUSINESS}|competitors|others) «can't|cannot|cut|overcharge|don't|won't»`,
    '«like» no other',
    "(won't|can't|will not) «find» …(anywhere else|elsewhere|better)",
    '(better|fresher|cheaper|tastier|healthier|stronger|safer) «than» (any |the |anything )?(supermarket|shop bought|store bought|chain|high street|dealership|dealer|big box)',
    'no «other» ([a-z]{2,12} ){1,2}(gets|can|will|does|comes|makes|delivers)',
    '«head» and shoulders above',
    `«put|leave»s? (${COMPETITOR}) (to shame|behind|in the dust)`,
    `${COMPETITOR} (just |simply )?(don't|can't|cannot|do not|won't|never) (even )?«come|compare|match|compete|keep|touch»( close| up)?`,
    "(where|when|what) (others|other [a-z]{3,12}) «fail|can't|give|won't»(ed| up)?",
    `(sets?|puts?) us «apart|ahead|above» (from|of) ${COMPETITOR}`,
    '(better|cheaper|faster|fresher) «than» the (chains|supermarkets|big (names|guys|boys))',
    '(better|longer|faster|stronger|cheaper|safer|more effective) «than» (all |any )?other [a-z]{3,12}',
  ],
  exceptions: [
    '(than|unlike) (any )?other (days?|times?|months?|weeks?|years?|seasons?|mornings?)',
    'unlike (most|other|many) (days?|weeks?|years?|mornings?|[a-z]{3,6}days)',
    '(earlier|later|smaller|rather|other) than',
    'than the (rest|others) (of|in the (batch|tray|box))',
    "(some|while|and|but) others (can't|cannot|don't|won't)",
    'some …[a-z]{1,10}, others (do|ca|wo)',
  ],
};
