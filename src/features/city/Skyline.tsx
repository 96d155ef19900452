import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { CityMonth } from '@/domain/city';
import type { MonthKey } from '@/domain/monthKey';
import { getPlinthDepth } from '@/scene/plinthGeometry';
import { getSkylineScale } from '@/scene/skylineLayout';

import { MONTH_LABEL_HEIGHT, SkylineMonth } from './SkylineMonth';

const PITCH = 74;
const HALF_WIDTH = 23;
/** A city of one, two or three months has wider towers. */
const WIDE_PITCHES = [140, 124, 104];
const HOURS_LABEL_HEIGHT = 36;

interface SkylineProps {
  months: CityMonth[];
  width: number;
  height: number;
  selectedMonthKey: MonthKey | undefined;
  onSelect: (monthKey: MonthKey) => void;
}

/** Only the towers near the viewport are mounted, and each loads its own blocks. */
export function Skyline({
  months,
  width,
  height,
  selectedMonthKey,
  onSelect,
}: SkylineProps): ReactElement {
  const pitch = WIDE_PITCHES[months.length - 1] ?? PITCH;
  const halfWidth = (HALF_WIDTH * pitch) / PITCH;
  const fixedHeight =
    MONTH_LABEL_HEIGHT + getPlinthDepth(halfWidth) + halfWidth / 2 + HOURS_LABEL_HEIGHT;
  const scale = getSkylineScale(months, height - fixedHeight);

  return (
    <FlatList
      horizontal
      // The latest month is at offset 0, so the list opens there without scrolling.
      inverted
      data={months.toReversed()}
      keyExtractor={(month) => month.monthKey}
      renderItem={({ item }) => (
        <SkylineMonth
          month={item}
          pitch={pitch}
          halfWidth={halfWidth}
          scale={scale}
          isSelected={item.monthKey === selectedMonthKey}
          onSelect={onSelect}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
      initialNumToRender={Math.ceil(width / pitch)}
      maxToRenderPerBatch={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10 },
});
