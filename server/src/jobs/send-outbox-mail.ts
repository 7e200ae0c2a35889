import PQueue from 'p-queue';
import { Op } from 'sequelize';

import type { AppContext } from '../context.js';
import type { User } from '../database/models/accounts.js';
import type { StoredOutboxMail } from '../database/models/alerts.js';
import { getLocalDateTime, HOUR_MS, MINUTE_MS } from '../lib/time.js';
import { MAILING_LISTS } from '../mail/mailing-lists.js';
import type { OutboxMail } from '../mail/outbox.js';
import { renderMail, type MailContent } from '../mail/render-mail.js';
import { createUnsubscribeToken, getUnsubscribeSecret } from '../mail/unsubscribe.js';
import { createReleaseMailContent } from '../modules/alerts/delivery/release-mail.js';
import { createFamilyMailContent } from '../modules/alerts/family-alerts/messages.js';
import { listFamilyBatches } from '../modules/alerts/family-alerts/queries.js';
import { createBatchJob } from './job-runner.js';

const BATCH_SIZE = 50;
const SMTP_CONCURRENCY = 5;
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** With a delay that doubles from one minute, the attempts span about 24 hours. */
const MAX_ATTEMPT_COUNT = 30;

type StoredMail = StoredOutboxMail & { user: User };

/** Returns null if all releases are too old, or no family addition is visible any more. */
async function resolveContent(
  { config, database, clock }: AppContext,
  content: OutboxMail['content'],
  user: User,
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
  const content = await resolveContent(context, mail.content as OutboxMail['content'], user);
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

/** Deletes `sentMails`, and postpones each of `failedMails` that has an attempt left. */
function recordAttempts(
  { database, clock }: AppContext,
  sentMails: StoredMail[],
  failedMails: StoredMail[] = [],
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { OutboxMail } = database.models;
    for (const { id, attemptCount } of failedMails) {
      const delayMs = Math.min(MINUTE_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
      const retry = { attemptCount: attemptCount + 1, nextAttemptAt: clock.getNow() + delayMs };
      if (retry.attemptCount < MAX_ATTEMPT_COUNT) await OutboxMail.update(retry, { where: { id } });
      else await OutboxMail.destroy({ where: { id } });
    }
    await OutboxMail.destroy({ where: { id: sentMails.map((mail) => mail.id) } });
  });
}

/** Returns the number of emails that left the outbox, so a run ends when SMTP is unavailable. */
async function sendMailBatch(context: AppContext): Promise<number> {
  const mails = await context.database.models.OutboxMail.findAll({
    where: { nextAttemptAt: { [Op.lte]: context.clock.getNow() } },
    include: 'user',
    order: ['nextAttemptAt'],
    limit: BATCH_SIZE,
  });
  if (mails.length === 0) return 0;

  const secret = await getUnsubscribeSecret(context.database);
  const sentMails: StoredMail[] = [];
  const failedMails: StoredMail[] = [];
  // Sent emails are recorded while the rest are being sent, so that a crash does not repeat them.
  const recordQueue = new PQueue({ concurrency: 1 });
  const recordSentMail = (): void => {
    if (recordQueue.size > 0) return;
    recordQueue
      .add(() => recordAttempts(context, sentMails))
      .catch((error: unknown) => {
        context.logger.error({ err: error }, 'Recording sent emails failed');
      });
  };
  await new PQueue({ concurrency: SMTP_CONCURRENCY }).addAll(
    mails.map((mail) => async () => {
      try {
        await sendStoredMail(context, mail, secret);
        sentMails.push(mail);
        recordSentMail();
      } catch (error) {
        failedMails.push(mail);
        context.logger.error({ err: error, messageId: mail.messageId }, 'SMTP delivery failed');
      }
    }),
  );
  recordQueue.clear();
  await recordAttempts(context, sentMails, failedMails);
  return sentMails.length;
}

export const sendOutboxMailJob = createBatchJob('send-outbox-mail', 5000, sendMailBatch);
