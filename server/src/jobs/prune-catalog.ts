import { DAY_MS } from '../lib/time.js';
import { pruneUnusedTargets } from '../modules/catalog/storage/prune-service.js';
import type { Job } from './job-runner.js';

/** As long as the app's cache, from which a user can follow a result while offline. */
const UNUSED_TARGET_RETENTION_MS = 90 * DAY_MS;

export const pruneCatalogJob: Job = {
  name: 'prune-catalog',
  intervalMs: DAY_MS,
  run: ({ database, clock }, signal) =>
    pruneUnusedTargets(database, clock.getNow() - UNUSED_TARGET_RETENTION_MS, signal),
};
