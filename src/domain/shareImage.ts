export type ShareRange = 'month' | 'all';

export interface PixelSize {
  width: number;
  height: number;
}

export function getShareImageSize(isPro: boolean): PixelSize {
  return isPro ? { width: 2160, height: 3840 } : { width: 1080, height: 1920 };
}

/**
 * Returns the width in points at which a view occupies exactly `imageSize.width` pixels. It stays
 * unrounded: a capture is sharp only when the view needs no rescaling.
 */
export function getCaptureLayoutWidth(imageSize: PixelSize, pixelRatio: number): number {
  return imageSize.width / pixelRatio;
}
