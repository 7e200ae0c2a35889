import type { Request } from 'express';
import { z } from 'zod';

import { HttpError } from '../http/errors.js';
import { idSchema } from '../http/schemas.js';

// A browser reads a leading `//` or `/\` as another host, and drops tabs and line breaks first.
const LOCAL_PATH_PATTERN = /^\/(?![/\\])[\x21-\x7e]*$/;
const MAX_PATH_LENGTH = 8000;

/** A path on this site. Any other value becomes `/`, so no redirect can leave the site. */
const localPathSchema = z.string().max(MAX_PATH_LENGTH).regex(LOCAL_PATH_PATTERN).catch('/');

const returnFieldSchema = z.object({ returnTo: localPathSchema }).catch({ returnTo: '/' });

/** Reads `returnTo` from a parsed query or form body. */
export function readReturnPath(fields: unknown): string {
  return returnFieldSchema.parse(fields).returnTo;
}

/** Returns the requested page or, for a form post or a sign-in link, the page that it returns to. */
export function getOriginatingPath(request: Request): string {
  if (request.method === 'POST') return readReturnPath(request.body);
  if (request.path === '/sign-in') return readReturnPath(request.query);
  return localPathSchema.parse(request.originalUrl);
}

export type QueryValues = Record<string, string | number | undefined>;

/** Appends the values of `query` that are neither undefined nor empty. */
export function createPath(pathname: string, query: QueryValues): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== '') parameters.set(name, String(value));
  }
  return parameters.size > 0 ? `${pathname}?${parameters.toString()}` : pathname;
}

export function createSignInPath(returnTo: string): string {
  return returnTo === '/' ? '/sign-in' : createPath('/sign-in', { returnTo });
}

export function createWelcomePath(returnTo: string): string {
  return createPath('/welcome', { returnTo });
}

/** Returns the link that opens `path` in the phone app. */
export function createAppUrl(path: string): string {
  return `morrow:/${path}`;
}

const tokenFieldSchema = z.object({ token: z.string().trim() }).catch({ token: '' });

/** Reads `token` from a parsed query or form body. A missing one is empty, and so matches nothing. */
export function readToken(fields: unknown): string {
  return tokenFieldSchema.parse(fields).token;
}

/** Reads the `id` path parameter. To a visitor, a malformed id is a page that does not exist. */
export function readPathId(request: Request): string {
  const { data: id } = idSchema.safeParse(request.params.id);
  if (!id) throw new HttpError('not_found', 'Path parameter id is not a UUID');
  return id;
}
