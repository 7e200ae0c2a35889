import type { CookieOptions, Request } from 'express';

import type { Config } from '../config.js';
import { SESSION_LIFETIME_MS } from '../modules/accounts/auth/session-service.js';
import type { PublicPageInput } from './page.js';

type CookieKind = 'session' | 'csrf';
type CookieTarget = Pick<PublicPageInput, 'context' | 'response'>;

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

export function setSessionCookie(
  { context: { config }, response }: CookieTarget,
  sessionToken: string,
): void {
  response.cookie(getCookieName(config, 'session'), sessionToken, getCookieOptions(config));
}

export function clearSessionCookie({ context: { config }, response }: CookieTarget): void {
  response.clearCookie(getCookieName(config, 'session'), getCookieOptions(config));
}
