import assert from 'node:assert/strict';
import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {readText} from '../support/projectFiles';

export const XCODE_PROJECT_PATH = 'ios/HaruPost.xcodeproj/project.pbxproj';

export interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, unknown>;
}

export type XcodeObjects = Record<string, XcodeObject>;

export function readXcodeObjects(): XcodeObjects {
  return parse(readText(XCODE_PROJECT_PATH)).objects as XcodeObjects;
}

function getObject(objects: XcodeObjects, id: string): XcodeObject {
  const object = objects[id];
  assert(object, `${XCODE_PROJECT_PATH} has no object ${id}.`);
  return object;
}

/** A path in the project is relative to the groups that contain it. */
function resolveObjectPath(objects: XcodeObjects, id: string): string {
  const parentId = Object.keys(objects).find(candidateId =>
    objects[candidateId]?.children?.includes(id),
  );
  return path.posix.join(
    parentId ? resolveObjectPath(objects, parentId) : 'ios',
    getObject(objects, id).path ?? '',
  );
}

/** Leaves out build products and the files that `pod install` generates. */
export function listReferencedPaths(objects: XcodeObjects): string[] {
  return Object.entries(objects)
    .filter(
      ([, {isa, sourceTree}]) =>
        isa === 'PBXFileReference' && sourceTree === '<group>',
    )
    .map(([id]) => resolveObjectPath(objects, id))
    .filter(filePath => !filePath.startsWith('ios/Pods/'));
}

export function listBuildPhasePaths(
  objects: XcodeObjects,
  phaseType: 'PBXSourcesBuildPhase' | 'PBXResourcesBuildPhase',
): string[] {
  return Object.values(objects)
    .flatMap(({isa, files}) => (isa === phaseType && files) || [])
    .flatMap(buildFileId => getObject(objects, buildFileId).fileRef ?? [])
    .flatMap(id => getObject(objects, id).children ?? id)
    .map(id => resolveObjectPath(objects, id));
}

export function listBuildSettingValues(
  objects: XcodeObjects,
  settingName: string,
): string[] {
  return Object.values(objects)
    .flatMap(({buildSettings}) => buildSettings?.[settingName] ?? [])
    .map(String);
}
