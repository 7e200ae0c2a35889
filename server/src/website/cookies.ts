import type { CookieOptions, Request, Response } from 'express';

import type { Config } from '../config.js';
import { SESSION_LIFETIME_MS } from '../modules/accounts/auth/session-service.js';

type CookieKind = 'session' | 'csrf' | 'flash';

function isHttps(config: Config): boolean {
  return config.publicUrl.startsWith('https:');
}

/** The `__Host-` prefix stops other subdomains from setting the cookie; it requires https. */
export function getCookieName(config: Config, kind: CookieKind): string {
  return `${isHttps(config) ? '__Host-' : ''}morrow-${kind}`;
}

/** `SameSite=Lax` keeps the user signed in when they arrive from a link in an email. */
export function getCookieOptions(config: Config): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'lax',
    secure: isHttps(config),
    maxAge: SESSION_LIFETIME_MS,
  };
}

export function readCookie(config: Config, request: Request, kind: CookieKind): string | undefined {
  const value: unknown = request.cookies[getCookieName(config, kind)];
  return typeof value === 'string' ? value : undefined;
}

/** A null `sessionToken` clears the cookie. */
export function writeSessionCookie(
  config: Config,
  response: Response,
  sessionToken: string | null,
): void {
  const name = getCookieName(config, 'session');
  if (sessionToken === null) response.clearCookie(name, getCookieOptions(config));
  else response.cookie(name, sessionToken, getCookieOptions(config));
}
