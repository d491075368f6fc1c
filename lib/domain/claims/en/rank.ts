import type {CategoryRules} from '../ruleTypes';
import {BUSINESS, IN_MARKET, MARKET} from './terms';

export const rank: CategoryRules = {
  phrases: [
    '«#1»(?![\\d.,]\\d|\\d)( [a-z]{3,12})?',
    '«no.|no|number» (1|one)(?<!no one)(?![\\d.,]\\d|\\d)( [a-z]{3,12})?',
    '«no.1|no1»(?!\\d)',
    `(${MARKET}|[a-z]{3,12}(?<!it|that|today|year|week|month|season|[a-z]day|baby|child|son|daughter|dog|puppy|everyone|here|what|there|he|she))'s «only|leading|largest|biggest|oldest|top|premier|fastest|number»( [a-z]{3,12})?`,
    `${MARKET}'s «first|favourite|favorite|most»( [a-z]{3,12})?`,
    `(the )?«first|only|largest|biggest|oldest|fastest» …${IN_MARKET}`,
    `(the )«only|first» ([a-z]{2,12} ){0,2}${BUSINESS} (in|to|that|with|offering)`,
    '«first» (and only|of its kind|ever [a-z]{3,12} to)',
    '«best|top|fastest» (selling|rated|ranked|reviewed|growing)',
    '«bestselling»',
    '«highest» (rated|ranked|reviewed|pass rates?|success rates?)',
    '(market|industry|world|sector|class) «leading|leader|first»',
    `(a|the) «leading|foremost|premier» …(${BUSINESS}|name|experts?|authority)`,
    '(the )?«largest|biggest|widest» (selection|range|choice|collection|showroom)',
    '(the )?«most» (trusted|recommended|awarded|experienced|advanced|reliable)',
    `(the )?«most» (popular|loved) …${IN_MARKET}`,
    '«voted|ranked|rated|named» (the )?(best|top|first)',
  ],
  exceptions: [
    '(tip|step|rule|reason|mistake|myth|lesson|question|part|item|option|order|room|unit|suite|issue|episode|day|week|fact|track|gate|bus|route|table|chapter|photo|symphony|platform|size|studio|bay|stall|at|lane|court|idea|sign|secret) (#1|no\\.? 1|no\\.1|number (one|1))',
    '(#1|no\\.1|no\\. 1|number one) (priority|rule|tip|question|mistake|reason|cause|goal|concern|fan|enemy|request|clipper|guard|is|on the list|[a-z]{3,10} (street|road|lane))',
    '#1[:)]',
    '(my|your|his|her|their) (first|only|biggest)',
    'our first',
    'first (time|day|week|visit|snow|frost|thing|year|job|trip|weekend|[a-z]{3,6}day)',
    '(only|first) (open|available|deliver|ship|valid|sold|in|a|\\d)',
    '(at|to) (#1|no\\. 1|no\\.1|number (one|1)) [a-z]{3,12} (street|road|lane|avenue|square)',
  ],
};
