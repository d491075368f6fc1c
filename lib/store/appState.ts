import type {ContentSet, Topic} from '../../types/model';
import type {AiErrorKind} from '../api/aiError';
import type {Section} from '../domain/contentSets';
import {getDay, type Day} from '../domain/schedule';
import type {SaveStatus} from '../storage/createWriteQueue';
import {
  DEFAULT_SETTINGS,
  type SingletonName,
  type Singletons,
} from '../storage/dataset';
import type {LaunchIndex} from '../storage/launchIndex';

export type DataPart = SingletonName | 'topics';

export type GenerationError =
  | AiErrorKind
  | 'interrupted'
  | 'keyUnreadable'
  | 'noTopics';

export type GenerationStatus = 'running' | GenerationError;

/** The outcome of the answer last applied to a content set. */
export interface AnswerReport {
  missingSections: Section[];
  /** The content set to restore on Undo. Null if no text was replaced. */
  undoSnapshot: ContentSet | null;
}

export interface Toast {
  id: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

/** The state that a restore or "delete all" replaces. */
export interface DataState extends Singletons {
  /** Oldest first. */
  topics: Topic[];
  /** True while topics holds only those of launchIndex and any added since. */
  isBankLoading: boolean;
  launchIndex: LaunchIndex | null;
  /** Ids of the topics that have a content set, loaded or not. */
  contentTopicIds: ReadonlySet<string>;
  /** The loaded content sets by topic id. */
  contentSets: Record<string, ContentSet>;
  answerReports: Record<string, AnswerReport>;
  /** Keyed by topic id, or by TOPIC_LIST_GENERATION_KEY. */
  generationStatuses: Record<string, GenerationStatus>;
  /** Parts whose read failed. They are empty, and singletons are read-only. */
  unreadableParts: DataPart[];
  corruptRecordCount: number;
  toast: Toast | null;
}

export interface AppState extends DataState {
  loadStatus: 'loading' | 'ready' | 'newerFormat';
  saveStatus: SaveStatus;
  today: Day;
  /** Number of times the app has left the foreground. */
  backgroundCount: number;
  isTrackingGranted: boolean;
  isApiKeyUnreadable: boolean;
  reminderError: 'permissionDenied' | 'schedulingFailed' | null;
}

export const EMPTY_DATA_STATE: DataState = {
  profile: null,
  blocks: [],
  settings: DEFAULT_SETTINGS,
  topicChecklist: null,
  topics: [],
  isBankLoading: false,
  launchIndex: null,
  contentTopicIds: new Set(),
  contentSets: {},
  answerReports: {},
  generationStatuses: {},
  unreadableParts: [],
  corruptRecordCount: 0,
  toast: null,
};

export function createInitialState(): AppState {
  return {
    ...EMPTY_DATA_STATE,
    loadStatus: 'loading',
    saveStatus: 'saved',
    today: getDay(new Date()),
    backgroundCount: 0,
    isTrackingGranted: false,
    isApiKeyUnreadable: false,
    reminderError: null,
  };
}
