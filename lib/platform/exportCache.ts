import {Dirs, FileSystem} from 'react-native-file-access';

// The FileProvider of react-native-share covers the internal cache, but not
// the external cache to which Android may write a capture.
const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;

async function prepareFilePath(
  directoryName: string,
  fileName: string,
): Promise<string> {
  const directory = `${EXPORT_DIRECTORY}/${directoryName}`;
  // On Android, mkdir rejects when the directory exists.
  if (!(await FileSystem.exists(directory))) {
    await FileSystem.mkdir(directory);
  }
  return `${directory}/${fileName}`;
}

function createFileUri(filePath: string): string {
  return `file://${encodeURI(filePath)}`;
}

export async function storeImage(
  captureUri: string,
  exportId: string,
  fileName: string,
): Promise<string> {
  const filePath = await prepareFilePath(exportId, fileName);
  await FileSystem.cp(captureUri, filePath);
  return createFileUri(filePath);
}

export async function storeBackup(
  fileName: string,
  text: string,
): Promise<string> {
  const filePath = await prepareFilePath('backup', fileName);
  await FileSystem.writeFile(filePath, text, 'utf8');
  return createFileUri(filePath);
}

export async function clearCache(): Promise<void> {
  if (await FileSystem.exists(EXPORT_DIRECTORY)) {
    await FileSystem.unlink(EXPORT_DIRECTORY);
  }
}
