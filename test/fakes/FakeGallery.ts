import type {Gallery} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeGallery extends FakeService<Gallery> implements Gallery {
  isPermissionGranted = true;
  readonly savedImageUris: string[] = [];

  async saveImages(imageUris: string[]): Promise<'saved' | 'permissionDenied'> {
    this.throwIfFailing('saveImages');
    if (!this.isPermissionGranted) {
      return 'permissionDenied';
    }
    this.savedImageUris.push(...imageUris);
    return 'saved';
  }
}
