import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { useGuardedSave } from '@/components/useGuardedSave';
import { useLayoutBox } from '@/components/useLayoutBox';
import { getUsableSubjects, type Subject } from '@/domain/subject';
import { useActions } from '@/state/runtimeContext';
import { useIsPro } from '@/state/storeHooks';

import { SortableSubjectRow } from './SortableSubjectRow';

/** At the default text size. The first row's layout replaces it. */
const INITIAL_ROW_HEIGHT = 68;

interface SortableSubjectListProps {
  subjects: Subject[];
  secondsById: Map<string, number>;
}

/** Rows are positioned by `order`, so that saving a drag changes nothing on screen. */
export function SortableSubjectList({
  subjects,
  secondsById,
}: SortableSubjectListProps): ReactElement {
  const { moveSubject } = useActions();
  const trySave = useGuardedSave();
  const movableCount = getUsableSubjects(subjects, useIsPro()).length;
  const [rowBox, handleRowLayout] = useLayoutBox();
  const rowHeight = rowBox?.height ?? INITIAL_ROW_HEIGHT;

  const storedOrder = subjects.map((subject) => subject.id);
  const order = useSharedValue(storedOrder);
  useEffect(() => order.set(storedOrder), [order, storedOrder]);

  function handleMove(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    if (!trySave(() => moveSubject(fromIndex, toIndex))) order.set(storedOrder);
  }

  return (
    <Card style={{ height: subjects.length * rowHeight }}>
      {subjects.slice(1).map((_, index) => (
        <View key={index} style={[styles.divider, { top: (index + 1) * rowHeight }]}>
          <Divider />
        </View>
      ))}
      {subjects.map((subject, index) => (
        <SortableSubjectRow
          key={subject.id}
          subject={subject}
          completedSeconds={secondsById.get(subject.id) ?? 0}
          index={index}
          movableCount={movableCount}
          rowHeight={rowHeight}
          order={order}
          onMove={handleMove}
          onLayout={index === 0 ? handleRowLayout : undefined}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ divider: { position: 'absolute', start: 0, end: 0 } });
