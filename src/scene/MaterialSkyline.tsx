import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Material } from '@/domain/material';
import { SUBJECT_COLORS } from '@/domain/subject';

import { BlockPreview } from './BlockPreview';

const { blue, teal, orange, pink } = SUBJECT_COLORS;

const TOWERS: { material: Material; colors: string[] }[] = [
  { material: 'marble', colors: [blue, teal, orange] },
  { material: 'granite', colors: [teal, orange, pink, blue, teal] },
  { material: 'bronze', colors: [pink, blue, teal, orange, pink, blue] },
  { material: 'glass', colors: [pink, blue, teal, orange, pink] },
  { material: 'obsidian', colors: [blue, teal, orange, pink] },
];

/** One tower of each Pro material. The tallest is about 2.45 times `towerWidth` high. */
export function MaterialSkyline({ towerWidth }: { towerWidth: number }): ReactElement {
  return (
    <View style={[styles.skyline, { gap: towerWidth * 0.24 }]}>
      {TOWERS.map(({ material, colors }) => (
        <BlockPreview key={material} material={material} colors={colors} width={towerWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
