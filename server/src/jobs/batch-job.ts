import type { AppContext } from '../context.js';
import type { Job } from './job-runner.js';

/** Returns a job that repeats `processBatch` until it reports a count of 0 processed rows. */
export function createBatchJob(
  name: string,
  intervalMs: number,
  processBatch: (context: AppContext) => Promise<number>,
): Job {
  return {
    name,
    intervalMs,
    async run(context, signal) {
      while (!signal.aborted) {
        if ((await processBatch(context)) === 0) return;
      }
    },
  };
}
