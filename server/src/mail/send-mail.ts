import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import { renderMail, type MailContent } from './render-mail.js';

/** Sends during a request, for an email whose link holds a token and so must not be stored. */
export async function sendMailNow(
  context: AppContext,
  to: string,
  content: MailContent,
): Promise<void> {
  const message = { to, ...renderMail(content) };
  try {
    await context.mailTransport.sendMail(message);
  } catch (error) {
    context.logger.error({ err: error }, 'SMTP delivery failed');
    throw new HttpError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}
