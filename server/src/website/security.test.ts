import { describe, expect, it } from 'vitest';

import { createFollowedItem, createItem, createUser } from '../../test/factories.js';
import {
  createWebClient,
  createWebUser,
  signInOnWeb,
  startWebsite,
} from '../../test/web-client.js';

const EXTERNAL_TARGETS = [
  'https://other.example',
  '//other.example',
  '/\\other.example',
  '/\t/other.example',
];

describe('CSRF protection', () => {
  async function postFollowFromOtherOrigin(user, csrfToken) {
    const item = await createItem(user.server);
    return user.web
      .post(`/follows/item/${item.id}`)
      .set('Origin', 'https://other.example')
      .type('form')
      .send({ isFollowed: true, csrfToken });
  }

  it('refuses a post without a token', async () => {
    const user = await createWebUser(await startWebsite());

    const response = await postFollowFromOtherOrigin(user);

    expect(response.status).toBe(403);
    expect((await user.api.get('/me')).body.followCount).toBe(0);
  });

  it('refuses the token of another session, even with its cookie', async () => {
    const server = await startWebsite();
    const user = await createWebUser(server);
    const otherToken = await (await createWebUser(server)).web.getCsrfToken();
    user.web.jar.setCookie(`morrow-csrf=${otherToken}; Path=/`, '127.0.0.1');

    const response = await postFollowFromOtherOrigin(user, otherToken);

    expect(response.status).toBe(403);
    expect((await user.api.get('/me')).body.followCount).toBe(0);
  });
});

describe('redirects', () => {
  it.each(EXTERNAL_TARGETS)('stay on the site for returnTo %j', async (returnTo) => {
    const server = await startWebsite();
    const { email } = await createUser(server);
    const web = createWebClient(server);

    const responses = [
      await signInOnWeb(server, web, { email, returnTo }),
      await web.get('/sign-in').query({ returnTo }),
      await web.get('/welcome').query({ returnTo }),
      await web.submitForm('/settings/choices', { theme: 'light', returnTo }),
    ];

    expect(responses.map((response) => response.get('Location'))).toEqual(['/', '/', '/', '/']);
  });
});

describe('pages', () => {
  it('show markup, quotes and line breaks in names as text', async () => {
    const name = '<b>"Ma\'ya"</b>\nLee';
    const user = await createWebUser(await startWebsite(), { displayName: name });
    const item = await createFollowedItem(user, {
      title: name,
      synopsis: name,
      date: '2027-02-12',
    });
    const token = 'a'.repeat(64);
    await user.api.post('/invites').send({ token, categories: [] }).expect(201);
    await user.api
      .post('/share-link')
      .send({ token, categories: ['book'] })
      .expect(201);
    const visitor = createWebClient(user.server);

    const pages = await Promise.all([
      ...['/', '/settings', '/my-list?category=book', `/titles/${item.id}`].map((path) =>
        user.web.get(path),
      ),
      user.web.get('/search').query({ query: name }),
      ...[`/invite?token=${token}`, `/shared/${token}`, `/titles/${item.id}`].map((path) =>
        visitor.get(path),
      ),
    ]);

    for (const page of pages) {
      expect(page.text).toContain('&lt;b&gt;&quot;Ma&#39;ya&quot;&lt;/b&gt;\nLee');
      expect(page.text).not.toContain('<b>');
    }
  });

  it('load only their own resources, and covers', async () => {
    const page = await createWebClient(await startWebsite()).get('/sign-in');

    expect(page.get('Content-Security-Policy').split(';')).toEqual([
      "default-src 'none'",
      "script-src 'self'",
      "style-src 'self'",
      "font-src 'self'",
      "img-src 'self' https: http://morrow.example",
      "form-action 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ]);
  });
});
