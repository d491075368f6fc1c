import assert from 'node:assert/strict';
import path from 'node:path';
import type {Element} from '@xmldom/xmldom';
import {assertPathExists, listFiles, readText} from '../support/projectFiles';
import {readXmlElements} from './xml';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/harupost`;
const GRADLE_PATHS = [
  'android/settings.gradle',
  'android/build.gradle',
  'android/app/build.gradle',
];

/** Returns identifiers such as "color/app_background". */
function listDefinedResources(resourcePath: string): string[] {
  const [resourceType] = path.basename(path.dirname(resourcePath)).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${path.parse(resourcePath).name}`];
  }
  return readXmlElements(resourcePath)
    .filter(element => element.parentNode?.nodeName === 'resources')
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
}

function listReferencedResources(element: Element): string[] {
  const attributeValues = [...element.attributes].map(({value}) => value);
  return (
    [...attributeValues, element.textContent ?? '']
      .flatMap(value => /^@(\w+\/[\w.]+)$/.exec(value)?.[1] ?? [])
      // AppCompat defines the resources that start with abc_.
      .filter(resource => !resource.includes('/abc_'))
  );
}

function checkResources(): number {
  const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`);
  const definedResources = new Set(resourcePaths.flatMap(listDefinedResources));
  const xmlReferences = [MANIFEST_PATH, ...resourcePaths]
    .filter(filePath => filePath.endsWith('.xml'))
    .flatMap(readXmlElements)
    .flatMap(listReferencedResources);
  const kotlinReferences = listFiles(SOURCE_DIRECTORY)
    .flatMap(filePath => [...readText(filePath).matchAll(/\bR\.(\w+)\.(\w+)/g)])
    .map(([, resourceType, name]) => `${resourceType}/${name}`);
  const smallIconName = /smallIcon: '(\w+)'/.exec(
    readText('lib/platform/reminder.ts'),
  )?.[1];

  const references = new Set([
    ...xmlReferences,
    ...kotlinReferences,
    `drawable/${smallIconName}`,
  ]);
  for (const resource of references) {
    assert(definedResources.has(resource), `@${resource} is not defined.`);
  }
  return references.size;
}

function checkManifestClasses(): void {
  for (const element of readXmlElements(MANIFEST_PATH)) {
    const name = element.getAttribute('android:name');
    if (name?.startsWith('.')) {
      assertPathExists(
        `${SOURCE_DIRECTORY}/${name.slice(1)}.kt`,
        MANIFEST_PATH,
      );
    }
  }
}

function checkGradlePaths(): void {
  for (const gradlePath of GRADLE_PATHS) {
    const matches = readText(gradlePath).matchAll(
      /["'](?:\$rootDir\/)?(\.\.\/[^"']+)["']/g,
    );
    for (const [, relativePath = ''] of matches) {
      assertPathExists(
        path.join(path.dirname(gradlePath), relativePath),
        gradlePath,
      );
    }
  }
  assertPathExists(
    'android/gradle/wrapper/gradle-wrapper.jar',
    'android/gradlew',
  );
}

export function checkAndroidProject(): string {
  checkManifestClasses();
  checkGradlePaths();
  return `${checkResources()} resource references`;
}
