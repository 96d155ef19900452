import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/Icon';
import { radius } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import type { Subject } from '@/domain/subject';
import { strings } from '@/i18n/strings';

import { SubjectSummary } from './SubjectSummary';

/** Below the scroll view's own threshold, so that a drag on the handle never scrolls. */
const DRAG_THRESHOLD = 4;
const SHIFT_DURATION_MS = 160;

function moveId(ids: string[], id: string, toIndex: number): string[] {
  'worklet';
  return ids.filter((otherId) => otherId !== id).toSpliced(toIndex, 0, id);
}

interface SortableSubjectRowProps {
  subject: Subject;
  completedSeconds: number;
  /** The stored position. During a drag, `order` holds the one on screen. */
  index: number;
  /** Rows from this index on are read-only. */
  movableCount: number;
  rowHeight: number;
  order: SharedValue<string[]>;
  onMove: (fromIndex: number, toIndex: number) => void;
  onLayout: ViewProps['onLayout'];
}

export function SortableSubjectRow({
  subject,
  completedSeconds,
  index,
  movableCount,
  rowHeight,
  order,
  onMove,
  onLayout,
}: SortableSubjectRowProps): ReactElement {
  const styles = useStyles();
  const { id } = subject;
  const isReadOnly = index >= movableCount;
  const dragY = useSharedValue<number | null>(null);

  const pan = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      const y = clamp(index * rowHeight + translationY, 0, (movableCount - 1) * rowHeight);
      dragY.set(y);
      order.set(moveId(order.get(), id, Math.round(y / rowHeight)));
    })
    .onEnd((_, isCompleted) => {
      dragY.set(null);
      if (isCompleted) scheduleOnRN(onMove, index, order.get().indexOf(id));
      else order.set(moveId(order.get(), id, index));
    });

  const rowStyle = useAnimatedStyle(() => {
    const y = dragY.get();
    // A subject that has just been added is not in `order` yet.
    const slotIndex = order.get().includes(id) ? order.get().indexOf(id) : index;
    const translateY = y ?? withTiming(slotIndex * rowHeight, { duration: SHIFT_DURATION_MS });
    return { zIndex: y === null ? 0 : 1, transform: [{ translateY }] };
  });
  const liftStyle = useAnimatedStyle(() => ({ opacity: dragY.get() === null ? 0 : 1 }));

  const moves = [
    { name: 'moveUp', label: strings.subjects.moveUp, toIndex: index - 1 },
    { name: 'moveDown', label: strings.subjects.moveDown, toIndex: index + 1 },
  ].filter(({ toIndex }) => !isReadOnly && toIndex >= 0 && toIndex < movableCount);

  return (
    <Animated.View onLayout={onLayout} style={[styles.row, rowStyle]}>
      <Animated.View style={[styles.lift, liftStyle]} />
      <SubjectSummary
        subject={subject}
        completedSeconds={completedSeconds}
        isReadOnly={isReadOnly}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = moves.find(({ name }) => name === nativeEvent.actionName);
          if (move) onMove(index, move.toIndex);
        }}
      />
      {moves.length > 0 && (
        <GestureDetector gesture={pan}>
          <View
            aria-hidden
            collapsable={false}
            testID={`drag-handle-${index}`}
            style={styles.handle}
          >
            <Icon name="reorder-three-outline" size={24} color="textSecondary" />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { position: 'absolute', top: 0, start: 0, end: 0, flexDirection: 'row' },
  lift: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.lg,
    backgroundColor: colors.thumb,
    boxShadow: '0 6px 20px #07071240',
  },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center' },
}));
