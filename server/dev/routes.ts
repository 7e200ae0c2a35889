import { Eta } from 'eta';
import { Router, type ErrorRequestHandler } from 'express';
import { z } from 'zod';

import type { AppContext } from '../src/context.js';
import { instantSchema } from '../src/http/schemas.js';
import type { JobRunner } from '../src/jobs/job-runner.js';
import { formatInstant, HOUR_MS } from '../src/lib/time.js';
import { createToken, hashToken } from '../src/lib/tokens.js';
import { signInLinkRequestSchema } from '../src/modules/accounts/auth/schemas.js';
import type { AdjustableClock } from './adjustable-clock.js';
import type { MailInbox } from './mail-inbox.js';
import type { RecordingPushGateway } from './recording-push-gateway.js';
import { getSampleEmail, SAMPLE_ACCOUNT_NAMES, SAMPLE_ACCOUNTS } from './seed/sample-accounts.js';

const clockSchema = z.object({ now: instantSchema });
const templates = new Eta({ views: import.meta.dirname });
const pushFailureSchema = z.object({ isFailing: z.boolean() });

/** Lists the sample accounts and creates sign-in links without mail or a rate limit. */
export function createAccountRoutes({ config, database, clock }: AppContext): Router {
  const accounts = SAMPLE_ACCOUNT_NAMES.map((name) => {
    const { displayName, description } = SAMPLE_ACCOUNTS[name];
    return { email: getSampleEmail(name), displayName, description };
  });
  return Router()
    .get('/accounts', (_request, response) => response.json(accounts))
    .post('/sign-in-links', async (request, response) => {
      const { email } = signInLinkRequestSchema.parse(request.body);
      const token = createToken();
      const expiresAt = clock.getNow() + HOUR_MS;
      await database.runWriteTransaction(() =>
        database.models.SignInToken.create({ tokenHash: hashToken(token), email, expiresAt }),
      );
      response.json({ url: `${config.publicUrl}/sign-in?token=${token}`, token });
    });
}

export function createClockRoutes(clock: AdjustableClock, jobRunner: JobRunner): Router {
  return Router()
    .get('/clock', (_request, response) => response.json({ now: formatInstant(clock.getNow()) }))
    .put('/clock', async (request, response) => {
      clock.setNow(Date.parse(clockSchema.parse(request.body).now));
      await jobRunner.runAllJobs();
      response.json({ now: formatInstant(clock.getNow()) });
    });
}

export function createMailRoutes({ messages }: MailInbox): Router {
  return Router()
    .get('/mail.json', (_request, response) => response.json(messages))
    .get('/mail', (_request, response) =>
      response.send(templates.render('mail-inbox', { messages })),
    );
}

export function createPushRoutes(pushGateway: RecordingPushGateway): Router {
  return Router()
    .get('/pushes.json', (_request, response) => response.json(pushGateway.pushes.toReversed()))
    .put('/push-failure', (request, response) => {
      pushGateway.isFailing = pushFailureSchema.parse(request.body).isFailing;
      response.status(204).end();
    });
}

/** Answers a dev route's invalid body with status 400 and the fields at fault. */
export const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).type('text').send(z.prettifyError(error));
  else next(error);
};
