import { doubleCsrf, type DoubleCsrfUtilities } from 'csrf-csrf';
import type { Request, RequestHandler } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { z } from 'zod';

import type { Config } from '../config.js';
import { getCookieName, getCookieOptions, readCookie } from './cookies.js';

const csrfFieldSchema = z.object({ csrfToken: z.string() });

export function createContentSecurityPolicy(config: Config): RequestHandler {
  return contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      scriptSrc: "'self'",
      styleSrc: "'self'",
      fontSrc: "'self'",
      // Cover URLs redirect to hosts that the providers do not publish.
      imgSrc: ["'self'", 'https:', config.publicUrl],
      formAction: "'self'",
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  });
}

/**
 * Signs each double-submit token with the session token, which only its browser holds. The server
 * therefore needs no secret of its own, and an open form survives a restart.
 */
export function createCsrfProtection(config: Config): DoubleCsrfUtilities {
  const getSessionKey = (request?: Request): string =>
    (request && readCookie(config, request, 'session')) ?? 'signed-out';

  return doubleCsrf({
    getSecret: getSessionKey,
    getSessionIdentifier: getSessionKey,
    cookieName: getCookieName(config, 'csrf'),
    cookieOptions: getCookieOptions(config),
    getCsrfTokenFromRequest: (request) => csrfFieldSchema.safeParse(request.body).data?.csrfToken,
  });
}
