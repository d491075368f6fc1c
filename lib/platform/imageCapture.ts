import type {RefObject} from 'react';
import type {View} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import type {ImageCapture} from '../../types/services';

export const imageCapture: ImageCapture = {
  async captureView(
    viewRef: RefObject<View | null>,
    sizePixels: number,
  ): Promise<string> {
    return captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: sizePixels,
      height: sizePixels,
      // iOS otherwise reads width and height as points.
      sizeUnit: 'px',
      // The default iOS method can return a blank image for an offscreen view.
      useRenderInContext: true,
    });
  },

  releaseCapture,
};
