import { Router } from 'express';
import { z } from 'zod';

import { instantSchema } from '../src/http/schemas.js';
import type { JobRunner } from '../src/jobs/job-runner.js';
import { formatInstant } from '../src/lib/time.js';
import type { AdjustableClock } from './adjustable-clock.js';

const clockSchema = z.object({ now: instantSchema });

export function createClockRoutes(clock: AdjustableClock, jobRunner: JobRunner): Router {
  return Router()
    .get('/clock', (_request, response) => response.json({ now: formatInstant(clock.getNow()) }))
    .put('/clock', async (request, response) => {
      clock.setNow(Date.parse(clockSchema.parse(request.body).now));
      await jobRunner.runAllJobs();
      response.json({ now: formatInstant(clock.getNow()) });
    });
}
