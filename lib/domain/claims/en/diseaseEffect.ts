import type {CategoryRules} from '../ruleTypes';
import {CONDITION} from './terms';

export const diseaseEffect: CategoryRules = {
  phrases: [
    `«cure|heal|treat|prevent|revers|eliminat|fight|combat|reliev|eas|banish|beat|kill|stop|end|fix|lower|reduc|eras|clear|sooth|regulat|shrink|remov»(e|s|es|ed|ing)? …${CONDITION}`,
    `«protect|ward|guard|get|gets»(s|ing)? (you )?(against|from|off|rid of) …${CONDITION}`,
    `(natural |proven |effective )?«cure|remedy|antidote» for …${CONDITION}`,
    `${CONDITION} «cure|remedy|fighting|busting|reversal»`,
    `${CONDITION} (will |just |simply |is |are )?«disappear|vanish|gone|melt»(s|es|ed)?`,
    `say «goodbye» to …${CONDITION}`,
    `«good|great|effective|works» (for|against|on) (your )?${CONDITION}`,
    '«miracle|miraculous» [a-z]{3,14}',
    '«cure» all',
    '«detox»(es|ify|ifies|ifying|ing)?',
    '«flush|remov|eliminat|draw|cleans|purg»(e|s|es|ing)? …(toxins|your liver|the liver|your blood)',
    '«boost|strengthen|supercharg»(e|s|es|ing)? (your |the )?(immunity|immune system|metabolism)',
    '«immune|immunity» boosting',
    '«anti» (inflammatory|cancer|viral)',
    '«healing|medicinal» (powers?|properties|benefits)',
    '«regrow|regenerat»(e|s|es|ing)? …(hair|skin|cells|cartilage)',
    '«burn|melt»(s|ing)? (away )?(your |stubborn |belly |body ){0,2}fat',
    '«fat» (burning|melting)',
  ],
  exceptions: [
    '(digital|phone|social media|screen|wardrobe) detox',
    '(see|ask|consult|visit|tell) (a|your) …(doctor|gp|dentist)…(treat|reliev|prevent|eas)',
    '(stop|end|ease)[a-z]{0,3} …(if|when|at|of|with|in|and|for) …(pain|a cold)',
    'treats? (yourself|for|to|with)',
    '(ease|fight|beat|stop|end|fix|clear|kill)[a-z]{0,3} …a cold [a-z]{3,10}',
    'pain (au|de|points?)',
    '(a|small|minor|no) miracle (that|we|it|the|how|anyone|when|of)',
    'miracle (on|that)',
  ],
};
