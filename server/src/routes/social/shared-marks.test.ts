import { describe, expect, it } from 'vitest';

import { answerWatchPrompt, listAlerts } from '../../../test/alerts.js';
import {
  createFollowedItem,
  createItem,
  createShow,
  followTarget,
  markEpisodes,
  undoMutation,
} from '../../../test/factories.js';
import {
  createConsentingFriendship,
  getCoViewerNames,
  getProgress,
  getWatchedCounts,
  setWatchGroup,
  startWithHousehold,
} from '../../../test/households.js';
import { getBody, markItem, setFollowPrivate } from '../../../test/social.js';
import { FREE_FOLLOW_LIMIT } from '../../lib/plan-limits.js';

/** Maya and Sam have watched the show together since 12:00, and it is 18:00. */
async function startWithGroup() {
  const fixture = await startWithHousehold();
  const { server, maya, sam, show } = fixture;
  await setWatchGroup(maya, show, [maya, sam]).expect(204);
  server.setNow('2027-02-01T18:00:00Z');
  return fixture;
}

async function getCoViewerCounts(user, show) {
  return (await getBody(user, `/items/${show.id}`)).coViewerWatchedCounts;
}

describe('a shared mark', () => {
  it('reaches the group and nobody else', async () => {
    const { maya, sam, noor, jonas, show } = await startWithGroup();
    await createConsentingFriendship(maya, jonas);
    await followTarget(jonas, show);
    await setWatchGroup(noor, show, [noor]).expect(204);

    await markEpisodes(maya, show.episodes).expect(204);

    expect(await getWatchedCounts(show, [maya, sam, noor, jonas])).toEqual([3, 3, 0, 0]);
  });

  it('reaches nobody with isPersonal', async () => {
    const { maya, sam, show } = await startWithGroup();

    await markEpisodes(maya, show.episodes, { isPersonal: true }).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual([3, 0]);
  });

  it('is counted for each co-viewer on the item, and for nobody outside the group', async () => {
    const { maya, sam, noor, show } = await startWithGroup();

    await markEpisodes(sam, show.episodes.slice(0, 1)).expect(204);
    await markEpisodes(sam, show.episodes.slice(1, 2), { isPersonal: true }).expect(204);

    expect(await getCoViewerCounts(maya, show)).toEqual({ [sam.id]: 2 });
    expect(await getCoViewerCounts(noor, show)).toEqual({});
  });

  it('marks and unmarks a movie', async () => {
    const { server, maya, sam } = await startWithHousehold();
    const movie = await createItem(server, { category: 'movie' });
    await setWatchGroup(maya, movie, [maya, sam]).expect(204);

    await markItem(maya, movie);
    expect((await getProgress(sam, movie)).isFinished).toBe(true);
    await markItem(maya, movie, { isDone: false });
    expect((await getProgress(sam, movie)).isFinished).toBe(false);
  });

  it('reaches only those who shared the group when it was made offline', async () => {
    const { maya, sam, noor, show } = await startWithGroup();
    await setWatchGroup(sam, show, [maya, sam, noor]).expect(204);
    const updatedAt = '2027-02-01T15:00:00Z';

    await markEpisodes(maya, show.episodes.slice(0, 2), { updatedAt }).expect(204);
    await markEpisodes(noor, show.episodes.slice(2), { updatedAt }).expect(204);

    expect(await getWatchedCounts(show, [maya, sam, noor])).toEqual([2, 2, 1]);
  });

  it('is reverted by an unmark, which keeps a member’s own mark', async () => {
    const { maya, sam, show } = await startWithGroup();
    await markEpisodes(sam, [show.episodes[0]], { isPersonal: true }).expect(204);
    await markEpisodes(maya, show.episodes).expect(204);

    await markEpisodes(maya, show.episodes, { isDone: false }).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual([0, 1]);
  });

  it('does not take over a member’s earlier mark that arrives later', async () => {
    const { maya, sam, show } = await startWithGroup();
    await markEpisodes(maya, show.episodes).expect(204);
    await markEpisodes(sam, [show.episodes[0]], { updatedAt: '2027-02-01T15:00:00Z' }).expect(204);

    await markEpisodes(maya, show.episodes, { isDone: false }).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual([0, 1]);
  });

  it('stays with its author when a co-viewer unmarks', async () => {
    const { maya, sam, show } = await startWithGroup();
    await markEpisodes(maya, show.episodes).expect(204);

    await markEpisodes(sam, show.episodes, { isDone: false }).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual([3, 0]);
  });

  it('does not override a member’s later unmark', async () => {
    const { maya, sam, show } = await startWithGroup();
    await markEpisodes(sam, [show.episodes[0]], { isDone: false }).expect(204);

    await markEpisodes(maya, show.episodes, { updatedAt: '2027-02-01T15:00:00Z' }).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual([3, 2]);
  });

  it('reaches a member at the follow limit, who does not follow the item', async () => {
    const { maya, sam, show } = await startWithHousehold();
    for (let index = 0; index < FREE_FOLLOW_LIMIT; index += 1) await createFollowedItem(sam);
    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    await markEpisodes(maya, show.episodes).expect(204);

    expect(await getBody(sam, `/items/${show.id}`)).toMatchObject({
      isFollowed: false,
      progress: { watchedCount: 3 },
    });
  });

  it('counts for a co-viewer in another time zone from their air day', async () => {
    const { server, maya, sam } = await startWithHousehold();
    await maya.api.patch('/me').send({ timeZone: 'Pacific/Auckland' }).expect(200);
    const show = await createShow(server, [{ airDate: '2027-02-02' }]);
    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    await markEpisodes(maya, show.episodes).expect(204);

    expect(await getProgress(sam, show)).toMatchObject({ watchedCount: 0, airedCount: 0 });
    server.setNow('2027-02-02T00:00:00Z');
    expect(await getProgress(sam, show)).toMatchObject({ watchedCount: 1, airedCount: 1 });
  });
});

