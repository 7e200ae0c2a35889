import { searchNextDueItem } from '../catalog-sync/custom-items/search-due-items.js';
import { processBatches } from '../lib/batches.js';
import { MINUTE_MS } from '../lib/time.js';
import type { Job } from './job-runner.js';

export const searchCustomItemsJob: Job = {
  name: 'search-custom-items',
  intervalMs: 10 * MINUTE_MS,
  run: (context, signal) => processBatches(signal, () => searchNextDueItem(context, signal)),
};
