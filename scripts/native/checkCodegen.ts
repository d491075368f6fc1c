import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import {
  listDependencyDirectories,
  listFiles,
  readManifest,
  resolvePath,
} from '../support/projectFiles';
import {runReactNativeCli} from '../support/reactNativeCli';

export function checkCodegen(): string {
  const specNames = listDependencyDirectories().flatMap(
    directory => readManifest(directory).codegenConfig?.name ?? [],
  );

  for (const platform of ['android', 'ios']) {
    const outputDirectory = `output/codegen/${platform}`;
    rmSync(resolvePath(outputDirectory), {recursive: true, force: true});
    runReactNativeCli([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    const generatedPaths = listFiles(outputDirectory);
    for (const specName of specNames) {
      assert(
        generatedPaths.some(filePath => filePath.includes(specName)),
        `Codegen wrote no ${platform} file for ${specName}.`,
      );
    }
  }
  return `${specNames.length} specs on both platforms`;
}
