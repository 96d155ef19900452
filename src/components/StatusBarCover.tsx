import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './themeContext';

/** Sky behind the status bar, above a scroll view that starts with a backdrop. */
export function StatusBarCover(): ReactElement {
  const { top } = useSafeAreaInsets();
  const { sky } = useTheme().scene;
  // It overlaps the backdrop by a point, so that no hairline opens between them.
  return <View style={{ height: top + 1, marginBottom: -1, zIndex: 1, backgroundColor: sky[0] }} />;
}
