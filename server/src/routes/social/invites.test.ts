import { describe, expect, it, vi } from 'vitest';

import { buildUser, createUser, insertRows } from '../../../test/factories.js';
import { startWithSmtp } from '../../../test/smtp-server.js';
import {
  blockUser,
  createFriendship,
  createInvite,
  getBody,
  getNames,
  postInvite,
  redeemInvite,
  removeFriend,
  startWithUsers,
} from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';

describe('creating an invite', () => {
  it('lists it as pending for 14 days', async () => {
    const [maya] = await startWithUsers('Maya');

    const { id, url, token } = await createInvite(maya, { categories: ['book'] });

    expect(url).toBe(`https://morrow.example/invite?token=${token}`);
    expect((await getBody(maya, '/invites')).invites).toEqual([
      { id, email: null, categories: ['book'], expiresAt: '2027-02-15T12:00:00.000Z' },
    ]);
  });

  it('does not store the token', async () => {
    const [maya] = await startWithUsers('Maya');

    const { token } = await createInvite(maya);

    const rows = await maya.server.context.database.selectRows('SELECT * FROM invites');
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('rejects a token shorter than 32 bytes', async () => {
    const [maya] = await startWithUsers('Maya');

    const response = await postInvite(maya, { token: 'ab'.repeat(31) });

    expect(response.body.code).toBe('invalid_request');
  });
});

describe('an email invite', () => {
  it('sends the link to the normalized address', async () => {
    const [maya] = await startWithUsers('Maya');

    const { url } = await createInvite(maya, { email: ' Jonas@Example.COM ' });

    expect(maya.server.sentMail).toMatchObject([
      {
        to: 'jonas@example.com',
        subject: 'Maya invited you to Morrow',
        text: expect.stringContaining(url),
      },
    ]);
  });

  it('rejects the inviter’s own address', async () => {
    const [maya] = await startWithUsers('Maya');

    expect((await postInvite(maya, { email: maya.email })).body.code).toBe('self_invite');
  });

  it('allows 10 a day, canceled ones included', async () => {
    const [maya] = await startWithUsers('Maya');
    for (let index = 0; index < 10; index += 1) {
      const { id } = await createInvite(maya, { email: `friend${index}@example.com` });
      await maya.api.delete(`/invites/${id}`).expect(204);
    }

    await postInvite(maya, { email: 'jonas@example.com' }).expect(429);
    maya.server.setNow('2027-02-02T12:00:00Z');
    await postInvite(maya, { email: 'jonas@example.com' }).expect(201);
  });

  it('allows 2 a day to one address', async () => {
    const [maya] = await startWithUsers('Maya');
    const email = 'jonas@example.com';
    await createInvite(maya, { email });
    await createInvite(maya, { email });

    expect((await postInvite(maya, { email })).body.code).toBe('rate_limited');
  });

  it('is accepted but not sent when its recipient blocked the inviter', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await blockUser(jonas, maya);

    await postInvite(maya, { email: jonas.email }).expect(201);

    expect(maya.server.sentMail).toEqual([]);
  });

  it.each([
    ['refuses messages', () => Promise.reject(new Error('554 Quota exceeded'))],
    ['is slow to accept a message', () => new Promise(() => undefined)],
  ])('is accepted at once, like one across a block, when SMTP %s', async (_name, sendMail) => {
    const server = await startTestServer({
      mailTransport: { sendMail, verify: vi.fn() },
      settings: { MAIL_WAIT_MS: '600000' },
    });
    const [maya, jonas] = [await createUser(server), await createUser(server)];
    await blockUser(jonas, maya);

    await postInvite(maya, { email: jonas.email }).expect(201);
    await postInvite(maya, { email: 'priya@example.com' }).expect(201);
  });

  it('fails alike with and without a block during an SMTP outage', async () => {
    const { smtp, server } = await startWithSmtp();
    const [maya, jonas] = [await createUser(server), await createUser(server)];
    await blockUser(jonas, maya);
    await createInvite(maya, { email: jonas.email });
    smtp.isDown = true;

    const { body } = await postInvite(maya, { email: jonas.email }).expect(503);

    await postInvite(maya, { email: 'priya@example.com' }).expect(503, body);
    expect(smtp.recipients).toEqual([]);
  });

  it('is discarded when SMTP is unreachable', async () => {
    const verify = () => Promise.reject(new Error('Connection closed'));
    const mailTransport = { sendMail: vi.fn(), verify };
    const maya = await createUser(await startTestServer({ mailTransport }));

    await postInvite(maya, { email: 'jonas@example.com' }).expect(503);

    expect((await getBody(maya, '/invites')).invites).toEqual([]);
  });
});

describe('redeeming an invite', () => {
  it('makes both users friends, with nothing shared by the invitee', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');

    const response = await redeemInvite(jonas, await createInvite(maya, { categories: ['book'] }));

    expect(response.body).toMatchObject({
      displayName: 'Maya',
      incomingSettings: { categories: ['book'], isFinishedIncluded: false },
      outgoingSettings: { categories: [], isFinishedIncluded: false },
    });
    expect(getNames((await getBody(maya, '/friends')).friends)).toEqual(['Jonas']);
    expect((await getBody(maya, '/invites')).invites).toEqual([]);
  });

  it('also closes the inviter’s other invites to the same address', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const linkInvite = await createInvite(maya);
    const firstInvite = await createInvite(maya, { email: jonas.email });
    await createInvite(maya, { email: jonas.email });

    await redeemInvite(jonas, firstInvite).expect(201);

    expect((await getBody(maya, '/invites')).invites).toMatchObject([{ id: linkInvite.id }]);
  });

  it('succeeds after a preview', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const invite = await createInvite(maya);

    const preview = await getBody(jonas, `/invite-preview?token=${invite.token}`);

    expect(preview.inviter).toEqual({ id: maya.id, displayName: 'Maya' });
    await redeemInvite(jonas, invite).expect(201);
  });

  it('makes one friendship when two users redeem concurrently', async () => {
    const [maya, ...invitees] = await startWithUsers('Maya', 'Jonas', 'Priya');
    const invite = await createInvite(maya);

    const responses = await Promise.all(invitees.map((user) => redeemInvite(user, invite)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 410]);
    expect((await getBody(maya, '/friends')).friends).toHaveLength(1);
  });

  it.each([
    ['another user redeemed it', ({ priya, invite }) => redeemInvite(priya, invite)],
    ['it is canceled', ({ maya, invite }) => maya.api.delete(`/invites/${invite.id}`)],
    ['it has expired', ({ maya }) => maya.server.setNow('2027-02-15T12:00:00Z')],
    ['the inviter blocked the user', ({ maya, jonas }) => blockUser(maya, jonas)],
    ['the user blocked the inviter', ({ maya, jonas }) => blockUser(jonas, maya)],
  ])('answers as for an unknown token when %s', async (_name, invalidateInvite) => {
    const [maya, jonas, priya] = await startWithUsers('Maya', 'Jonas', 'Priya');
    const invite = await createInvite(maya);
    const expected = (await redeemInvite(jonas, { token: 'unknown' })).body;

    await invalidateInvite({ maya, jonas, priya, invite });

    expect(expected.code).toBe('invite_invalid');
    expect((await redeemInvite(jonas, invite)).body).toEqual(expected);
    expect((await jonas.api.get(`/invite-preview?token=${invite.token}`)).body).toEqual(expected);
  });

  it.each([
    ['the inviter', 'maya', 'self_invite'],
    ['an existing friend', 'jonas', 'already_friends'],
  ])('rejects %s without consuming the invite', async (_role, userName, expectedCode) => {
    const [maya, jonas, priya] = await startWithUsers('Maya', 'Jonas', 'Priya');
    await createFriendship(maya, jonas);
    const invite = await createInvite(maya);

    const response = await redeemInvite({ maya, jonas }[userName], invite);

    expect(response.body.code).toBe(expectedCode);
    await redeemInvite(priya, invite).expect(201);
  });

  it('rejects the inviter’s 501st friend', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const { server } = maya;
    const friends = await insertRows(
      server,
      'User',
      Array.from({ length: 500 }, () => buildUser(server)),
    );
    const friendships = friends.map(({ id }) => ({ viewerId: maya.id, ownerId: id, createdAt: 0 }));
    await insertRows(server, 'Friendship', friendships);

    const response = await redeemInvite(jonas, await createInvite(maya));

    expect(response.body.code).toBe('friend_limit_reached');
  });

  it('refuses a cancellation by another user', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const invite = await createInvite(maya);

    await jonas.api.delete(`/invites/${invite.id}`).expect(404);

    await redeemInvite(jonas, invite).expect(201);
  });
});

