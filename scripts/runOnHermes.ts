import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/hermes');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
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
    maxBuffer: MAX_OUTPUT_BYTES,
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
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
      'bundle',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      `--entry-file=${entryPath}`,
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    ],
    {cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit']},
  );
  return bundlePath;
}
