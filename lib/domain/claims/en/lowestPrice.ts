import type {CategoryRules} from '../ruleTypes';
import {IN_MARKET} from './terms';

export const lowestPrice: CategoryRules = {
  phrases: [
    `(the )?«lowest|best|keenest» (possible |ever )?(price|prices|priced|rates?|fees?|costs?|deals?|premiums?|quotes?|commission)( ${IN_MARKET})?`,
    `(the )?«cheapest»( [a-z]{3,12})?( ${IN_MARKET})?`,
    '«unbeatable|unbeaten|unmatched» (price|prices|value|deals?|rates?|offers?)',
    '(prices?|rates?|fees?) (are |is )(the )?«lowest|unbeatable|best»',
    "(won't|can't|cannot|will not|never) be «beat|undersold|undercut»(en)?( on price)?",
    "(won't|can't|cannot|will not|never) «find|get|buy» …(cheaper|for less|lower price|better (price|deal))",
    '(nobody|no one) (else )?(in [a-z]{3,12} )?(can )?«beat|sell|charge|does|is»s? …(prices?|rates?|fees?|quotes?|deals?|for less|less|cheaper)',
    '«beat|undercut» (any|all|every) …(price|quote|offer|rate|competitor)s?',
    `(the )?«most» (affordable|competitive) …(${IN_MARKET}|prices?|rates?)`,
    `(the )?«least» expensive …${IN_MARKET}`,
    '«rock» bottom prices?',
    '«highest|top» (prices?|dollar) paid',
    '«never» (knowingly )?(undersold|beaten|undercut)',
    '«find» (it|them|one|a) (cheaper|for less|lower price|better price)',
    '«price» (beat|match) (guarantee|promise)',
    '(prices?|rates?) (that )?«nobody|no» (one )?(else )?can (beat|match)',
    '«cheaper|less» than (anywhere|anyone)',
    "(never|won't|can't|will not) «pay» less",
    '«highest|best|top» (prices?|offers?|payouts?) (for|on) (your|gold|scrap|used|old)',
    '(pay|offer|get)s? (you )?(the )?«highest|top» (prices?|dollar)',
    '(no|nowhere|nobody|no one) …(is )?«cheaper»',
    '«lower|cheaper|better» (prices? |rates? |fees? )?than (anyone|anywhere|any)',
  ],
  exceptions: [
    '(our|my) (cheapest|lowest|best) (option|plan|ticket|package|tier|room|item|priced|membership|price is)',
    "cheapest (option|way|time|day|month|plan|isn't|is not|is rarely|is often|on the menu|first)",
    '(sort|sorted|filter|order) by (the )?(lowest|cheapest)',
    '(is|are) cheapest (in|on|at|during|when|before|after) (?!town|the (area|city|country|market))',
    '(our|my) cheapest',
  ],
};
