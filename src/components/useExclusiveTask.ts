import { useRef } from 'react';

/**
 * Returns a function that starts a task unless one is still running. A disabled button is not
 * enough: a second tap can arrive before it has rendered. The task must handle its own failures.
 */
export function useExclusiveTask(): (task: () => Promise<void>) => void {
  const isRunningRef = useRef(false);
  return (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void task().finally(() => {
      isRunningRef.current = false;
    });
  };
}