describe('one member’s answer to a prompt', () => {
  async function startWithPrompt() {
    const { server, maya, sam } = await startWithHousehold();
    const show = await createShow(server, [{ airDate: '2027-02-02' }]);
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    await server.runJobsAt('2027-02-03T08:00:00Z');
    return { maya, sam, show };
  }

  it('marks the episode for the group if it is Yes', async () => {
    const { maya, sam, show } = await startWithPrompt();

    await answerWatchPrompt(maya, show.episodes[0], { isWatched: true }).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual([1, 1]);
  });

  it('withdraws a co-viewer’s prompt if it is Yes', async () => {
    const { maya, sam, show } = await startWithPrompt();

    await answerWatchPrompt(maya, show.episodes[0], { isWatched: true }).expect(204);

    expect((await getBody(sam, '/watch-prompts')).watchPrompts).toEqual([]);
    expect((await listAlerts(sam)).map(({ kind }) => kind)).not.toContain('did_you_watch');
  });

  it('keeps a co-viewer’s prompt if it is Not Yet', async () => {
    const { maya, sam, show } = await startWithPrompt();

    await answerWatchPrompt(maya, show.episodes[0], { isWatched: false }).expect(204);

    expect((await getBody(sam, '/watch-prompts')).watchPrompts).toMatchObject([
      { alert: { prompt: { isRepeat: false } }, coViewers: [{ id: maya.id, displayName: 'Maya' }] },
    ]);
  });
});

describe('an undo', () => {
  const SHARED_MARK = { isDone: true };
  const SHARED_UNMARK = { isDone: false };
  const PERSONAL_MARK = { isDone: true, isPersonal: true };
  const PERSONAL_UNMARK = { isDone: false, isPersonal: true };

  it.each([
    ['reverts a shared mark', [SHARED_MARK], [0, 0]],
    ['restores the marks that an unmark reverted', [SHARED_MARK, SHARED_UNMARK], [3, 3]],
    ['does not share a personal mark', [PERSONAL_MARK, SHARED_UNMARK], [3, 0]],
    [
      'does not restore the marks that an earlier unmark reverted',
      [SHARED_MARK, SHARED_UNMARK, PERSONAL_MARK, SHARED_UNMARK],
      [3, 0],
    ],
    [
      'keeps the marks that an earlier mark set',
      [SHARED_MARK, PERSONAL_UNMARK, SHARED_MARK],
      [0, 3],
    ],
  ])('%s', async (_name, writes, expectedCounts) => {
    const { maya, sam, show } = await startWithGroup();
    for (const [index, write] of writes.entries()) {
      const updatedAt = `2027-02-01T17:0${index}:00Z`;
      await markEpisodes(maya, show.episodes, {
        ...write,
        updatedAt,
        mutationId: `${index}`,
      }).expect(204);
    }

    await undoMutation(maya, `${writes.length - 1}`).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual(expectedCounts);
  });
});

describe('a member who was added to a group while their follow is private', () => {
  async function startWithPrivateMember() {
    const { server, maya, sam } = await startWithHousehold();
    const show = await createShow(server, [{ airDate: '2027-02-02' }]);
    await followTarget(sam, show).expect(204);
    await setFollowPrivate(sam, show);
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    await server.runJobsAt('2027-02-03T08:00:00Z');
    return { maya, sam, show };
  }

  it('shares no mark', async () => {
    const { maya, sam, show } = await startWithPrivateMember();

    await markEpisodes(sam, show.episodes).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual([0, 1]);
  });

  it('shows no progress to the group', async () => {
    const { maya, sam, show } = await startWithPrivateMember();

    await markEpisodes(sam, show.episodes).expect(204);

    expect(await getCoViewerCounts(maya, show)).toEqual({ [sam.id]: 0 });
  });

  it('sees no co-viewer on the item', async () => {
    const { sam, show } = await startWithPrivateMember();

    expect(await getCoViewerNames(sam, show)).toEqual([]);
  });

  it('gets a prompt that names no co-viewer', async () => {
    const { sam } = await startWithPrivateMember();

    expect((await getBody(sam, '/watch-prompts')).watchPrompts).toMatchObject([{ coViewers: [] }]);
  });
});
