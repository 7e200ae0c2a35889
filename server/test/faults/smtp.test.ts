import { Socket } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { sendOutboxMailJob } from '../../src/jobs/send-outbox-mail.js';
import { MINUTE_MS } from '../../src/lib/time.js';
import { enqueueMail } from '../../src/mail/outbox.js';
import { createSmtpTransport, SMTP_CONNECTION_COUNT } from '../../src/mail/transport.js';
import { createUser } from '../factories.js';
import { waitUntil } from '../server-process.js';
import { startSmtpServer, startWithSmtp } from '../smtp-server.js';

const SUBJECTS = Array.from({ length: 12 }, (_, index) => `Subject ${index + 10}`);
const LOCALE = { timeZone: 'Europe/London', region: 'GB', language: 'en' };
const MESSAGE = { to: 'maya@example.com', subject: 'Subject', text: 'Text', html: 'Text' };

async function enqueueSubjects(server, subjects) {
  const user = await createUser(server);
  const content = { heading: 'Heading', paragraphs: [], footnote: 'Footnote' };
  await enqueueMail(
    server.context,
    subjects.map((subject) => ({
      userId: user.id,
      list: 'release',
      content: { ...content, subject },
    })),
  );
}

function sendOutboxAt(server, time) {
  server.setNow(`2027-02-01T${time}:00Z`);
  return sendOutboxMailJob.run(server.context, new AbortController().signal);
}

function listSubjects(smtp) {
  return smtp.messages.map(({ subject }) => subject).sort();
}

function requestLink(server) {
  return server.createApiClient().post('/auth/sign-in-links').send({ email: MESSAGE.to });
}

function failWrites(server) {
  return vi
    .spyOn(server.context.database, 'runWriteTransaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));
}

describe('with a full disk', () => {
  it('sends nothing', async () => {
    const { smtp, server } = await startWithSmtp();
    await enqueueSubjects(server, SUBJECTS);
    failWrites(server);

    await expect(sendOutboxAt(server, '12:00')).rejects.toThrow('SQLITE_FULL');

    expect(smtp.connectionCount).toBe(0);
  });

  it('sends each email once if the disk fills during a batch', async () => {
    const { smtp, server } = await startWithSmtp();
    await enqueueSubjects(server, SUBJECTS);
    smtp.beforeAccept = () => failWrites(server);
    await expect(sendOutboxAt(server, '12:00')).rejects.toThrow('SQLITE_FULL');
    await expect(sendOutboxAt(server, '12:05')).rejects.toThrow('SQLITE_FULL');

    smtp.beforeAccept = undefined;
    server.context.database.runWriteTransaction.mockRestore();
    await sendOutboxAt(server, '12:10');

    expect(listSubjects(smtp)).toEqual(SUBJECTS);
  });
});

describe('with a slow acknowledgement', () => {
  it('waits the 10 minutes of RFC 5321', async () => {
    const { server } = await startWithSmtp();
    const setSocketTimeout = vi.spyOn(Socket.prototype, 'setTimeout');
    onTestFinished(() => setSocketTimeout.mockRestore());

    await server.context.mailTransport.sendMail(MESSAGE);

    expect(setSocketTimeout).toHaveBeenCalledWith(10 * MINUTE_MS);
  });

  it('does not repeat an email whose retry time passes meanwhile', async () => {
    const { smtp, server } = await startWithSmtp();
    await enqueueSubjects(server, ['Slow']);
    smtp.beforeAccept = () => server.setNow('2027-02-01T12:09:00Z');

    await sendOutboxAt(server, '12:00');
    await sendOutboxAt(server, '13:00');

    expect(listSubjects(smtp)).toEqual(['Slow']);
  });

  it('answers a sign-in request first, and keeps its link valid', async () => {
    const { smtp, server } = await startWithSmtp({ MAIL_WAIT_MS: '1' });
    smtp.beforeAccept = () => new Promise(() => undefined);

    await requestLink(server).expect(202);

    const { text } = await waitUntil(() => smtp.messages[0]);
    const [, token] = text.match(/token=(\w+)/);
    await server
      .createApiClient()
      .post('/auth/sessions')
      .send({ token, ...LOCALE })
      .expect(200);
  });
});

describe.each([
  ['550 5.1.1 No such user', 1, 'email_rejected'],
  ['450 4.2.0 Greylisted', 2, 'mail_unavailable'],
  ['550 5.7.1 Sender not authorized', 2, 'mail_unavailable'],
  ['550 Relay not permitted', 2, 'mail_unavailable'],
])('with the recipient reply "%s"', (reply, expectedAttemptCount, expectedCode) => {
  it(`makes ${expectedAttemptCount} of 2 attempts`, async () => {
    const { smtp, server } = await startWithSmtp();
    smtp.recipientReply = reply;
    await enqueueSubjects(server, ['Refused']);

    await sendOutboxAt(server, '12:00');
    await sendOutboxAt(server, '13:00');

    expect(smtp.recipients).toHaveLength(expectedAttemptCount);
  });

  it(`answers a sign-in request with ${expectedCode}`, async () => {
    const { smtp, server } = await startWithSmtp();
    smtp.recipientReply = reply;

    expect((await requestLink(server)).body.code).toBe(expectedCode);
  });
});

it('sends a due retry before newer emails', async () => {
  const { smtp, server } = await startWithSmtp();
  smtp.isDown = true;
  await enqueueSubjects(server, ['Retry']);
  await sendOutboxAt(server, '12:00');
  smtp.isDown = false;
  await enqueueSubjects(server, SUBJECTS);
  const sendMail = vi.spyOn(server.context.mailTransport, 'sendMail');

  await sendOutboxAt(server, '12:01');

  expect(sendMail.mock.calls[0][0].subject).toBe('Retry');
});

it('reuses connections, and leaves one for sign-in links', async () => {
  const { smtp, server } = await startWithSmtp();
  await enqueueSubjects(server, SUBJECTS);

  await sendOutboxAt(server, '12:00');

  expect(listSubjects(smtp)).toEqual(SUBJECTS);
  expect(smtp.connectionCount).toBeLessThan(SMTP_CONNECTION_COUNT);
});

describe('with a server that has no TLS', () => {
  function sendWithPassword(smtp, isSmtpTlsRequired, query = '') {
    const smtpUrl = smtp.url.replace('//', '//user:secret@') + query;
    const config = { smtpUrl, isSmtpTlsRequired, mailFrom: 'morrow@example.com' };
    return createSmtpTransport(config).sendMail(MESSAGE);
  }

  it.each(['', '?requireTLS=false', '?ignoreTLS=true'])(
    'withholds the password if TLS is required and the URL ends in "%s"',
    async (query) => {
      const smtp = await startSmtpServer();

      await expect(sendWithPassword(smtp, true, query)).rejects.toThrow('STARTTLS');

      expect(smtp.passwords).toEqual([]);
    },
  );

  it('authenticates if TLS is not required', async () => {
    const smtp = await startSmtpServer();

    await sendWithPassword(smtp, false);

    expect(smtp.passwords).toEqual(['secret']);
  });
});
