import { enqueueChangeAlertBatch } from '../modules/alerts/delivery/change-service.js';
import { dispatchAlertBatch } from '../modules/alerts/delivery/dispatcher-service.js';
import { scheduleAlerts } from '../modules/alerts/delivery/scheduler-service.js';
import { createBatchJob } from './batch-job.js';
import type { Job } from './job-runner.js';

export const alertJobs: Job[] = [
  createBatchJob('enqueue-change-alerts', 10_000, enqueueChangeAlertBatch),
  { name: 'schedule-alerts', intervalMs: 10_000, run: scheduleAlerts },
  createBatchJob('dispatch-alerts', 2000, dispatchAlertBatch),
];
