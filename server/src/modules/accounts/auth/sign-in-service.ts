import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { MINUTE_MS } from '../../../lib/time.js';
import { createToken, hashToken } from '../../../lib/tokens.js';
import { sendMailNow } from '../../../mail/send-mail.js';
import type { Locale } from '../users/schemas.js';
import { createSession } from './session-service.js';

const LINK_LIFETIME_MINUTES = 15;
const MAX_OPEN_LINKS_PER_EMAIL = 5;

export interface SignInResult {
  sessionToken: string;
  user: User;
}

async function createSignInToken({ database, clock }: AppContext, email: string): Promise<string> {
  const now = clock.getNow();
  const token = createToken();
  await database.runWriteTransaction(async () => {
    const { SignInToken } = database.models;
    const openLinkCount = await SignInToken.count({
      where: { email, expiresAt: { [Op.gt]: now } },
    });
    if (openLinkCount >= MAX_OPEN_LINKS_PER_EMAIL) {
      throw new HttpError(
        'rate_limited',
        `email already has ${openLinkCount} unused sign-in links`,
      );
    }
    await SignInToken.create({
      tokenHash: hashToken(token),
      email,
      expiresAt: now + LINK_LIFETIME_MINUTES * MINUTE_MS,
    });
  });
  return token;
}

/**
 * Never reads `users`, so neither the answer nor its timing reveals whether `email` has an account.
 * The website path `returnTo` can hold an invite token, so it is put in the link and never stored.
 */
export async function sendSignInLink(
  context: AppContext,
  email: string,
  returnTo = '/',
): Promise<void> {
  const { config, database } = context;
  const token = await createSignInToken(context, email);
  const query = new URLSearchParams(returnTo === '/' ? { token } : { token, returnTo });
  try {
    await sendMailNow(context, email, {
      subject: 'Sign in to Morrow',
      heading: 'Your sign-in link',
      paragraphs: [`This link works once and expires in ${LINK_LIFETIME_MINUTES} minutes.`],
      action: {
        label: 'Sign in to Morrow',
        url: `${config.publicUrl}/sign-in?${query.toString()}`,
      },
      footnote: 'If you did not ask for this link, you can ignore this email.',
    });
  } catch (error) {
    // An unsent link does not count toward MAX_OPEN_LINKS_PER_EMAIL.
    await database.runWriteTransaction(() =>
      database.models.SignInToken.destroy({ where: { tokenHash: hashToken(token) } }),
    );
    throw error;
  }
}

/** Returns the address that `token` signs in, without consuming it; null if it is not valid. */
export async function findSignInEmail(
  { database, clock }: AppContext,
  token: string,
): Promise<string | null> {
  const signInToken = await database.models.SignInToken.findByPk(hashToken(token));
  return signInToken && signInToken.expiresAt > clock.getNow() ? signInToken.email : null;
}

async function createAccount(
  { config, database, clock }: AppContext,
  email: string,
  locale: Locale,
): Promise<User> {
  const { PlanGrant, User } = database.models;
  const createdAt = clock.getNow();
  const user = await User.create({
    email,
    ...locale,
    plan: config.defaultPlan,
    isSetupPending: true,
    createdAt,
  });
  if (user.plan === 'paid') await PlanGrant.create({ userId: user.id, createdAt });
  return user.get();
}

/** Consumes `token` and opens a session. `locale` initializes the account at the first sign-in. */
export function redeemSignInToken(
  context: AppContext,
  token: string,
  locale: Locale,
): Promise<SignInResult> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const { SignInToken, User } = database.models;
    const email = await findSignInEmail(context, token);
    if (!email) throw new HttpError('sign_in_link_invalid', 'token is unknown, used or expired');
    await SignInToken.destroy({ where: { tokenHash: hashToken(token) } });

    const user =
      (await User.findOne({ where: { email } }))?.get() ??
      (await createAccount(context, email, locale));
    return { user, sessionToken: await createSession(context, user.id) };
  });
}
