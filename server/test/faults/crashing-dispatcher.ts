import { writeSync } from 'node:fs';

import { alertJobs } from '../../src/jobs/alert-jobs.js';
import { createJobRunner } from '../../src/jobs/job-runner.js';
import { createProductionContext } from '../../src/production-context.js';

// Runs the alert jobs and sends itself SIGKILL at the first push, before the send is recorded.
const pushGateway = {
  send: ({ pushToken }, { dedupeKey }) => {
    writeSync(process.stdout.fd, JSON.stringify({ pushToken, dedupeKey }));
    process.kill(process.pid, 'SIGKILL');
  },
};
const context = { ...(await createProductionContext(process.env)), pushGateway };
await createJobRunner(context, alertJobs).runAllJobs();
