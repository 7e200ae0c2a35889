import { MINUTE_MS } from '../lib/time.js';
import { enqueueDigests } from '../modules/alerts/digests/service.js';
import type { Job } from './job-runner.js';

export const enqueueDigestsJob: Job = {
  name: 'enqueue-digests',
  intervalMs: MINUTE_MS,
  run: enqueueDigests,
};
