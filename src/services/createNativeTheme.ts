import { Appearance } from 'react-native';

import type { NativeTheme } from './Services';

export function createNativeTheme(): NativeTheme {
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
