import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { runAfterPaint } from '@/components/runAfterPaint';
import { getCaptureLayoutWidth, type PixelSize, type ShareRange } from '@/domain/shareImage';
import { useServices } from '@/state/runtimeContext';

import { ShareFrame } from './ShareFrame';
import { usePoster } from './usePoster';

const FILE_NAME = 'storey-city.png';

interface ExportFrameProps {
  range: ShareRange;
  imageSize: PixelSize;
  onFinish: (result: 'shared' | 'failed') => void;
}

/** Mounting this exports once: it lays the frame out off screen at full size, captures and shares it. */
export function ExportFrame({ range, imageSize, onFinish }: ExportFrameProps): ReactElement {
  const { imageCapture, files } = useServices();
  const poster = usePoster(range);
  const frameRef = useRef<View>(null);
  const hasStartedRef = useRef(false);

  async function exportImage(): Promise<void> {
    // The frame is gone if the user has closed the screen.
    if (!frameRef.current) return;
    const image = await imageCapture.capturePng(frameRef.current, imageSize);
    await files.sharePng(FILE_NAME, image.uri).finally(image.release);
  }

  function handleLayout(): void {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    runAfterPaint(exportImage).then(
      () => onFinish('shared'),
      () => onFinish('failed'),
    );
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.offScreen}>
      <ShareFrame
        ref={frameRef}
        poster={poster}
        width={getCaptureLayoutWidth(imageSize, PixelRatio.get())}
      />
    </View>
  );
}

const styles = StyleSheet.create({ offScreen: { position: 'absolute', top: 0, left: -4096 } });
