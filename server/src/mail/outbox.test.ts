import { describe, expect, it, vi } from 'vitest';

import { createUser } from '../../test/factories.js';
import { startTestServer } from '../../test/test-server.js';
import { sendOutboxMailJob } from '../jobs/send-outbox-mail.js';
import { formatInstant, HOUR_MS } from '../lib/time.js';
import { enqueueMail } from './outbox.js';
import { endMailSubscription } from './unsubscribe.js';

const NOW = '2027-02-01T12:00:00Z';
const CONTENT = { subject: 'Subject', heading: 'Heading', paragraphs: [], footnote: 'Footnote' };

async function createRecipient(list = 'release', attributes = {}) {
  const user = await createUser(await startTestServer({ now: NOW }), attributes);
  await enqueueMail(user.server.context, [{ userId: user.id, list, content: CONTENT }]);
  return user;
}

async function receiveUnsubscribeToken({ server }) {
  await server.runJobsAt(NOW);
  return server.sentMail[0].text.match(/unsubscribe\?token=(\S+)/)[1];
}

describe('outbox', () => {
  it('sends an email once, with one-click unsubscribe headers', async () => {
    const user = await createRecipient();

    const token = await receiveUnsubscribeToken(user);
    await user.server.runJobsAt('2027-02-01T14:00:00Z');

    expect(user.server.sentMail.map((mail) => mail.headers)).toEqual([
      {
        'List-Unsubscribe': `<https://morrow.example/unsubscribe?token=${token}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    ]);
  });

  it('retries a failed email after a delay, with the same Message-ID', async () => {
    const { server } = await createRecipient();
    const sendMail = vi.spyOn(server.context.mailTransport, 'sendMail');
    sendMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));

    await server.runJobsAt(NOW);
    expect(server.sentMail).toEqual([]);

    await server.runJobsAt('2027-02-01T12:01:00Z');
    expect(server.sentMail).toMatchObject([{ messageId: sendMail.mock.calls[0][0].messageId }]);
  });

  it('discards an email after 30 failed attempts', async () => {
    const { server } = await createRecipient();
    const sendMail = vi.spyOn(server.context.mailTransport, 'sendMail');
    sendMail.mockRejectedValue(new Error('ECONNREFUSED'));

    for (let hourCount = 0; hourCount <= 30; hourCount += 1) {
      server.setNow(formatInstant(Date.parse(NOW) + hourCount * HOUR_MS));
      await sendOutboxMailJob.run(server.context, new AbortController().signal);
    }

    expect(sendMail).toHaveBeenCalledTimes(30);
  });

  it('drops an email whose recipient has unsubscribed meanwhile', async () => {
    const user = await createRecipient();
    await user.api.patch('/me').send({ isReleaseEmailEnabled: false }).expect(200);

    await user.server.runJobsAt(NOW);

    expect(user.server.sentMail).toEqual([]);
  });
});

describe('unsubscribing', () => {
  it.each([
    [
      'release',
      { alertKinds: ['release'] },
      { isReleaseEmailEnabled: false, alertKinds: ['release'] },
    ],
    ['digest', { digest: 'weekly' }, { digest: 'off' }],
    ['family', { familyChannel: 'both' }, { familyChannel: 'push' }],
    ['family', { familyChannel: 'email' }, { familyChannel: 'none' }],
  ])('from %s emails changes %o to %o', async (list, attributes, expectedPreferences) => {
    const user = await createRecipient(list, attributes);

    await endMailSubscription(user.server.context.database, await receiveUnsubscribeToken(user));

    expect((await user.api.get('/me')).body).toMatchObject(expectedPreferences);
  });

  it('refuses a token whose list was altered', async () => {
    const user = await createRecipient();
    const token = (await receiveUnsubscribeToken(user)).replace('release', 'digest');

    expect(await endMailSubscription(user.server.context.database, token)).toBeNull();
  });
});
