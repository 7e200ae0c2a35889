import { CATEGORIES } from '../src/lib/catalog-enums.js';
import { createToken } from '../src/lib/tokens.js';
import { buildMutation, createUser } from './factories.js';
import { startTestServer } from './test-server.js';

/** Starts a server and returns one signed-in user for each of `displayNames`. */
export async function startWithUsers(...displayNames: string[]) {
  const server = await startTestServer();
  return Promise.all(displayNames.map((displayName) => createUser(server, { displayName })));
}

export async function getBody(user, path: string) {
  return (await user.api.get(path).expect(200)).body;
}

export function getNames(people) {
  return people.map((person) => person.displayName);
}

export function postInvite(inviter, fields = {}) {
  return inviter.api
    .post('/invites')
    .send({ token: createToken(), categories: CATEGORIES, ...fields });
}

export async function createInvite(inviter, fields = {}) {
  const token = createToken();
  const response = await postInvite(inviter, { token, ...fields }).expect(201);
  return { ...response.body, token };
}

export function redeemInvite(user, { token }) {
  return user.api.post('/friends').send({ token });
}

/** `owner` shares everything with `viewer`, unless `visibility` says otherwise. */
export async function createFriendship(owner, viewer, visibility = {}) {
  const invite = await createInvite(owner, { isFinishedIncluded: true, ...visibility });
  await redeemInvite(viewer, invite).expect(201);
}

export function markItem(user, item, fields = {}) {
  return user.api
    .put(`/items/${item.id}/mark`)
    .send(buildMutation(user, { isDone: true, ...fields }))
    .expect(204);
}

export function loveItem(user, item, fields = {}) {
  return user.api
    .put(`/items/${item.id}/love`)
    .send(buildMutation(user, { isLoved: true, ...fields }))
    .expect(204);
}

export function setFollowPrivate(user, target) {
  return user.api
    .patch(`/follows/${target.targetType}/${target.id}`)
    .send(buildMutation(user, { isPrivate: true }))
    .expect(204);
}

export function muteTarget(user, target) {
  return user.api
    .patch(`/follows/${target.targetType}/${target.id}`)
    .send(buildMutation(user, { isMuted: true }))
    .expect(204);
}

export function recommendItem(sender, recipients, item, note?: string) {
  const friendIds = recipients.map((recipient) => recipient.id);
  return sender.api.post('/recommendations').send({ itemId: item.id, friendIds, note });
}

export function blockUser(user, target) {
  return user.api.put(`/blocks/${target.id}`).expect(204);
}

export function removeFriend(user, friend) {
  return user.api.delete(`/friends/${friend.id}`).expect(204);
}
