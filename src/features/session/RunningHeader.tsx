import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { getRemainingMs, type Session } from '@/domain/session';
import type { Subject } from '@/domain/subject';
import { MINUTE_SECONDS } from '@/domain/time';
import { strings } from '@/i18n/strings';
import { useClock } from '@/state/storeHooks';

function TimeLabel({ session }: { session: Session }): ReactElement {
  const remainingMs = useClock((nowMs) => getRemainingMs(session, nowMs));
  return (
    <View style={useStyles().timeLabel}>
      <Text variant="label" isTabular>
        {strings.session.timeLeft(remainingMs)}
      </Text>
    </View>
  );
}

interface RunningHeaderProps {
  session: Session;
  subject: Subject;
  isTimeShown: boolean;
  hasTapHint: boolean;
}

export function RunningHeader({
  session,
  subject,
  isTimeShown,
  hasTapHint,
}: RunningHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <ColorDot colorHex={subject.colorHex} />
        <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {subject.name}
        </Text>
        <Text variant="bodyStrong" color="textSecondary" style={styles.length}>
          · {strings.tower.minutes(session.plannedSeconds / MINUTE_SECONDS)}
        </Text>
      </View>
      {isTimeShown && <TimeLabel session={session} />}
      {!isTimeShown && hasTapHint && (
        <Text variant="caption" color="textSecondary" isCentered style={styles.hint}>
          {strings.session.tapHint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { alignItems: 'center', gap: spacing.md },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  length: { flexShrink: 0 },
  hint: { marginTop: -spacing.sm },
  timeLabel: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
