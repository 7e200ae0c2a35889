import { createTransport } from 'nodemailer';

import type { Config } from '../config.js';

const SMTP_TIMEOUT_MS = 8000;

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
}

export function createSmtpTransport(config: Pick<Config, 'smtpUrl' | 'mailFrom'>): MailTransport {
  return createTransport(
    {
      url: config.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: 'Morrow', address: config.mailFrom } },
  );
}
