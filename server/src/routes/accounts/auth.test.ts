import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';

const LOCALE = { timeZone: 'Europe/London', region: 'GB', language: 'en' };

function requestLink(server, email = 'maya@example.com') {
  return server.createApiClient().post('/auth/sign-in-links').send({ email });
}

async function requestToken(server, email?) {
  await requestLink(server, email).expect(202);
  return server.sentMail.at(-1).text.match(/https:\/\/morrow\.example\/sign-in\?token=(\w+)/)[1];
}

function redeemToken(server, token, locale = {}) {
  return server
    .createApiClient()
    .post('/auth/sessions')
    .send({ token, ...LOCALE, ...locale });
}

describe('sign-in', () => {
  it('exchanges the emailed token for a working session', async () => {
    const server = await startTestServer();

    const { body } = await redeemToken(server, await requestToken(server));

    const response = await server.createApiClient(body.sessionToken).get('/me');
    expect(response.body).toMatchObject({
      email: 'maya@example.com',
      displayName: null,
      theme: 'dark',
      alertHour: 8,
    });
  });

  it('treats addresses that differ in case and padding as one account', async () => {
    const server = await startTestServer();

    const first = await redeemToken(server, await requestToken(server, ' Maya@Example.COM '));
    const second = await redeemToken(server, await requestToken(server, 'maya@example.com'));

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('accepts only one of two concurrent uses of a token', async () => {
    const server = await startTestServer();
    const token = await requestToken(server);

    const responses = await Promise.all([redeemToken(server, token), redeemToken(server, token)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
  });

  it('rejects a token after 15 minutes', async () => {
    const server = await startTestServer({ now: '2027-02-01T12:00:00Z' });
    const token = await requestToken(server);
    server.setNow('2027-02-01T12:15:00Z');

    const response = await redeemToken(server, token);

    expect(response.body.code).toBe('sign_in_link_invalid');
  });

  it('stores only the hash of a token', async () => {
    const server = await startTestServer();
    const token = await requestToken(server);

    const rows = await server.context.database.selectRows('SELECT * FROM sign_in_tokens');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('rejects the sixth unused link for one address', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 5; index += 1) await requestToken(server);

    const response = await requestLink(server);

    expect(response.body.code).toBe('rate_limited');
  });

  it('limits the links that one IP address requests', async () => {
    const server = await startTestServer({ settings: { SIGN_IN_LINKS_PER_HOUR: '1' } });
    await requestToken(server, 'first@example.com');

    const response = await requestLink(server, 'second@example.com');

    expect(response.body.code).toBe('rate_limited');
  });

  it('does not count links that SMTP refused', async () => {
    const mailTransport = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };
    const server = await startTestServer({ mailTransport });
    for (let index = 0; index < 5; index += 1) await requestLink(server);

    const response = await requestLink(server);

    expect(response.body.code).toBe('mail_unavailable');
  });

  it.each([
    'maya',
    'maya@example',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('rejects the address %j', async (email) => {
    const response = await requestLink(await startTestServer(), email);

    expect(response.body.code).toBe('invalid_request');
  });

  it('takes the time zone from the device and keeps the region of an existing account', async () => {
    const server = await startTestServer();
    await createUser(server, { email: 'maya@example.com', region: 'DE' });

    const response = await redeemToken(server, await requestToken(server), {
      timeZone: 'asia/tokyo',
    });

    expect(response.body.user).toMatchObject({ timeZone: 'Asia/Tokyo', region: 'DE' });
  });
});

describe('sessions', () => {
  it('stores only the hash of a session token', async () => {
    const user = await createUser(await startTestServer());

    const rows = await user.server.context.database.selectRows('SELECT * FROM sessions');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(user.sessionToken);
  });

  it('rejects a session after sign-out', async () => {
    const user = await createUser(await startTestServer());
    await user.api.delete('/auth/sessions/current');

    const response = await user.api.get('/me');

    expect(response.body.code).toBe('unauthenticated');
  });

  it('expires a session that is unused for three years', async () => {
    const server = await startTestServer({ now: '2027-02-01T12:00:00Z' });
    const user = await createUser(server);
    server.setNow('2030-02-02T12:00:00Z');

    const response = await user.api.get('/me');

    expect(response.status).toBe(401);
  });

  it('extends a session that is in use', async () => {
    const server = await startTestServer({ now: '2027-02-01T12:00:00Z' });
    const user = await createUser(server);
    server.setNow('2029-02-01T12:00:00Z');
    await user.api.get('/me');
    server.setNow('2030-02-02T12:00:00Z');

    const response = await user.api.get('/me');

    expect(response.status).toBe(200);
  });
});
