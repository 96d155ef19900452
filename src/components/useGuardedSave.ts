import { strings } from '@/i18n/strings';

import { useToast } from './toastContext';

/** Returns a function that runs `save`. If that throws, it tells the user and returns false. */
export function useGuardedSave(): (save: () => void) => boolean {
  const showToast = useToast();
  return (save) => {
    try {
      save();
      return true;
    } catch {
      showToast(strings.common.saveFailed);
      return false;
    }
  };
}
