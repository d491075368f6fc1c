import assert from 'node:assert/strict';
import {readManifest, readText} from '../support/projectFiles';
import {listBuildSettingValues, readXcodeObjects} from './xcodeProject';

const APPLICATION_ID = 'app.harupost';

function assertFileContains(filePath: string, expectedText: string): void {
  assert(
    readText(filePath).includes(expectedText),
    `${filePath} must contain ${expectedText}.`,
  );
}

function assertBuildSetting(settingName: string, expectedValue: string): void {
  const values = listBuildSettingValues(readXcodeObjects(), settingName);
  assert.deepEqual(
    new Set(values),
    new Set([expectedValue]),
    `${settingName} is ${values.join(', ')}; expected ${expectedValue}.`,
  );
}

export function checkIdentity(): string {
  const {version} = readManifest('.');
  const {name: componentName} = JSON.parse(readText('app.json'));

  assertBuildSetting('MARKETING_VERSION', version);
  assertBuildSetting('PRODUCT_BUNDLE_IDENTIFIER', APPLICATION_ID);
  assertFileContains(
    'ios/HaruPost/SceneDelegate.swift',
    `withModuleName: "${componentName}"`,
  );
  assertFileContains(
    'android/app/build.gradle',
    `applicationId "${APPLICATION_ID}"`,
  );
  assertFileContains(
    'android/app/src/main/java/app/harupost/MainActivity.kt',
    `getMainComponentName(): String = "${componentName}"`,
  );
  return `${APPLICATION_ID} ${version}`;
}
