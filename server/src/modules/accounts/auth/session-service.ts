import type { AppContext } from '../../../context.js';
import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { isEmailAllowed } from '../../../config.js';
import { DAY_MS } from '../../../lib/time.js';
import { createToken, hashToken } from '../../../lib/tokens.js';
import { getAccountEmail } from '../users/policy.js';

// Users wait years for some releases without opening the app, so a session outlasts that.
export const SESSION_LIFETIME_MS = 3 * 365 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = 30 * DAY_MS;

export interface AuthenticatedSession {
  user: User;
  sessionTokenHash: string;
}

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  userId: string,
): Promise<string> {
  const sessionToken = createToken();
  await database.runWriteTransaction(() =>
    database.models.Session.create({
      tokenHash: hashToken(sessionToken),
      userId,
      expiresAt: clock.getNow() + SESSION_LIFETIME_MS,
    }),
  );
  return sessionToken;
}

/** Returns the user of `sessionToken` and extends the session, or throws `unauthenticated`. */
export async function authenticateSession(
  { config, database, clock }: AppContext,
  sessionToken: string | undefined,
): Promise<AuthenticatedSession> {
  if (!sessionToken) throw new HttpError('unauthenticated', 'Session token is missing');

  const now = clock.getNow();
  const tokenHash = hashToken(sessionToken);
  const session = await database.models.Session.findByPk(tokenHash, { include: 'user' });
  if (!session && (await database.models.DeletedAccountSession.findByPk(tokenHash))) {
    throw new HttpError(
      'unauthenticated',
      'The account of the session token has been deleted',
      'account_deleted',
    );
  }
  if (!session || session.expiresAt <= now) {
    throw new HttpError('unauthenticated', 'Session token is unknown or expired');
  }
  if (!isEmailAllowed(config.allowedEmails, getAccountEmail(session.user))) {
    throw new HttpError('unauthenticated', 'The email of the session is not in ALLOWED_EMAILS');
  }

  const expiresAt = now + SESSION_LIFETIME_MS;
  if (expiresAt - session.expiresAt > SESSION_RENEWAL_INTERVAL_MS) {
    await database.runWriteTransaction(() =>
      database.models.Session.update({ expiresAt }, { where: { tokenHash } }),
    );
  }
  return { user: session.user.get(), sessionTokenHash: tokenHash };
}

export async function deleteSession({ database }: AppContext, tokenHash: string): Promise<void> {
  await database.runWriteTransaction(() =>
    database.models.Session.destroy({ where: { tokenHash } }),
  );
}
