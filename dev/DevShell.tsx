import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevMenu } from './DevMenu';
import { useDevStore } from './devStore';

const WIDEST_PHONE_WIDTH = 480;

const isMenuEnabled =
  Platform.OS !== 'web' || new URLSearchParams(window.location.search).get('devMenu') !== 'off';

/** Adds the dev menu, and centres the app in a phone-sized column in a wide browser window. */
export function DevShell({ children }: PropsWithChildren): ReactElement {
  const isWide = useWindowDimensions().width > WIDEST_PHONE_WIDTH;
  const { controls, launchCount } = useDevStore();
  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      <View key={launchCount} style={[styles.app, isWide && styles.phoneColumn]}>
        {children}
      </View>
      {isMenuEnabled && controls && <DevMenu controls={controls} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  widePage: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#2B2C3B' },
  app: { flex: 1, overflow: 'hidden' },
  phoneColumn: { width: 390, maxHeight: 844, borderRadius: 28 },
});
