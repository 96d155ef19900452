/** `channelName` appears in Android's notification settings. */
export const notificationStrings = {
  // It is scheduled before the outcome is known, so it must be true for a block and for a gap.
  'session-end': {
    channelName: 'End of session',
    title: 'Time is up',
    body: 'Your study session has ended.',
  },
  'break-end': {
    channelName: 'End of break',
    title: 'Your break is over',
    body: 'Start the next session whenever you are ready.',
  },
} as const;
