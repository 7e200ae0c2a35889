import type { AppContext } from '../context.js';
import { processBatches } from '../lib/batches.js';
import type { Job } from './job-runner.js';

export function createBatchJob(
  name: string,
  intervalMs: number,
  processBatch: (context: AppContext) => Promise<number>,
): Job {
  return {
    name,
    intervalMs,
    run: (context, signal) => processBatches(signal, () => processBatch(context)),
  };
}
