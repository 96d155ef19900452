import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from './theme';
import { createStylesHook } from './themeContext';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
