import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { fixedColors, radius, spacing } from './theme';
import { createStylesHook } from './themeContext';

interface SheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Called by Android Back and by a tap outside the sheet. */
  onClose: () => void;
}

/** A modal card within thumb reach. It is open for as long as it is mounted. */
export function Sheet({ title, message, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.card, { marginTop: insets.top, marginBottom: insets.bottom + spacing.md }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              <Text role="heading" variant="subtitle" isCentered>
                {title}
              </Text>
              {message !== undefined && (
                <Text color="textSecondary" isCentered>
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: fixedColors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.lg + spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.screen, paddingTop: spacing.xl },
  heading: { gap: spacing.sm, marginBottom: spacing.md },
}));
