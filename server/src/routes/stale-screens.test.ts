import { expect, it } from 'vitest';

import { createFollowedItem, createItem, createUser } from '../../test/factories.js';
import { createFriendship, getBody, recommendItem, startWithUsers } from '../../test/social.js';
import { startTestServer } from '../../test/test-server.js';
import { createToken } from '../lib/tokens.js';

it('keeps a category hidden from a friend when another is shared', async () => {
  const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
  await createFriendship(maya, jonas, { categories: ['book', 'game'] });
  const path = `/friends/${jonas.id}`;

  await maya.api.patch(path).send({ categoryChanges: { book: false } });
  await maya.api.patch(path).send({ categoryChanges: { tv: true } });

  expect((await getBody(maya, path)).outgoingSettings.categories).toEqual(['tv', 'game']);
});

it('changes single categories of a share link, and refuses to hide the last', async () => {
  const [maya] = await startWithUsers('Maya');
  await maya.api.post('/share-link').send({ token: createToken(), categories: ['book', 'game'] });
  const sendChanges = (categoryChanges) => maya.api.patch('/share-link').send({ categoryChanges });

  await sendChanges({ book: false }).expect(200);
  await sendChanges({ game: false }).expect(409);

  expect((await sendChanges({ tv: true })).body.categories).toEqual(['tv', 'game']);
});

it('keeps the other alert switches and hours', async () => {
  const attributes = {
    plan: 'paid',
    alertKinds: ['release', 'delay'],
    alertHoursByKind: { trailer: 20 },
  };
  const maya = await createUser(await startTestServer(), attributes);

  await maya.api
    .patch('/me')
    .send({ alertKindChanges: { release: false }, alertHourChanges: { delay: 0 } });
  await maya.api
    .patch('/me')
    .send({ alertKindChanges: { tickets: true }, alertHourChanges: { trailer: null } });

  const { alertKinds, alertHoursByKind } = await getBody(maya, '/me');
  expect([alertKinds, alertHoursByKind]).toEqual([['delay', 'tickets'], { delay: 0 }]);
});

it('refuses a single paid switch or hour on the free plan', async () => {
  const [maya] = await startWithUsers('Maya');

  await maya.api
    .patch('/me')
    .send({ alertKindChanges: { delay: true } })
    .expect(403);
  await maya.api
    .patch('/me')
    .send({ alertHourChanges: { release: 9 } })
    .expect(403);
});

it('keeps a countdown that replaced the one being removed', async () => {
  const [maya] = await startWithUsers('Maya');
  const shownItem = await createItem(maya.server, { date: '2027-03-01' });
  const pinnedItem = await createItem(maya.server, { date: '2027-04-01' });
  await maya.api.put('/countdown').send({ itemId: pinnedItem.id }).expect(200);

  await maya.api.delete(`/countdown?itemId=${shownItem.id}`).expect(204);

  expect((await getBody(maya, '/countdown')).release.itemId).toBe(pinnedItem.id);
});

it('keeps the later feed pages unseen after the first is marked as seen', async () => {
  const [jonas, maya] = await startWithUsers('Jonas', 'Maya');
  await createFriendship(jonas, maya);
  await createFollowedItem(jonas);
  await maya.api.put('/feed/read-marker').send({ seenUntil: '2027-02-01T12:00:00Z' });
  maya.server.setNow('2027-02-01T13:00:00Z');
  await recommendItem(jonas, [maya], await createFollowedItem(jonas));
  maya.server.setNow('2027-02-01T14:00:00Z');
  await createFollowedItem(jonas);
  const { entries, nextCursor } = await getBody(maya, '/feed?limit=1');

  await maya.api.put('/feed/read-marker').send({ seenUntil: entries[0].createdAt });

  const nextPage = await getBody(maya, `/feed?cursor=${nextCursor}`);
  expect(nextPage.entries.map(({ isSeen }) => isSeen)).toEqual([false, false, true]);
  expect(await getBody(maya, '/feed/unseen-count')).toEqual({ unseenCount: 0 });
});
