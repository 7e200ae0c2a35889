import type { Request, Response } from 'express';

import type { AppContext } from '../context.js';
import { createViewer, type Viewer } from '../lib/viewer.js';
import type { AuthenticatedSession } from '../modules/accounts/auth/session-service.js';
import { createSignInPath, createWelcomePath, getOriginatingPath } from './paths.js';

/** A toast for the page after a redirect. With `mutationId`, it offers Undo. */
export interface Flash {
  text: string;
  mutationId?: string;
}

export interface PageView {
  /** A file in `templates/`, without its extension. */
  template: string;
  title: string;
  status?: number;
  data?: object;
}

interface Redirect {
  redirectTo: string;
  /** The new value of the session cookie. Null clears it. */
  sessionToken?: string | null;
  flash?: Flash;
}

export type PageResult = PageView | Redirect | { json: unknown };

export interface PublicPageInput {
  context: AppContext;
  request: Request;
  response: Response;
  session: AuthenticatedSession | null;
}

export interface PageInput extends PublicPageInput, AuthenticatedSession {
  viewer: Viewer;
}

type PageHandler<Input> = (input: Input) => PageResult | Promise<PageResult>;

export interface Page {
  method: 'get' | 'post';
  path: string;
  /** Only for a POST that is authorized by a token in its URL and ignores the session. */
  isCsrfExempt?: boolean;
  /** Whether a signed-in user's form can be `multipart/form-data`, with its files in `files`. */
  hasUploads?: true;
  handle: PageHandler<PublicPageInput>;
}

/** Sends a signed-out visitor through sign-in and back to the page that they came from. */
export function requireSession(handle: PageHandler<PageInput>): Page['handle'] {
  return (input) => {
    const { context, request, session } = input;
    if (!session) return { redirectTo: createSignInPath(getOriginatingPath(request)) };
    const viewer = createViewer(session.user, context.clock.getNow());
    return handle({ ...input, ...session, viewer });
  };
}

/** Like `requireSession`, and also sends a user without a display name to the welcome step. */
export function requireProfile(handle: PageHandler<PageInput>): Page['handle'] {
  return requireSession((input) =>
    input.user.displayName === null
      ? { redirectTo: createWelcomePath(getOriginatingPath(input.request)) }
      : handle(input),
  );
}
