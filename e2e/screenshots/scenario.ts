import type {TFunction} from 'i18next';
import type {AppDriver} from '../support/AppDriver';
import type {ScreenshotWriter} from './ScreenshotWriter';

export interface ScenarioContext {
  app: AppDriver;
  t: TFunction;
  screenshots: ScreenshotWriter;
}

/** Scenarios by name. Each starts on a blank page and captures related states. */
export type Scenarios = Record<
  string,
  (context: ScenarioContext) => Promise<void>
>;
