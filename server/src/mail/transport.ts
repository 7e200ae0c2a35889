import { createTransport, type NodemailerError } from 'nodemailer';

import type { Config } from '../config.js';
import { MINUTE_MS } from '../lib/time.js';

export const SMTP_CONNECTION_COUNT = 5;
const CONNECTION_TIMEOUT_MS = 7000;
/** From RFC 5321. A sender that stops waiting sooner repeats messages that were delivered. */
const REPLY_TIMEOUT_MS = 10 * MINUTE_MS;

const INVALID_MAILBOX_CODES = [501, 550, 551, 553];
/** A server also answers 550 when it refuses the sender, which the operator can correct. */
const SENDER_REFUSAL_PATTERN = /\b5\.7\.\d|\brelay(ing)? /i;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId?: string;
  headers?: Record<string, string>;
}

export interface MailTransport {
  /** Resolves once the SMTP server has accepted `message`. */
  sendMail(message: MailMessage): Promise<unknown>;
  /** Resolves once the SMTP server has accepted a connection and its login. */
  verify(): Promise<unknown>;
}

/** Returns whether a rejection of `sendMail` means that the address cannot receive mail. */
export function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0, response = '' } = error as NodemailerError;
  return (
    command === 'RCPT TO' &&
    INVALID_MAILBOX_CODES.includes(responseCode) &&
    !SENDER_REFUSAL_PATTERN.test(response)
  );
}

export function createSmtpTransport(
  config: Pick<Config, 'smtpUrl' | 'isSmtpTlsRequired' | 'mailFrom'>,
): MailTransport {
  return createTransport(
    {
      url: config.smtpUrl,
      pool: true,
      maxConnections: SMTP_CONNECTION_COUNT,
      requireTLS: config.isSmtpTlsRequired,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: REPLY_TIMEOUT_MS,
    },
    { from: { name: 'Morrow', address: config.mailFrom } },
  );
}
