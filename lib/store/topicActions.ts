import omit from 'lodash/omit';
import type {ContentSet, Topic} from '../../types/model';
import {createTopic, getTitleFields, sortTopics} from '../domain/topics';
import type {ContentActions} from './contentActions';
import type {GenerationActions} from './generationActions';
import {omitId} from './omitId';
import {selectTopic} from './selectors';
import {showToast, type StoreContext} from './storeContext';

export interface TopicActions {
  addTopic(title: string): Topic;
  renameTopic(topicId: string, title: string): void;
  /** Shows a toast with Undo. */
  setTopicStatus(topicId: string, status: Topic['status']): void;
  /** Deletes the content set too, and shows a toast with Undo. */
  deleteTopic(topicId: string): Promise<void>;
}

export function createTopicActions(
  context: StoreContext,
  {loadContentSet}: ContentActions,
  {cancelGeneration}: GenerationActions,
): TopicActions {
  const {store, database, i18n} = context;
  const {getState, setState} = store;

  function insertTopic(topic: Topic, contentSet?: ContentSet): void {
    const {topics, contentSets, contentTopicIds} = getState();
    setState({
      topics: sortTopics([...topics, topic]),
      ...(contentSet && {
        contentSets: {...contentSets, [topic.id]: contentSet},
        contentTopicIds: new Set(contentTopicIds).add(topic.id),
      }),
    });
    database.saveRecords({
      topics: [topic],
      contentSets: contentSet && [contentSet],
    });
  }

  function updateTopic(topicId: string, changes: Partial<Topic>): void {
    const topic = selectTopic(getState(), topicId);
    if (topic) {
      const updatedTopic = {...topic, ...changes};
      setState({
        topics: getState().topics.map(other =>
          other === topic ? updatedTopic : other,
        ),
      });
      database.saveRecords({topics: [updatedTopic]});
    }
  }

  function offerUndo(message: string, undo: () => void): void {
    showToast(context, message, {label: i18n.t('common.undo'), onPress: undo});
  }

  return {
    addTopic(title) {
      const topic = createTopic(title, 'manual');
      insertTopic(topic);
      return topic;
    },

    renameTopic: (topicId, title) =>
      updateTopic(topicId, getTitleFields(title)),

    setTopicStatus(topicId, status) {
      const topic = selectTopic(getState(), topicId);
      if (!topic || topic.status === status) {
        return;
      }
      const isUsed = status === 'used';
      updateTopic(topicId, {
        status,
        usedAt: isUsed ? new Date().toISOString() : null,
      });
      offerUndo(
        i18n.t(isUsed ? 'topics.markedUsed' : 'topics.movedToReady'),
        () =>
          updateTopic(topicId, {status: topic.status, usedAt: topic.usedAt}),
      );
    },

    async deleteTopic(topicId) {
      // Undo needs the content set in memory.
      if (!(await loadContentSet(topicId))) {
        showToast(context, i18n.t('topics.deleteFailed'));
        return;
      }
      const state = getState();
      const topic = selectTopic(state, topicId);
      if (!topic) {
        return;
      }
      const contentSet = state.contentSets[topicId];
      cancelGeneration(topicId);
      setState({
        topics: state.topics.filter(other => other !== topic),
        contentSets: omit(state.contentSets, topicId),
        contentTopicIds: omitId(state.contentTopicIds, topicId),
        answerReports: omit(state.answerReports, topicId),
      });
      database.removeTopic(topicId);
      offerUndo(i18n.t('topics.deleted'), () => insertTopic(topic, contentSet));
    },
  };
}
