import type { ReactElement } from 'react';

import { getRemainingMs, type Session } from '@/domain/session';
import { MINUTE_MS, MINUTE_SECONDS } from '@/domain/time';
import { strings } from '@/i18n/strings';
import { useClock } from '@/state/storeHooks';

import { TapSurface } from './TapSurface';

interface ProgressSurfaceProps {
  session: Session;
  subjectName: string;
  onTap: () => void;
}

/** Carries the spoken summary of the mold. It is the only part that renders, once a minute. */
export function ProgressSurface({
  session,
  subjectName,
  onTap,
}: ProgressSurfaceProps): ReactElement {
  const minutesLeft = useClock((nowMs) => Math.ceil(getRemainingMs(session, nowMs) / MINUTE_MS));
  const percent = 100 * (1 - (minutesLeft * MINUTE_SECONDS) / session.plannedSeconds);
  return (
    <TapSurface
      label={strings.session.summary(subjectName, percent, minutesLeft)}
      hint={strings.session.toggleHint}
      onTap={onTap}
    />
  );
}
