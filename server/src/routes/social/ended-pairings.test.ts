import { describe, expect, it } from 'vitest';

import { createFollowedItem, followTarget, markEpisodes } from '../../../test/factories.js';
import {
  createConsentingFriendship,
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
