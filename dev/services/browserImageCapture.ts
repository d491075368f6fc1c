// view-shot imports this on the first capture, which would fail offline.
import 'html2canvas-pro';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import type {ImageCapture} from '../../types/services';

export const browserImageCapture: ImageCapture = {
  captureView: (viewRef, sizePixels) =>
    captureRef(viewRef, {
      format: 'png',
      result: 'data-uri',
      width: sizePixels,
      height: sizePixels,
      sizeUnit: 'px',
    }),
  releaseCapture,
};
