/** Records the duration of `task` as a `stand-in` performance entry, which the benchmark subtracts. */
export async function measureStandIn<Result>(task: () => Promise<Result>): Promise<Result> {
  const startMs = performance.now();
  const result = await task();
  performance.measure('stand-in', { start: startMs });
  return result;
}
