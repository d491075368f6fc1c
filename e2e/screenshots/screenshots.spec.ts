import {resolvePath} from '../../scripts/support/projectFiles';
import {test} from './fixtures';
import {EXTREME_SCENARIOS} from './scenarios/extremes';
import {FAILURE_SCENARIOS} from './scenarios/failures';
import {FIRST_RUN_SCENARIOS} from './scenarios/firstRun';
import {GENERATION_SCENARIOS} from './scenarios/generation';
import {PLANNING_SCENARIOS} from './scenarios/planning';
import {SETTINGS_SCENARIOS} from './scenarios/settings';
import {WRITING_SCENARIOS} from './scenarios/writing';
import {ScreenshotWriter} from './ScreenshotWriter';

const SCENARIOS = Object.entries({
  ...FIRST_RUN_SCENARIOS,
  ...PLANNING_SCENARIOS,
  ...WRITING_SCENARIOS,
  ...GENERATION_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...EXTREME_SCENARIOS,
  ...FAILURE_SCENARIOS,
});

SCENARIOS.forEach(([name, runScenario], index) => {
  test(name, async ({app, t, fontScale}, {project}) => {
    const screenshots = new ScreenshotWriter(
      app,
      resolvePath('output/screenshots', project.name),
      String(index + 1).padStart(2, '0'),
      fontScale,
    );
    await screenshots.removePreviousFiles();
    await runScenario({app, t, screenshots});
  });
});
