import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing } from './theme';
import { createStylesHook } from './themeContext';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  value?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One choice of a radio group. */
export function OptionRow({
  label,
  value,
  isSelected,
  isDisabled,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={value ? `${label}, ${value}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        {value !== undefined && <Text variant="bodyStrong">{value}</Text>}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md - 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
