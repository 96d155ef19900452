import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius } from './theme';
import { createStylesHook } from './themeContext';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  card: { borderRadius: radius.lg, backgroundColor: colors.surface, boxShadow: cardShadow },
}));
