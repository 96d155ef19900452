import type { Totals } from '@/domain/city';
import type { MonthKey } from '@/domain/monthKey';
import type { FailReason } from '@/domain/session';
import { MAX_LENGTH_MINUTES, MIN_LENGTH_MINUTES } from '@/domain/sessionLength';

import {
  formatCount,
  formatCountdown,
  formatDuration,
  formatHours,
  formatMonth,
  formatNumber,
} from './format';

const lengthRange = (): string =>
  `${formatNumber(MIN_LENGTH_MINUTES)} to ${formatNumber(MAX_LENGTH_MINUTES)}`;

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
  customHint: (): string => `minutes, from ${lengthRange()}`,
  customError: (): string => `Enter whole minutes from ${lengthRange()}.`,
  customDecrease: 'One minute less',
  customIncrease: 'One minute more',
  customConfirm: 'Set length',
  start: 'Start',
  startFailed: 'The session could not start. Check that your phone has free space, then try again.',
  graceHint:
    'Leaving the app for more than 20 seconds leaves a gap, but locking your phone is fine.',
  graceHintWithoutLock:
    'Leaving the app for more than 20 seconds leaves a gap, so keep the screen on.',
  gapNotes: {
    left_app: 'You were away, so that session left a gap. The next block goes right on top.',
    gave_up: 'That session ended early and left a gap. The next block goes right on top.',
    killed: 'Storey was closed during that session, so it left a gap. The next block goes on top.',
  } satisfies Record<FailReason, string>,
  otherMonthNote: (isBlock: boolean, sessionMonth: MonthKey, currentMonth: MonthKey): string =>
    `That session began in ${formatMonth(sessionMonth)}, so its ${isBlock ? 'block' : 'gap'} is on ` +
    `${formatMonth(sessionMonth)}’s tower. This is ${formatMonth(currentMonth)}’s plinth.`,
};

export const sessionStrings = {
  timeLeft: (remainingMs: number): string => `${formatCountdown(remainingMs)} left`,
  summary: (subjectName: string, percent: number, minutesLeft: number): string =>
    `${subjectName}, ${formatNumber(percent)} percent, ${formatCount(minutesLeft, 'minute')} left`,
  toggleHint: 'Shows or hides the time left',
  tapHint: 'Tap to see the time left',
  giveUp: 'Give up',
  giveUpTitle: 'Give up this session?',
  giveUpBody: 'It leaves a small gap in your tower. Everything you have built stays.',
  keepGoing: 'Keep going',
  completed: 'Block built',
  completedDetail: (subjectName: string, seconds: number): string =>
    `${formatDuration(seconds)} of ${subjectName}`,
  abandoned: 'A gap, for now',
  abandonedDetail: 'The next block goes right on top.',
  skipHint: 'Returns to your tower',
  unsavedBlock: 'Your block is finished, but it could not be saved yet. Nothing is lost.',
  unsavedGap: 'This session has ended, but it could not be saved yet.',
};

export const breakStrings = {
  length: (minutes: number): string => formatCount(minutes, 'minute'),
  take: 'Take a break',
  title: 'Break',
  spokenTimeLeft: (minutes: number): string => `Break, ${formatCount(minutes, 'minute')} left`,
  skip: 'Skip',
  spokenSkip: 'Skip break',
};
