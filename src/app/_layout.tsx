export { RootLayout as default } from '@/features/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
