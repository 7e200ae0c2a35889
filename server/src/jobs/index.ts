import { searchNextDueItem } from '../catalog-sync/custom-items/search-due-items.js';
import { MINUTE_MS } from '../lib/time.js';
import { alertJobs } from './alert-jobs.js';
import { importJobs } from './import-jobs.js';
import { createBatchJob, type Job } from './job-runner.js';
import { pruneCatalogJob } from './prune-catalog.js';
import { pruneExpiredRowsJob } from './prune-expired-rows.js';
import {
  refreshCatalogSuggestionsJob,
  refreshRelatedWorksJob,
} from './refresh-catalog-suggestions.js';
import { readChangeFeedsJob, refreshCatalogJob } from './refresh-catalog.js';
import { sendOutboxMailJob } from './send-outbox-mail.js';
import { verifyPurchasesJob } from './verify-purchases.js';

/** Alerts stop when one of these does. The catalog jobs can rightly wait hours for a provider. */
const deliveryJobs = [...alertJobs, sendOutboxMailJob].map((job) => ({
  ...job,
  isMonitored: true,
}));

/** In dependency order, so that one pass of `runAllJobs` carries a change through to its alert. */
export const jobs: Job[] = [
  verifyPurchasesJob,
  ...importJobs,
  readChangeFeedsJob,
  refreshCatalogJob,
  refreshCatalogSuggestionsJob,
  refreshRelatedWorksJob,
  createBatchJob('search-custom-items', 10 * MINUTE_MS, searchNextDueItem),
  ...deliveryJobs,
  pruneExpiredRowsJob,
  pruneCatalogJob,
];
