import type { Totals } from '@/domain/city';
import type { MonthKey } from '@/domain/monthKey';
import { GRACE_PERIOD_MS } from '@/domain/resolveSession';
import type { FailReason } from '@/domain/session';
import { MAX_LENGTH_MINUTES, MIN_LENGTH_MINUTES } from '@/domain/sessionLength';
import { SECOND_MS } from '@/domain/time';

import { formatCount, formatDuration, formatHours, formatMonth, formatNumber } from './format';

const formatLengthRange = (): string =>
  `${formatNumber(MIN_LENGTH_MINUTES)} to ${formatNumber(MAX_LENGTH_MINUTES)}`;

const GRACE_RULE = `Leaving the app for more than ${formatNumber(GRACE_PERIOD_MS / SECOND_MS)} seconds leaves a gap`;

export const towerStrings = {
  emptyTitle: 'Add a subject to start.',
  emptyBody: 'Every session you finish becomes a block in this month’s tower.',
  importHint: 'New phone? Import your city',
  noBlocks: 'No blocks yet this month',
  stats: (blockCount: number, todaySeconds: number): string =>
    `${formatCount(blockCount, 'block')} · ${formatDuration(todaySeconds)} today`,
  summary: (monthKey: MonthKey, totals: Totals): string =>
    `${formatMonth(monthKey)} tower: ${formatCount(totals.blockCount, 'block')}, ` +
    `${formatCount(totals.gapCount, 'gap')}, ${formatHours(totals.completedSeconds)}`,
  subject: 'Subject',
  manageSubjects: 'Manage subjects',
  length: 'Session length',
  minutes: (minutes: number): string => `${formatNumber(minutes)} min`,
  spokenMinutes: (minutes: number): string => formatCount(minutes, 'minute'),
  custom: 'Custom',
  spokenCustom: (minutes: number): string => `Custom, ${formatCount(minutes, 'minute')}`,
  customTitle: 'Custom length',
  customField: 'Minutes',
  customHint: (): string => `minutes, from ${formatLengthRange()}`,
  customError: (): string => `Enter whole minutes from ${formatLengthRange()}.`,
  customDecrease: 'One minute less',
  customIncrease: 'One minute more',
  customConfirm: 'Set length',
  start: 'Start',
  startFailed: 'The session could not start. Check that your phone has free space, then try again.',
  graceHint: `${GRACE_RULE}, but locking your phone is fine.`,
  graceHintWithoutLock: `${GRACE_RULE}, so keep the screen on.`,
  gapNotes: {
    left_app: 'You were away, so that session left a gap. The next block goes right on top.',
    gave_up: 'That session ended early and left a gap. The next block goes right on top.',
    killed: 'Storey was closed during that session, so it left a gap. The next block goes on top.',
  } satisfies Record<FailReason, string>,
  otherMonthNote: (isBlock: boolean, sessionMonth: MonthKey, currentMonth: MonthKey): string =>
    `That session began in ${formatMonth(sessionMonth)}, so its ${isBlock ? 'block' : 'gap'} is on ` +
    `${formatMonth(sessionMonth)}’s tower. This is ${formatMonth(currentMonth)}’s plinth.`,
};
