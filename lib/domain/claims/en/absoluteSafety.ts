import type {CategoryRules} from '../ruleTypes';
import {TOTALLY} from './terms';

export const absoluteSafety: CategoryRules = {
  phrases: [
    '(no|zero|without( any)?|free (of|from)) (known |nasty |harmful |unwanted |negative |adverse ){0,2}«side» effects?',
    '«side» effect free',
    `${TOTALLY} «safe|harmless|painless|gentle»`,
    '«safe» (for|on) (every(one|body)|anyone|all( [a-z]{3,10})?|any [a-z]{3,10}|babies|newborns|pregnan[a-z]{1,2})',
    '«guaranteed|proven» safe',
    '«painless|harmless|hypoallergenic»',
    '«pain|irritation|allergy|allergen|damage|scar» free',
    '(no|zero|without( any| the)?) ((risk|chance|danger) of )?«sensitivity|injury|stinging|burning|bruising|redness|swelling|pain|irritation|downtime|scarring|discomfort|reactions|complications»',
    '(zero|absolutely no) «damage|harm|danger»',
    "(never|won't|will not|doesn't|does not|cannot|can't) (ever )?(cause )?«irritat|hurt|harm|damag»(e|s|es|ion)?",
    "(won't|will not|never) «feel» (a thing|any pain)",
    '(the )?«safest» [a-z]{3,12}',
    'no (risk|chance|danger) «of|to» (harm|damage|infection|burns?|your (health|skin|hair|pets))',
    '«safe» (enough )?(to (eat|drink|lick|swallow)|(during|in) pregnancy|(for|around) (kids|children|pets|the whole family))',
    '«nothing» (can|will) go wrong',
    "(with|there is|there's|causes?|and) no «damage|danger|risk|risks|harm|breakage»(?! (in |of (rain|frost)))",
    "(never|won't|will not|doesn't|does not) (causes?|triggers?|leaves?) (any |a )?«breakouts|reaction|allergies|pain|scars|marks|burns|rash|sensitivity»s?",
    "(never|won't|will not) «sting|burn|clog|hurts|irritates|damages|harms»s?",
    '«non» (irritating|damaging|addictive|allergenic)',
    '(no|zero|without( any)?) «risk» of (damage|harm|infection|burns?|breakage)',
  ],
  exceptions: [
    "(won't|doesn't|does not|never|can't) hurts? to",
    'no pain,? no gain',
    '(if|when|until|should|unless) …(no|without|pain free)( [a-z]{4,10})?',
    'painless (checkout|booking|process|paperwork|returns|move|switch)',
    '(booking|checkout|paperwork|moving|switching|ordering)…painless',
    '(looks?|seems?|sounds?) harmless',
    'safest (way|route|option is|thing|bet|to)',
    '(not|never) (to )?damage the',
    'harmless (prank|joke|fun|question|habit|mistake)',
  ],
};
