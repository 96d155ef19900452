import { Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { getCaptureLayoutWidth, type PixelSize } from '@/domain/shareImage';

import { createImageCapture } from '../createImageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const STANDARD_SIZE = { width: 1080, height: 1920 };
const PRO_SIZE = { width: 2160, height: 3840 };
const view = {} as View;
const captureRefMock = jest.mocked(captureRef);

/**
 * Returns the size of the PNG that the library writes for the last capture. It reads the size
 * options as points on iOS and as pixels on Android, and defaults to the size of the view.
 */
function getOutputSize(layoutWidth: number, pixelRatio: number): PixelSize {
  const { width, height } = captureRefMock.mock.lastCall?.[1] ?? {};
  const optionScale = Platform.OS === 'ios' ? pixelRatio : 1;
  return {
    width: Math.round(width ? width * optionScale : layoutWidth * pixelRatio),
    height: Math.round(height ? height * optionScale : (layoutWidth * pixelRatio * 16) / 9),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  captureRefMock.mockResolvedValue('/tmp/capture.png');
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  describe.each([2, 2.625, 2.75, 3])('at pixel ratio %d', (pixelRatio) => {
    it.each([STANDARD_SIZE, PRO_SIZE])('captures $width × $height pixels', async (size) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await createImageCapture().capturePng(view, size);

      expect(getOutputSize(getCaptureLayoutWidth(size, pixelRatio), pixelRatio)).toEqual(size);
    });
  });
});

it('corrects a layout that Android rounded to another pixel', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createImageCapture().capturePng(view, STANDARD_SIZE);

  expect(getOutputSize(411, 2.625)).toEqual({ width: 1080, height: 1920 });
});

it('retries with renderInContext when the capture fails on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  captureRefMock.mockRejectedValueOnce(new Error('The view cannot be captured.'));

  await createImageCapture().capturePng(view, PRO_SIZE);

  expect(captureRefMock).toHaveBeenLastCalledWith(
    { current: view },
    { format: 'png', result: 'tmpfile', useRenderInContext: true },
  );
});

it.each(['/tmp/capture.png', 'file:///tmp/capture.png'])(
  'returns a file URI for the result %s',
  async (location) => {
    captureRefMock.mockResolvedValue(location);

    const image = await createImageCapture().capturePng(view, STANDARD_SIZE);

    expect(image.uri).toBe('file:///tmp/capture.png');
  },
);

it('releases the file by the value that the library returned', async () => {
  const image = await createImageCapture().capturePng(view, STANDARD_SIZE);

  image.release();

  expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});
