import type {Language} from '../../types/model';
import {test as appTest} from '../support/fixtures';

export interface ScreenshotOptions {
  language: Language;
  fontScale: number;
}

export const test = appTest.extend<Pick<ScreenshotOptions, 'fontScale'>>({
  fontScale: [1, {option: true}],
});
