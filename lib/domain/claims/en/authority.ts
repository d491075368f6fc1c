import type {CategoryRules} from '../ruleTypes';
import {EXPERT} from './terms';

export const authority: CategoryRules = {
  phrases: [
    '«clinically|scientifically|medically|dermatologically|lab|laboratory» (proven|tested|approved|validated|backed|shown|verified|endorsed)',
    `${EXPERT} «recommend|approve|endorse|tested|trusted|developed|formulated|agree|swear|love|trust»(s|d|ed)?`,
    `«recommended|approved|endorsed|trusted|used|developed|formulated|backed|loved|tested» by …(${EXPERT}|science|research|the (fda|nhs)|thousands|millions)`,
    '(fda|nhs|government|mhra|usda|epa|nasa) «approved|cleared|certified|endorsed|recommended|registered|backed»',
    '«proven» (results?|to [a-z]{3,12}|effective|formula|method|system|by)',
    '(studies|research|science|trials) «prove|show|confirm»(s|d|n)?',
    '«science|research» backed',
    '«medical|pharmaceutical|clinical|hospital» grade',
    "as «seen|featured» (on|in) (tv|television|the bbc|bbc|vogue|forbes|shark tank|dragons' den)",
    '«award» winning',
    '«patented»( [a-z]{3,12})?',
    '(patient|cure|weight loss) «testimonial|success»(s| stor(y|ies))',
    `\\d{1,2} «out» of \\d{1,3} (${EXPERT}|women|men|users|customers|people)`,
    '«certified|accredited|tested|verified» by …(labs?|laborator(y|ies)|universit(y|ies)|government|fda)',
    '«used|worn|chosen|trusted» (by|in) …(hospitals|clinics|olympi[a-z]{1,4}|athletes|stars|professionals)',
    `(eight|nine) «out» of ten (${EXPERT}|women|men|users|customers|people)`,
  ],
  exceptions: [
    '(your|my|our|if a|if the|unless a|ask a|what the) (doctor|dentist|vet|physio|pharmacist|dermatologist|physician) (recommend|approve|agree)',
    '(recommended|approved) by your',
    'proven to be (a|an|popular|harder|quite)',
  ],
};
