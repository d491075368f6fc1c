import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import which from 'which';
import {resolvePath, ROOT_DIRECTORY} from '../../scripts/support/projectFiles';

const CHROMIUM_COMMANDS: string[] = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function findChromiumPath(): string {
  const {CHROMIUM_PATH} = process.env;
  const commands = CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map(command => which.sync(command, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried ${commands.join(', ')}). ` +
        'Install it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/**
 * Returns a configuration that builds the preview into output/<name> and serves
 * it on port. Vite allows one preview server per project, so suites run in turn.
 */
export function createPreviewConfig(
  name: string,
  port: number,
): PlaywrightTestConfig {
  const outputDirectory = resolvePath('output', name);
  const viteOptions = `--config dev/vite.config.mts --logLevel warn --outDir "${outputDirectory}/site"`;
  return {
    outputDir: path.join(outputDirectory, 'results'),
    forbidOnly: true,
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    reportSlowTests: null,
    timeout: 90_000,
    expect: {timeout: 20_000},
    use: {
      baseURL: `http://localhost:${port}`,
      viewport: {width: 390, height: 844},
      hasTouch: true,
      isMobile: true,
      timezoneId: 'Asia/Seoul',
      permissions: ['clipboard-read', 'clipboard-write'],
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromiumPath(),
        args: [
          '--disable-background-networking',
          // Without a GPU, emulating one is slower than plain software rendering.
          '--disable-gpu',
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
        ],
      },
    },
    webServer: {
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port} --strictPort`,
      cwd: ROOT_DIRECTORY,
      port,
      timeout: 120_000,
    },
  };
}
