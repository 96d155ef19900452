import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/components/theme';
import { useTheme } from '@/components/themeContext';

import type { PaintedPath } from './drawing';
import { Paths } from './Paths';
import { Picture } from './Picture';
import { getPlinthDepth, getPlinthPaths, PLINTH_WIDTH_RATIO } from './plinthGeometry';
import { CORNER_RATIO, type Footprint } from './prism';

interface SkylineTowerProps extends PropsWithChildren {
  base: Footprint;
  height: number;
  paths: PaintedPath[];
}

/** One tower of the City on its plinth. `children` stand above its roof. */
export function SkylineTower({ base, height, paths, children }: SkylineTowerProps): ReactElement {
  const { scene } = useTheme();
  const plinthHalfWidth = base.halfWidth * PLINTH_WIDTH_RATIO;
  const topY = base.y - height - CORNER_RATIO * base.halfWidth * 1.3;
  const box = {
    x: base.x - plinthHalfWidth,
    y: topY,
    width: 2 * plinthHalfWidth,
    height: base.y + getPlinthDepth(base.halfWidth) - topY,
  };
  return (
    <View style={styles.tower}>
      {children}
      <Picture box={box}>
        <Paths paths={getPlinthPaths([base], scene)} />
        <Paths paths={paths} />
      </Picture>
    </View>
  );
}

const styles = StyleSheet.create({ tower: { alignItems: 'center', gap: spacing.xs / 2 } });
