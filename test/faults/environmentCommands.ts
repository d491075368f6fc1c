import omit from 'lodash/omit';
import {POINTER_KEY} from '../../lib/storage/datasetPointer';
import type {FakeStorage} from '../fakes/FakeStorage';
import {createAnswerText} from '../support/records';
import {selectItem, type Command} from './command';
import {EMPTY_MODEL, type DataModel} from './model';
import {i18n, type Simulation} from './Simulation';

const DELAY_MS = 50;
const CORRUPT_VALUE_PREFIX = '{"corrupt';

type InjectFault = (storage: FakeStorage, choice: number) => void;

const FAULTS: InjectFault[] = [
  storage => (storage.shouldFailReads = true),
  storage => (storage.shouldFailWrites = true),
  storage => (storage.shouldFailRemovals = true),
  storage => (storage.readDelayMs = DELAY_MS),
  storage => (storage.writeDelayMs = DELAY_MS),
  (storage, choice) => storage.terminateAfterWrites(1 + (choice % 4)),
  (storage, choice) => {
    const unreadableKey = selectItem([...storage.values.keys()], choice);
    storage.isKeyUnreadable = key => key === unreadableKey;
  },
  (storage, choice) => {
    const keyPart = selectItem(['topic/', 'contentSet/', 'blocks'], choice)!;
    storage.isKeyUnreadable = key => key.includes(keyPart);
  },
];

function injectFault({storage}: Simulation, choice: number) {
  selectItem(FAULTS, choice)!(storage, Math.floor(choice / FAULTS.length));
}

/** Returns the only part of the model that a corrupt value at key may change. */
function getChangesAfterCorruption(
  {model, storage}: Simulation,
  key: string,
): Partial<DataModel> {
  const [datasetId, recordType, topicId = ''] = key.split('/');
  const recoveredTopic = {
    title: i18n.t('storage.recoveredTopicTitle'),
    status: 'ready' as const,
  };
  switch (recordType) {
    case 'profile':
      return {profileName: null};
    case 'blocks':
      return {blocks: []};
    case 'settings':
      return {cardTheme: EMPTY_MODEL.cardTheme};
    case 'topicChecklist':
      return {checklistLines: null};
    case 'contentSet':
      return {contentSets: omit(model.contentSets, topicId)};
    case 'topic':
      return {
        topics: storage.values.has(`${datasetId}/contentSet/${topicId}`)
          ? {...model.topics, [topicId]: recoveredTopic}
          : omit(model.topics, topicId),
      };
    default:
      return {};
  }
}

/** Returns the pointer and the intact records of the dataset that it names. */
function getCorruptibleKeys({values}: FakeStorage): string[] {
  const pointerValue = values.get(POINTER_KEY);
  if (!pointerValue || pointerValue.startsWith(CORRUPT_VALUE_PREFIX)) {
    return [];
  }
  const {datasetId} = JSON.parse(pointerValue);
  const recordKeys = [...values.keys()].filter(
    key =>
      key.startsWith(datasetId) &&
      !/\/(recovery\/|committed$)/.test(key) &&
      !values.get(key)!.startsWith(CORRUPT_VALUE_PREFIX),
  );
  return [...recordKeys, POINTER_KEY];
}

function corruptRecord(simulation: Simulation, choice: number) {
  const key = selectItem(getCorruptibleKeys(simulation.storage), choice);
  if (!key) {
    return;
  }
  const rawValue = simulation.createUniqueText(CORRUPT_VALUE_PREFIX);
  simulation.storage.values.set(key, rawValue);
  simulation.resetModel({
    ...simulation.model,
    ...getChangesAfterCorruption(simulation, key),
  });
  if (key !== POINTER_KEY) {
    simulation.corruptValues.push(rawValue);
  }
  if (key.includes('/topic/')) {
    simulation.corruptTopicIds.add(key.split('/')[2]!);
  }
}

/** The events that also happen while a modal dialog blocks the user. */
export const environmentCommands = {
  injectFault,

  clearFaults: ({storage}) => storage.clearFailures(),

  runNextTimer: simulation => simulation.runNextTimer(),

  enterBackground: ({actions}) => actions.handleBackground(),

  enterForeground: ({actions}) => actions.handleForeground(),

  /** Also answers cancelled requests, which must change nothing. */
  deliverAnswer({process, services}) {
    const answerText =
      process.generation?.applyAnswer() ?? createAnswerText('Cancelled');
    process.generation = null;
    if (services.aiClient.prompts.splice(0).length > 0) {
      services.aiClient.resolvePending(answerText);
    }
  },

  async restart(simulation) {
    await simulation.terminate();
    await simulation.launch();
  },

  async restartWithFault(simulation, choice) {
    await simulation.terminate();
    injectFault(simulation, choice);
    await simulation.launch();
  },

  async restartWithCorruptRecord(simulation, choice) {
    await simulation.terminate();
    corruptRecord(simulation, choice);
    if (choice % 3 === 0) {
      injectFault(simulation, Math.floor(choice / 3));
    }
    await simulation.launch();
  },
} satisfies Record<string, Command>;
