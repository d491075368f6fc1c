import assert from 'node:assert/strict';
import path from 'node:path';
import plist from 'plist';
import {assertPathExists, listFiles, readText} from '../support/projectFiles';
import {readXmlElements} from './xml';

const APP_DIRECTORY = 'ios/HaruPost';
const INFO_PATH = `${APP_DIRECTORY}/Info.plist`;
const CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
// The pod of the icon package copies its font into the app bundle.
const FONT_DIRECTORIES = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];
const STORYBOARD_ASSET_EXTENSIONS: Record<string, string> = {
  image: 'imageset',
  namedColor: 'colorset',
};

interface InfoPlist {
  CFBundleLocalizations: string[];
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
}

function readPlist(filePath: string): unknown {
  // The plist parser tolerates malformed XML that Xcode rejects.
  readXmlElements(filePath);
  return plist.parse(readText(filePath));
}

function checkFonts(info: InfoPlist): void {
  const fontNames = FONT_DIRECTORIES.flatMap(listFiles)
    .map(filePath => path.basename(filePath))
    .filter(name => /\.[ot]tf$/.test(name));
  assert.deepEqual(
    [...info.UIAppFonts].sort(),
    fontNames.sort(),
    `UIAppFonts must list exactly ${fontNames.join(', ')}.`,
  );
}

function checkLocalizations(info: InfoPlist): void {
  const expectedKeys = Object.keys(info).filter(
    key => key === 'CFBundleDisplayName' || key.endsWith('UsageDescription'),
  );
  for (const language of info.CFBundleLocalizations) {
    const stringsPath = `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
    const keys = [...readText(stringsPath).matchAll(/^"(\w+)" = ".+";$/gm)].map(
      ([, key]) => key,
    );
    assert.deepEqual(
      keys.sort(),
      expectedKeys.sort(),
      `${stringsPath} must define exactly ${expectedKeys.join(', ')}.`,
    );
  }
}

function checkLaunchScreen(info: InfoPlist): void {
  const storyboardPath = `${APP_DIRECTORY}/${info.UILaunchStoryboardName}.storyboard`;
  for (const element of readXmlElements(storyboardPath)) {
    const extension = STORYBOARD_ASSET_EXTENSIONS[element.tagName];
    if (extension) {
      assertPathExists(
        `${CATALOG_DIRECTORY}/${element.getAttribute('name')}.${extension}`,
        storyboardPath,
      );
    }
  }
}

function checkAssetCatalog(): void {
  const contentsPaths = listFiles(CATALOG_DIRECTORY).filter(filePath =>
    filePath.endsWith('/Contents.json'),
  );
  for (const contentsPath of contentsPaths) {
    const contents: {images?: {filename: string}[]} = JSON.parse(
      readText(contentsPath),
    );
    for (const {filename} of contents.images ?? []) {
      assertPathExists(
        `${path.dirname(contentsPath)}/${filename}`,
        contentsPath,
      );
    }
  }
}

export function checkIosResources(): string {
  readPlist(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);
  const info = readPlist(INFO_PATH) as InfoPlist;
  checkFonts(info);
  checkLocalizations(info);
  checkLaunchScreen(info);
  checkAssetCatalog();
  return `${info.UIAppFonts.length} fonts, ${info.CFBundleLocalizations.length} languages`;
}
