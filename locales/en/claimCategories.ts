import type {ClaimCategory} from '../../lib/domain/claims/claimCategory';

export const claimCategories: Record<
  ClaimCategory,
  {name: string; reason: string; suggestion: string}
> = {
  diseaseEffect: {
    name: 'Health effect',
    reason:
      'This can read as treating or preventing a condition. Take extra care with food and cosmetics.',
    suggestion:
      'Describe the ingredients or the experience: “A warming tea made with fresh ginger.”',
  },
  guaranteedResult: {
    name: 'Guaranteed result',
    reason:
      'Results differ from person to person, so a promise to everyone may need evidence.',
    suggestion:
      'Say what you do, or what is covered and for how long: “We redo any repair free for six months.”',
  },
  absoluteSafety: {
    name: 'Absolute safety',
    reason:
      'It is hard to show that something has no risk or side effects for anyone.',
    suggestion:
      'Say what care you take: “We do a patch test before every treatment.”',
  },
  lowestPrice: {
    name: 'Lowest price',
    reason:
      'Being the cheapest may need an up-to-date comparison with other sellers.',
    suggestion:
      'Give the actual price or offer: “All loaves are 20% off this week.”',
  },
  rank: {
    name: 'No. 1, first or only',
    reason:
      'A ranking, or being the first or only one, may need a source and a date.',
    suggestion:
      'Name the source, or give a fact people can check: “On this street since 2015.”',
  },
  superlative: {
    name: 'Superlative',
    reason:
      'If this reads as better than every competitor, it may need evidence.',
    suggestion:
      'Say what makes it good: “Shaped by hand and baked every morning.”',
  },
  permanentOrInstant: {
    name: 'Permanent, instant or perfect',
    reason:
      'Instant, flawless or lasting results can promise more than most customers get.',
    suggestion:
      'Give a typical range: “It usually lasts about four weeks, and results vary.”',
  },
  authority: {
    name: 'Endorsement or testimonial',
    reason:
      'Approvals, expert backing and testimonials may need proof, and some trades limit their use.',
    suggestion:
      'Say who checked what and when, or describe your own work: “Every ingredient is listed on the jar.”',
  },
  naturalOrGreen: {
    name: 'Natural, free-from or green',
    reason:
      'Without details this reads as true of the whole product, which may need evidence.',
    suggestion:
      'Name the ingredient or the part: “Our boxes are made from recycled paper.”',
  },
  comparison: {
    name: 'Comparison with others',
    reason: 'A comparison needs to be clear about who is compared and on what.',
    suggestion:
      'Describe what you do instead: “We simmer our broth for 12 hours.”',
  },
};
