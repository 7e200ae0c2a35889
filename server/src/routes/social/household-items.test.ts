import { describe, expect, it } from 'vitest';

import { createFollowedItem, followTarget } from '../../../test/factories.js';
import {
  createConsentingFriendship,
  getHousehold,
  setWatchGroup,
  startWithHousehold,
} from '../../../test/households.js';
import { blockUser, getBody, getNames, markItem, setFollowPrivate } from '../../../test/social.js';

function followMovie(user, title) {
  return createFollowedItem(user, { title, category: 'movie' });
}

async function getUnassignedTitles(user) {
  const { items, totalCount } = await getBody(user, '/household/unassigned-items');
  expect(totalCount).toBe(items.length);
  return items.map((item) => item.title);
}

/** Returns the member names of each set that has an item. */
async function getAssignedNames(user) {
  const { memberSets } = await getHousehold(user);
  return memberSets.filter((set) => set.itemCount > 0).map((set) => getNames(set.members));
}

describe('unassigned items', () => {
  it('lists the members’ unfinished, non-private shows and movies once each', async () => {
    const { maya, sam, noor, jonas, show } = await startWithHousehold();
    await followTarget(sam, show);
    await followTarget(noor, show);
    await createFollowedItem(sam, { title: 'Book' });
    await markItem(sam, await followMovie(sam, 'Finished'));
    await setFollowPrivate(sam, await followMovie(sam, 'Private'));
    await followMovie(jonas, 'Followed by a non-member');

    expect(await getUnassignedTitles(maya)).toEqual(['Show']);
    expect(await getUnassignedTitles(jonas)).toEqual([]);
  });

  it('omits the follows and groups of a blocked member', async () => {
    const { sam, noor, show } = await startWithHousehold();
    await followMovie(sam, 'Movie');
    await setWatchGroup(sam, show, [sam]).expect(204);

    await blockUser(sam, noor);

    expect(await getUnassignedTitles(noor)).toEqual([]);
    expect(await getAssignedNames(noor)).toEqual([]);
    expect((await getBody(noor, `/household/assigned-items?memberSetKey=${sam.id}`)).items).toEqual(
      [],
    );
  });
});

describe('member sets', () => {
  it('always has everyone first and the user alone last', async () => {
    const { maya, sam, show } = await startWithHousehold();

    await setWatchGroup(maya, show, [sam, maya]).expect(204);

    expect((await getHousehold(maya)).memberSets).toMatchObject([
      { kind: 'everyone', itemCount: 0 },
      {
        kind: 'subset',
        members: [{ id: maya.id }, { id: sam.id }],
        previewItems: [{ id: show.id }],
      },
      { kind: 'self', members: [{ id: maya.id }], itemCount: 0 },
    ]);
    expect(await getUnassignedTitles(maya)).toEqual([]);
  });

  it('moves an item to another set', async () => {
    const { maya, sam, noor, show } = await startWithHousehold();
    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    await setWatchGroup(maya, show, [sam, noor]).expect(204);

    expect(await getAssignedNames(maya)).toEqual([['Sam', 'Noor']]);
  });

  it('lets two members each watch an item alone', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await setWatchGroup(sam, show, [sam], { previousMemberIds: [] }).expect(204);

    await setWatchGroup(maya, show, [maya], { previousMemberIds: [] }).expect(204);

    expect(await getAssignedNames(maya)).toEqual([['Sam'], ['Maya']]);
  });

  it('tells only the member at the follow limit that the item is not on their list', async () => {
    const { maya, sam, show } = await startWithHousehold();
    for (let index = 0; index < 25; index += 1) await createFollowedItem(sam);

    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    expect((await getHousehold(sam)).unfollowedItems).toMatchObject([{ id: show.id }]);
    expect((await getHousehold(maya)).unfollowedItems).toEqual([]);
  });

  it('returns an item to the unassigned items', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    await setWatchGroup(sam, show, []).expect(204);

    expect(await getAssignedNames(maya)).toEqual([]);
    expect(await getUnassignedTitles(maya)).toEqual(['Show']);
  });

  it('pages the items of one set, newest first', async () => {
    const { server, maya, show } = await startWithHousehold();
    await setWatchGroup(maya, show, [maya]).expect(204);
    server.setNow('2027-02-02T12:00:00Z');
    await setWatchGroup(maya, await followMovie(maya, 'Movie'), [maya]).expect(204);
    const { key } = (await getHousehold(maya)).memberSets.at(-1);

    const page = await getBody(maya, `/household/assigned-items?memberSetKey=${key}&limit=1`);

    expect(page).toMatchObject({ items: [{ title: 'Movie' }], totalCount: 2, nextOffset: 1 });
  });

  it('hides an assigned item once its follow is private', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await setWatchGroup(sam, show, [sam]).expect(204);

    await setFollowPrivate(sam, show);

    expect(await getAssignedNames(maya)).toEqual([]);
    expect(await getUnassignedTitles(maya)).toEqual([]);
  });

  it('omits a group with a friend from outside the household', async () => {
    const { maya, sam, jonas, show } = await startWithHousehold();
    await createConsentingFriendship(maya, jonas);

    await setWatchGroup(maya, show, [maya, jonas]).expect(204);

    expect(await getAssignedNames(sam)).toEqual([]);
    expect(await getUnassignedTitles(sam)).toEqual([]);
  });
});

it('names a blocked member to the blocker only', async () => {
  const { maya, sam, jonas } = await startWithHousehold();

  await blockUser(sam, maya);
  await blockUser(sam, jonas);

  expect(getNames((await getHousehold(sam)).blockedMembers)).toEqual(['Maya']);
  expect((await getHousehold(maya)).blockedMembers).toEqual([]);
});

it('restores both members’ own groups and removes the new follow when an assignment is undone', async () => {
  const { maya, sam, noor, show } = await startWithHousehold();
  await setWatchGroup(sam, show, [sam]).expect(204);
  await setWatchGroup(maya, show, [maya]).expect(204);
  await setWatchGroup(maya, show, [maya, sam, noor], { mutationId: 'assignment' }).expect(204);

  await maya.api.post('/mutations/assignment/undo').expect(204);

  expect(await getAssignedNames(maya)).toEqual([['Sam'], ['Maya']]);
  expect((await getBody(noor, `/items/${show.id}`)).isFollowed).toBe(false);
  expect((await getBody(sam, `/items/${show.id}`)).isFollowed).toBe(true);
});
