import type { Job } from './job-runner.js';
import { pruneExpiredRowsJob } from './prune-expired-rows.js';

/** In dependency order, so that one pass of `runAllJobs` carries a change through to its alert. */
export const jobs: Job[] = [pruneExpiredRowsJob];
