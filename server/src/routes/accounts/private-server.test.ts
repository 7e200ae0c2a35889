import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';
import { createWebClient, getMailedToken, startWebsite } from '../../../test/web-client.js';
import { createToken } from '../../lib/tokens.js';
import { getSubscription } from '../../modules/accounts/billing/queries.js';

const LOCALE = { timeZone: 'Europe/London', region: 'GB', language: 'en' };

function requestLink(server, email) {
  return server.createApiClient().post('/auth/sign-in-links').send({ email });
}

describe('ALLOWED_EMAILS', () => {
  const settings = { ALLOWED_EMAILS: 'Maya@Example.com, family.example @work.example,' };

  it.each(['MAYA@example.com', 'sam@family.example', 'sam@work.example'])(
    'sends a link to %s',
    async (email) => {
      await requestLink(await startTestServer({ settings }), email).expect(202);
    },
  );

  it.each(['amaya@example.com', 'sam@notfamily.example', 'sam@family.example.test'])(
    'sends nothing to %s',
    async (email) => {
      const server = await startTestServer({ settings });

      const response = await requestLink(server, email);

      expect(response).toMatchObject({ status: 403, body: { code: 'email_not_allowed' } });
      expect(server.sentMail).toEqual([]);
    },
  );

  it('explains the refusal on the website', async () => {
    const web = createWebClient(await startWebsite({ settings }));

    const page = await web.submitForm('/sign-in', { email: 'sam@example.com' });

    expect(page.text).toContain('This Morrow server is private');
  });

  it('refuses an invite to an address that could not sign in', async () => {
    const maya = await createUser(await startTestServer({ settings }), {
      email: 'maya@example.com',
    });
    const invite = { token: createToken(), categories: [], isFinishedIncluded: false };

    const response = await maya.api.post('/invites').send({ ...invite, email: 'sam@example.com' });

    expect(response.body.code).toBe('email_not_allowed');
  });

  it('refuses the session of an address that is no longer listed', async () => {
    const sam = await createUser(await startTestServer({ settings }), { email: 'sam@example.com' });

    await sam.api.get('/me').expect(401);
  });
});

it.each([
  ['', 'free', false],
  ['Paid', 'paid', true],
])('with DEFAULT_PLAN=%s creates an account on plan %s', async (DEFAULT_PLAN, plan, isGranted) => {
  const server = await startTestServer({ settings: { DEFAULT_PLAN } });
  await requestLink(server, 'maya@example.com');

  const { body } = await server
    .createApiClient()
    .post('/auth/sessions')
    .send({ token: getMailedToken(server), ...LOCALE });

  expect(body.user.plan).toBe(plan);
  expect(await getSubscription(server.context.database, body.user.id)).toMatchObject({ isGranted });
});
