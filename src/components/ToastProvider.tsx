import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from './Notice';
import { radius, spacing } from './theme';
import { ToastContext } from './toastContext';

const TOAST_DURATION_MS = 5000;

/** Shows the result of an action as a banner at the top, clear of the main button and the keyboard. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const showToast = (message: string): void => setToast({ message });

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + spacing.xs }]}>
          <Notice
            isProminent
            icon="information-circle-outline"
            message={toast.message}
            onDismiss={() => setToast(null)}
          />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    borderRadius: radius.md,
    boxShadow: '0 8px 28px #0707124D',
  },
});
