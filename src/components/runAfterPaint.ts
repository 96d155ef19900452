/**
 * Runs `task` after two frames, once the state set before the call is on screen. For work that
 * blocks JavaScript, and for a capture that needs its view drawn.
 */
export async function runAfterPaint<Result>(task: () => Result | Promise<Result>): Promise<Result> {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  return task();
}
