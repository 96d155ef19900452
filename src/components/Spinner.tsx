import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { strings } from '@/i18n/strings';

import type { ColorName } from './theme';
import { useTheme } from './themeContext';

/** The platform's own indicator, which keeps turning while JavaScript is busy. */
export function Spinner({ color = 'primary' }: { color?: ColorName }): ReactElement {
  return <ActivityIndicator color={useTheme().colors[color]} aria-label={strings.common.working} />;
}
