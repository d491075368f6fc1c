import type {SampleShop} from './sampleTypes';

export const ENGLISH_SHOP: SampleShop = {
  profile: {
    name: 'Corner Spoke Cycles',
    industry: 'Bike shop and repairs',
    intro:
      'We are a small neighborhood bike shop. We repair everyday bikes, explain what we did, and teach riders the simple jobs they can do at home.',
    audience: 'Commuters and families who ride around town',
    tone: 'friendly',
  },
  blockTexts: {
    intro: 'Hello from the workshop at Corner Spoke Cycles.',
    middle: 'We take walk-in repairs every Tuesday and Friday morning.',
    ending:
      'Questions about your bike? Message us through the link in our profile.',
  },
  usedPosts: [
    {
      title: 'What to carry on every ride',
      lead: 'Four small things that get you home.',
      points: [
        ['A spare tube', 'Match the size printed on the side of your tire.'],
        ['Two tire levers', 'Plastic ones are kind to your rims.'],
        ['A mini pump', 'Check that it fits your valves before you need it.'],
        ['A multi-tool', 'Most loose bolts take a 4 or 5 mm hex key.'],
      ],
      action: [
        'Pack it once',
        'Leave the kit on the bike and forget about it.',
      ],
    },
    {
      title: 'Finding your saddle height',
      lead: 'Sore knees often start at the seatpost.',
      points: [
        [
          'Start with your heel',
          'Put it on the pedal at the bottom of the stroke.',
        ],
        ['Straighten your leg', 'Raise the saddle until your knee just locks.'],
        ['Watch your hips', 'If they rock as you pedal, come down a little.'],
        [
          'Mind the limit line',
          'The mark on the post must stay inside the frame.',
        ],
      ],
      action: ['Try it for a week', 'Then adjust a few millimeters at a time.'],
    },
    {
      title: 'How to lock up in the city',
      lead: 'Make your bike the awkward one to take.',
      points: [
        ['Pick a solid rack', 'Give it a shake to see that it is bolted down.'],
        ['Lock the frame', 'Catch the rear wheel in the same U-lock.'],
        ['Leave little slack', 'A snug lock gives tools less room.'],
        ['Take your lights', 'Whatever clips on also clips off.'],
      ],
      action: [
        'Photograph your serial number',
        'It is usually stamped under the frame.',
      ],
    },
    {
      title: 'Why brakes squeal',
      lead: 'The noise usually has a simple cause.',
      points: [
        ['They are wet', 'A few gentle stops will dry them.'],
        ['They are dirty', 'Clean rims or rotors with rubbing alcohol.'],
        ['They sit crooked', 'Pads that land unevenly start to vibrate.'],
        ['They are worn', 'A grinding sound means it is time to stop riding.'],
      ],
      action: ['Let us have a listen', 'Bring the bike in if the noise stays.'],
    },
    {
      title: 'Tire pressure made simple',
      lead: 'One minute a week makes pedaling easier.',
      points: [
        ['Read the sidewall', 'The safe range is printed on the tire.'],
        ['Use a gauge', 'A soft tire can still feel firm to your thumb.'],
        ['Add more at the back', 'The rear wheel carries most of your weight.'],
        ['Ease off in the rain', 'A little less air gives a little more grip.'],
      ],
      action: ['Pump up on Sunday', 'Monday morning will feel lighter.'],
    },
    {
      title: 'Teaching a child to pedal',
      lead: 'Balance comes first, and the rest follows.',
      points: [
        ['Lower the seat', 'Both feet should rest flat on the ground.'],
        ['Take off the pedals', 'Let them scoot and glide for a few days.'],
        ['Practice stopping', 'Make a game of braking at a chalk line.'],
        ['Keep it short', 'Finish while they are still having fun.'],
      ],
      action: ['Find a quiet path', 'Bring a helmet and a snack.'],
    },
    {
      title: 'Staying visible after dark',
      lead: 'Short days call for brighter habits.',
      points: [
        ['White in front', 'Aim the beam at the road, away from eyes.'],
        ['Red at the back', 'Check that your coat does not cover it.'],
        ['Reflect as you move', 'Ankle bands catch attention from far away.'],
        ['Charge on a schedule', 'Cold weather drains batteries faster.'],
      ],
      action: [
        'Test your lights tonight',
        'Step back and see what a driver sees.',
      ],
    },
  ],
  todayPost: {
    title: 'Why your chain wears out early',
    lead: 'Four habits for a quieter, longer ride',
    points: [
      [
        'Grit does the damage',
        'Road dust sticks to old oil and grinds inside every link as you pedal.',
      ],
      [
        'Wipe before you oil',
        'Run the chain backward through a dry rag until it comes away nearly clean.',
      ],
      [
        'One drop per link',
        'Let it soak in, then wipe off the rest. The outside should feel almost dry.',
      ],
      [
        'Measure it monthly',
        'A simple gauge shows wear before it spreads to your gears.',
      ],
    ],
    action: [
      'Give it five minutes tonight',
      'A rag and a little oil are all you need.',
    ],
    blogParagraphs: [
      'When a chain starts to squeak, most of us reach for more oil. It goes quiet for a week, turns black, and wears out months sooner than it should.',
      'The trouble is grit. Dust sticks to extra oil and makes a paste that grinds inside each link. Even a chain from the best in town will not last long that way.',
      'So wipe first. Lean the bike against a wall, hold a dry rag around the lower run of the chain, and turn the pedals backward. Keep your fingers clear of the gears, and carry on until the rag comes away nearly clean.',
      'Next, put one drop of chain oil on each link. Wet lube suits rainy months, and dry lube stays cleaner in summer. Keep either one well away from your brakes.',
      'Wait a few minutes, then wipe again. Oil does its work inside the rollers, so whatever stays on the outside only collects dirt.',
      'Once a month, check for wear with a chain gauge. A worn chain reshapes the teeth of your gears, and replacing it on time is a much smaller job than replacing both.',
      'Try it after your next wet ride. Five minutes with a rag, and you should hear the difference on the way to work.',
    ],
    threadText:
      'Squeaky chain? More oil is only half the answer.\n\nWipe it first, add one drop per link, then wipe it again. Oil left on the outside just collects grit.\n\nWhen did you last clean yours?',
  },
  draftPost: {
    title: 'Fixing a flat by the roadside',
    lead: 'It is easier the second time.',
    points: [
      ['Get off the road', 'Find a safe spot, then take the wheel out.'],
      ['Find the cause', 'Look over the tire for glass or a thorn.'],
      ['Fit the new tube', 'A puff of air keeps it from twisting.'],
      ['Check, then inflate', 'Make sure no tube is pinched under the tire.'],
    ],
    action: ['Practice once at home', 'Your kitchen is warmer than the curb.'],
  },
  otherReadyTitles: [
    'When to replace a helmet',
    'Spring tune-up week is coming',
    'Panniers or a backpack?',
    'Shifting gears on a steep hill',
    'Caring for an e-bike battery',
    'Buying secondhand: a checklist',
    'Three easy weekend routes',
    'Do you need fenders?',
    'Storing bikes in a small apartment',
    'Keeping your hands warm in winter',
    'A morning in our workshop',
  ],
  suggestedTitles: [
    'Disc or rim brakes for commuting',
    'Spring tune-up week',
    'How to wash your bike at home',
    'Five creaks and what they mean',
    'Wash your bike at home',
    'Gifts that cyclists really use',
    'Planning your first ride to work',
    'Carrying groceries on two wheels',
    'Presta and Schrader valves explained',
    'Signs that a wheel needs truing',
    'Taking a bicycle on the train',
    'Choosing a child seat',
  ],
};
