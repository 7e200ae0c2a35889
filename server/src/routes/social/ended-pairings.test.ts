import { describe, expect, it } from 'vitest';

import { createFollowedItem, followTarget, markEpisodes } from '../../../test/factories.js';
import {
  createConsentingFriendship,
  createHousehold,
  getCoViewerNames,
  getHousehold,
  getWatchedCounts,
  setTogetherConsent,
  setWatchGroup,
  startWithHousehold,
} from '../../../test/households.js';
import {
  blockUser,
  createFriendship,
  getBody,
  recommendItem,
  removeFriend,
  setFollowPrivate,
  startWithUsers,
} from '../../../test/social.js';

describe('the end of a pairing', () => {
  it.each([
    ['blocking a friend', 'jonas', ({ maya, jonas }) => blockUser(maya, jonas)],
    ['blocking a household member', 'sam', ({ maya, sam }) => blockUser(sam, maya)],
    ['removing a friend', 'jonas', ({ maya, jonas }) => removeFriend(jonas, maya)],
    ['withdrawing consent', 'jonas', ({ maya, jonas }) => setTogetherConsent(jonas, maya, false)],
    ['leaving the household', 'sam', ({ sam }) => sam.api.delete('/household/membership')],
    [
      'removing a member',
      'sam',
      ({ maya, sam }) => maya.api.delete(`/household/members/${sam.id}`),
    ],
    [
      'leaving the group',
      'sam',
      ({ sam, show }) => sam.api.delete(`/items/${show.id}/viewing-group/membership`),
    ],
    ['unfollowing', 'sam', ({ sam, show }) => followTarget(sam, show, { isFollowed: false })],
    ['making the follow private', 'sam', ({ sam, show }) => setFollowPrivate(sam, show)],
  ])(
    'stops shared marks after %s and keeps the earlier ones',
    async (_name, coViewerName, endPairing) => {
      const fixture = await startWithHousehold();
      const { maya, jonas, show, [coViewerName]: coViewer } = fixture;
      await createConsentingFriendship(maya, jonas);
      await setWatchGroup(maya, show, [maya, coViewer]).expect(204);
      await markEpisodes(maya, [show.episodes[0]]).expect(204);

      await endPairing(fixture);
      await markEpisodes(maya, [show.episodes[1]]).expect(204);
      await markEpisodes(coViewer, [show.episodes[2]]).expect(204);

      expect(await getWatchedCounts(show, [maya, coViewer])).toEqual([2, 2]);
      expect(await getCoViewerNames(maya, show)).toEqual([]);
    },
  );
});

it('keeps the others’ household, group and marks when the owner’s row is deleted', async () => {
  const { server, maya, sam, noor, jonas, show } = await startWithHousehold();
  const { database } = server.context;
  await createFriendship(maya, jonas);
  await recommendItem(maya, [jonas], await createFollowedItem(maya, { category: 'movie' })).expect(
    204,
  );
  await setWatchGroup(maya, show, [maya, sam, noor]).expect(204);
  await markEpisodes(maya, show.episodes).expect(204);

  await database.runWriteTransaction(() =>
    database.models.User.destroy({ where: { id: maya.id } }),
  );

  expect((await getHousehold(noor)).members).toMatchObject([
    { id: sam.id, isOwner: true },
    { id: noor.id },
  ]);
  expect(await getCoViewerNames(sam, show)).toEqual(['Noor']);
  expect(await getWatchedCounts(show, [sam, noor])).toEqual([3, 3]);
  expect((await getBody(jonas, '/feed')).entries).toEqual([]);
});

it('removes the member who withdraws consent, although only they have a household', async () => {
  const [maya, jonas, priya] = await startWithUsers('Maya', 'Jonas', 'Priya');
  const movie = await createFollowedItem(maya, { category: 'movie' });
  await createHousehold(jonas);
  await createConsentingFriendship(maya, jonas);
  await createConsentingFriendship(maya, priya);
  await createConsentingFriendship(jonas, priya);
  await setWatchGroup(maya, movie, [maya, jonas, priya]).expect(204);

  await setTogetherConsent(jonas, maya, false);

  expect(await getCoViewerNames(priya, movie)).toEqual(['Maya']);
});

it.each([
  ['maya', ['Jonas', 'Sam']],
  ['sam', []],
])(
  'keeps a reading group on leaving the household only with a friend in it: %s',
  async (leaverName, expectedNames) => {
    const fixture = await startWithHousehold();
    const { maya, sam, jonas, [leaverName]: leaver } = fixture;
    await createFriendship(maya, jonas);
    const book = await createFollowedItem(maya);
    await maya.api
      .post('/reading-invitations')
      .send({ itemId: book.id, inviteeIds: [sam.id, jonas.id] });
    for (const invitee of [sam, jonas]) {
      const [{ id }] = (await getBody(invitee, '/reading-groups')).invitations;
      await invitee.api.post(`/reading-invitations/${id}/acceptance`).expect(204);
    }

    await leaver.api.delete('/household/membership').expect(204);

    expect(await getCoViewerNames(leaver, book)).toEqual(expectedNames);
  },
);
