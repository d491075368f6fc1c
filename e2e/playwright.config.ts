import {defineConfig} from '@playwright/test';
import {createPreviewConfig} from './support/createPreviewConfig';

export default defineConfig(createPreviewConfig('browser-tests', 5181), {
  testIgnore: 'screenshots/**',
});
