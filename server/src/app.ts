import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { AppContext } from './context.js';
import { API_BASE_PATH, createApiRouter } from './routes/api-router.js';
import { createErrorHandler } from './http/error-handler.js';
import { createIpRateLimit, createRequestLog } from './http/middleware.js';
import type { JobRunner } from './jobs/job-runner.js';
import { HOUR_MS, MINUTE_MS } from './lib/time.js';
import { createHealthCheck } from './routes/health.js';
import { routes } from './routes/index.js';
import { createCalendarFeed } from './routes/lists/calendar.js';
import { createWebsite } from './website/router.js';

const JOIN_ATTEMPTS_PER_HOUR = 60;

export function createApp(context: AppContext, jobRunner: JobRunner): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.get('/health', createHealthCheck(context, jobRunner));
  app.use(createRequestLog(logger), helmet(), compression());
  app.use(createIpRateLimit(config.requestsPerMinute, MINUTE_MS));
  app.post(
    [`${API_BASE_PATH}/auth/sign-in-links`, '/sign-in'],
    createIpRateLimit(config.signInLinksPerHour, HOUR_MS),
  );
  app.post(
    [`${API_BASE_PATH}/household/membership`, '/household'],
    createIpRateLimit(JOIN_ATTEMPTS_PER_HOUR, HOUR_MS),
  );

  app.use(
    API_BASE_PATH,
    createApiRouter(context, routes),
    createErrorHandler(logger, ({ status, code, message, reason }, response) =>
      response.status(status).json({ code, message, reason }),
    ),
  );
  app.get('/calendars/:token.ics', createCalendarFeed(context));
  app.use(createWebsite(context));
  return app;
}
