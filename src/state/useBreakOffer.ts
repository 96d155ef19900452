import type { Database } from '@/data/Database';
import { selectLatestSession, selectMonthSessions } from '@/data/sessionRepository';
import { groupSessionsByDay } from '@/domain/monthDays';
import type { Session } from '@/domain/session';
import { getBreakSeconds, isBreakOfferOpen } from '@/domain/studyBreak';

import type { BreakOffer } from './createBreakActions';
import { useClock, useSetting } from './storeHooks';
import { useQuery } from './useQuery';

function selectBreakOffer(database: Database, { id, monthKey }: Session): BreakOffer {
  const days = groupSessionsByDay(monthKey, selectMonthSessions(database, monthKey));
  const day = days.find(({ sessions }) => sessions.some((session) => session.id === id));
  return { sessionId: id, lengthSeconds: getBreakSeconds(day?.blockCount ?? 1) };
}

/** Returns the break on offer after the latest block, until it is taken, declined or too late. */
export function useBreakOffer(): BreakOffer | null {
  const session = useQuery(selectLatestSession);
  const isEnabled = useSetting('isBreakOfferEnabled');
  const lastBreakSessionId = useSetting('lastBreakSessionId');
  const isEligible =
    isEnabled && session?.status === 'completed' && session.id !== lastBreakSessionId;
  const isOpen = useClock((nowMs) => isEligible && isBreakOfferOpen(session.endsAt, nowMs));
  return useQuery((database) => (isOpen && session ? selectBreakOffer(database, session) : null));
}
