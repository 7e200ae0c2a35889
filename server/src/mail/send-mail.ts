import { setTimeout } from 'node:timers/promises';

import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import { isEmailAllowed } from '../lib/allowed-emails.js';
import { renderMail, type MailContent } from './render-mail.js';
import { sendTimedMail, waitForSendDuration } from './send-timing.js';
import { isRecipientRejection } from './transport.js';

/** After `config.mailWaitMs` it resolves while the delivery continues, so its link stays valid. */
async function runDelivery(
  { config, logger }: AppContext,
  to: string,
  deliverMail: () => Promise<void>,
): Promise<void> {
  if (!isEmailAllowed(config.allowedEmails, to)) {
    throw new HttpError('email_not_allowed', 'email is not in ALLOWED_EMAILS');
  }

  const delivery = deliverMail().catch((error: unknown) => {
    if (isRecipientRejection(error)) {
      logger.warn({ err: error }, 'SMTP recipient rejected');
      throw new HttpError('email_rejected', 'The SMTP server has no mailbox for email');
    }
    logger.error({ err: error }, 'SMTP delivery failed');
    throw new HttpError('mail_unavailable', 'The SMTP server did not accept the message');
  });
  await Promise.race([delivery, setTimeout(config.mailWaitMs, undefined, { ref: false })]);
}

/** Sends during a request, for an email whose link holds a token and so must not be stored. */
export function sendMailNow(context: AppContext, to: string, content: MailContent): Promise<void> {
  const message = { to, ...renderMail(content) };
  return runDelivery(context, to, () => sendTimedMail(context.mailTransport, message));
}

/**
 * Like `sendMailNow`, but sends nothing if `isBlocked`. Both cases connect to the SMTP server, so
 * that they take equally long and fail alike during an outage.
 */
export function sendMailUnlessBlocked(
  context: AppContext,
  { to, isBlocked }: { to: string; isBlocked: boolean },
  content: MailContent,
): Promise<void> {
  const { mailTransport } = context;
  const message = { to, ...renderMail(content) };
  return runDelivery(context, to, async () => {
    await mailTransport.verify();
    await (isBlocked ? waitForSendDuration(mailTransport) : sendTimedMail(mailTransport, message));
  });
}
