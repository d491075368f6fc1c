import type {CategoryRules} from '../ruleTypes';
import {TOTALLY} from './terms';

export const naturalOrGreen: CategoryRules = {
  phrases: [
    `(all|${TOTALLY}|purely|only|pure and) «natural|organic»`,
    `${TOTALLY} «green|sustainable|recyclable|plant|pure|clean»( based)?`,
    '«natural» (ingredients|formula|skincare|remedy|remedies|products?|cleaners?)',
    '«eco|earth|planet|environmentally|ocean|climate|reef» (friendly|safe|conscious|positive|neutral|responsible)',
    '«ecofriendly|biodegradable|compostable|nontoxic|superfood»s?',
    '«non» toxic',
    '«chemical|toxin|preservative|additive|paraben|pesticide|msg|sulphate|sulfate|plastic|cruelty»s? free',
    '(no|zero|without( any)?|free (from|of)) (added |harsh |nasty |harmful |toxic |synthetic ){0,2}«chemical|toxin|preservative|additive|paraben|pesticide|msg|nasties|artificial»s?',
    '«nothing» artificial',
    '«carbon» (neutral|negative|free)',
    '«zero» (waste|emissions?|carbon|impact)',
    '«net» zero',
    '«good|kind|better|safe|gentle|harmless» (for|to|on) the (planet|environment|earth)',
    '«sustainably» (made|sourced|produced|grown)',
    '(no|zero) «impact|harm» (on|to) the (environment|planet)',
    '«green|eco» (cleaning|products?|choice|packaging|alternative|option)',
    '(truly|fully|most|a) «sustainable» (choice|products?|brand|packaging|fashion|option|alternative)',
    '«save|saves|saving» the planet',
    '«clean» (beauty|ingredients)',
    '«naturally» derived',
  ],
  exceptions: [
    '(completely|totally|perfectly|only|entirely|all) natural (to|for|light|that|reaction|part)',
    '(completely|totally|perfectly|fully|absolutely) (clean|green)',
    'no artificial (light|intelligence|grass|turf)',
    "(is|it's|that's|feels?|are) (perfectly|only) natural",
  ],
};
