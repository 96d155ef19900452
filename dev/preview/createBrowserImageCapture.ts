import { toBlob } from 'html-to-image';

import type { ImageCapture } from '@/services/Services';

import { measureStandIn } from './measureStandIn';

export function createBrowserImageCapture(): ImageCapture {
  return {
    async capturePng(view, size) {
      // In react-native-web, the ref of a View is its DOM element.
      const blob = await measureStandIn(() =>
        toBlob(view as unknown as HTMLElement, {
          canvasWidth: size.width,
          canvasHeight: size.height,
          pixelRatio: 1,
        }),
      );
      if (!blob) throw new Error(`The browser could not encode a ${size.width} px wide PNG`);
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
