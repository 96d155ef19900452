import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { useGuardedSave } from '@/components/useGuardedSave';
import { clamp } from '@/domain/clamp';
import { MINUTE_MS, MINUTE_SECONDS, SECOND_MS } from '@/domain/time';
import { formatCountdown } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import type { BreakOffer } from '@/state/createBreakActions';
import { useActions } from '@/state/runtimeContext';
import { useClock, useSetting } from '@/state/storeHooks';
import { useBreakOffer } from '@/state/useBreakOffer';

function BreakPill({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={useStyles().pill}>
      <Icon name="cafe-outline" color="primaryText" />
      {children}
    </View>
  );
}

function OfferedBreak({ offer }: { offer: BreakOffer }): ReactElement {
  const styles = useStyles();
  const { startBreak, declineBreak } = useActions();
  const trySave = useGuardedSave();
  return (
    <BreakPill>
      <View style={styles.offer}>
        <Button
          variant="link"
          label={strings.break.take}
          onPress={() => trySave(() => startBreak(offer))}
        />
        <Text variant="note" color="textSecondary">
          {strings.break.length(offer.lengthSeconds / MINUTE_SECONDS)}
        </Text>
      </View>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel={strings.common.dismiss}
        onPress={() => trySave(() => declineBreak(offer))}
      />
    </BreakPill>
  );
}

function BreakCountdown({ endsAt, lengthMs }: { endsAt: number; lengthMs: number }): ReactElement {
  const styles = useStyles();
  const { skipBreak } = useActions();
  const trySave = useGuardedSave();
  const remainingMs = useClock((nowMs) => clamp(endsAt - nowMs, 0, lengthMs));
  return (
    <BreakPill>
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
        onPress={() => trySave(skipBreak)}
      />
    </BreakPill>
  );
}

/** The offer of a break after a block, or the countdown of the break that is running. */
export function BreakCard(): ReactElement | null {
  const offer = useBreakOffer();
  const endsAt = useSetting('breakEndsAt');
  const lengthSeconds = useSetting('breakSeconds');

  if (endsAt !== null && lengthSeconds !== null) {
    return <BreakCountdown endsAt={endsAt} lengthMs={lengthSeconds * SECOND_MS} />;
  }
  return offer && <OfferedBreak offer={offer} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radius.lg + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  offer: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
}));
