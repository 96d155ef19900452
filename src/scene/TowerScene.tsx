import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/themeContext';

import { Backdrop, getSkyColor } from './Backdrop';
import {
  getStackHeight,
  getTowerMinutes,
  stackBlocks,
  type Block,
  type TowerSegment,
} from './blockStack';
import { getTowerPaths } from './drawTower';
import { EdgeFade } from './EdgeFade';
import { Glow } from './Glow';
import { Paths } from './Paths';
import { getBoxStyle, Picture } from './Picture';
import { Plinth, PLINTH_SHADOW_RATIO } from './Plinth';
import { getCenteredBox, type Box, type Footprint } from './prism';
import { getTowerLayout, TOWER_TOP_MARGIN } from './towerLayout';

/**
 * On Android an Svg is one bitmap, so a tall tower is cut into tiles. This height is a whole number
 * of pixels at every common pixel ratio, which keeps the joints invisible.
 */
const TILE_HEIGHT = 512;
const BOTTOM_FADE_HEIGHT = 40;

interface TowerTileProps {
  base: Footprint;
  segments: TowerSegment[];
  index: number;
  contentHeight: number;
}

function TowerTile({ base, segments, index, contentHeight }: TowerTileProps): ReactElement {
  const { scene } = useTheme();
  const width = base.halfWidth * PLINTH_SHADOW_RATIO;
  const y = index * TILE_HEIGHT;
  const box = { x: -width / 2, y, width, height: Math.min(TILE_HEIGHT, contentHeight - y) };
  // A block's corners reach beyond its levels, by less than `halfWidth`.
  const visibleSpan = {
    bottom: base.y - y - box.height - base.halfWidth,
    top: base.y - y + base.halfWidth,
  };
  return (
    <View style={styles.tile}>
      <Picture box={box}>
        {visibleSpan.bottom < 0 && <Plinth base={base} />}
        <Paths paths={getTowerPaths(base, segments, scene, visibleSpan)} />
      </Picture>
    </View>
  );
}

interface TowerSceneProps {
  blocks: Block[];
  /** The free area between the header and the controls, in the parent's coordinates. */
  viewport: Box;
}

/** A month's tower in its landscape, from the top of the parent to the bottom of the viewport. */
export function TowerScene({ blocks, viewport }: TowerSceneProps): ReactElement {
  const { scene, colors } = useTheme();
  const layout = getTowerLayout(getTowerMinutes(blocks), viewport.height);
  const { halfWidth, contentHeight } = layout;
  const segments = stackBlocks(blocks, layout.scale);
  const base = { x: 0, y: layout.baseY, halfWidth };
  const height = viewport.y + viewport.height;
  const horizonY = viewport.y + layout.horizonY;
  const tileIndexes = Array.from({ length: Math.ceil(contentHeight / TILE_HEIGHT) }, (_, i) => i);

  const glowColor = blocks.findLast((block) => block.status === 'completed')?.colorHex;
  const roofY = viewport.y + base.y - getStackHeight(segments);
  const glowBox = getCenteredBox(viewport.width / 2, roofY + 24, halfWidth * 4.6);

  return (
    <View aria-hidden style={getBoxStyle({ x: 0, y: 0, width: viewport.width, height })}>
      <Backdrop width={viewport.width} height={height} horizonY={horizonY} />
      {glowColor && !layout.isScrollable && (
        <Picture box={glowBox} style={getBoxStyle(glowBox)}>
          <Glow box={glowBox} color={glowColor} opacity={0.24} />
        </Picture>
      )}
      <View style={getBoxStyle(viewport)}>
        <FlatList
          // A new block remounts the list, so that it opens at the top again.
          key={blocks.at(-1)?.id}
          data={tileIndexes}
          keyExtractor={String}
          renderItem={({ item }) => (
            <TowerTile base={base} segments={segments} index={item} contentHeight={contentHeight} />
          )}
          getItemLayout={(_, index) => ({
            index,
            length: TILE_HEIGHT,
            offset: index * TILE_HEIGHT,
          })}
          initialNumToRender={Math.ceil(viewport.height / TILE_HEIGHT)}
          windowSize={3}
          scrollEnabled={layout.isScrollable}
          showsVerticalScrollIndicator={false}
        />
        {layout.isScrollable && (
          <>
            <EdgeFade
              edge="top"
              color={getSkyColor(scene, viewport.y, horizonY)}
              innerColor={getSkyColor(scene, viewport.y + TOWER_TOP_MARGIN, horizonY)}
              style={{ alignSelf: 'center', width: 2 * halfWidth + 4, height: TOWER_TOP_MARGIN }}
            />
            <EdgeFade
              edge="bottom"
              color={colors.background}
              style={{ width: viewport.width, height: BOTTOM_FADE_HEIGHT, bottom: -1 }}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center' } });
