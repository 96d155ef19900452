import { createContext, use } from 'react';

import { strings } from '@/i18n/strings';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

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
