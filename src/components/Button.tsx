import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { BUTTON_HEIGHT, radius, spacing, type ColorName } from './theme';
import { useTheme } from './themeContext';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'primaryTint', text: 'primaryText' },
  destructive: { background: 'destructive', text: 'onPrimary' },
  link: { background: null, text: 'primaryText' },
  destructiveLink: { background: null, text: 'destructive' },
} as const satisfies Record<string, { background: ColorName | null; text: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, text } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[styles.base, background && [styles.filled, { backgroundColor: colors[background] }]]}
    >
      {isBusy ? <Spinner color={text} /> : icon && <Icon name={icon} size={19} color={text} />}
      <Text variant={background ? 'button' : 'label'} color={text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  filled: { minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
});
