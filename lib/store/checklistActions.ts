import type {TopicChecklist} from '../../types/model';
import {MAX_GENERATED_TOPIC_COUNT} from '../domain/textLimits';
import {createTopic, sortTopics} from '../domain/topics';
import {saveSingleton, type StoreContext} from './storeContext';

type ChecklistLine = TopicChecklist['lines'][number];

export interface ChecklistActions {
  /** Starts a checklist, or extends the open one. Returns false if read-only. */
  addChecklistLines(titles: string[]): boolean;
  updateChecklistLine(lineIndex: number, changes: Partial<ChecklistLine>): void;
  setCheckedLines(isLineChecked: (lineIndex: number) => boolean): void;
  discardChecklist(): void;
  /** Stores the checked lines as topics and returns their count. */
  addCheckedTopics(): number;
}

export function createChecklistActions(
  context: StoreContext,
): ChecklistActions {
  const {getState, setState} = context.store;

  function mapLines(
    mapLine: (line: ChecklistLine, index: number) => ChecklistLine,
  ): void {
    const {topicChecklist} = getState();
    if (topicChecklist) {
      saveSingleton(context, 'topicChecklist', {
        ...topicChecklist,
        lines: topicChecklist.lines.map(mapLine),
      });
    }
  }

  return {
    addChecklistLines(titles) {
      const {topicChecklist} = getState();
      const lines = [
        ...(topicChecklist?.lines ?? []),
        ...titles.map(title => ({title, isChecked: false})),
      ];
      return saveSingleton(context, 'topicChecklist', {
        lines: lines.slice(0, MAX_GENERATED_TOPIC_COUNT),
        omittedLineCount:
          (topicChecklist?.omittedLineCount ?? 0) +
          Math.max(0, lines.length - MAX_GENERATED_TOPIC_COUNT),
      });
    },

    updateChecklistLine: (lineIndex, changes) =>
      mapLines((line, index) =>
        index === lineIndex ? {...line, ...changes} : line,
      ),

    setCheckedLines: isLineChecked =>
      mapLines((line, index) => ({...line, isChecked: isLineChecked(index)})),

    discardChecklist() {
      saveSingleton(context, 'topicChecklist', null);
    },

    addCheckedTopics() {
      const {topicChecklist, topics} = getState();
      const newTopics = (topicChecklist?.lines ?? [])
        .filter(line => line.isChecked)
        .map(line => createTopic(line.title, 'generated'));
      if (newTopics.length > 0) {
        setState({
          topics: sortTopics([...topics, ...newTopics]),
          topicChecklist: null,
        });
        context.database.saveRecords({topics: newTopics, topicChecklist: null});
      }
      return newTopics.length;
    },
  };
}
