import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorValue } from 'react-native';

import type { ColorName } from './theme';
import { useTheme } from './themeContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` where the background does not follow the theme. */
  colorValue?: ColorValue;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text', colorValue }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colorValue ?? colors[color]} aria-hidden />;
}
