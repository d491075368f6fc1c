import omit from 'lodash/omit';
import type {CardText, ContentSet} from '../../types/model';
import {advanceBlockCounters} from '../domain/brandBlocks';
import {
  createEmptyContentSet,
  fillWithBlocks,
  getMissingSections,
  hasReplacedText,
  mergeAnswer,
  type AnswerScope,
} from '../domain/contentSets';
import type {ParsedAnswer} from '../domain/parseAnswer';
import {exceedsRecordLimit} from '../storage/serialization';
import type {AnswerReport} from './appState';
import {omitId} from './omitId';
import {selectIsContentUnloaded, selectTopic} from './selectors';
import {showToast, type StoreContext} from './storeContext';

export interface AnswerOptions {
  scope: AnswerScope;
  mode: ContentSet['mode'];
  isAnswerTruncated: boolean;
}

type TextChanges = Partial<
  Pick<ContentSet, 'blogText' | 'threadText' | 'endingBlockText'>
>;

/**
 * Every action but loadContentSet does nothing for a deleted topic, or for one
 * whose stored content set has not been loaded.
 */
export interface ContentActions {
  /** Resolves false when the content set exists but is unreadable. */
  loadContentSet(topicId: string): Promise<boolean>;
  startManualDraft(topicId: string): void;
  /** Returns false when the answer was not applied. */
  applyAnswer(
    topicId: string,
    answer: ParsedAnswer,
    options: AnswerOptions,
  ): boolean;
  undoAnswer(topicId: string): void;
  dismissAnswerReport(topicId: string): void;
  setPendingAnswer(topicId: string, pendingAnswerText: string | null): void;
  dismissTruncationWarning(topicId: string): void;
  editText(topicId: string, changes: TextChanges): void;
  editCard(
    topicId: string,
    cardIndex: number,
    changes: Partial<CardText>,
  ): void;
}

export function createContentActions(context: StoreContext): ContentActions {
  const {store, database, withContentLock, i18n} = context;
  const {getState, setState} = store;

  function isUnloaded(topicId: string): boolean {
    return selectIsContentUnloaded(getState(), topicId);
  }

  async function readContentSet(topicId: string): Promise<boolean> {
    // An earlier holder of the lock may have loaded or replaced it.
    if (!isUnloaded(topicId)) {
      return true;
    }
    let contentSet: ContentSet | undefined;
    try {
      [contentSet] = await database.readContentSets([topicId]);
    } catch {
      return false;
    }
    const {contentSets, contentTopicIds} = getState();
    setState(
      contentSet
        ? {contentSets: {...contentSets, [topicId]: contentSet}}
        : {contentTopicIds: omitId(contentTopicIds, topicId)},
    );
    return true;
  }

  function getOrAssembleContentSet(topicId: string): ContentSet | undefined {
    const state = getState();
    if (!selectTopic(state, topicId) || isUnloaded(topicId)) {
      return undefined;
    }
    return (
      state.contentSets[topicId] ?? createEmptyContentSet(topicId, state.blocks)
    );
  }

  function saveContentSet(
    changedSet: ContentSet,
    timing: 'immediate' | 'debounced' = 'immediate',
  ): boolean {
    const contentSet = {...changedSet, updatedAt: new Date().toISOString()};
    if (exceedsRecordLimit(contentSet)) {
      showToast(context, i18n.t('storage.contentTooLarge'));
      return false;
    }
    const {topicId} = contentSet;
    const {contentSets, contentTopicIds, blocks} = getState();
    const isNew = !contentTopicIds.has(topicId);
    const blockChanges =
      isNew && blocks.some(block => block.enabled)
        ? {blocks: advanceBlockCounters(blocks)}
        : {};

    setState({
      ...blockChanges,
      contentSets: {...contentSets, [topicId]: contentSet},
      contentTopicIds: isNew
        ? new Set(contentTopicIds).add(topicId)
        : contentTopicIds,
    });
    const save =
      timing === 'debounced'
        ? database.saveRecordsDebounced
        : database.saveRecords;
    save({...blockChanges, contentSets: [contentSet]});
    return true;
  }

  function updateContentSet(
    topicId: string,
    changes: Partial<ContentSet>,
  ): void {
    const contentSet = getState().contentSets[topicId];
    if (contentSet) {
      saveContentSet({...contentSet, ...changes});
    }
  }

  function setAnswerReport(topicId: string, report: AnswerReport | null): void {
    const otherReports = omit(getState().answerReports, topicId);
    const hasContent =
      report && (report.undoSnapshot || report.missingSections.length > 0);
    setState({
      answerReports: hasContent
        ? {...otherReports, [topicId]: report}
        : otherReports,
    });
  }

  function saveEdit(
    topicId: string,
    getChanges: (contentSet: ContentSet) => Partial<ContentSet>,
  ): void {
    const {contentSets, answerReports} = getState();
    const contentSet = contentSets[topicId];
    if (!contentSet) {
      return;
    }
    const isSaved = saveContentSet(
      {...contentSet, ...getChanges(contentSet)},
      'debounced',
    );
    const report = answerReports[topicId];
    if (isSaved && report?.undoSnapshot) {
      // Undo would now discard this edit too.
      setAnswerReport(topicId, {...report, undoSnapshot: null});
    }
  }

  return {
    loadContentSet: async topicId =>
      !isUnloaded(topicId) || withContentLock(() => readContentSet(topicId)),

    startManualDraft(topicId) {
      const contentSet = getOrAssembleContentSet(topicId);
      if (contentSet && !getState().contentTopicIds.has(topicId)) {
        saveContentSet(fillWithBlocks(contentSet, getState().blocks));
      }
    },

    applyAnswer(topicId, answer, {scope, mode, isAnswerTruncated}) {
      const previousSet = getOrAssembleContentSet(topicId);
      if (!previousSet) {
        return false;
      }
      const mergedSet = mergeAnswer(
        previousSet,
        answer,
        getState().blocks,
        scope,
      );
      if (!saveContentSet({...mergedSet, mode, isAnswerTruncated})) {
        return false;
      }
      setAnswerReport(topicId, {
        missingSections: getMissingSections(answer),
        undoSnapshot: hasReplacedText(previousSet, mergedSet)
          ? previousSet
          : null,
      });
      return true;
    },

    undoAnswer(topicId) {
      const undoSnapshot = getState().answerReports[topicId]?.undoSnapshot;
      if (undoSnapshot) {
        updateContentSet(topicId, omit(undoSnapshot, 'pendingAnswerText'));
        setAnswerReport(topicId, null);
      }
    },

    dismissAnswerReport: topicId => setAnswerReport(topicId, null),

    setPendingAnswer: (topicId, pendingAnswerText) =>
      updateContentSet(topicId, {pendingAnswerText}),

    dismissTruncationWarning: topicId =>
      updateContentSet(topicId, {isAnswerTruncated: false}),

    editText: (topicId, changes) => saveEdit(topicId, () => changes),

    editCard: (topicId, cardIndex, changes) =>
      saveEdit(topicId, ({cards}) => ({
        cards: cards.map(card =>
          card.index === cardIndex ? {...card, ...changes} : card,
        ),
      })),
  };
}
