import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {resolvePath} from './support/projectFiles';
import {runReactNativeCli} from './support/reactNativeCli';

const OUTPUT_DIRECTORY = resolvePath('output/hermes');
const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;
const HERMES_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/**
 * Bundles entryPath (relative to the project) with the app's Metro and Babel
 * configuration, runs it on the Hermes VM and returns what it printed. The
 * entry must not import react-native.
 */
export function runOnHermes(entryPath: string): string {
  return execFileSync(getHermesPath(), ['-O', '-w', bundleEntry(entryPath)], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function getHermesPath(): string {
  const executable = HERMES_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(
      `hermes-engine-cli has no executable for platform ${process.platform}`,
    );
  }
  return require.resolve(`hermes-engine-cli/${executable}`);
}

function bundleEntry(entryPath: string): string {
  const bundlePath = path.join(
    OUTPUT_DIRECTORY,
    `${path.parse(entryPath).name}.bundle.js`,
  );
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  runReactNativeCli([
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
  return bundlePath;
}
