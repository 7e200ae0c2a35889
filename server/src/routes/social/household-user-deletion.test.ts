import { expect, it } from 'vitest';

import { createFollowedItem, markEpisodes } from '../../../test/factories.js';
import {
  getCoViewerNames,
  getHousehold,
  getWatchedCounts,
  setWatchGroup,
  startWithHousehold,
} from '../../../test/households.js';
import { createFriendship, getBody, recommendItem } from '../../../test/social.js';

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
