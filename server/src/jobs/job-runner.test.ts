import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { HOUR_MS } from '../lib/time.js';
import { createLogger } from '../logger.js';
import { createJobRunner } from './job-runner.js';

const INTERVAL_MS = 1000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startJobs(...runFunctions) {
  const jobs = runFunctions.map((run) => ({
    name: 'test',
    intervalMs: INTERVAL_MS,
    isMonitored: true,
    run,
  }));
  const jobRunner = createJobRunner({ logger: createLogger('silent') }, jobs);
  jobRunner.start();
  return jobRunner;
}

function createSlowRun(durationMs) {
  return vi.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

it('runs a failed job again at its next interval', async () => {
  const runFailingJob = vi.fn().mockRejectedValue(new Error('SQLITE_FULL'));
  startJobs(runFailingJob);

  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(runFailingJob).toHaveBeenCalledTimes(2);
});

it('runs the other jobs while one is blocked', async () => {
  const runOtherJob = vi.fn();
  startJobs(createSlowRun(10 * INTERVAL_MS), runOtherJob);

  await vi.advanceTimersByTimeAsync(2 * INTERVAL_MS);

  expect(runOtherJob).toHaveBeenCalledTimes(3);
});

it('skips the intervals that pass during a run', async () => {
  const runSlowJob = createSlowRun(2.5 * INTERVAL_MS);
  startJobs(runSlowJob);

  await vi.advanceTimersByTimeAsync(3 * INTERVAL_MS - 1);

  expect(runSlowJob).toHaveBeenCalledTimes(1);
});

it('reports a run as unhealthy once it has lasted 30 minutes', async () => {
  const jobRunner = startJobs(createSlowRun(HOUR_MS));

  await vi.advanceTimersByTimeAsync(HOUR_MS / 2 - 1);
  expect(jobRunner.listUnhealthyJobs()).toEqual([]);

  await vi.advanceTimersByTimeAsync(1);
  expect(jobRunner.listUnhealthyJobs()).toEqual(['test']);
});

it('stops only after the run in progress has finished', async () => {
  const jobRunner = startJobs(createSlowRun(5 * INTERVAL_MS));
  const startedAt = Date.now();

  const stoppedAt = jobRunner.stop().then(() => Date.now());
  await vi.runAllTimersAsync();

  expect((await stoppedAt) - startedAt).toBe(5 * INTERVAL_MS);
});
