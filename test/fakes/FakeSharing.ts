import type {Sharing} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeSharing extends FakeService<Sharing> implements Sharing {
  readonly sharedTexts: string[] = [];
  /** The URIs of each shareImages call. */
  readonly sharedImageBatches: string[][] = [];

  async shareText(text: string): Promise<void> {
    this.throwIfFailing('shareText');
    this.sharedTexts.push(text);
  }

  async shareImages(imageUris: string[]): Promise<void> {
    this.throwIfFailing('shareImages');
    this.sharedImageBatches.push([...imageUris]);
  }
}
