import {writeFileSync} from 'node:fs';
import {readManifest, readText, resolvePath} from './support/projectFiles';
import {XCODE_PROJECT_PATH} from './native/xcodeProject';

// Gradle reads package.json itself, but an Xcode build setting cannot.
writeFileSync(
  resolvePath(XCODE_PROJECT_PATH),
  readText(XCODE_PROJECT_PATH).replace(
    /MARKETING_VERSION = [^;]+;/g,
    `MARKETING_VERSION = ${readManifest('.').version};`,
  ),
);
