import assert from 'node:assert/strict';
import {assertPathExists, listFiles, readText} from '../support/projectFiles';
import {
  listBuildPhasePaths,
  listBuildSettingValues,
  listReferencedPaths,
  readXcodeObjects,
  XCODE_PROJECT_PATH,
  type XcodeObjects,
} from './xcodeProject';
import {readXmlElements} from './xml';

const SCHEME_PATH =
  'ios/HaruPost.xcodeproj/xcshareddata/xcschemes/HaruPost.xcscheme';

function checkObjectIds(objects: XcodeObjects): void {
  const projectIds = readText(XCODE_PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g);
  const schemeIds = readXmlElements(SCHEME_PATH).flatMap(
    element => element.getAttribute('BlueprintIdentifier') ?? [],
  );
  for (const id of [...(projectIds ?? []), ...schemeIds]) {
    assert(id in objects, `${XCODE_PROJECT_PATH} has no object ${id}.`);
  }
}

function checkBuildPhases(objects: XcodeObjects): void {
  const builtPaths = [
    ...listBuildPhasePaths(objects, 'PBXSourcesBuildPhase'),
    ...listBuildPhasePaths(objects, 'PBXResourcesBuildPhase'),
  ];
  const expectedPaths = [
    ...listFiles('ios/HaruPost'),
    ...listFiles('assets/fonts'),
  ].filter(filePath =>
    /\.(swift|storyboard|strings|xcprivacy|otf)$/.test(filePath),
  );
  for (const filePath of [...expectedPaths, 'ios/HaruPost/Images.xcassets']) {
    assert(builtPaths.includes(filePath), `${filePath} is in no build phase.`);
  }
}

export function checkXcodeProject(): string {
  const objects = readXcodeObjects();
  checkObjectIds(objects);
  checkBuildPhases(objects);

  const filePaths = new Set([
    ...listReferencedPaths(objects),
    ...listBuildSettingValues(objects, 'INFOPLIST_FILE').map(
      filePath => `ios/${filePath}`,
    ),
    'ios/.xcode.env',
  ]);
  for (const filePath of filePaths) {
    assertPathExists(filePath, XCODE_PROJECT_PATH);
  }
  return `${filePaths.size} file references`;
}
