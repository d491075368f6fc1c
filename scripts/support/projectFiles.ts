import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export interface PackageManifest {
  name: string;
  version: string;
  license?: string;
  author?: string | {name: string};
  dependencies?: Record<string, string>;
  codegenConfig?: {name: string};
}

/** Relative paths in these scripts start at the repository root. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readText(path.join(packageDirectory, 'package.json')));
}

export function listFiles(directory: string): string[] {
  return readdirSync(resolvePath(directory), {withFileTypes: true}).flatMap(
    entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    },
  );
}

export function listDependencyDirectories(): string[] {
  return Object.keys(readManifest('.').dependencies ?? {}).map(
    name => `node_modules/${name}`,
  );
}

export function assertPathExists(filePath: string, referrerPath: string): void {
  assert(
    existsSync(resolvePath(filePath)),
    `${referrerPath} names ${filePath}, which does not exist.`,
  );
}
