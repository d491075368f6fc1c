import assert from 'node:assert/strict';
import keyBy from 'lodash/keyBy';
import {parseBackup, type Backup} from '../../lib/storage/backupFile';
import {POINTER_KEY} from '../../lib/storage/datasetPointer';
import {selectItem, type Command} from './command';
import {convertToModel, EMPTY_MODEL, type DataModel} from './model';
import type {Simulation} from './Simulation';

function convertBackup({data}: Backup): DataModel {
  return convertToModel({
    ...data,
    contentSets: keyBy(data.contentSets, 'topicId'),
  });
}

/** Does not wait, so that faults and answers arrive while replacement runs. */
function trackReplacement(
  simulation: Simulation,
  replacementModel: DataModel,
  replacement: Promise<boolean>,
) {
  const {process} = simulation;
  process.replacementModel = replacementModel;
  replacement.then(isReplaced => {
    process.replacementModel = null;
    if (isReplaced) {
      process.generation = null;
      simulation.corruptValues = [];
      simulation.resetModel(replacementModel);
    }
  });
}

export const datasetCommands = {
  async exportBackup(simulation) {
    const outcome = await simulation.waitFor(simulation.actions.exportBackup());
    if (outcome === 'saved') {
      const result = parseBackup(
        simulation.services.files.savedFiles.at(-1)!.text,
      );
      assert('backup' in result, 'The exported backup cannot be restored');
      assert.deepEqual(convertBackup(result.backup), simulation.model);
      const rawValues = result.backup.data.recoveredValues.map(
        ({rawValue}) => rawValue,
      );
      assert.deepEqual(
        simulation.corruptValues.filter(value => !rawValues.includes(value)),
        [],
      );
      simulation.backups.push(result.backup);
    }
  },

  restoreBackup(simulation, choice) {
    const backup = selectItem(simulation.backups, choice);
    if (backup) {
      trackReplacement(
        simulation,
        convertBackup(backup),
        simulation.actions.restoreBackup(backup),
      );
    }
  },

  deleteAllData(simulation) {
    const {actions, storage} = simulation;
    storage.clearLogs();
    trackReplacement(
      simulation,
      EMPTY_MODEL,
      actions.deleteAllData().then(failedSteps => {
        if (!failedSteps.includes('storage')) {
          assert(storage.removedKeys.includes(POINTER_KEY));
        }
        return storage.removedKeys.includes(POINTER_KEY);
      }),
    );
  },

  /** Does not wait, so that the reads overlap later commands. */
  retryLoad({actions}) {
    actions.loadData();
  },

  /** The user's way out of every fault must bring everything back. */
  async clearFaultsAndRetry(simulation) {
    simulation.storage.clearFailures();
    await simulation.waitFor(simulation.actions.loadData());
    await simulation.waitFor(simulation.actions.flushWrites());
    if (!simulation.storage.isTerminated) {
      assert.deepEqual(simulation.state.unreadableParts, []);
      assert.equal(simulation.state.saveStatus, 'saved');
    }
  },
} satisfies Record<string, Command>;
