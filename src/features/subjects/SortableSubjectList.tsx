import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { spacing, textVariants } from '@/components/theme';
import { useGuardedSave } from '@/components/toastContext';
import { getUsableSubjects, type Subject } from '@/domain/subject';
import { useActions } from '@/state/runtimeContext';
import { useIsPro } from '@/state/storeHooks';

import { SortableSubjectRow } from './SortableSubjectRow';

const ROW_TEXT_HEIGHT = textVariants.bodyStrong.lineHeight + textVariants.caption.lineHeight;
const ROW_PADDING = 2 * (spacing.md + 2);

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
  const save = useGuardedSave();
  const movableCount = getUsableSubjects(subjects, useIsPro()).length;
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * Math.min(Math.max(fontScale, 1), 2)) + ROW_PADDING;

  const storedOrder = subjects.map((subject) => subject.id);
  const order = useSharedValue(storedOrder);
  useEffect(() => order.set(storedOrder), [order, storedOrder]);

  function handleMove(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    if (!save(() => moveSubject(fromIndex, toIndex))) order.set(storedOrder);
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
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ divider: { position: 'absolute', start: 0, end: 0 } });
