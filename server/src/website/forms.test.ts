import { describe, expect, it, vi } from 'vitest';

import { createUser } from '../../test/factories.js';
import { createFriendship, createInvite, getBody } from '../../test/social.js';
import {
  createWebClient,
  createWebUser,
  getMailedPath,
  pressButton,
  startWebsite,
} from '../../test/web-client.js';

function getSessionCookie(response) {
  return response
    .get('Set-Cookie')
    ?.join()
    .match(/morrow-session=\w+/)?.[0];
}

describe('a form that is posted twice', () => {
  async function openSignInLink() {
    const server = await startWebsite();
    const { email } = await createUser(server);
    const web = createWebClient(server);
    await web.submitForm('/sign-in', { email });
    const page = await web.get(getMailedPath(server));
    return {
      server,
      web,
      submitLink: (client) => pressButton(client, page, 'Continue on the web'),
    };
  }

  it('signs in with either response', async () => {
    const { server, web, submitLink } = await openSignInLink();

    const [first, second] = await Promise.all([submitLink(web), submitLink(web)]);

    expect(getSessionCookie(first)).toBeDefined();
    expect(getSessionCookie(second)).toBe(getSessionCookie(first));
    expect((await createWebClient(server).get(getMailedPath(server))).text).toContain(
      'Link no longer valid',
    );
  });

  it('stays signed in when the first response has set the cookie', async () => {
    const { web, submitLink } = await openSignInLink();
    await submitLink(web);

    await submitLink(web).expect(303).expect('Location', '/');

    await web.get('/').expect(200);
  });

  it('gives no session to a browser without the CSRF cookie', async () => {
    const { server, web, submitLink } = await openSignInLink();
    await submitLink(web);

    expect(getSessionCookie(await submitLink(createWebClient(server)))).toBeUndefined();
  });

  it('leads from an accepted invite to the sharing step', async () => {
    const server = await startWebsite();
    const [maya, { web }] = [await createUser(server), await createWebUser(server)];
    const page = await web.get(`/invite?token=${(await createInvite(maya)).token}`);
    await pressButton(web, page, 'Accept invite');

    await pressButton(web, page, 'Accept invite').expect('Location', `/friends/${maya.id}/sharing`);
  });

  it('does not give its redirect to another user', async () => {
    const server = await startWebsite();
    const { token } = await createInvite(await createUser(server));
    const [jonas, priya] = [await createWebUser(server), await createWebUser(server)];
    const page = await jonas.web.get(`/invite?token=${token}`);
    await pressButton(jonas.web, page, 'Accept invite').expect(303);

    await pressButton(priya.web, page, 'Accept invite').expect(403);
  });

  it('signs out without an error', async () => {
    const { web } = await createWebUser(await startWebsite());
    const page = await web.get('/settings');
    await pressButton(web, page, 'Sign out');

    await pressButton(web, page, 'Sign out').expect(303).expect('Location', '/sign-in');
  });

  it('runs again if its first answer was an error page', async () => {
    const server = await startWebsite();
    const web = createWebClient(server);
    const page = await web.get('/sign-in');
    const submitForm = () =>
      pressButton(web, page, 'name="email"').send({ email: 'maya@example.com' });
    vi.spyOn(server.context.mailTransport, 'sendMail').mockRejectedValueOnce(new Error('421'));
    await submitForm().expect(503);

    await submitForm().expect(200, /Check your email/);
  });
});

describe('a stale form', () => {
  it('keeps the profile and the hours that changed since it was loaded', async () => {
    const maya = await createWebUser(await startWebsite(), { plan: 'paid' });
    const page = await maya.web.get('/settings');
    await maya.api
      .patch('/me')
      .send({ region: 'DE', alertHour: 6, alertHourChanges: { delay: 20 } });

    await pressButton(maya.web, page, 'Save profile').send({
      displayName: 'May',
      timeZone: 'Europe/London',
      region: 'GB',
    });
    await pressButton(maya.web, page, 'Save alert times').send({
      alertHour: '8',
      delay: '',
      trailer: '9',
    });

    expect(await getBody(maya, '/me')).toMatchObject({
      displayName: 'May',
      region: 'DE',
      alertHour: 6,
      alertHoursByKind: { delay: 20, trailer: 9 },
    });
  });

  it('does not share a category that was hidden since it was loaded', async () => {
    const server = await startWebsite();
    const [maya, jonas] = [await createWebUser(server), await createUser(server)];
    await createFriendship(maya, jonas, { categories: ['book'] });
    const path = `/friends/${jonas.id}`;
    const page = await maya.web.get(`${path}/sharing`);
    await maya.api.patch(path).send({ categoryChanges: { book: false } });

    await pressButton(maya.web, page, 'Done').send({ categories: ['book', 'tv'] });

    expect((await getBody(maya, path)).outgoingSettings.categories).toEqual(['tv']);
  });
});
