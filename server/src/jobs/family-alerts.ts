import { enqueueFamilyAlerts } from '../commands/enqueue-family-alerts.js';
import { MINUTE_MS } from '../lib/time.js';
import { createBatchJob } from './batch-job.js';

export const familyAlertsJob = createBatchJob(
  'enqueue-family-alerts',
  MINUTE_MS,
  enqueueFamilyAlerts,
);
