import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { createSmtpTransport } from '../src/mail/transport.js';
import { startTestServer } from './test-server.js';

function createReplyError(reply: string) {
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

/**
 * Serves SMTP on loopback, without TLS, until the test ends. A test sets `isDown` to refuse all
 * mail, `recipientReply` to refuse recipients, or `beforeAccept` to act after a message has arrived
 * and before the sender learns that it has.
 */
export async function startSmtpServer() {
  const smtp = {
    url: '',
    messages: [],
    recipients: [],
    passwords: [],
    connectionCount: 0,
    isDown: false,
    recipientReply: undefined,
    beforeAccept: undefined,
  };
  const getOutageError = () => (smtp.isDown ? createReplyError('421 isDown is true') : null);
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => {
      smtp.connectionCount += 1;
      callback(getOutageError());
    },
    onAuth: ({ username, password }, _session, callback) => {
      smtp.passwords.push(password);
      callback(null, { user: username });
    },
    onMailFrom: (_sender, _session, callback) => callback(getOutageError()),
    onRcptTo: ({ address }, _session, callback) => {
      smtp.recipients.push(address);
      callback(smtp.recipientReply && createReplyError(smtp.recipientReply));
    },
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
export async function startWithSmtp(settings = {}) {
  const smtp = await startSmtpServer();
  const mailTransport = createSmtpTransport({ smtpUrl: smtp.url, mailFrom: 'morrow@example.com' });
  return { smtp, server: await startTestServer({ mailTransport, settings }) };
}
