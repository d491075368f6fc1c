import {createEmptyContentSet} from '../../lib/domain/contentSets';
import {createId} from '../../lib/domain/createId';
import {createTopic} from '../../lib/domain/topics';
import type {Backup} from '../../lib/storage/backupFile';
import {
  DEFAULT_SETTINGS,
  FORMAT_VERSION,
  type Dataset,
} from '../../lib/storage/dataset';
import type {
  BrandBlock,
  BrandProfile,
  ContentSet,
  Settings,
  Topic,
} from '../../types/model';

export const CARD_INDEXES = [1, 2, 3, 4, 5, 6];

export const PROFILE: BrandProfile = {
  id: 'profile',
  name: 'Corner Roasters',
  industry: 'Café',
  intro: 'A small café that roasts its own beans twice a week.',
  audience: 'Commuters',
  tone: 'friendly',
  updatedAt: '2027-01-01T00:00:00.000Z',
};

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    ...DEFAULT_SETTINGS,
    onboardingDone: true,
    trackingAsked: true,
    ...overrides,
  };
}

export function createDataset(overrides: Partial<Dataset> = {}): Dataset {
  return {
    profile: PROFILE,
    blocks: [],
    settings: createSettings(),
    topicChecklist: null,
    topics: [],
    contentSets: [],
    recoveredValues: [],
    ...overrides,
  };
}

export function createBackup(data: Partial<Dataset> = {}): Backup {
  return {
    applicationId: 'app.harupost',
    formatVersion: FORMAT_VERSION,
    createdAt: '2027-01-05T00:00:00.000Z',
    data: createDataset(data),
  };
}

export function createReadyTopic(
  title: string,
  overrides: Partial<Topic> = {},
): Topic {
  return {...createTopic(title, 'manual'), ...overrides};
}

export function createReadyTopics(...titles: string[]) {
  return titles.map(title => createReadyTopic(title));
}

export function createUsedTopic(title: string, usedAt: Date | string): Topic {
  return createReadyTopic(title, {
    status: 'used',
    usedAt: new Date(usedAt).toISOString(),
  });
}

export function createBlock(
  text: string,
  overrides: Partial<BrandBlock> = {},
): BrandBlock {
  return {
    id: createId(),
    text,
    position: 'ending',
    frequency: 'every',
    enabled: true,
    useCounter: 0,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createContentSet(
  topic: Topic,
  overrides: Partial<ContentSet> = {},
): ContentSet {
  return {
    ...createEmptyContentSet(topic.id, []),
    blogText: 'Draft blog',
    threadText: 'Draft thread',
    cards: CARD_INDEXES.map(index => ({
      index,
      title: `Draft title ${index}`,
      body: `Draft body ${index}`,
    })),
    ...overrides,
  };
}

/** Returns an answer whose texts start with prefix, such as "New title 3". */
export function createAnswerText(
  prefix = 'New',
  omittedMarkers: string[] = [],
): string {
  const sections = [
    ['BLOG', `${prefix} blog`],
    ...CARD_INDEXES.map(index => [
      `CARD${index}`,
      `${prefix} title ${index}\n${prefix} body ${index}`,
    ]),
    ['THREAD', `${prefix} thread`],
    ['END', ''],
  ];
  return sections
    .filter(([marker]) => !omittedMarkers.includes(marker))
    .map(([marker, text]) => `[${marker}]\n${text}`)
    .join('\n\n');
}
