import { randomUUID } from 'node:crypto';

import type { AppContext } from '../context.js';
import type { Item } from '../database/models/catalog.js';
import type { MailingListName } from '../lib/user-enums.js';
import type { MailContent } from './render-mail.js';

export interface MailedRelease {
  /** Absent from an email that release 1.0.0 queued, like `MailedAlerts.notices`. */
  dedupeKey?: string;
  item: Pick<Item, 'id' | 'category' | 'title' | 'coverUrl'>;
  date: string;
  description: string;
  isUnconfirmed?: boolean;
}

export interface MailedNotice {
  dedupeKey: string;
  kind: 'offer' | 'tickets' | 'correction' | 'delay';
  item: MailedRelease['item'];
  body: string;
  expiresAt: number;
}

export interface MailedAlerts {
  releases: MailedRelease[];
  notices?: MailedNotice[];
}

export interface OutboxMail {
  userId: string;
  /** Checked before sending, and named by the unsubscribe link that the outbox adds. */
  list: MailingListName;
  /**
   * A release email names a relative day and a family email describes other users, so both are
   * composed at each attempt.
   */
  content: Omit<MailContent, 'unsubscribeUrl'> | MailedAlerts | { familyBatchId: number };
}

/** Stores `mails` for `sendOutboxMailJob`. It joins the caller's write transaction, if any. */
export async function enqueueMail(
  { database, config }: AppContext,
  mails: OutboxMail[],
): Promise<void> {
  if (mails.length === 0) return;

  const { hostname } = new URL(config.publicUrl);
  await database.runWriteTransaction(async () => {
    // An account may have been deleted since the caller read it.
    const users = await database.models.User.findAll({
      attributes: ['id'],
      where: { id: mails.map((mail) => mail.userId) },
      raw: true,
    });
    const userIds = new Set(users.map((user) => user.id));
    const rows = mails
      .filter((mail) => userIds.has(mail.userId))
      .map((mail) => ({
        ...mail,
        messageId: `<${randomUUID()}@${hostname}>`,
        attemptCount: 0,
        nextAttemptAt: 0,
      }));
    await database.models.OutboxMail.bulkCreate(rows);
  });
}
