import { formatCount } from './format';

export const breakStrings = {
  length: (minutes: number): string => formatCount(minutes, 'minute'),
  take: 'Take a break',
  title: 'Break',
  spokenTimeLeft: (minutes: number): string => `Break, ${formatCount(minutes, 'minute')} left`,
  skip: 'Skip',
  spokenSkip: 'Skip break',
};
