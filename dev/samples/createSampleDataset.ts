import {addMinutes} from 'date-fns/addMinutes';
import {subDays} from 'date-fns/subDays';
import {advanceBlockCounters} from '../../lib/domain/brandBlocks';
import {createEmptyContentSet, mergeAnswer} from '../../lib/domain/contentSets';
import type {ParsedAnswer} from '../../lib/domain/parseAnswer';
import {tokenizeTitle} from '../../lib/domain/topicOverlap';
import {DEFAULT_SETTINGS, type Dataset} from '../../lib/storage/dataset';
import {
  BLOCK_POSITIONS,
  type BrandBlock,
  type ContentSet,
  type Language,
  type Topic,
} from '../../types/model';
import {getSampleCards, SAMPLE_SHOPS} from './sampleShops';
import type {SamplePost, SampleShop} from './sampleTypes';

/** Days before today on which each used post went out. The last three form a run. */
const USED_DAY_OFFSETS = [10, 9, 7, 6, 3, 2, 1];
const SETUP_DAY_OFFSET = 11;

const FREQUENCY_BY_POSITION: Record<
  BrandBlock['position'],
  BrandBlock['frequency']
> = {
  intro: 'every',
  middle: 'third',
  ending: 'half',
};

function createBlocks(shop: SampleShop, setupDate: Date): BrandBlock[] {
  return BLOCK_POSITIONS.map(position => ({
    id: `sample-block-${position}`,
    text: shop.blockTexts[position],
    position,
    frequency: FREQUENCY_BY_POSITION[position],
    enabled: true,
    // An odd start makes the ending block due in today's post.
    useCounter: 1,
    createdAt: setupDate.toISOString(),
  }));
}

function createTopics(shop: SampleShop, setupDate: Date, now: Date): Topic[] {
  const titles = [
    ...[...shop.usedPosts, shop.todayPost, shop.draftPost].map(
      post => post.title,
    ),
    ...shop.otherReadyTitles,
  ];
  return titles.map((title, index) => {
    const usedDayOffset = USED_DAY_OFFSETS[index];
    const usedAt =
      usedDayOffset === undefined
        ? null
        : subDays(now, usedDayOffset).toISOString();
    return {
      id: `sample-topic-${index + 1}`,
      title,
      normalizedTokens: tokenizeTitle(title),
      status: usedAt === null ? 'ready' : 'used',
      source: 'generated',
      createdAt: addMinutes(setupDate, index).toISOString(),
      usedAt,
    };
  });
}

function composeAnswer(post: SamplePost): ParsedAnswer {
  const sections = [...post.points, post.action].map(card => card.join('\n'));
  const bullets = post.points.map(([title]) => `• ${title}`);
  return {
    blogText: [post.lead, ...sections].join('\n\n'),
    threadText: [post.lead, bullets.join('\n')].join('\n\n'),
    cards: getSampleCards(post).map(([title, body]) => ({title, body})),
  };
}

export function createSampleDataset(language: Language, now: Date): Dataset {
  const shop = SAMPLE_SHOPS[language];
  const setupDate = subDays(now, SETUP_DAY_OFFSET);
  const topics = createTopics(shop, setupDate, now);
  const writtenPosts = [...shop.usedPosts, shop.draftPost];

  let blocks = createBlocks(shop, setupDate);
  const contentSets: ContentSet[] = [];
  for (const topic of topics) {
    const post = writtenPosts.find(({title}) => title === topic.title);
    if (post) {
      const writtenAt = topic.usedAt ?? subDays(now, 1).toISOString();
      const emptySet = createEmptyContentSet(topic.id, blocks);
      contentSets.push({
        ...mergeAnswer(emptySet, composeAnswer(post), blocks, 'all'),
        id: `${topic.id}-content`,
        createdAt: writtenAt,
        updatedAt: writtenAt,
      });
      blocks = advanceBlockCounters(blocks);
    }
  }

  return {
    profile: {
      ...shop.profile,
      id: 'sample-profile',
      updatedAt: setupDate.toISOString(),
    },
    blocks,
    topics,
    contentSets,
    settings: {
      ...DEFAULT_SETTINGS,
      reminderEnabled: true,
      reminderNotificationId: 'sample-reminder',
      onboardingDone: true,
      trackingAsked: true,
    },
    topicChecklist: null,
    recoveredValues: [],
  };
}
