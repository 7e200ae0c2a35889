/** Repeats `processBatch` until it reports a count of 0 processed rows or `signal` aborts. */
export async function processBatches(
  signal: AbortSignal,
  processBatch: () => Promise<number>,
): Promise<void> {
  while (!signal.aborted) {
    if ((await processBatch()) === 0) return;
  }
}
