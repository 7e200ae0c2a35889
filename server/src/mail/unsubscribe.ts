import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Database } from '../database/database.js';
import type { User } from '../database/models/accounts.js';
import { hashToken } from '../lib/tokens.js';
import { MAILING_LIST_NAMES, type MailingListName } from '../lib/user-enums.js';
import { MAILING_LISTS } from './mailing-lists.js';

export interface MailSubscription {
  user: User;
  list: MailingListName;
}

export async function getUnsubscribeSecret(database: Database): Promise<string> {
  const key = await database.models.SigningKey.findByPk('unsubscribe', { rejectOnEmpty: true });
  return key.secret;
}

/** The token never expires, and permits nothing but leaving `list`. */
export function createUnsubscribeToken(
  secret: string,
  userId: string,
  list: MailingListName,
): string {
  const payload = `${userId}.${list}`;
  return `${payload}.${createHmac('sha256', secret).update(payload).digest('hex')}`;
}

/** Returns null if `token` has an invalid signature or its user no longer exists. */
export async function findMailSubscription(
  database: Database,
  token: string,
): Promise<MailSubscription | null> {
  const [userId, listName] = token.split('.');
  const list = MAILING_LIST_NAMES.find((name) => name === listName);
  if (!userId || !list) return null;

  const expectedToken = createUnsubscribeToken(await getUnsubscribeSecret(database), userId, list);
  // timingSafeEqual requires equal lengths, which the hashes have.
  const isSignatureValid = timingSafeEqual(
    Buffer.from(hashToken(token)),
    Buffer.from(hashToken(expectedToken)),
  );
  const user = isSignatureValid ? await database.models.User.findByPk(userId) : null;
  return user && { user, list };
}

/** Ends the subscription that `token` names. Returns null as `findMailSubscription` does. */
export function endMailSubscription(
  database: Database,
  token: string,
): Promise<MailSubscription | null> {
  return database.runWriteTransaction(async () => {
    const subscription = await findMailSubscription(database, token);
    if (!subscription) return null;

    const { user, list } = subscription;
    await database.models.User.update(MAILING_LISTS[list].getUnsubscribeUpdate(user), {
      where: { id: user.id },
    });
    return subscription;
  });
}
