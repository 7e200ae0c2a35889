import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createItem, followTarget, markEpisodes } from '../../../test/factories.js';
import {
  createConsentingFriendship,
  getCoViewerNames,
  getIds,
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
    await setWatchGroup(maya, show, []).expect(409);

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

describe('changing a watch group', () => {
  async function startWithGroup() {
    const fixture = await startWithHousehold();
    const { maya, sam, noor, show } = fixture;
    await setWatchGroup(maya, show, [maya, sam, noor]).expect(204);
    return fixture;
  }

  it('lets the others continue when a member deselects them', async () => {
    const { maya, sam, noor, show } = await startWithGroup();

    await setWatchGroup(maya, show, [maya], {
      previousMemberIds: getIds([maya, sam, noor]),
    }).expect(204);

    expect(await getCoViewerNames(maya, show)).toEqual([]);
    expect(await getCoViewerNames(sam, show)).toEqual(['Noor']);
  });

  it.each([
    [[], ['sam']],
    [['sam'], []],
    [['noor'], ['sam', 'noor']],
  ])('refuses a screen that shows %j and chooses %j', async (shownNames, chosenNames) => {
    const fixture = await startWithGroup();
    const { sam, show } = fixture;
    const getUsers = (names) => names.map((name) => fixture[name]);

    const response = await setWatchGroup(sam, show, getUsers(chosenNames), {
      previousMemberIds: getIds(getUsers(shownNames)),
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'stale_value' } });
    expect(await getCoViewerNames(sam, show)).toEqual(['Maya', 'Noor']);
  });

  it('accepts a stale screen that chooses the current members', async () => {
    const { maya, sam, noor, show } = await startWithGroup();

    await setWatchGroup(sam, show, [maya, sam, noor], { previousMemberIds: [] }).expect(204);
  });

  it('keeps the user’s own group when they extend another', async () => {
    const { maya, sam, noor, jonas, show } = await startWithHousehold();
    await createConsentingFriendship(maya, jonas);
    await setWatchGroup(maya, show, [maya, jonas]).expect(204);
    await setWatchGroup(sam, show, [sam]).expect(204);

    await setWatchGroup(maya, show, [sam, noor], { previousMemberIds: [sam.id] }).expect(204);

    expect(await getCoViewerNames(maya, show)).toEqual(['Jonas']);
  });
});

describe('earlier marks', () => {
  function getEarlierMarks(user, item) {
    return getBody(user, `/items/${item.id}/viewing-group/earlier-marks`);
  }

  it('lists the episodes that only a co-viewer had marked before joining', async () => {
    const { server, maya, sam, show } = await startWithHousehold();
    const [first, second, third] = show.episodes;
    await markEpisodes(maya, [first]).expect(204);
    await markEpisodes(sam, [first, second]).expect(204);
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    server.setNow('2027-02-01T13:00:00Z');
    await markEpisodes(sam, [third], { isPersonal: true }).expect(204);

    expect(await getEarlierMarks(maya, show)).toEqual({
      coViewers: [{ id: sam.id, displayName: 'Sam' }],
      episodeIds: [second.id],
    });
    expect((await getEarlierMarks(sam, show)).coViewers).toEqual([]);
  });

  it('names in My List the co-viewer who lacks them', async () => {
    const { maya, sam, noor, show } = await startWithHousehold();
    for (const user of [maya, noor]) await markEpisodes(user, show.episodes).expect(204);

    await setWatchGroup(maya, show, [maya, sam, noor]).expect(204);

    expect((await getBody(maya, '/my-list?category=tv')).entries).toMatchObject([
      { laggingCoViewerIds: [sam.id] },
    ]);
  });

  it('counts only the shared marks of a private follower', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await followTarget(sam, show);
    await setFollowPrivate(sam, show);
    await markEpisodes(sam, show.episodes.slice(1)).expect(204);
    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    await markEpisodes(maya, [show.episodes[0]]).expect(204);

    expect((await getBody(maya, `/items/${show.id}`)).coViewerWatchedCounts).toEqual({
      [sam.id]: 1,
    });
  });

  it('reveals nothing of a private follow or to a non-member', async () => {
    const { server, maya, sam, noor, jonas } = await startWithHousehold();
    const movie = await createItem(server, { category: 'movie' });
    await followTarget(sam, movie);
    await setFollowPrivate(sam, movie);
    await markItem(sam, movie);
    await markItem(noor, movie);

    await setWatchGroup(maya, movie, [maya, sam, noor]).expect(204);

    expect(getNames((await getEarlierMarks(maya, movie)).coViewers)).toEqual(['Noor']);
    expect((await getEarlierMarks(jonas, movie)).coViewers).toEqual([]);
  });
});
