import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { ColorDot } from './ColorDot';
import { mixColors } from './colorMath';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing } from './theme';
import { createStylesHook, useTheme } from './themeContext';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  colorHex?: string;
  isLocked?: boolean;
  accessibilityLabel?: string;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({
  label,
  isSelected,
  onPress,
  colorHex,
  isLocked = false,
  accessibilityLabel = label,
  onLayout,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const accent = colorHex ?? colors.primary;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.chip,
        isSelected && {
          borderColor: accent,
          backgroundColor: mixColors(colors.surface, accent, 0.2),
        },
      ]}
    >
      {isLocked ? (
        <Icon name="lock-closed" size={13} color="textSecondary" />
      ) : (
        colorHex && <ColorDot colorHex={colorHex} />
      )}
      <Text
        variant="label"
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 1,
    paddingHorizontal: spacing.md + 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
