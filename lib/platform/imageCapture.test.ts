import {captureRef, releaseCapture} from 'react-native-view-shot';
import {imageCapture} from './imageCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const viewRef = {current: null};

test('captures a square PNG measured in pixels', async () => {
  await imageCapture.captureView(viewRef, 1080);

  expect(captureRef).toHaveBeenCalledWith(viewRef, {
    format: 'png',
    result: 'tmpfile',
    width: 1080,
    height: 1080,
    sizeUnit: 'px',
    useRenderInContext: true,
  });
});

test('releases a capture by the bare path that iOS returned', async () => {
  jest.mocked(captureRef).mockResolvedValueOnce('/tmp/capture.png');

  imageCapture.releaseCapture(await imageCapture.captureView(viewRef, 1080));

  expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});

test('rejects when captureRef throws synchronously', async () => {
  jest.mocked(captureRef).mockImplementationOnce(() => {
    throw new Error('Capture failed');
  });

  await expect(imageCapture.captureView(viewRef, 1080)).rejects.toThrow(
    'Capture failed',
  );
});
