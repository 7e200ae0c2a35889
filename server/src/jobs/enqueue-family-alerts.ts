import { enqueueFamilyAlerts } from '../commands/alerts/enqueue-family-alerts.js';
import { MINUTE_MS } from '../lib/time.js';
import { createBatchJob } from './batch-job.js';

export const enqueueFamilyAlertsJob = createBatchJob(
  'enqueue-family-alerts',
  MINUTE_MS,
  enqueueFamilyAlerts,
);
