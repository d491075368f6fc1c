import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import type {PickedFile} from '../../types/services';
import {storeBackup} from './exportCache';

function convertCancellationToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export async function saveJsonFile(
  fileName: string,
  text: string,
): Promise<'saved' | 'cancelled'> {
  const sourceUri = await storeBackup(fileName, text);
  const documents = await saveDocuments({
    sourceUris: [sourceUri],
    fileName,
    mimeType: 'application/json',
    copy: true,
  }).catch(convertCancellationToNull);
  if (documents === null) {
    return 'cancelled';
  }
  const [{error}] = documents;
  if (error) {
    throw new Error(`saveDocuments failed for ${fileName}: ${error}`);
  }
  return 'saved';
}

async function copyDocumentToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export async function pickTextFile(maxByteCount: number): Promise<PickedFile> {
  // Document providers label JSON files with various MIME types.
  const documents = await pick({mode: 'import', type: types.allFiles}).catch(
    convertCancellationToNull,
  );
  if (documents === null) {
    return {status: 'cancelled'};
  }
  const [{uri, size}] = documents;
  if (size !== null && size > maxByteCount) {
    return {status: 'tooLarge'};
  }

  const localUri = await copyDocumentToCache(uri);
  try {
    // A provider may report no size, so the copy is measured as well.
    const localFile = await FileSystem.stat(localUri);
    return localFile.size > maxByteCount
      ? {status: 'tooLarge'}
      : {status: 'picked', text: await FileSystem.readFile(localUri, 'utf8')};
  } finally {
    // keepLocalCopy creates a randomly named directory that clearCache cannot find.
    await FileSystem.unlink(localUri.slice(0, localUri.lastIndexOf('/')));
  }
}
