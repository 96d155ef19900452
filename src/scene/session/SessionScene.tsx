import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '@/components/themeContext';

import { Backdrop } from '../Backdrop';
import { getStackHeight, stackBlocks, type Block } from '../blockStack';
import { getTowerPaths } from '../drawTower';
import { EdgeFade } from '../EdgeFade';
import { Paths } from '../Paths';
import { Plinth } from '../Plinth';
import { AnimatedPicture } from './AnimatedPicture';
import { getEndingFrame } from './endingTimeline';
import { FallingBlock } from './FallingBlock';
import { Mold } from './Mold';
import { getVisibleBlocks, type SessionLayout } from './sessionLayout';

interface SessionSceneProps {
  layout: SessionLayout;
  colorHex: string;
  towerBlocks: Block[];
  /** The block or gap that the session has become, once its outcome is saved. */
  endedBlock: Block | null;
  /** From 0 to 1. */
  progress: SharedValue<number>;
  /** The time into the ending; 0 until it starts. */
  endingTimeMs: SharedValue<number>;
}

export function SessionScene({
  layout,
  colorHex,
  towerBlocks,
  endedBlock,
  progress,
  endingTimeMs,
}: SessionSceneProps): ReactElement {
  const { scene } = useTheme();
  const { width, height, roof } = layout;
  const fullMotion = endedBlock?.status === 'abandoned' ? 'settle' : 'drop';
  const motion = useReducedMotion() ? 'crossfade' : fullMotion;
  const frame = useDerivedValue(() => getEndingFrame(motion, endingTimeMs.get()));

  const segments = stackBlocks(getVisibleBlocks(towerBlocks, layout), layout.scale);
  const base = { ...roof, y: roof.y + getStackHeight(segments) };
  const towerTopY = roof.y - roof.halfWidth;
  const towerStyle = useAnimatedStyle(() => ({
    opacity: frame.get().towerOpacity,
    transform: [{ translateY: frame.get().towerOffsetY }],
  }));

  return (
    <View style={styles.scene}>
      <Backdrop width={width} height={height} horizonY={height * 1.35} />
      <AnimatedPicture
        box={{ x: 0, y: towerTopY, width, height: height - towerTopY }}
        style={towerStyle}
      >
        <Plinth base={base} />
        <Paths paths={getTowerPaths(base, segments, scene)} />
      </AnimatedPicture>
      <EdgeFade
        edge="bottom"
        color={scene.sky[0]}
        style={{ width, height: height * 0.17, bottom: height * 0.08 }}
      />
      <View style={[styles.floor, { height: height * 0.08 + 1, backgroundColor: scene.sky[0] }]} />
      <Mold layout={layout} colorHex={colorHex} progress={progress} frame={frame} />
      {endedBlock && <FallingBlock layout={layout} block={endedBlock} frame={frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  floor: { position: 'absolute', start: 0, end: 0, bottom: 0 },
});
