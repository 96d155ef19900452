import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** Returns a view's rectangle within its parent, or null before the first layout. */
export function useLayoutBox(): [LayoutRectangle | null, (event: LayoutChangeEvent) => void] {
  const [box, setBox] = useState<LayoutRectangle | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { x, y, width, height } = nativeEvent.layout;
    // A screen that another one covers can report no size; its picture stays as it was.
    if (width === 0) return;
    const isUnchanged = box?.x === x && box.y === y && box.width === width && box.height === height;
    if (!isUnchanged) setBox({ x, y, width, height });
  }

  return [box, handleLayout];
}
