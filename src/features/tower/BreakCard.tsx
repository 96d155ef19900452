import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { useGuardedSave } from '@/components/toastContext';
import { MINUTE_MS, MINUTE_SECONDS, SECOND_MS } from '@/domain/time';
import { formatCountdown } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';
import { useClock, useSessionState, useSetting } from '@/state/storeHooks';
import { useBreakOffer } from '@/state/useBreakOffer';

function BreakCountdown({ endsAt, lengthMs }: { endsAt: number; lengthMs: number }): ReactElement {
  const styles = useStyles();
  const { skipBreak } = useActions();
  const save = useGuardedSave();
  const remainingMs = useClock((nowMs) => Math.min(Math.max(endsAt - nowMs, 0), lengthMs));
  return (
    <View style={styles.countdown}>
      <Icon name="cafe-outline" color="primaryText" />
      <View
        accessible
        role="timer"
        aria-label={strings.break.spokenTimeLeft(Math.ceil(remainingMs / MINUTE_MS))}
        style={styles.time}
      >
        <Text variant="note" color="textSecondary">
          {strings.break.title}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatCountdown(remainingMs)}
        </Text>
      </View>
      <Button
        variant="link"
        label={strings.break.skip}
        accessibilityLabel={strings.break.spokenSkip}
        onPress={() => save(skipBreak)}
      />
    </View>
  );
}

/** The offer of a break after a block, or the countdown of the break that is running. */
export function BreakCard(): ReactElement | null {
  const { startBreak, declineBreak } = useActions();
  const save = useGuardedSave();
  const offer = useBreakOffer();
  const endsAt = useSetting('breakEndsAt');
  const lengthSeconds = useSetting('breakSeconds');
  const isIdle = useSessionState(({ phase }) => phase.kind === 'idle');

  if (endsAt !== null && lengthSeconds !== null) {
    return <BreakCountdown endsAt={endsAt} lengthMs={lengthSeconds * SECOND_MS} />;
  }
  if (!offer || !isIdle) return null;
  return (
    <Notice
      icon="cafe-outline"
      message={strings.break.offer(offer.lengthSeconds / MINUTE_SECONDS)}
      onDismiss={() => save(() => declineBreak(offer))}
    >
      <Button
        variant="link"
        label={strings.break.take}
        onPress={() => save(() => startBreak(offer))}
      />
    </Notice>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  countdown: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md + 2,
    paddingEnd: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  time: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
}));
