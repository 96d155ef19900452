import { formatCount, formatCountdown, formatDuration, formatNumber } from './format';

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
