import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createUser } from '../../test/factories.js';
import { startTestServer } from '../../test/test-server.js';
import {
  createWebClient,
  createWebUser,
  getMailedPath,
  getMailedToken,
  pressButton,
  signInOnWeb,
  startWebsite,
} from '../../test/web-client.js';

const email = 'maya@example.com';

async function startVisit(options) {
  const server = await startWebsite(options);
  return { server, web: createWebClient(server) };
}

function findUser(server) {
  return server.context.database.models.User.findOne({ where: { email } });
}

describe('sign-in link', () => {
  it('offers the app and the web', async () => {
    const { server, web } = await startVisit();
    await web.submitForm('/sign-in', { email });
    const token = getMailedToken(server);

    const page = await web.get(`/sign-in?token=${token}`);

    expect(page.text).toContain(`href="morrow://sign-in?token=${token}"`);
    expect(page.text).toContain('Continue on the web');
    expect(page.headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('survives the HEAD and GET requests of a mail scanner', async () => {
    const { server, web } = await startVisit();
    await createUser(server, { email });
    await web.submitForm('/sign-in', { email: ' Maya@Example.COM ' });
    const path = `/sign-in?token=${getMailedToken(server)}`;
    await createWebClient(server).head(path).expect(200);
    await createWebClient(server).get(path).expect(200);

    await pressButton(web, await web.get(path), 'Continue on the web');

    expect((await web.get('/settings')).text).toContain(email);
  });

  it('opens returnTo in a browser that did not request the link', async () => {
    const { server, web } = await startVisit();
    await createUser(server, { email });
    await web.submitForm('/sign-in', { email, returnTo: '/invite?token=abc' });
    const otherWeb = createWebClient(server);
    const page = await otherWeb.get(getMailedPath(server));

    const response = await pressButton(otherWeb, page, 'Continue on the web');

    expect(response.get('Location')).toBe('/invite?token=abc');
  });

  it('passes returnTo on to the app', async () => {
    const { server, web } = await startVisit();
    await web.submitForm('/sign-in', { email, returnTo: '/invite?token=abc' });

    const page = await web.get(getMailedPath(server));

    expect(page.text).toMatch(/href="morrow:[^"]+&amp;returnTo=%2Finvite%3Ftoken%3Dabc"/);
  });

  it('passes returnTo on to a new link once it has expired', async () => {
    const { server, web } = await startVisit();
    await web.submitForm('/sign-in', { email, returnTo: '/my-list' });
    server.setNow('2027-02-01T12:15:00Z');

    const page = await web.get(getMailedPath(server));

    expect(page.text).toContain('href="/sign-in?returnTo=%2Fmy-list"');
  });

  it('is no longer valid after one use', async () => {
    const { server, web } = await startVisit();
    await signInOnWeb(server, web, { email });

    const page = await createWebClient(server).get(`/sign-in?token=${getMailedToken(server)}`);

    expect(page.text).toContain('Link no longer valid');
  });
});

describe('sign-in form', () => {
  it('keeps an invalid address and says what is wrong', async () => {
    const { web } = await startVisit();

    const page = await web.submitForm('/sign-in', { email: 'maya@example' });

    expect(page.text).toContain('value="maya@example"');
    expect(page.text).toContain('Enter an email address like');
  });

  it('keeps the address when the mail server is down', async () => {
    const { web } = await startVisit({
      mailTransport: { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) },
    });

    const page = await web.submitForm('/sign-in', { email });

    expect(page.text).toContain(`value="${email}"`);
    expect(page.text).toContain('Try again');
  });

  it('shares the per-address rate limit of the API', async () => {
    const { server, web } = await startVisit({ settings: { SIGN_IN_LINKS_PER_HOUR: '1' } });
    await server.createApiClient().post('/auth/sign-in-links').send({ email });

    const page = await web.submitForm('/sign-in', { email: 'sam@example.com' });

    expect(page.text).toContain('Too many attempts');
    expect(server.sentMail).toHaveLength(1);
  });

  it('returns to the page that required sign-in', async () => {
    const { server, web } = await startVisit();
    await createUser(server, { email });
    const form = await web.get('/my-list?category=book').redirects(1);
    const returnTo = form.text.match(/name="returnTo" value="([^"]+)"/)[1];

    const response = await signInOnWeb(server, web, { email, returnTo });

    expect(response.get('Location')).toBe('/my-list?category=book');
  });
});

describe('account', () => {
  it('takes its defaults from Accept-Language', async () => {
    const { server, web } = await startVisit();

    await signInOnWeb(server, web, { email }, { 'Accept-Language': 'de,en;q=0.8' });

    expect(await findUser(server)).toMatchObject({
      language: 'de',
      region: 'DE',
      timeZone: 'Europe/Berlin',
    });
  });

  it('keeps its locale at a later web sign-in', async () => {
    const { server, web } = await startVisit();
    await createUser(server, { email });

    await signInOnWeb(server, web, { email }, { 'Accept-Language': 'de-DE' });

    expect(await findUser(server)).toMatchObject({
      language: 'en',
      region: 'GB',
      timeZone: 'Europe/London',
    });
  });

  it('needs the welcome step before any other page', async () => {
    const { server, web } = await startVisit();
    const profile = { displayName: 'Maya', timeZone: 'Pacific/Auckland', region: 'NZ' };
    await signInOnWeb(server, web, { email });
    await web.get('/settings').expect('Location', '/welcome?returnTo=%2Fsettings');

    const response = await web.submitForm('/welcome', { ...profile, returnTo: '/settings' });

    expect(response.get('Location')).toBe('/settings');
    expect(await findUser(server)).toMatchObject(profile);
  });
});

describe('session', () => {
  it('is a host-only, HttpOnly, Secure and SameSite cookie on https', async () => {
    const server = await startTestServer();
    await server.createApiClient().post('/auth/sign-in-links').send({ email });
    const client = supertest(server.origin);
    const page = await client.get(`/sign-in?token=${getMailedToken(server)}`);

    const response = await pressButton(client, page, 'Continue').set(
      'Cookie',
      page.get('Set-Cookie'),
    );

    expect(response.get('Set-Cookie')).toContainEqual(
      expect.stringMatching(
        /^__Host-morrow-session=\w+;.* Path=\/;.* HttpOnly; Secure; SameSite=Lax$/,
      ),
    );
  });

  it('ends at sign-out and leaves the app signed in', async () => {
    const server = await startWebsite();
    const { web, api } = await createWebUser(server);

    await web.submitForm('/sign-out');

    await web.get('/').expect('Location', '/sign-in');
    await api.get('/me').expect(200);
    expect(await server.context.database.models.Session.count()).toBe(1);
  });
});
