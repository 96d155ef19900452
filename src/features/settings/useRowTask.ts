import { useRef, useState } from 'react';

import { runAfterPaint } from '@/components/runAfterPaint';
import { useToast } from '@/components/toastContext';

/**
 * Runs a row's task once at a time, behind its spinner. The task resolves to the message to show;
 * if it rejects, `failureMessage` is shown.
 */
export function useRowTask(
  task: () => Promise<string> | string,
  failureMessage: string,
): { isBusy: boolean; onPress: () => void } {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the disabled row has rendered.
  const isRunningRef = useRef(false);

  async function runTask(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    showToast(await runAfterPaint(task).catch(() => failureMessage));
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, onPress: () => void runTask() };
}
