import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {
  listDependencyDirectories,
  readManifest,
  resolvePath,
} from '../support/projectFiles';
import {runReactNativeCli} from '../support/reactNativeCli';

interface CliConfig {
  project: Record<string, object | null>;
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

function hasNativeCode(packageDirectory: string): boolean {
  return readdirSync(resolvePath(packageDirectory)).some(
    name => name === 'android' || name.endsWith('.podspec'),
  );
}

export function checkAutolinking(): string {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const packageNames = listDependencyDirectories()
    .filter(hasNativeCode)
    .map(directory => readManifest(directory).name)
    .filter(name => name !== 'react-native');

  for (const platform of ['android', 'ios']) {
    assert(config.project[platform], `The CLI found no ${platform} project.`);
    for (const name of packageNames) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked for ${platform}.`,
      );
    }
  }
  return `${packageNames.length} libraries on both platforms`;
}
