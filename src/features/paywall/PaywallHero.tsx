import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/components/theme';
import { useLayoutBox } from '@/components/useLayoutBox';
import { Backdrop } from '@/scene/Backdrop';
import { MaterialSkyline } from '@/scene/MaterialSkyline';

const MIN_HEIGHT = 96;

/** Takes whatever height the offer leaves free. */
export function PaywallHero(): ReactElement {
  const [box, handleLayout] = useLayoutBox();
  return (
    <View onLayout={handleLayout} style={{ flexGrow: 1, minHeight: MIN_HEIGHT }}>
      {box && (
        <>
          <Backdrop width={box.width} height={box.height} horizonY={box.height - 44} />
          <View style={styles.skyline}>
            <MaterialSkyline
              towerWidth={Math.min(box.width * 0.138, (box.height - spacing.xl) / 2.45)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { position: 'absolute', start: 0, end: 0, bottom: spacing.lg },
});
