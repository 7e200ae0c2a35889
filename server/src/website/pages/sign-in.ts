import { z } from 'zod';

import { HttpError, type ErrorCode } from '../../http/errors.js';
import { emailSchema } from '../../modules/accounts/auth/schemas.js';
import { deleteSession } from '../../modules/accounts/auth/session-service.js';
import {
  findSignInEmail,
  redeemSignInToken,
  sendSignInLink,
} from '../../modules/accounts/auth/sign-in-service.js';
import { getDefaultLocale } from '../locale.js';
import type { PageResult, PageView, PublicPageInput } from '../page.js';
import {
  createAppUrl,
  createPath,
  createSignInPath,
  createWelcomePath,
  readReturnPath,
  readToken,
} from '../paths.js';

const emailFieldSchema = z.object({ email: z.string() });

const SEND_ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  rate_limited: 'We have sent several links to this address. Use one of them, or try again later.',
  email_not_allowed: 'This Morrow server is private. Ask whoever runs it to add this address.',
  email_rejected: 'This address can’t receive email. Check it for a typo.',
  mail_unavailable: 'We could not send the email. Try again.',
};

interface SignInForm {
  returnTo: string;
  email?: string;
  error?: string;
}

function createFormView(form: SignInForm, status = 200): PageView {
  return { template: 'sign-in', title: 'Sign in', status, data: form };
}

/** Only reads the token, because mail scanners request the link before the user does. */
async function showLinkLanding({ context, request }: PublicPageInput): Promise<PageView> {
  const token = readToken(request.query);
  const email = await findSignInEmail(context, token);
  if (!email) throw new HttpError('sign_in_link_invalid', 'token is unknown, used or expired');

  const returnTo = readReturnPath(request.query);
  const appQuery = returnTo === '/' ? { token } : { token, returnTo };
  const appUrl = createAppUrl(createPath('/sign-in', appQuery));
  return { template: 'sign-in-link', title: 'Sign in', data: { email, token, appUrl, returnTo } };
}

export function showSignIn(input: PublicPageInput): PageResult | Promise<PageResult> {
  const { request, session } = input;
  if ('token' in request.query) return showLinkLanding(input);
  const returnTo = readReturnPath(request.query);
  return session ? { redirectTo: returnTo } : createFormView({ returnTo });
}

export async function requestSignInLink({ context, request }: PublicPageInput): Promise<PageView> {
  const form = { ...emailFieldSchema.parse(request.body), returnTo: readReturnPath(request.body) };
  const { data: email } = emailSchema.safeParse(form.email);
  if (!email) {
    return createFormView({ ...form, error: 'Enter an email address like name@example.com.' }, 400);
  }

  try {
    await sendSignInLink(context, email, form.returnTo);
  } catch (error) {
    if (!(error instanceof HttpError && error.code in SEND_ERROR_TEXTS)) throw error;
    return createFormView({ ...form, error: SEND_ERROR_TEXTS[error.code] }, error.status);
  }
  const data = { ...form, email, signInPath: createSignInPath(form.returnTo) };
  return { template: 'sign-in-sent', title: 'Check your email', data };
}

export async function signIn({ context, request, session }: PublicPageInput): Promise<PageResult> {
  const token = readToken(request.body);
  const { sessionToken, user } = await redeemSignInToken(context, token, getDefaultLocale(request));
  if (session) await deleteSession(context, session.sessionTokenHash);

  const returnTo = readReturnPath(request.body);
  const redirectTo = user.displayName === null ? createWelcomePath(returnTo) : returnTo;
  return { redirectTo, sessionToken };
}

export async function signOut({ context, session }: PublicPageInput): Promise<PageResult> {
  if (session) await deleteSession(context, session.sessionTokenHash);
  return { redirectTo: '/sign-in', sessionToken: null };
}
