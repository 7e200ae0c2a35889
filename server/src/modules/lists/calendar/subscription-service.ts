import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import { createToken, hashToken } from '../../../lib/tokens.js';
import { createViewer } from '../../../lib/viewer.js';
import { findSubscriptionId } from './queries.js';
import type { CalendarSubscription } from './schemas.js';
import { createCalendar, exportCalendar } from './service.js';

/** Only the token's hash is stored, so this is the one time that the URL is known. */
export function createSubscription(
  { database, clock, config }: AppContext,
  userId: string,
): Promise<CalendarSubscription> {
  return database.runWriteTransaction(async () => {
    if (await findSubscriptionId(database, userId)) {
      throw new HttpError('stale_value', 'The user already has a calendar subscription');
    }
    const token = createToken();
    const { id } = await database.models.CalendarSubscription.create({
      userId,
      tokenHash: hashToken(token),
      createdAt: clock.getNow(),
    });
    return { id, url: `${config.publicUrl}/calendars/${token}.ics` };
  });
}

export async function revokeSubscription(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  const deletedCount = await database.runWriteTransaction(() =>
    database.models.CalendarSubscription.destroy({ where: { id, userId } }),
  );
  if (deletedCount === 0) throw new HttpError('not_found', `The user has no subscription ${id}`);
}

/**
 * Returns the iCalendar document behind `token`, or null if `token` is unknown or revoked. On the
 * free plan it has no events: a calendar app would keep the old ones after an error response.
 */
export async function exportSubscribedCalendar(
  context: AppContext,
  token: string,
): Promise<string | null> {
  const subscription = await context.database.models.CalendarSubscription.findOne({
    where: { tokenHash: hashToken(token) },
    include: 'user',
  });
  if (!subscription) return null;

  const { user } = subscription;
  if (user.plan !== 'paid') return `${createCalendar().toString()}\r\n`;
  return exportCalendar(context, createViewer(user, context.clock.getNow()));
}
