import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {readText, resolvePath, ROOT_DIRECTORY} from './projectFiles';
import {runReactNativeCli} from './reactNativeCli';

export const PLATFORMS = ['android', 'ios'];

export interface BundleSource {
  /** Relative to the repository root, with forward slashes. */
  filePath: string;
  byteCount: number;
}

export interface ReleaseBundle {
  bundlePath: string;
  sources: BundleSource[];
}

export function buildReleaseBundle(platform: string): ReleaseBundle {
  const outputDirectory = resolvePath('output/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, {recursive: true});
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also pass unminified JavaScript to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const sourceMap: {sources: string[]; sourcesContent: string[]} = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const sources = sourceMap.sources.map((source, index) => ({
    filePath: path
      .relative(ROOT_DIRECTORY, resolvePath(source))
      .replaceAll(path.sep, '/'),
    byteCount: Buffer.byteLength(sourceMap.sourcesContent[index] ?? ''),
  }));
  return {bundlePath, sources};
}

/** Returns undefined for the app's own sources. */
export function findPackageDirectory(source: BundleSource): string | undefined {
  return /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source.filePath)?.[0];
}
