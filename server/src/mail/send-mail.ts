import { setTimeout } from 'node:timers/promises';

import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import { isEmailAllowed } from '../lib/allowed-emails.js';
import { renderMail, type MailContent } from './render-mail.js';
import { sendTimedMail } from './send-timing.js';
import { isRecipientRejection } from './transport.js';

/**
 * Sends during a request, for an email whose link holds a token and so must not be stored. After
 * `config.mailWaitMs` it resolves while the delivery continues, so the caller keeps the link valid.
 */
export async function sendMailNow(
  { config, logger, mailTransport }: AppContext,
  to: string,
  content: MailContent,
): Promise<void> {
  if (!isEmailAllowed(config.allowedEmails, to)) {
    throw new HttpError('email_not_allowed', 'email is not in ALLOWED_EMAILS');
  }

  const message = { to, ...renderMail(content) };
  const delivery = sendTimedMail(mailTransport, message).catch((error: unknown) => {
    if (isRecipientRejection(error)) {
      logger.warn({ err: error }, 'SMTP recipient rejected');
      throw new HttpError('email_rejected', 'The SMTP server has no mailbox for email');
    }
    logger.error({ err: error }, 'SMTP delivery failed');
    throw new HttpError('mail_unavailable', 'The SMTP server did not accept the message');
  });
  await Promise.race([delivery, setTimeout(config.mailWaitMs, undefined, { ref: false })]);
}
