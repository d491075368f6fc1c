import type {BrandProfile} from '../../../types/model';
import {joinPromptLines, type PromptTemplates} from './promptTemplates';

const TONE_DESCRIPTIONS: Record<BrandProfile['tone'], string> = {
  friendly: 'friendly and warm',
  professional: 'professional and trustworthy',
  casual: 'casual and relaxed',
};

const COMMON_RULES = joinPromptLines([
  'Rules',
  '- Avoid absolute or exaggerated claims, such as "lowest price", "100% guaranteed", guaranteed results or "best".',
  '- Do not invent prices, dates, addresses or testimonials.',
  '- Write in the language of the introduction above.',
  '- Write plain text, without Markdown.',
]);

function formatProfile(profile: BrandProfile): string {
  return joinPromptLines([
    'The business',
    profile.name !== '' && `- Name: ${profile.name}`,
    `- Industry: ${profile.industry}`,
    `- Introduction: ${profile.intro}`,
    profile.audience !== '' && `- Customers: ${profile.audience}`,
    `- Tone: ${TONE_DESCRIPTIONS[profile.tone]}`,
  ]);
}

export const englishPrompts: PromptTemplates = {
  formatContentRequest: (profile, values) =>
    joinPromptLines([
      `Write a blog post, six cards and a thread post for the business below, on this topic: ${values.topicTitle}`,
      '',
      formatProfile(profile),
      '',
      COMMON_RULES,
      `- The six cards tell one story. A card's first line is its title, of about ${values.cardTitleLength} characters at most. The lines after it are its body, of about ${values.cardBodyLength} characters at most.`,
      '',
      'Format: keep each marker as written, on a line of its own.',
      '[BLOG]',
      '500 to 800 words (in Korean, 1,500 to 2,500 characters) in short paragraphs with a blank line between them. No title line.',
      '[CARD1]',
      'A hook that makes people swipe',
      '[CARD2]',
      'The first point',
      '[CARD3]',
      'The second point',
      '[CARD4]',
      'The third point',
      '[CARD5]',
      'The fourth point',
      '[CARD6]',
      'One action for the reader to take',
      '[THREAD]',
      `A short post of at most ${values.threadLength} characters.`,
      '[END]',
    ]),

  formatTopicRequest: (profile, {topicCount, themeHint, recentTitles}) =>
    joinPromptLines([
      `Suggest blog topics for the business below. Number of topics: ${topicCount}`,
      themeHint !== '' && `Theme: ${themeHint}`,
      '',
      formatProfile(profile),
      '',
      COMMON_RULES,
      '- Write one topic per line, as a title of at most 60 characters, with no description.',
      '- Give every topic a different subject that helps or interests these customers.',
      recentTitles.length > 0 &&
        joinPromptLines([
          '',
          'Do not repeat or reword these topics',
          ...recentTitles.map(title => `- ${title}`),
        ]),
    ]),

  closingLine:
    'Reply in the requested format only, with no greeting or explanation.',
};
