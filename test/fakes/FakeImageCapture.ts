import type {RefObject} from 'react';
import type {View} from 'react-native';
import type {ImageCapture} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeImageCapture
  extends FakeService<ImageCapture>
  implements ImageCapture
{
  readonly captures: {captureUri: string; sizePixels: number}[] = [];
  readonly releasedUris: string[] = [];
  /** Awaited during each capture, so a test can inspect the screen or delay the result. */
  onCapture: () => void | Promise<void> = () => {};

  async captureView(
    viewRef: RefObject<View | null>,
    sizePixels: number,
  ): Promise<string> {
    this.throwIfFailing('captureView');
    if (viewRef.current === null) {
      throw new Error('viewRef does not refer to a mounted view');
    }
    await this.onCapture();
    const captureUri = `file:///tmp/capture-${this.captures.length + 1}.png`;
    this.captures.push({captureUri, sizePixels});
    return captureUri;
  }

  releaseCapture(captureUri: string): void {
    this.releasedUris.push(captureUri);
  }
}
