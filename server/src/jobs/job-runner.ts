import { Mutex } from 'async-mutex';

import type { AppContext } from '../context.js';
import { processBatches } from '../lib/batches.js';
import { MINUTE_MS } from '../lib/time.js';

const STALL_TIMEOUT_MS = 30 * MINUTE_MS;

/** Recurring work. `run` finds what is due from the database and the clock, so it can always repeat. */
export interface Job {
  name: string;
  intervalMs: number;
  /** Whether `/health` reports a run that fails or stalls. */
  isMonitored?: boolean;
  /** `signal` aborts at shutdown; a long job checks it between batches. */
  run(context: AppContext, signal: AbortSignal): Promise<void>;
}

export interface JobRunner {
  /** Runs each job now and then at its interval, independently of the other jobs. */
  start(): void;
  /** Runs every job once, in order, each after any run of it that is in progress. */
  runAllJobs(): Promise<void>;
  /** Names the monitored jobs whose last run failed or has lasted `STALL_TIMEOUT_MS`. */
  listUnhealthyJobs(): string[];
  /** Resolves when no job is running. */
  stop(): Promise<void>;
}

/** Returns a job that repeats `processBatch` until that reports a count of 0. */
export function createBatchJob(
  name: string,
  intervalMs: number,
  processBatch: (context: AppContext, signal: AbortSignal) => Promise<number>,
): Job {
  return {
    name,
    intervalMs,
    run: (context, signal) => processBatches(signal, () => processBatch(context, signal)),
  };
}

export function createJobRunner(context: AppContext, jobs: Job[]): JobRunner {
  const shutdown = new AbortController();
  const entries = jobs.map((job) => ({ job, mutex: new Mutex() }));
  const timers: NodeJS.Timeout[] = [];
  const unhealthyJobs = new Set<Job>();

  async function runJob(job: Job, mutex: Mutex): Promise<void> {
    const stallTimer = setTimeout(() => unhealthyJobs.add(job), STALL_TIMEOUT_MS);
    try {
      await mutex.runExclusive(() => job.run(context, shutdown.signal));
      unhealthyJobs.delete(job);
    } catch (error) {
      unhealthyJobs.add(job);
      context.logger.error({ err: error, job: job.name }, 'Job failed');
    } finally {
      clearTimeout(stallTimer);
    }
  }

  return {
    start() {
      for (const { job, mutex } of entries) {
        const runUnlessBusy = (): void => {
          if (!mutex.isLocked()) void runJob(job, mutex);
        };
        runUnlessBusy();
        timers.push(setInterval(runUnlessBusy, job.intervalMs));
      }
    },
    async runAllJobs() {
      for (const { job, mutex } of entries) await runJob(job, mutex);
    },
    listUnhealthyJobs: () =>
      [...unhealthyJobs].filter((job) => job.isMonitored).map((job) => job.name),
    async stop() {
      timers.forEach(clearInterval);
      shutdown.abort();
      await Promise.all(entries.map(({ mutex }) => mutex.waitForUnlock()));
    },
  };
}
