import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createItem, followTarget } from '../../../test/factories.js';
import {
  createConsentingFriendship,
  getCoViewerNames,
  setTogetherConsent,
  setWatchGroup,
  startWithHousehold,
} from '../../../test/households.js';
import {
  blockUser,
  createFriendship,
  getBody,
  getNames,
  markItem,
  removeFriend,
  setFollowPrivate,
} from '../../../test/social.js';

describe('consent to a watch group', () => {
  it('lists household members as eligible and names the side that has yet to consent', async () => {
    const { maya, noor, jonas, show } = await startWithHousehold();
    await createFriendship(maya, jonas);
    await setTogetherConsent(maya, jonas, true);
    await blockUser(noor, maya);

    const { candidates } = await getBody(maya, `/items/${show.id}/viewing-group`);

    expect(candidates).toMatchObject([
      { displayName: 'Sam', isHouseholdMember: true, isEligible: true, invitationId: null },
      {
        displayName: 'Jonas',
        isEligible: false,
        hasOutgoingConsent: true,
        hasIncomingConsent: false,
      },
    ]);
  });

  it('rejects a friend until both have consented', async () => {
    const { maya, jonas, show } = await startWithHousehold();
    await createFriendship(maya, jonas);
    await setTogetherConsent(maya, jonas, true);

    await setWatchGroup(maya, show, [maya, jonas]).expect(403);
    await setTogetherConsent(jonas, maya, true);
    await setWatchGroup(maya, show, [maya, jonas]).expect(204);
  });

  it('rejects a group in which two other members have not consented to each other', async () => {
    const { maya, sam, jonas, show } = await startWithHousehold();
    await createConsentingFriendship(maya, jonas);

    const response = await setWatchGroup(maya, show, [maya, sam, jonas]);

    expect(response.body.code).toBe('together_consent_required');
  });

  it('rejects an assignment by a stranger', async () => {
    const { maya, sam, jonas, show } = await startWithHousehold();

    await setWatchGroup(jonas, show, [maya, sam]).expect(403);
    await setWatchGroup(jonas, show, [maya]).expect(403);
  });

  it('keeps a household pairing when their friendship ends', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await createFriendship(maya, sam);
    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    await removeFriend(maya, sam);

    expect(await getCoViewerNames(maya, show)).toEqual(['Sam']);
  });

  it.each([
    ['maya', 'jonas'],
    ['jonas', 'maya'],
  ])(
    'keeps the household members of a group together when %s blocks %s',
    async (blockerName, blockedName) => {
      const fixture = await startWithHousehold();
      const { maya, sam, jonas, show } = fixture;
      await createConsentingFriendship(maya, jonas);
      await createConsentingFriendship(sam, jonas);
      await setWatchGroup(maya, show, [maya, sam, jonas]).expect(204);

      await blockUser(fixture[blockerName], fixture[blockedName]);

      expect(await getCoViewerNames(sam, show)).toEqual(['Maya']);
    },
  );
});

describe('setting a watch group', () => {
  it('follows the item for each member and names their co-viewers, with no feed event', async () => {
    const { maya, sam, jonas, show } = await startWithHousehold();
    await createFriendship(sam, jonas);

    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    expect((await getBody(sam, '/my-list?category=tv')).entries).toMatchObject([
      { item: { id: show.id }, coViewers: [{ id: maya.id, displayName: 'Maya' }] },
    ]);
    expect((await getBody(jonas, '/feed')).entries).toEqual([]);
  });

  it('does not let a non-member split or end a group', async () => {
    const { maya, sam, noor, show } = await startWithHousehold();
    await setWatchGroup(sam, show, [sam, noor]).expect(204);

    await setWatchGroup(maya, show, [maya, sam]).expect(409);
    await maya.api.delete(`/items/${show.id}/viewing-group`).expect(409);

    expect(await getCoViewerNames(sam, show)).toEqual(['Noor']);
  });

  it('lets a household member join a whole group', async () => {
    const { maya, sam, noor, show } = await startWithHousehold();
    await setWatchGroup(sam, show, [sam, noor]).expect(204);

    await setWatchGroup(maya, show, [maya, sam, noor]).expect(204);

    expect(await getCoViewerNames(sam, show)).toEqual(['Maya', 'Noor']);
  });

  it('rejects the user’s own private follow', async () => {
    const { maya, show } = await startWithHousehold();
    await followTarget(maya, show);
    await setFollowPrivate(maya, show);

    expect((await setWatchGroup(maya, show, [maya])).body.code).toBe('follow_private');
  });

  it('reveals neither a member’s private follow nor their earlier mark', async () => {
    const { server, maya, sam } = await startWithHousehold();
    const movie = await createItem(server, { category: 'movie' });
    await followTarget(sam, movie);
    await setFollowPrivate(sam, movie);
    await markItem(sam, movie);

    await setWatchGroup(maya, movie, [maya, sam]).expect(204);

    const { members } = await getBody(maya, `/items/${movie.id}/viewing-group`);
    expect(getNames(members.filter((member) => !member.hasFinishedReading))).toEqual([
      'Maya',
      'Sam',
    ]);
    expect((await getBody(sam, `/items/${movie.id}`)).isPrivate).toBe(true);
  });

  it('rejects 21 members', async () => {
    const { maya, show } = await startWithHousehold();
    const otherMembers = Array.from({ length: 20 }, () => ({ id: randomUUID() }));

    const response = await setWatchGroup(maya, show, [maya, ...otherMembers]);

    expect(response.body.code).toBe('viewing_group_full');
  });

  it.each(['book', 'game'])('rejects a %s', async (category) => {
    const { server, maya, sam } = await startWithHousehold();

    await setWatchGroup(maya, await createItem(server, { category }), [maya, sam]).expect(400);
  });
});

