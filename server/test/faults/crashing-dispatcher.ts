import { writeSync } from 'node:fs';

import { jobs } from '../../src/jobs/index.js';
import { createJobRunner } from '../../src/jobs/job-runner.js';
import { createProductionContext } from '../../src/production-context.js';

// Runs the jobs and sends itself SIGKILL at the first push, before the write that records the send.
const pushGateway = {
  send: ({ pushToken }, { dedupeKey }) => {
    writeSync(process.stdout.fd, JSON.stringify({ pushToken, dedupeKey }));
    process.kill(process.pid, 'SIGKILL');
  },
};
const context = { ...(await createProductionContext(process.env)), pushGateway };
await createJobRunner(context, jobs).runAllJobs();
