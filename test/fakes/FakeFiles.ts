import type {Files, PickedFile} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeFiles extends FakeService<Files> implements Files {
  cachedImageUris: string[] = [];
  clearCacheCount = 0;
  readonly savedFiles: {fileName: string; text: string}[] = [];
  saveResult: 'saved' | 'cancelled' = 'saved';
  /** The file that the user picks, or null to cancel. byteCount overrides the size of text. */
  fileToPick: {text: string; byteCount?: number} | null = null;

  async storeImage(
    _captureUri: string,
    exportId: string,
    fileName: string,
  ): Promise<string> {
    this.throwIfFailing('storeImage');
    const imageUri = `file:///cache/${exportId}/${fileName}`;
    this.cachedImageUris.push(imageUri);
    return imageUri;
  }

  async clearCache(): Promise<void> {
    this.throwIfFailing('clearCache');
    this.clearCacheCount++;
    this.cachedImageUris = [];
  }

  async saveJsonFile(
    fileName: string,
    text: string,
  ): Promise<'saved' | 'cancelled'> {
    this.throwIfFailing('saveJsonFile');
    if (this.saveResult === 'saved') {
      this.savedFiles.push({fileName, text});
    }
    return this.saveResult;
  }

  async pickTextFile(maxByteCount: number): Promise<PickedFile> {
    this.throwIfFailing('pickTextFile');
    if (this.fileToPick === null) {
      return {status: 'cancelled'};
    }
    const {text, byteCount = Buffer.byteLength(text)} = this.fileToPick;
    return byteCount > maxByteCount
      ? {status: 'tooLarge'}
      : {status: 'picked', text};
  }
}
