import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { fonts } from '@/components/theme';
import { useTheme } from '@/components/themeContext';
import { strings } from '@/i18n/strings';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: strings.tabs.tower, icon: 'layers' },
  { name: 'city', title: strings.tabs.city, icon: 'business' },
  { name: 'settings', title: strings.tabs.settings, icon: 'settings' },
] as const;

export function TabLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      // No `freezeOnBlur`: React 19.2 retries two frozen tabs in turn, and never goes idle.
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fonts.medium,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} colorValue={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
