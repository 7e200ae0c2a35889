import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

import { getListeningPort } from '../src/lib/listening-port.js';

const MAX_MESSAGE_COUNT = 1000;

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
}

/** Starts an SMTP server on a free loopback port and keeps what it receives in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        messages.unshift({ to, subject, text, html: html || '' });
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { smtpUrl: `smtp://127.0.0.1:${getListeningPort(server)}`, messages };
}