describe.each([
  ['a removal', removeFriend],
  [
    'a block and an unblock',
    async (user, target) => {
      await blockUser(user, target);
      await user.api.delete(`/blocks/${target.id}`).expect(204);
    },
  ],
])('after %s', (_name, endFriendship) => {
  it('ends the earlier invites of both, for the other only', async () => {
    const [maya, jonas, priya] = await startWithUsers('Maya', 'Jonas', 'Priya');
    const [mayaInvite, jonasInvite] = [await createInvite(maya), await createInvite(jonas)];
    await createFriendship(maya, jonas);

    await endFriendship(maya, jonas);

    await redeemInvite(jonas, mayaInvite).expect(410);
    await redeemInvite(maya, jonasInvite).expect(410);
    await redeemInvite(priya, mayaInvite).expect(201);
    await redeemInvite(jonas, await createInvite(maya)).expect(201);
  });
});

it('names the friend who redeemed that invite in its status', async () => {
  const [maya, ada, jonas] = await startWithUsers('Maya', 'Ada', 'Jonas');
  const invite = await createInvite(maya);
  const path = `/invites/${invite.id}`;
  await createFriendship(maya, ada);
  expect(await getBody(maya, path)).toEqual({ isPending: true, friend: null });

  await redeemInvite(jonas, invite).expect(201);

  expect(await getBody(maya, path)).toEqual({
    isPending: false,
    friend: { id: jonas.id, displayName: 'Jonas' },
  });
  await ada.api.get(path).expect(404);
});

it('previews an invite without a session', async () => {
  const [maya] = await startWithUsers('Maya');
  const { token } = await createInvite(maya);
  const api = maya.server.createApiClient();

  const response = await api.get(`/auth/invite-preview?token=${token}`);

  expect(response.body.inviter.displayName).toBe('Maya');
  await api.get('/auth/invite-preview?token=unknown').expect(410);
});
