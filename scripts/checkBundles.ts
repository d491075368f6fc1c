import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {readManifest, resolvePath} from './support/projectFiles';
import {
  buildReleaseBundle,
  findPackageDirectory,
  PLATFORMS,
  type BundleSource,
} from './support/releaseBundle';

const MAX_BYTECODE_BYTE_COUNT = 4_000_000;
const DEVELOPMENT_SOURCE = /^(dev|test|e2e|bench)\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermesc has no build for ${process.platform}.`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    resolvePath('node_modules/hermes-compiler/hermesc', hermescPath),
    [
      '-w',
      '-O',
      '-output-source-map',
      '-emit-binary',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

function printLargestDependencies(sources: BundleSource[]): void {
  const sourcesByDirectory = groupBy(
    sources.filter(findPackageDirectory),
    findPackageDirectory,
  );
  const dependencies = Object.entries(sourcesByDirectory)
    .map(([directory, packageSources]) => ({
      name: readManifest(directory).name,
      byteCount: sumBy(packageSources, 'byteCount'),
    }))
    .sort((first, second) => second.byteCount - first.byteCount);

  console.log('  Largest dependencies by source size:');
  for (const {name, byteCount} of dependencies.slice(0, 5)) {
    console.log(`    ${formatMegabytes(byteCount)}  ${name}`);
  }
}

function checkBundle(platform: string): void {
  const {bundlePath, sources} = buildReleaseBundle(platform);
  const developmentPaths = sources
    .map(source => source.filePath)
    .filter(filePath => DEVELOPMENT_SOURCE.test(filePath));
  assert(
    developmentPaths.length === 0,
    `The ${platform} bundle includes ${developmentPaths.join(', ')}.`,
  );

  const bytecodeByteCount = statSync(compileBytecode(bundlePath)).size;
  console.log(platform);
  console.log(`  JavaScript: ${formatMegabytes(statSync(bundlePath).size)}`);
  console.log(`  Bytecode: ${formatMegabytes(bytecodeByteCount)}`);
  printLargestDependencies(sources);
  assert(
    bytecodeByteCount <= MAX_BYTECODE_BYTE_COUNT,
    `The ${platform} bytecode is ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}.`,
  );
}

PLATFORMS.forEach(checkBundle);
