import { randomUUID } from 'node:crypto';

import type { AppContext } from '../context.js';
import type { MailingListName } from '../lib/user-enums.js';
import type { ItemLabel } from '../modules/tracking/items/schemas.js';
import type { MailContent } from './render-mail.js';

export interface MailedRelease {
  item: ItemLabel;
  date: string;
  description: string;
}

export interface OutboxMail {
  userId: string;
  /** Checked before sending, and named by the unsubscribe link that the outbox adds. */
  list: MailingListName;
  /**
   * A release email names a relative day and a family email describes other users, so both are
   * composed at each attempt.
   */
  content:
    Omit<MailContent, 'unsubscribeUrl'> | { releases: MailedRelease[] } | { familyBatchId: number };
}

/** Stores `mails` for `sendOutboxMailJob`. It joins the caller's write transaction, if any. */
export async function enqueueMail(
  { database, config }: AppContext,
  mails: OutboxMail[],
): Promise<void> {
  if (mails.length === 0) return;

  const { hostname } = new URL(config.publicUrl);
  const rows = mails.map((mail) => ({ messageId: `<${randomUUID()}@${hostname}>`, ...mail }));
  await database.runWriteTransaction(() =>
    database.executeStatement(
      `INSERT INTO mail_outbox (message_id, user_id, list, content, attempt_count, next_attempt_at)
       SELECT value ->> 'messageId', users.id, value ->> 'list', value -> 'content', 0, 0
       FROM json_each($rows) CROSS JOIN users ON users.id = value ->> 'userId'`,
      { rows },
    ),
  );
}
