import type {CategoryRules} from '../ruleTypes';
import {BUSINESS, IN_MARKET, MARKET, OFFERING} from './terms';

export const superlative: CategoryRules = {
  phrases: [
    `(the |simply the )?(very |absolute )?«best|finest|greatest|tastiest|freshest|cleanest» …${IN_MARKET}`,
    "the (very |absolute )?«best|tastiest|freshest» ([a-z']{2,12} ){1,2}(in|this side of) [a-z]{3,14}",
    `(the )?(very |absolute )?«best|finest|highest|top|greatest|supreme» (possible )?(${OFFERING}|${BUSINESS})`,
    "(we are|we're|is|are|simply|quite simply|only) the (very |absolute )?«best»(?=[.!,]|$|\\n| there is| at what)",
    '«best» of the best',
    '«best» in (class|show|the business)',
    `(${MARKET}|[a-z]{3,12}(?<!it|that|today|year|week|month|season|man|nature|what|he|she))'s «best|finest|greatest»( [a-z]{3,12})?`,
    '(the )?«finest»( [a-z]{3,12})?',
    '«unrivalled|unrivaled|unmatched|unparalleled|unbeatable|unsurpassed|unequalled|unequaled|incomparable|peerless»( [a-z]{3,12})?',
    '«world» (class|beating)',
    '«second» to none',
    `the «ultimate» (in [a-z]{3,12}|${OFFERING}|solution|[a-z]{3,12} (solution|experience|treatment))`,
    `the «most» (delicious|effective|powerful|luxurious|skilled|talented|beautiful|comfortable) …(${IN_MARKET}|${OFFERING}|${BUSINESS})`,
    '«nothing|nobody|none» (else )?(compares|comes close)',
    '(hands down|by far|easily|undoubtedly|officially|truly|without (a )?doubt|deserve|nothing but|home of|serve|make|bake|offer|have|use|sell|brew|provide|deliver)s?,? the (very |absolute )?«best|greatest|tastiest|freshest»( [a-z]{3,12})?',
    '(without|has no) «equal|rival|parallel»',
    '«beyond» compare',
    "(doesn't|does not) get (any )?«better» than (this|ours)",
    '«top» (notch|tier|of the (line|range))',
    '«state» of the art',
  ],
  exceptions: [
    '(our|my|your|their|his|her) (very )?best',
    'best (time|way|part|thing|bit|friend|wishes|regards|before|practices?|of luck|day|moment|memory|seat|season|month|place to (start|store|keep|park)|served|enjoyed|eaten|kept|stored|used|when|if|to|with)s?(?![a-z])',
    '(for|get|gives?) (the )?best (results?|flavou?r|taste|performance)',
    'best (customers|neighbou?rs|clients|regulars|team|mum|mom|dad|job)',
    "(you|you guys|customers|mornings|days|weekends)('re| are) the best",
    "(works?|grows?|looks?|tastes?|sleeps?|do|does|is|are|it's) best",
    'finest (setting|grind|grit|sandpaper|mesh|hour|sieve|side)',
    '(choose|choosing|find|finding|pick|picking) the best',
    'make the best of',
    'the best (of|in (people|you|everyone))(?! the best)',
  ],
};
