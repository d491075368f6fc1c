import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import {parseAnswer} from '../../lib/domain/parseAnswer';
import {TOPIC_LIST_GENERATION_KEY} from '../../lib/store/generationActions';
import {selectIsContentUnloaded} from '../../lib/store/selectors';
import {createAnswerText} from '../support/records';
import {selectItem, type Command} from './command';
import type {ContentModel} from './model';
import {appendChecklistLines} from './planningCommands';
import type {Simulation} from './Simulation';

const EMPTY_CONTENT: ContentModel = {
  blogText: '',
  firstCardTitle: '',
  pendingAnswerText: null,
};

/** Resolves undefined when there is no topic or its content set is unreadable. */
async function openTopic(simulation: Simulation, choice: number) {
  const topicId = selectItem(simulation.state.topics, choice)?.id;
  if (!topicId) {
    return undefined;
  }
  await simulation.waitFor(simulation.actions.loadContentSet(topicId));
  return selectIsContentUnloaded(simulation.state, topicId)
    ? undefined
    : topicId;
}

/** Creating a content set advances every enabled block that could be read. */
function updateContent(
  simulation: Simulation,
  topicId: string,
  changes: Partial<ContentModel>,
) {
  const {blocks, contentSets} = simulation.model;
  const shouldAdvance =
    !contentSets[topicId] && simulation.isReadable('blocks');
  simulation.updateModel({
    contentSets: {
      ...contentSets,
      [topicId]: {...EMPTY_CONTENT, ...contentSets[topicId], ...changes},
    },
    blocks: blocks.map(block =>
      shouldAdvance && block.enabled
        ? {...block, useCounter: block.useCounter + 1}
        : block,
    ),
  });
}

function recordAnswer(
  simulation: Simulation,
  topicId: string,
  answerText: string,
  changes: Partial<ContentModel> = {},
) {
  const {blogText, cards} = parseAnswer(answerText);
  simulation.process.undoSnapshots[topicId] =
    simulation.model.contentSets[topicId];
  updateContent(simulation, topicId, {
    blogText: blogText!,
    firstCardTitle: cards[0]!.title,
    ...changes,
  });
}

function getTexts({model}: Simulation, topicId: string) {
  return omit(model.contentSets[topicId], 'pendingAnswerText');
}

/** Resolves true once the request has reached the AI client. */
async function startGeneration(
  simulation: Simulation,
  generate: () => Promise<boolean>,
) {
  const {actions, process, services} = simulation;
  if (process.generation || !(await actions.saveApiKey('test-key'))) {
    return false;
  }
  const promptCount = services.aiClient.prompts.length;
  services.aiClient.deferResponses();
  generate();
  return simulation.waitUntil(
    () => services.aiClient.prompts.length > promptCount,
  );
}

export const writingCommands = {
  /** Does not wait, so that the read overlaps later commands. */
  startLoadingContent({state, actions}, choice) {
    const topic = selectItem(state.topics, choice);
    if (topic) {
      actions.loadContentSet(topic.id);
    }
  },

  async startManualDraft(simulation, choice) {
    const topicId = await openTopic(simulation, choice);
    if (topicId) {
      simulation.actions.startManualDraft(topicId);
      updateContent(simulation, topicId, {});
    }
  },

  async pasteAnswer(simulation, choice) {
    const topicId = await openTopic(simulation, choice);
    if (topicId) {
      const answerText = createAnswerText(simulation.createUniqueText('Paste'));
      simulation.actions.applyAnswer(topicId, parseAnswer(answerText), {
        scope: 'all',
        mode: 'prompt',
        isAnswerTruncated: false,
      });
      recordAnswer(simulation, topicId, answerText);
    }
  },

  undoAnswer(simulation, choice) {
    const {answerReports} = simulation.state;
    const topicId = selectItem(Object.keys(answerReports), choice);
    if (topicId && answerReports[topicId]?.undoSnapshot) {
      simulation.actions.undoAnswer(topicId);
      updateContent(
        simulation,
        topicId,
        omit(simulation.process.undoSnapshots[topicId], 'pendingAnswerText'),
      );
    }
  },

  editBlog(simulation, choice) {
    const topicId = selectItem(
      Object.keys(simulation.state.contentSets),
      choice,
    );
    if (topicId) {
      const blogText = simulation.createUniqueText('Edit');
      simulation.actions.editText(topicId, {blogText});
      updateContent(simulation, topicId, {blogText});
    }
  },

  editCard(simulation, choice) {
    const topicId = selectItem(
      Object.keys(simulation.state.contentSets),
      choice,
    );
    if (topicId) {
      const title = simulation.createUniqueText('Card');
      simulation.actions.editCard(topicId, 1, {title});
      updateContent(simulation, topicId, {firstCardTitle: title});
    }
  },

  async generateContent(simulation, choice) {
    const topicId = await openTopic(simulation, choice);
    if (!topicId) {
      return;
    }
    const textsAtRequest = getTexts(simulation, topicId);
    const generate = () =>
      simulation.actions.generateContent(topicId, 'Prompt');
    if (await startGeneration(simulation, generate)) {
      simulation.process.generation = {
        key: topicId,
        applyAnswer() {
          const text = createAnswerText(simulation.createUniqueText('Gemini'));
          if (isEqual(textsAtRequest, getTexts(simulation, topicId))) {
            recordAnswer(simulation, topicId, text);
          } else {
            updateContent(simulation, topicId, {pendingAnswerText: text});
          }
          return text;
        },
      };
    }
  },

  async generateTopics(simulation) {
    const generate = () => simulation.actions.generateTopics('Prompt');
    if (
      simulation.isReadable('topicChecklist') &&
      (await startGeneration(simulation, generate))
    ) {
      simulation.process.generation = {
        key: TOPIC_LIST_GENERATION_KEY,
        applyAnswer() {
          const title = simulation.createUniqueText('Generated');
          appendChecklistLines(simulation, [title]);
          return title;
        },
      };
    }
  },

  applyPendingAnswer(simulation, choice) {
    const contentSet = selectItem(
      Object.values(simulation.state.contentSets).filter(
        ({pendingAnswerText}) => pendingAnswerText !== null,
      ),
      choice,
    );
    if (contentSet) {
      const {topicId, pendingAnswerText} = contentSet;
      simulation.actions.applyPendingAnswer(topicId);
      recordAnswer(simulation, topicId, pendingAnswerText!, {
        pendingAnswerText: null,
      });
    }
  },
} satisfies Record<string, Command>;
