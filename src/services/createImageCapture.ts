import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { PixelSize } from '@/domain/shareImage';

import type { ImageCapture } from './Services';

const PNG_FILE_OPTIONS = { format: 'png', result: 'tmpfile' } as const;

/** Android reads the size as pixels. It rescales only if layout rounding left the view 1 px off. */
function captureOnAndroid(viewRef: RefObject<View>, { width, height }: PixelSize): Promise<string> {
  return captureRef(viewRef, { ...PNG_FILE_OPTIONS, width, height });
}

/** iOS would multiply a size by the screen scale, so the layout alone sets the size. */
async function captureOnIos(viewRef: RefObject<View>): Promise<string> {
  try {
    return await captureRef(viewRef, PNG_FILE_OPTIONS);
  } catch {
    // The default strategy, drawViewHierarchyInRect, can fail for a view larger than the screen.
    return captureRef(viewRef, { ...PNG_FILE_OPTIONS, useRenderInContext: true });
  }
}

export function createImageCapture(): ImageCapture {
  return {
    capturePng: async (view, size) => {
      const viewRef = { current: view };
      const capturePath = await (Platform.OS === 'ios'
        ? captureOnIos(viewRef)
        : captureOnAndroid(viewRef, size));
      return {
        // iOS returns a path and Android a URI. `releaseCapture` needs the original value.
        uri: capturePath.startsWith('file://') ? capturePath : `file://${capturePath}`,
        release: () => releaseCapture(capturePath),
      };
    },
  };
}
