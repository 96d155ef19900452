import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { radius } from './theme';
import { createStylesHook } from './themeContext';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'filled',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.base, styles[variant]]}
    >
      <Icon
        name={icon}
        size={variant === 'filled' ? 22 : 19}
        color={variant === 'filled' ? 'text' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colors.translucent },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
}));
