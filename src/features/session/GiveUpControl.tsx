import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';

/** Mounted only while the session runs, so its confirmation closes when the session ends. */
export function GiveUpControl(): ReactElement {
  const styles = useStyles();
  const { giveUpSession } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);

  // Android Back asks the same question.
  usePreventRemove(true, () => setIsConfirming(true));

  return (
    <>
      <Touchable onPress={() => setIsConfirming(true)} style={styles.button}>
        <Text variant="label" color="textSecondary">
          {strings.session.giveUp}
        </Text>
      </Touchable>
      {isConfirming && (
        <ConfirmSheet
          title={strings.session.giveUpTitle}
          message={strings.session.giveUpBody}
          confirmLabel={strings.session.giveUp}
          cancelLabel={strings.session.keepGoing}
          onConfirm={giveUpSession}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl + 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
