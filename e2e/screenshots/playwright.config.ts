import {defineConfig, type ViewportSize} from '@playwright/test';
import type {Language} from '../../types/model';
import {createPreviewConfig} from '../support/createPreviewConfig';
import type {ScreenshotOptions} from './fixtures';

const LANGUAGES: Language[] = ['ko', 'en'];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LARGE_VIEWPORT: ViewportSize = {width: 390, height: 844};
const SMALL_VIEWPORT: ViewportSize = {width: 320, height: 640};

export default defineConfig<ScreenshotOptions>(
  createPreviewConfig('screenshot-run', 5182),
  {
    projects: [
      ...LANGUAGES.flatMap(language =>
        COLOR_SCHEMES.flatMap(colorScheme =>
          [LARGE_VIEWPORT, SMALL_VIEWPORT].map(viewport => ({
            name: `${language}-${colorScheme}-${viewport.width}`,
            use: {language, colorScheme, viewport},
          })),
        ),
      ),
      {
        name: 'en-light-320-font200',
        use: {language: 'en', viewport: SMALL_VIEWPORT, fontScale: 2},
      },
    ],
  },
);
