import { router } from 'expo-router';

/** Closes every screen above the tabs. */
export function returnToTower(): void {
  router.dismissTo('/');
}
