import assert from 'node:assert/strict';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {selectTopic} from '../../lib/store/selectors';
import {CARD_THEME_INDEXES} from '../../types/model';
import {PROFILE} from '../support/records';
import {selectItem, type Command} from './command';
import {BLOCK_TEXT_PREFIX, type DataModel} from './model';
import type {Simulation} from './Simulation';

/** Returns the model's topics and new ones, under the ids the store chose. */
function getTopicsWith({model, state}: Simulation, titles: string[]) {
  const topics = {...model.topics};
  for (const title of titles) {
    const topic = state.topics.find(other => other.title === title);
    assert(topic, `Topic "${title}" was not added`);
    topics[topic.id] = {title, status: 'ready'};
  }
  return topics;
}

function updateTopic(
  simulation: Simulation,
  topicId: string,
  changes: Partial<DataModel['topics'][string]>,
) {
  const {topics} = simulation.model;
  simulation.updateModel({
    topics: {...topics, [topicId]: {...topics[topicId]!, ...changes}},
  });
}

export function appendChecklistLines(simulation: Simulation, titles: string[]) {
  simulation.updateModel({
    checklistLines: [
      ...(simulation.model.checklistLines ?? []),
      ...titles.map(title => ({title, isChecked: false})),
    ],
  });
}

export const planningCommands = {
  saveProfile(simulation) {
    const name = simulation.createUniqueText('Shop');
    simulation.actions.saveProfile({...PROFILE, name});
    if (simulation.isReadable('profile')) {
      simulation.updateModel({profileName: name});
    }
  },

  setCardTheme(simulation, choice) {
    const cardTheme = selectItem(CARD_THEME_INDEXES, choice)!;
    simulation.actions.setCardTheme(cardTheme);
    if (simulation.isReadable('settings')) {
      simulation.updateModel({cardTheme});
    }
  },

  setReminderEnabled({actions}, choice) {
    actions.setReminderEnabled(choice % 2 === 0);
  },

  addBlock(simulation) {
    const text = simulation.createUniqueText(BLOCK_TEXT_PREFIX);
    const block = {text, enabled: true};
    simulation.actions.addBlock({
      ...block,
      position: 'ending',
      frequency: 'half',
    });
    if (simulation.isReadable('blocks')) {
      simulation.updateModel({
        blocks: [...simulation.model.blocks, {...block, useCounter: 0}],
      });
    }
  },

  toggleBlock(simulation, choice) {
    const block = selectItem(simulation.state.blocks, choice);
    if (block) {
      const enabled = !block.enabled;
      simulation.actions.updateBlock(block.id, {enabled});
      simulation.updateModel({
        blocks: simulation.model.blocks.map(other =>
          other.text === block.text ? {...other, enabled} : other,
        ),
      });
    }
  },

  deleteBlock(simulation, choice) {
    const block = selectItem(simulation.state.blocks, choice);
    if (block) {
      simulation.actions.deleteBlock(block.id);
      simulation.updateModel({
        blocks: simulation.model.blocks.filter(({text}) => text !== block.text),
      });
    }
  },

  addTopic(simulation) {
    const title = simulation.createUniqueText('Topic');
    simulation.actions.addTopic(title);
    simulation.updateModel({topics: getTopicsWith(simulation, [title])});
  },

  renameTopic(simulation, choice) {
    const topic = selectItem(simulation.state.topics, choice);
    if (topic) {
      const title = simulation.createUniqueText('Renamed');
      simulation.actions.renameTopic(topic.id, title);
      updateTopic(simulation, topic.id, {title});
    }
  },

  toggleTopicStatus(simulation, choice) {
    const topic = selectItem(simulation.state.topics, choice);
    if (topic) {
      const status = topic.status === 'ready' ? 'used' : 'ready';
      simulation.actions.setTopicStatus(topic.id, status);
      updateTopic(simulation, topic.id, {status});
      simulation.process.toastActions[simulation.state.toast!.id] = () =>
        updateTopic(simulation, topic.id, {status: topic.status});
    }
  },

  async deleteTopic(simulation, choice) {
    const topicId = selectItem(simulation.state.topics, choice)?.id;
    if (!topicId) {
      return;
    }
    await simulation.waitFor(simulation.actions.deleteTopic(topicId));
    // An unreadable content set keeps its topic.
    if (selectTopic(simulation.state, topicId)) {
      return;
    }
    const {model, process} = simulation;
    simulation.updateModel({
      topics: omit(model.topics, topicId),
      contentSets: omit(model.contentSets, topicId),
    });
    if (process.generation?.key === topicId) {
      process.generation = null;
    }
    process.toastActions[simulation.state.toast!.id] = () =>
      simulation.updateModel({
        topics: {...simulation.model.topics, ...pick(model.topics, topicId)},
        contentSets: {
          ...simulation.model.contentSets,
          ...pick(model.contentSets, topicId),
        },
      });
  },

  pressUndo({state, actions, process}) {
    if (state.toast?.action) {
      actions.pressToastAction();
      process.toastActions[state.toast.id]!();
    }
  },

  pasteTopicList(simulation) {
    const titles = ['Idea', 'Idea'].map(prefix =>
      simulation.createUniqueText(prefix),
    );
    simulation.actions.addChecklistLines(titles);
    if (simulation.isReadable('topicChecklist')) {
      appendChecklistLines(simulation, titles);
    }
  },

  checkLines(simulation, choice) {
    if (simulation.state.topicChecklist) {
      const isLineChecked = (index: number) => (index + choice) % 3 > 0;
      simulation.actions.setCheckedLines(isLineChecked);
      simulation.updateModel({
        checklistLines: simulation.model.checklistLines!.map(
          ({title}, index) => ({title, isChecked: isLineChecked(index)}),
        ),
      });
    }
  },

  addCheckedTopics(simulation) {
    const titles = (simulation.model.checklistLines ?? [])
      .filter(line => line.isChecked)
      .map(line => line.title);
    simulation.actions.addCheckedTopics();
    if (titles.length > 0 && simulation.isReadable('topicChecklist')) {
      simulation.updateModel({
        topics: getTopicsWith(simulation, titles),
        checklistLines: null,
      });
    }
  },
} satisfies Record<string, Command>;
