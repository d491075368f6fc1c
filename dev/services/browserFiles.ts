import type {Files} from '../../types/services';

const fileNamesByImageUri = new Map<string, string>();

export function getImageFileName(imageUri: string): string {
  const fileName = fileNamesByImageUri.get(imageUri);
  if (fileName === undefined) {
    throw new Error(`imageUri ${imageUri} was not returned by storeImage`);
  }
  return fileName;
}

function pickFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFiles: Files = {
  async storeImage(captureUri, _exportId, fileName) {
    const response = await fetch(captureUri);
    const imageUri = URL.createObjectURL(await response.blob());
    fileNamesByImageUri.set(imageUri, fileName);
    return imageUri;
  },

  async clearCache() {
    for (const imageUri of fileNamesByImageUri.keys()) {
      URL.revokeObjectURL(imageUri);
    }
    fileNamesByImageUri.clear();
  },

  async saveJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },

  async pickTextFile(maxByteCount) {
    const file = await pickFile();
    if (file === undefined) {
      return {status: 'cancelled'};
    }
    return file.size > maxByteCount
      ? {status: 'tooLarge'}
      : {status: 'picked', text: await file.text()};
  },
};
