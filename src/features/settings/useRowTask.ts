import { useState } from 'react';

import { runAfterPaint } from '@/components/runAfterPaint';
import { useToast } from '@/components/toastContext';
import { useExclusiveTask } from '@/components/useExclusiveTask';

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
  const runExclusively = useExclusiveTask();

  async function runTask(): Promise<void> {
    setIsBusy(true);
    showToast(await runAfterPaint(task).catch(() => failureMessage));
    setIsBusy(false);
  }

  return { isBusy, onPress: () => runExclusively(runTask) };
}
