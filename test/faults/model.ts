import mapValues from 'lodash/mapValues';
import {DEFAULT_SETTINGS, type Dataset} from '../../lib/storage/dataset';
import type {CardThemeIndex, ContentSet, Topic} from '../../types/model';

export const BLOCK_TEXT_PREFIX = 'Block';

export interface ContentModel {
  /** Without its brand blocks. */
  blogText: string;
  firstCardTitle: string;
  pendingAnswerText: string | null;
}

/** The data that the user expects, maintained without the store's logic. */
export interface DataModel {
  profileName: string | null;
  blocks: {text: string; enabled: boolean; useCounter: number}[];
  cardTheme: CardThemeIndex;
  checklistLines: {title: string; isChecked: boolean}[] | null;
  /** By topic id. */
  topics: Record<string, Pick<Topic, 'title' | 'status'>>;
  /** By topic id. */
  contentSets: Record<string, ContentModel>;
}

export const EMPTY_MODEL: DataModel = {
  profileName: null,
  blocks: [],
  cardTheme: DEFAULT_SETTINGS.cardTheme,
  checklistLines: null,
  topics: {},
  contentSets: {},
};

function convertContentSet(contentSet: ContentSet): ContentModel {
  return {
    blogText: contentSet.blogText
      .split('\n\n')
      .filter(paragraph => !paragraph.startsWith(BLOCK_TEXT_PREFIX))
      .join('\n\n'),
    firstCardTitle: contentSet.cards[0]!.title,
    pendingAnswerText: contentSet.pendingAnswerText,
  };
}

export function convertToModel(
  data: Omit<Dataset, 'contentSets' | 'recoveredValues'> & {
    contentSets: Record<string, ContentSet>;
  },
): DataModel {
  return {
    profileName: data.profile?.name ?? null,
    blocks: data.blocks.map(({text, enabled, useCounter}) => ({
      text,
      enabled,
      useCounter,
    })),
    cardTheme: data.settings.cardTheme,
    checklistLines: data.topicChecklist?.lines ?? null,
    topics: Object.fromEntries(
      data.topics.map(({id, title, status}) => [id, {title, status}]),
    ),
    contentSets: mapValues(data.contentSets, convertContentSet),
  };
}
