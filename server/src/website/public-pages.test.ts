import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createFollowedItem, createItem, createUser } from '../../test/factories.js';
import {
  createWebClient,
  createWebUser,
  pressButton,
  signInOnWeb,
  startWebsite,
} from '../../test/web-client.js';
import { createUnsubscribeToken, getUnsubscribeSecret } from '../mail/unsubscribe.js';

const token = 'a'.repeat(64);

describe('invite', () => {
  const invitePath = `/invite?token=${token}`;

  async function createInviter() {
    const inviter = await createWebUser(await startWebsite(), { displayName: 'Priya' });
    await inviter.api
      .post('/invites')
      .send({ token, categories: ['book'] })
      .expect(201);
    const listFriends = async () => (await inviter.api.get('/friends')).body.friends;
    return { ...inviter, listFriends };
  }

  it('is carried through sign-in and waits for confirmation', async () => {
    const { server, listFriends } = await createInviter();
    const { email } = await createUser(server);
    const web = createWebClient(server);
    expect((await web.get(invitePath)).text).toContain(`href="morrow://invite?token=${token}"`);

    const response = await signInOnWeb(server, web, { email, returnTo: invitePath });

    await web.get(response.get('Location')).expect(200, /Accept invite/);
    expect(await listFriends()).toEqual([]);
  });

  it('leads to the sharing choice with nothing preselected', async () => {
    const { server, listFriends } = await createInviter();
    const { web } = await createWebUser(server);

    const page = await pressButton(web, await web.get(invitePath), 'Accept invite').redirects(1);

    expect(page.text).toContain('What Priya sees');
    expect(page.text).not.toContain('checked');
    expect(await listFriends()).toMatchObject([{ incomingSettings: { categories: [] } }]);
  });

  it.each([[[]], [['tv']], [['tv', 'book']]])('shares the categories %j', async (categories) => {
    const inviter = await createInviter();
    const { web } = await createWebUser(inviter.server);
    await web.submitForm('/invite', { token });

    const response = await web.submitForm(`/friends/${inviter.id}/sharing`, { categories });

    expect(response.status).toBe(303);
    expect(await inviter.listFriends()).toMatchObject([{ incomingSettings: { categories } }]);
  });

  it('is no longer valid once accepted', async () => {
    const { server } = await createInviter();
    await (await createWebUser(server)).web.submitForm('/invite', { token });

    await createWebClient(server)
      .get(invitePath)
      .expect(410, /Invite no longer valid/);
  });

  it('tells its sender that it is their own', async () => {
    const { web } = await createInviter();

    await web.get(invitePath).expect(409, /This is your own invite/);
  });
});

describe('shared list', () => {
  async function createOwner() {
    const owner = await createUser(await startWebsite());
    await createFollowedItem(owner, { title: 'How Rivers Think' });
    await createFollowedItem(owner, { title: 'Perihelion', category: 'movie' });
    await owner.api
      .post('/share-link')
      .send({ token, categories: ['book'] })
      .expect(201);
    return { ...owner, visitor: createWebClient(owner.server) };
  }

  it('is read-only, uncached and unindexed', async () => {
    const { visitor, email } = await createOwner();

    const page = await visitor.get(`/shared/${token}`);

    expect(page.text).toMatch(/Maya’s list.*How Rivers Think/s);
    expect(page.text).not.toMatch(new RegExp(`<form|${email}`));
    expect(page.headers).toMatchObject({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });

  it('hides a category that is not shared', async () => {
    const { visitor } = await createOwner();

    const page = await visitor.get(`/shared/${token}?category=movie`).expect(200);

    expect(page.text).not.toContain('Perihelion');
  });

  it('is no longer shared once revoked', async () => {
    const { visitor, api } = await createOwner();

    await api.delete('/share-link').expect(204);

    await visitor.get(`/shared/${token}`).expect(404, /This list is no longer shared/);
  });
});

describe('unsubscribe link', () => {
  async function createSubscriber() {
    const { id, api, server } = await createUser(await startWebsite(), { digest: 'weekly' });
    const secret = await getUnsubscribeSecret(server.context.database);
    return {
      mailClient: supertest(server.origin),
      path: `/unsubscribe?token=${createUnsubscribeToken(secret, id, 'digest')}`,
      getDigest: async () => (await api.get('/me')).body.digest,
    };
  }

  it('only asks for confirmation on GET', async () => {
    const { mailClient, path, getDigest } = await createSubscriber();

    await mailClient.get(path).expect(200, /Stop digest emails\?/);

    expect(await getDigest()).toBe('weekly');
  });

  it('accepts a one-click POST without a cookie or a CSRF token', async () => {
    const { mailClient, path, getDigest } = await createSubscriber();

    await mailClient.post(path).field('List-Unsubscribe', 'One-Click').expect(200);

    expect(await getDigest()).toBe('off');
  });

  it('changes nothing with a truncated token', async () => {
    const { mailClient, path, getDigest } = await createSubscriber();

    await mailClient.post(path.slice(0, -1)).expect(404, /Link no longer valid/);

    expect(await getDigest()).toBe('weekly');
  });
});

describe('title link', () => {
  it('offers the app and sign-in to a signed-out visitor', async () => {
    const server = await startWebsite();
    const { id } = await createItem(server);

    const page = await createWebClient(server).get(`/titles/${id}`);

    expect(page.text).toContain(`href="morrow://titles/${id}"`);
    expect(page.text).toContain(`href="/sign-in?returnTo=%2Ftitles%2F${id}"`);
  });
});

describe('app link files', () => {
  it('are absent without their settings', async () => {
    const web = createWebClient(await startWebsite());

    await web.get('/.well-known/apple-app-site-association').expect(404);
    await web.get('/.well-known/assetlinks.json').expect(404);
  });

  it('name the iOS app', async () => {
    const web = createWebClient(await startWebsite({ settings: { APPLE_TEAM_ID: 'ABCDE12345' } }));

    const { body } = await web.get('/.well-known/apple-app-site-association');

    expect(body.applinks.details[0].appIDs).toEqual(['ABCDE12345.app.morrow.tracker']);
  });

  it('name each Android signing certificate', async () => {
    const fingerprints = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
    const settings = { ANDROID_CERT_FINGERPRINTS: fingerprints.join(', ').toLowerCase() };
    const web = createWebClient(await startWebsite({ settings }));

    const { body } = await web.get('/.well-known/assetlinks.json');

    expect(body[0].target.sha256_cert_fingerprints).toEqual(fingerprints);
  });
});

describe('footer', () => {
  it('shows the logo of an enabled provider', async () => {
    const logoUrl = 'https://provider.example/logo.svg';
    const credits = [{ name: 'Provider', url: 'https://provider.example', notice: '', logoUrl }];
    const server = await startWebsite({
      catalogProviders: [{ name: 'test', categories: [], credits }],
    });

    const page = await createWebClient(server).get('/privacy');

    expect(page.text).toContain(`<img src="${logoUrl}"`);
  });
});
