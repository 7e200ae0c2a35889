import { Mutex } from 'async-mutex';
import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
import { Op } from 'sequelize';

import type { AppContext } from '../context.js';
import type { User } from '../database/models/accounts.js';
import type { StoredOutboxMail } from '../database/models/alerts.js';
import { getLocalDateTime, HOUR_MS, MINUTE_MS } from '../lib/time.js';
import { MAILING_LISTS } from '../mail/mailing-lists.js';
import { renderMail, type MailContent } from '../mail/render-mail.js';
import { isRecipientRejection, SMTP_CONNECTION_COUNT } from '../mail/transport.js';
import { createUnsubscribeToken, getUnsubscribeSecret } from '../mail/unsubscribe.js';
import { getAccountEmail } from '../modules/accounts/users/policy.js';
import {
  reclaimMailedAlerts,
  unclaimMailedAlerts,
} from '../modules/alerts/delivery/mail-claim-service.js';
import { createReleaseMailContent } from '../modules/alerts/delivery/release-mail.js';
import { createFamilyMailContent } from '../modules/alerts/family-alerts/messages.js';
import { listFamilyBatches } from '../modules/alerts/family-alerts/queries.js';
import { createBatchJob } from './job-runner.js';

const BATCH_SIZE = 50;
/** Leaves one connection for sign-in links and invites. */
const SMTP_CONCURRENCY = SMTP_CONNECTION_COUNT - 1;
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** With a delay that doubles from one minute, the attempts span about 24 hours. */
const MAX_ATTEMPT_COUNT = 30;

/** Finished emails whose rows are not deleted yet, so that a failed deletion does not repeat one. */
const finishedMessageIds = new Set<string>();
const deletionMutex = new Mutex();

type StoredMail = StoredOutboxMail & { user: User };

/** Returns null if every alert is too old or on a device, or no family addition is visible any more. */
async function resolveContent(context: AppContext, mail: StoredMail): Promise<MailContent | null> {
  const { config, database, clock } = context;
  const { content } = mail;
  if ('releases' in content) {
    const isRetry = mail.attemptCount > 0;
    const alerts = isRetry ? await reclaimMailedAlerts(context, mail.userId, content) : content;
    const now = clock.getNow();
    const today = getLocalDateTime(now, mail.user.timeZone).date;
    return createReleaseMailContent(alerts, { now, today }, config.publicUrl);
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
    to: getAccountEmail(user),
    messageId,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    ...renderMail({ ...content, unsubscribeUrl }),
  });
}

/** Postpones `mails` before they are sent, so that nothing is sent while writes fail. */
function recordAttempts({ database, clock }: AppContext, mails: StoredMail[]): Promise<void> {
  return database.runWriteTransaction(async () => {
    for (const attemptCount of new Set(mails.map((mail) => mail.attemptCount))) {
      const delayMs = Math.min(MINUTE_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
      const ids = mails.filter((mail) => mail.attemptCount === attemptCount).map(({ id }) => id);
      await database.models.OutboxMail.update(
        { attemptCount: attemptCount + 1, nextAttemptAt: clock.getNow() + delayMs },
        { where: { id: ids } },
      );
    }
  });
}

/** Returns whether `mail` is finished: sent, undeliverable or without a further attempt. */
async function attemptDelivery(
  context: AppContext,
  mail: StoredMail,
  secret: string,
): Promise<boolean> {
  const { messageId, attemptCount, content } = mail;
  try {
    await sendStoredMail(context, mail, secret);
    return true;
  } catch (error) {
    if ('releases' in content) await unclaimMailedAlerts(context.database, mail.userId, content);
    if (isRecipientRejection(error)) {
      context.logger.warn({ err: error, messageId }, 'SMTP recipient rejected');
      return true;
    }
    context.logger.error({ err: error, messageId }, 'SMTP delivery failed');
    return attemptCount + 1 >= MAX_ATTEMPT_COUNT;
  }
}

/** Empties `finishedMails`. Those added during one deletion share the next, as a commit is slow. */
function deleteFinishedMails({ database }: AppContext, finishedMails: StoredMail[]): Promise<void> {
  return deletionMutex.runExclusive(async () => {
    const mails = finishedMails.splice(0);
    if (mails.length === 0) return;

    const where = { id: mails.map(({ id }) => id) };
    await database.runWriteTransaction(() => database.models.OutboxMail.destroy({ where }));
    for (const { messageId } of mails) finishedMessageIds.delete(messageId);
  });
}

/** Like `attemptDelivery`, but never repeats a finished email whose row is still stored. */
async function deliverOnce(
  context: AppContext,
  mail: StoredMail,
  secret: string,
): Promise<boolean> {
  const { messageId } = mail;
  const isFinished =
    finishedMessageIds.has(messageId) || (await attemptDelivery(context, mail, secret));
  if (isFinished) finishedMessageIds.add(messageId);
  // Nodemailer frees the connection in the next turn, so an earlier send would open another.
  await setImmediate();
  return isFinished;
}

/** Returns the number of emails that left the outbox, so a run ends when SMTP is unavailable. */
async function sendMailBatch(context: AppContext, signal: AbortSignal): Promise<number> {
  const mails = await context.database.models.OutboxMail.findAll({
    where: { nextAttemptAt: { [Op.lte]: context.clock.getNow() } },
    include: 'user',
    order: ['id'],
    limit: BATCH_SIZE,
  });
  if (mails.length === 0) return 0;

  const secret = await getUnsubscribeSecret(context.database);
  await recordAttempts(context, mails);
  const finishedMails: StoredMail[] = [];
  const queue = new PQueue({ concurrency: SMTP_CONCURRENCY });
  try {
    const results = await Promise.all(
      mails.map(async (mail) => {
        const isFinished = await queue.add(
          async () => !signal.aborted && deliverOnce(context, mail, secret),
        );
        if (!isFinished) return false;

        finishedMails.push(mail);
        await deleteFinishedMails(context, finishedMails);
        return true;
      }),
    );
    return results.filter(Boolean).length;
  } finally {
    // After a failed write, the next run must not select an email that is still being sent.
    queue.clear();
    await queue.onIdle();
  }
}

export const sendOutboxMailJob = createBatchJob('send-outbox-mail', 5000, sendMailBatch);
