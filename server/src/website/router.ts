import cookieParser from 'cookie-parser';
import express, {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { z } from 'zod';

import type { AppContext } from '../context.js';
import { createErrorHandler } from '../http/error-handler.js';
import { HttpError } from '../http/errors.js';
import { createIdempotencyStore } from '../http/idempotency.js';
import { runWithUploads } from '../http/uploads.js';
import { createMergedIdResolver } from '../routes/merged-id-param.js';
import {
  authenticateSession,
  type AuthenticatedSession,
} from '../modules/accounts/auth/session-service.js';
import { listVisibleMemberIds } from '../modules/social/households/queries.js';
import { createAppLinkRouter } from './app-links.js';
import { createAssetRouter } from './assets.js';
import { readCookie } from './cookies.js';
import { getAvatarColorIndex } from './views/avatar.js';
import { createErrorView } from './views/message.js';
import type { Page, PageResult, PublicPageInput } from './page.js';
import { pages } from './pages/index.js';
import { sendPageResult } from './render.js';
import { createContentSecurityPolicy, createCsrfProtection } from './security.js';

const MAX_FORM_SIZE = '1mb';

const idempotencyFieldSchema = z.object({ idempotencyKey: z.string() });

async function findSession(
  context: AppContext,
  request: Request,
): Promise<AuthenticatedSession | null> {
  try {
    return await authenticateSession(context, readCookie(context.config, request, 'session'));
  } catch (error) {
    if (error instanceof HttpError && error.status === 401) return null;
    throw error;
  }
}

async function setUserLocals(
  { database }: AppContext,
  response: Response,
  session: AuthenticatedSession | null,
): Promise<void> {
  if (!session) return;
  const { user } = session;
  const memberIds = await listVisibleMemberIds(database, user.id);
  response.locals.user = user;
  response.locals.avatarColorIndex = getAvatarColorIndex(user.id, memberIds);
}

function createPageRouter(context: AppContext): Router {
  const csrf = createCsrfProtection(context.config);
  const idempotencyStore = createIdempotencyStore<PageResult>(
    (request) => idempotencyFieldSchema.safeParse(request.body).data?.idempotencyKey,
    (result) => 'template' in result && (result.status ?? 200) >= 400,
  );
  const router = Router().use(cookieParser(), express.urlencoded({ limit: MAX_FORM_SIZE }));
  router.param('id', createMergedIdResolver(context.database));

  async function handlePage(page: Page, input: PublicPageInput): Promise<PageResult> {
    const { request, response } = input;
    if (page.method === 'post' && !page.isCsrfExempt && !csrf.validateRequest(request)) {
      // The first copy of this post may have replaced the session cookie that signs `csrfToken`.
      // Only the browser with that cookie gets an answer, and only the redirect, so that a
      // cross-site post can never set a cookie.
      const firstResult = await idempotencyStore.findResult(request);
      const sessionToken = readCookie(context.config, request, 'session') ?? null;
      if (firstResult && 'redirectTo' in firstResult && firstResult.sessionToken === sessionToken) {
        return { redirectTo: firstResult.redirectTo };
      }
      throw new HttpError('forbidden', 'csrfToken does not match the CSRF cookie and the session');
    }
    if (!page.isCsrfExempt) response.locals.csrfToken = csrf.generateCsrfToken(request, response);

    return idempotencyStore.runOnce(request, async () => page.handle(input));
  }

  for (const page of pages) {
    router[page.method](page.path, async (request, response) => {
      const session = await findSession(context, request);
      await setUserLocals(context, response, session);
      const runHandler = (): Promise<PageResult> =>
        handlePage(page, { context, request, response, session });
      const result = await (page.hasUploads && session
        ? runWithUploads(context.config, request, runHandler)
        : runHandler());
      await sendPageResult(context, response, result);
    });
  }

  return router.use(async (request, response) => {
    await setUserLocals(context, response, await findSession(context, request));
    throw new HttpError('not_found', `No page matches this ${request.method} request`);
  });
}

/** Answers every request that reaches it, so it is mounted last. */
export function createWebsite(context: AppContext): (RequestHandler | ErrorRequestHandler)[] {
  return [
    createContentSecurityPolicy(context.config),
    createAssetRouter(),
    createAppLinkRouter(context.config),
    createPageRouter(context),
    createErrorHandler(context.logger, (error, response, request) =>
      sendPageResult(context, response, createErrorView(error, request)),
    ),
  ];
}