describe('adding someone who is in another group', () => {
  async function startWithFriendGroup(categories: string[]) {
    const fixture = await startWithHousehold();
    const { maya, sam, jonas, show } = fixture;
    await createConsentingFriendship(maya, jonas);
    await createConsentingFriendship(sam, jonas);
    await jonas.api.patch(`/friends/${maya.id}`).send({ categories }).expect(200);
    await setWatchGroup(jonas, show, [jonas, sam]).expect(204);
    return fixture;
  }

  it.each(['jonas', 'sam'])(
    'is the same for the hidden group of %s as for missing consent',
    async (name) => {
      const fixture = await startWithFriendGroup(['tv']);
      const { maya, noor, jonas, show } = fixture;
      const expected = await setWatchGroup(maya, show, [maya, noor, jonas]).expect(403);

      await setWatchGroup(maya, show, [maya, fixture[name]]).expect(403, expected.body);

      expect(await getCoViewerNames(jonas, show)).toEqual(['Sam']);
    },
  );

  it('is refused when the friend hides the item, and lists no co-viewer', async () => {
    const { maya, jonas, show } = await startWithFriendGroup([]);

    const response = await setWatchGroup(maya, show, [maya, jonas]);

    expect(response.body.code).toBe('together_consent_required');
    expect(await getCoViewerNames(maya, show)).toEqual([]);
  });
});

describe('undoing an assignment', () => {
  async function startWithAssignment() {
    const fixture = await startWithHousehold();
    const { server, maya, sam, noor, show } = fixture;
    await followTarget(sam, show);
    server.setNow('2027-02-01T13:00:00Z');
    await setWatchGroup(maya, show, [maya, sam, noor]).expect(204);
    return fixture;
  }

  function restoreWatchGroup(user, item, members) {
    const memberIds = members.map(({ id }) => id);
    return user.api.post(`/items/${item.id}/viewing-group/restoration`).send({ memberIds });
  }

  function getFollowStates(item, users) {
    return Promise.all(
      users.map(async (user) => (await getBody(user, `/items/${item.id}`)).isFollowed),
    );
  }

  it('ends the group and removes only the follows that it created', async () => {
    const { maya, sam, noor, show } = await startWithAssignment();

    await restoreWatchGroup(maya, show, []).expect(204);

    expect(await getFollowStates(show, [maya, sam, noor])).toEqual([false, true, false]);
    expect(await getCoViewerNames(sam, show)).toEqual([]);
  });

  it('keeps the follows of the restored members', async () => {
    const { maya, sam, noor, show } = await startWithAssignment();

    await restoreWatchGroup(maya, show, [maya, sam]).expect(204);

    expect(await getFollowStates(show, [maya, sam, noor])).toEqual([true, true, false]);
  });

  it('removes no follow after a minute', async () => {
    const { server, maya, sam, noor, show } = await startWithAssignment();
    server.setNow('2027-02-01T13:01:00Z');

    await restoreWatchGroup(maya, show, []).expect(204);

    expect(await getFollowStates(show, [maya, sam, noor])).toEqual([true, true, true]);
  });

  it('is refused outside the group', async () => {
    const { jonas, show } = await startWithAssignment();

    await restoreWatchGroup(jonas, show, []).expect(409);
  });
});
