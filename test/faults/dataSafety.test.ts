import fc from 'fast-check';
import {datasetCommands} from './datasetCommands';
import {environmentCommands} from './environmentCommands';
import {planningCommands} from './planningCommands';
import {Simulation} from './Simulation';
import {writingCommands} from './writingCommands';
import type {Command} from './command';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 300);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const MAX_COMMAND_COUNT = 100;
const TIMEOUT_PER_RUN_MS = 1000;

const COMMANDS = {
  ...planningCommands,
  ...writingCommands,
  ...datasetCommands,
  ...environmentCommands,
};

type CommandName = keyof typeof COMMANDS;

/** Every other command has weight 1. */
const WEIGHTS: Partial<Record<CommandName, number>> = {
  addTopic: 3,
  pasteAnswer: 3,
  editBlog: 3,
  generateContent: 2,
  pressUndo: 2,
  exportBackup: 2,
  restoreBackup: 2,
  injectFault: 6,
  runNextTimer: 5,
  deliverAnswer: 2,
  restartWithFault: 2,
};

const stepArbitrary = fc.tuple(
  fc.oneof(
    ...(Object.keys(COMMANDS) as CommandName[]).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  fc.noBias(fc.nat(999)),
);

async function runStep(simulation: Simulation, name: CommandName, choice = 0) {
  if (!(name in environmentCommands)) {
    // Restore and "delete all" show a modal dialog until they finish.
    await simulation.waitUntil(() => !simulation.process.replacementModel);
    await simulation.checkInvariants();
  }
  const command: Command = COMMANDS[name];
  await command(simulation, choice);
  await simulation.checkInvariants();
}

beforeEach(() => {
  jest.useFakeTimers();
});

test(
  'keeps what was shown as saved through any actions, faults and restarts',
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {maxLength: MAX_COMMAND_COUNT, size: 'max'}),
        async steps => {
          jest.clearAllTimers();
          const simulation = new Simulation();
          await simulation.launch();
          for (const [name, choice] of steps) {
            await runStep(simulation, name, choice);
          }
          await runStep(simulation, 'clearFaultsAndRetry');
          await runStep(simulation, 'restart');
        },
      ),
      {numRuns: RUN_COUNT, seed: SEED},
    );
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
