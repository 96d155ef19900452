import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing } from './theme';
import { createStylesHook } from './themeContext';
import { Touchable } from './Touchable';

export interface Segment {
  key: string | number;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  isLocked?: boolean;
}

interface SegmentedControlProps {
  accessibilityLabel: string;
  segments: Segment[];
}

export function SegmentedControl({
  accessibilityLabel,
  segments,
}: SegmentedControlProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {segments.map((segment) => (
        <Touchable
          key={segment.key}
          role="radio"
          aria-checked={segment.isSelected}
          aria-label={segment.accessibilityLabel ?? segment.label}
          onPress={segment.onPress}
          style={[styles.segment, segment.isSelected && styles.selected]}
        >
          {segment.isLocked && <Icon name="lock-closed" size={13} color="textSecondary" />}
          <Text variant="label" color={segment.isSelected ? 'text' : 'textSecondary'}>
            {segment.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Segments wrap onto a second line under large text.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.lg + spacing.xs,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.thumb },
}));
