import { setTimeout } from 'node:timers/promises';

import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import { isEmailAllowed } from '../config.js';
import { renderMail, type MailContent } from './render-mail.js';
import { isRecipientRejection } from './transport.js';

/** After `config.mailWaitMs` it resolves while `runCommand` continues, so a mailed link stays valid. */
async function runSmtpCommand(
  { config, logger }: AppContext,
  to: string,
  runCommand: () => Promise<unknown>,
): Promise<void> {
  if (!isEmailAllowed(config.allowedEmails, to)) {
    throw new HttpError('email_not_allowed', 'email is not in ALLOWED_EMAILS');
  }

  const command = runCommand().catch((error: unknown) => {
    if (isRecipientRejection(error)) {
      logger.warn({ err: error }, 'SMTP recipient rejected');
      throw new HttpError('email_rejected', 'The SMTP server has no mailbox for email');
    }
    logger.error({ err: error }, 'SMTP delivery failed');
    throw new HttpError('mail_unavailable', 'The SMTP server did not accept the message');
  });
  await Promise.race([command, setTimeout(config.mailWaitMs, undefined, { ref: false })]);
}

/** Sends during a request, for an email whose link holds a token and so must not be stored. */
export function sendMailNow(context: AppContext, to: string, content: MailContent): Promise<void> {
  const message = { to, ...renderMail(content) };
  return runSmtpCommand(context, to, () => context.mailTransport.sendMail(message));
}

/**
 * Sends nothing if `isBlocked`. It waits only for the SMTP login and logs a later refusal, so that
 * neither its result nor its duration depends on `isBlocked`.
 */
export function sendMailUnlessBlocked(
  context: AppContext,
  { to, isBlocked }: { to: string; isBlocked: boolean },
  content: MailContent,
): Promise<void> {
  const { logger, mailTransport } = context;
  const message = { to, ...renderMail(content) };
  return runSmtpCommand(context, to, async () => {
    await mailTransport.verify();
    if (isBlocked) return;
    mailTransport.sendMail(message).catch((error: unknown) => {
      logger.error({ err: error }, 'SMTP delivery failed');
    });
  });
}
