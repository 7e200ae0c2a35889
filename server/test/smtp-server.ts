import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { createSmtpTransport } from '../src/mail/transport.js';
import { startTestServer } from './test-server.js';

/**
 * Serves SMTP on loopback until the test ends. A test sets `isDown` to refuse connections, or
 * `beforeAccept` to act after a message has arrived and before the sender learns that it has.
 */
export async function startSmtpServer() {
  const smtp = { url: '', messages: [], isDown: false, beforeAccept: undefined };
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => callback(smtp.isDown ? new Error('isDown is true') : null),
    onData: async (stream, _session, callback) => {
      smtp.messages.push(await simpleParser(stream));
      await smtp.beforeAccept?.();
      callback();
    },
  });
  // A killed client resets its connections.
  smtpServer.on('error', () => undefined);
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  smtp.url = `smtp://127.0.0.1:${server.address().port}`;
  return smtp;
}

/** Starts a test server that sends its mail to a loopback SMTP server. */
export async function startWithSmtp() {
  const smtp = await startSmtpServer();
  const mailTransport = createSmtpTransport({ smtpUrl: smtp.url, mailFrom: 'morrow@example.com' });
  return { smtp, server: await startTestServer({ mailTransport }) };
}
