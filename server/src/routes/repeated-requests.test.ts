import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createItem, createUser } from '../../test/factories.js';
import { joinHousehold, postManagedUser, startWithHousehold } from '../../test/households.js';
import {
  blockUser,
  createInvite,
  getBody,
  getNames,
  postInvite,
  redeemInvite,
  removeFriend,
  startWithUsers,
} from '../../test/social.js';
import { startTestServer } from '../../test/test-server.js';
import { getMailedToken } from '../../test/web-client.js';
import { createToken } from '../lib/tokens.js';

const LOCALE = { timeZone: 'Europe/London', region: 'GB', language: 'en' };
const LEEDS = { name: 'Leeds', latitude: 53.8, longitude: -1.55 };

function sendRequest(api, operation: string, body, key: string) {
  const [method, path] = operation.split(' ');
  return api[method.toLowerCase()](path).set('Idempotency-Key', key).send(body);
}

/** Sends two concurrent copies and a later one, and returns the body that all three must get. */
async function sendRepeatedly(api, operation: string, body?: object) {
  const key = randomUUID();
  const sendCopy = () => sendRequest(api, operation, body, key);
  const [first, ...copies] = [...(await Promise.all([sendCopy(), sendCopy()])), await sendCopy()];
  expect(first.ok, operation).toBe(true);
  for (const copy of copies) {
    expect([copy.status, copy.body], operation).toEqual([first.status, first.body]);
  }
  return first.body;
}

it('sends one sign-in email and opens one session, and refuses the link to another client', async () => {
  const server = await startTestServer();
  const api = server.createApiClient();

  await sendRepeatedly(api, 'POST /auth/sign-in-links', { email: 'maya@example.com' });
  const body = { token: getMailedToken(server), ...LOCALE };
  await sendRepeatedly(api, 'POST /auth/sessions', body);

  expect(server.sentMail).toHaveLength(1);
  await sendRequest(api, 'POST /auth/sessions', body, randomUUID()).expect(401);
  await api.post('/auth/sessions').send(body).expect(401);
});

it('answers each repeated write like its first copy', async () => {
  const { server, maya, sam, jonas, joinCode } = await startWithHousehold();
  const { api } = jonas;
  const sharing = { token: createToken(), categories: ['book'] };
  const book = await createItem(server);

  await sendRepeatedly(maya.api, 'POST /invites', { ...sharing, email: jonas.email });
  await sendRepeatedly(api, 'POST /friends', { token: sharing.token });
  await sendRepeatedly(maya.api, 'POST /reading-invitations', {
    itemId: book.id,
    inviteeIds: [jonas.id],
  });
  const [invitation] = (await getBody(jonas, '/reading-groups')).invitations;
  await sendRepeatedly(api, `POST /reading-invitations/${invitation.id}/acceptance`);
  await sendRepeatedly(api, `DELETE /items/${book.id}/viewing-group/membership`);
  await sendRepeatedly(api, `DELETE /friends/${maya.id}`);
  await sendRepeatedly(api, 'POST /household/membership', { joinCode });
  await sendRepeatedly(maya.api, 'POST /household/join-code');
  await sendRepeatedly(maya.api, `DELETE /household/members/${jonas.id}`);
  await sendRepeatedly(api, 'POST /household', { name: 'Oak Lane' });
  await sendRepeatedly(api, 'POST /share-link', sharing);
  const location = await sendRepeatedly(api, 'POST /event-locations', LEEDS);
  await sendRepeatedly(api, `DELETE /event-locations/${location.id}`);
  await sendRepeatedly(api, `PUT /blocks/${sam.id}`);
  await sendRepeatedly(api, `DELETE /blocks/${sam.id}`);
  await sendRepeatedly(maya.api, 'POST /reports', { userId: sam.id, reason: 'spam' });
  await sendRepeatedly(api, 'DELETE /me');

  expect(server.sentMail).toHaveLength(1);
  expect(await server.context.database.models.Report.count()).toBe(1);
});

it('does not give an answer to another user who sends the same key', async () => {
  const [maya, jonas, priya] = await startWithUsers('Maya', 'Jonas', 'Priya');
  const { token } = await createInvite(maya);

  await sendRequest(jonas.api, 'POST /friends', { token }, 'key').expect(201);

  await sendRequest(priya.api, 'POST /friends', { token }, 'key').expect(410);
});

it('runs a refused request again', async () => {
  const { maya } = await startWithHousehold();
  await sendRequest(maya.api, 'POST /household', { name: 'Oak Lane' }, 'key').expect(409);
  await maya.api.delete('/household/membership').expect(204);

  await sendRequest(maya.api, 'POST /household', { name: 'Oak Lane' }, 'key').expect(201);
});

it('saves a city once, also without a key', async () => {
  const maya = await createUser(await startTestServer(), { plan: 'paid' });
  const first = await maya.api.post('/event-locations').send(LEEDS);
  const york = await maya.api
    .post('/event-locations')
    .send({ name: 'York', latitude: 53.96, longitude: -1.08 });

  await maya.api.post('/event-locations').send(LEEDS).expect(201, first.body);
  await maya.api.patch(`/event-locations/${york.body.id}`).send(LEEDS).expect(409);

  expect((await getBody(maya, '/event-locations')).locations).toEqual([first.body, york.body]);
});

describe('a repeat without a key, which is also what a restarted server sees', () => {
  it('of a redemption succeeds and keeps the sharing settings', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const invite = await createInvite(maya);
    await redeemInvite(jonas, invite).expect(201);
    const { body: friend } = await jonas.api
      .patch(`/friends/${maya.id}`)
      .send({ categoryChanges: { book: true } })
      .expect(200);

    await redeemInvite(jonas, invite).expect(201, friend);
  });

  it.each([
    ['a removal', removeFriend],
    ['a block', blockUser],
  ])('of a redemption is refused after %s', async (_name, endFriendship) => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const invite = await createInvite(maya);
    await redeemInvite(jonas, invite).expect(201);

    await endFriendship(maya, jonas);

    await redeemInvite(jonas, invite).expect(410, /invite_invalid/);
  });

  it('of an email invite sends no second email and keeps the link valid', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const { token, email } = await createInvite(maya, { email: jonas.email });

    await postInvite(maya, { token, email });

    expect(maya.server.sentMail).toHaveLength(1);
    await redeemInvite(jonas, { token }).expect(201);
  });

  it('of joining a household succeeds', async () => {
    const { sam, joinCode } = await startWithHousehold();

    const { body } = await joinHousehold(sam, joinCode).expect(201);

    expect(getNames(body.members)).toEqual(['Maya', 'Sam', 'Noor']);
  });

  it('of replacing the join code keeps the new code', async () => {
    const { maya, joinCode } = await startWithHousehold();
    const path = `/household/join-code?previousJoinCode=${joinCode}`;
    const { body } = await maya.api.post(path).expect(200);

    await maya.api.post(path).expect(200, body);

    expect(body.joinCode).not.toBe(joinCode);
  });

  it('adds one managed user', async () => {
    const { maya } = await startWithHousehold();
    const { body } = await postManagedUser(maya, 'Leo').expect(201);

    await postManagedUser(maya, 'Leo').expect(201, body);
  });

  it('stores one report', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const report = { userId: jonas.id, reason: 'spam', details: 'Asks for $5' };
    await maya.api.post('/reports').send(report).expect(204);

    await maya.api.post('/reports').send(report).expect(204);

    expect(await maya.server.context.database.models.Report.count()).toBe(1);
  });
});
