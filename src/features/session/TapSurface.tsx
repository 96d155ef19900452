import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface TapSurfaceProps {
  label: string;
  hint: string;
  onTap: () => void;
}

/** Makes the whole picture one button. */
export function TapSurface({ label, hint, onTap }: TapSurfaceProps): ReactElement {
  const tap = Gesture.Tap().runOnJS(true).withTestId('session-tap').onStart(onTap);
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        accessibilityActions={[{ name: 'activate', label: hint }]}
        onAccessibilityTap={onTap}
        onAccessibilityAction={onTap}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
