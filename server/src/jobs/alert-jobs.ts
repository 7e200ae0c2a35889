import { enqueueFamilyAlerts } from '../commands/alerts/enqueue-family-alerts.js';
import { MINUTE_MS } from '../lib/time.js';
import { enqueueChangeAlertBatch } from '../modules/alerts/delivery/change-service.js';
import { dispatchAlertBatch } from '../modules/alerts/delivery/dispatcher-service.js';
import { scheduleAlerts } from '../modules/alerts/delivery/scheduler-service.js';
import { enqueueDigests } from '../modules/alerts/digests/service.js';
import { createBatchJob, type Job } from './job-runner.js';

export const alertJobs: Job[] = [
  createBatchJob('enqueue-family-alerts', MINUTE_MS, enqueueFamilyAlerts),
  createBatchJob('enqueue-change-alerts', 10_000, enqueueChangeAlertBatch),
  { name: 'schedule-alerts', intervalMs: 10_000, run: scheduleAlerts },
  createBatchJob('dispatch-alerts', 2000, dispatchAlertBatch),
  { name: 'enqueue-digests', intervalMs: MINUTE_MS, run: enqueueDigests },
];
