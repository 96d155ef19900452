import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';
import { HEADER_HEIGHT, spacing } from './theme';
import { createStylesHook } from './themeContext';
import { useIsAfterFirstRender } from './useIsAfterFirstRender';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** `tab` has no way out of its own, and leaves the bottom inset to the tab bar. */
  navigation: 'back' | 'close' | 'tab';
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
}

/** A title, scrolling content and a footer, inside the safe area. */
export function Screen({ title, navigation, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAfterFirstRender = useIsAfterFirstRender();
  const bottomInset = navigation === 'tab' ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={styles.header}>
          {navigation === 'back' && (
            <IconButton
              icon="chevron-back"
              accessibilityLabel={strings.common.back}
              onPress={navigateBack}
            />
          )}
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {navigation === 'close' && (
            <IconButton
              icon="close"
              accessibilityLabel={strings.common.close}
              onPress={navigateBack}
            />
          )}
        </View>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {isAfterFirstRender && children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
