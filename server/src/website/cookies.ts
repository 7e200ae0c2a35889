import type { CookieOptions, Request } from 'express';

import type { Config } from '../config.js';
import { HOUR_MS } from '../lib/time.js';
import { SESSION_LIFETIME_MS } from '../modules/auth/session-service.js';
import type { PublicPageInput } from './page.js';

const COOKIE_LIFETIMES_MS = {
  session: SESSION_LIFETIME_MS,
  csrf: SESSION_LIFETIME_MS,
  'return-path': HOUR_MS,
};

type CookieKind = keyof typeof COOKIE_LIFETIMES_MS;
type CookieTarget = Pick<PublicPageInput, 'context' | 'response'>;

function isHttps(config: Config): boolean {
  return config.publicUrl.startsWith('https:');
}

/** The `__Host-` prefix stops other subdomains from setting the cookie; it requires https. */
export function getCookieName(config: Config, kind: CookieKind): string {
  return `${isHttps(config) ? '__Host-' : ''}morrow-${kind}`;
}

/** `SameSite=Lax` keeps the user signed in when they arrive from a link in an email. */
export function getCookieOptions(config: Config, kind: CookieKind): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'lax',
    secure: isHttps(config),
    maxAge: COOKIE_LIFETIMES_MS[kind],
  };
}

export function readCookie(config: Config, request: Request, kind: CookieKind): string | undefined {
  const value: unknown = request.cookies[getCookieName(config, kind)];
  return typeof value === 'string' ? value : undefined;
}

export function setCookie(
  { context: { config }, response }: CookieTarget,
  kind: CookieKind,
  value: string,
): void {
  response.cookie(getCookieName(config, kind), value, getCookieOptions(config, kind));
}

export function clearCookie(
  { context: { config }, response }: CookieTarget,
  kind: CookieKind,
): void {
  response.clearCookie(getCookieName(config, kind), getCookieOptions(config, kind));
}
