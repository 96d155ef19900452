/** For a side effect whose failure or delay must not affect the timer, such as a notification. */
export function ignoreRejection(task: Promise<unknown>): void {
  task.catch(() => undefined);
}

/** Returns `fallback` if `operation` throws. */
export function runOrDefault<Result>(operation: () => Result, fallback: Result): Result {
  try {
    return operation();
  } catch {
    return fallback;
  }
}

/** Returns whether `operation` finished without throwing. */
export function tryOperation(operation: () => void): boolean {
  return runOrDefault(() => {
    operation();
    return true;
  }, false);
}
