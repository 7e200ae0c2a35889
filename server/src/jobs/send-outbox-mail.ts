import PQueue from 'p-queue';

import type { AppContext } from '../context.js';
import type { User } from '../database/models/accounts.js';
import { getLocalDateTime, HOUR_MS, MINUTE_MS } from '../lib/time.js';
import { MAILING_LISTS } from '../mail/mailing-lists.js';
import type { OutboxMail } from '../mail/outbox.js';
import { renderMail, type MailContent } from '../mail/render-mail.js';
import { createUnsubscribeToken, getUnsubscribeSecret } from '../mail/unsubscribe.js';
import { createReleaseMailContent } from '../modules/alerts/delivery/release-mail.js';
import { createFamilyMailContent } from '../modules/alerts/family-alerts/messages.js';
import { listFamilyBatches } from '../modules/alerts/family-alerts/queries.js';
import { USER_JSON_SQL } from '../modules/accounts/users/queries.js';
import { createBatchJob } from './batch-job.js';

const BATCH_SIZE = 50;
const SMTP_CONCURRENCY = 5;
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** With a delay that doubles from one minute, the attempts span about 24 hours. */
const MAX_ATTEMPT_COUNT = 30;

interface StoredMail extends Omit<OutboxMail, 'userId'> {
  id: number;
  messageId: string;
  user: User;
}

function listDueMail({ database, clock }: AppContext): Promise<StoredMail[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object('id', mail.id, 'messageId', message_id, 'list', list,
       'content', json(content), 'user', ${USER_JSON_SQL})) AS json
     FROM (
       SELECT * FROM mail_outbox WHERE next_attempt_at <= $now
       ORDER BY next_attempt_at LIMIT ${BATCH_SIZE}) AS mail
     CROSS JOIN users ON users.id = mail.user_id`,
    { now: clock.getNow() },
  );
}

/** Returns null if all releases are too old, or no family addition is visible any more. */
async function resolveContent(
  { config, database, clock }: AppContext,
  { content, user }: StoredMail,
): Promise<MailContent | null> {
  if ('releases' in content) {
    const today = getLocalDateTime(clock.getNow(), user.timeZone).date;
    return createReleaseMailContent(content.releases, today, config.publicUrl);
  }
  if (!('familyBatchId' in content)) return content;
  const [batch] = await listFamilyBatches(database, [content.familyBatchId]);
  return batch ? createFamilyMailContent(batch, config.publicUrl) : null;
}

async function sendStoredMail(
  context: AppContext,
  mail: StoredMail,
  secret: string,
): Promise<void> {
  const { config, mailTransport } = context;
  const { messageId, user, list } = mail;
  if (!MAILING_LISTS[list].isSubscribed(user)) return;
  const content = await resolveContent(context, mail);
  if (!content) return;

  const token = createUnsubscribeToken(secret, user.id, list);
  const unsubscribeUrl = `${config.publicUrl}/unsubscribe?token=${token}`;
  await mailTransport.sendMail({
    to: user.email,
    messageId,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    ...renderMail({ ...content, unsubscribeUrl }),
  });
}

function recordAttempts(
  { database, clock }: AppContext,
  attemptedIds: number[],
  sentIds: number[],
): Promise<void> {
  const parameters = { attemptedIds, sentIds, now: clock.getNow() };
  const isAttemptedSql = 'id IN (SELECT value FROM json_each($attemptedIds))';
  return database.runWriteTransaction(async () => {
    await database.executeStatement(
      `DELETE FROM mail_outbox WHERE ${isAttemptedSql}
       AND (id IN (SELECT value FROM json_each($sentIds)) OR attempt_count + 1 >= ${MAX_ATTEMPT_COUNT})`,
      parameters,
    );
    await database.executeStatement(
      `UPDATE mail_outbox SET attempt_count = attempt_count + 1,
         next_attempt_at = $now + min(${MINUTE_MS} << attempt_count, ${MAX_RETRY_DELAY_MS})
       WHERE ${isAttemptedSql}`,
      parameters,
    );
  });
}

/** Returns the number of emails that left the outbox, so a run ends when SMTP is unavailable. */
async function sendMailBatch(context: AppContext): Promise<number> {
  const mails = await listDueMail(context);
  if (mails.length === 0) return 0;

  const secret = await getUnsubscribeSecret(context.database);
  const sentIds: number[] = [];
  // Sent emails are recorded while the rest are being sent, so that a crash does not repeat them.
  const recordQueue = new PQueue({ concurrency: 1 });
  const recordSentMail = (): void => {
    if (recordQueue.size > 0) return;
    recordQueue
      .add(() => recordAttempts(context, [...sentIds], sentIds))
      .catch((error: unknown) => {
        context.logger.error({ err: error }, 'Recording sent emails failed');
      });
  };
  await new PQueue({ concurrency: SMTP_CONCURRENCY }).addAll(
    mails.map((mail) => async () => {
      try {
        await sendStoredMail(context, mail, secret);
        sentIds.push(mail.id);
        recordSentMail();
      } catch (error) {
        context.logger.error({ err: error, messageId: mail.messageId }, 'SMTP delivery failed');
      }
    }),
  );
  recordQueue.clear();
  const attemptedIds = mails.map((mail) => mail.id);
  await recordAttempts(context, attemptedIds, sentIds);
  return sentIds.length;
}

export const sendOutboxMailJob = createBatchJob('send-outbox-mail', 5000, sendMailBatch);
