import { router } from 'expo-router';

/** Also closes any screen that a link has opened beneath the session. */
export function returnToTower(): void {
  router.dismissTo('/');
}
