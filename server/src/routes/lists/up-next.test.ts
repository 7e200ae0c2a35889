import { describe, expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createItem,
  followTarget,
  markEpisodes,
  undoMutation,
} from '../../../test/factories.js';
import { getBody, markItem, startWithUsers } from '../../../test/social.js';
import {
  createFollowedMovie,
  createFollowedShow,
  getUpNext,
  hideItem,
  listUpNextTitles,
} from '../../../test/up-next.js';

describe('GET /up-next', () => {
  it('lists a show’s unwatched aired episodes, from the first gap', async () => {
    const [maya] = await startWithUsers('Maya');
    const episodes = [
      ...buildWeeklyEpisodes('2027-01-01', 4),
      { number: null, airDate: '2027-01-02' },
      { number: 5, airDate: '2027-02-01', airsAt: '2027-02-01T21:00:00Z' },
    ];
    const show = await createFollowedShow(maya, 'Show', { episodes });
    await markEpisodes(maya, [show.episodes[0], show.episodes[2]]).expect(204);

    expect((await getUpNext(maya)).entries).toMatchObject([
      {
        releasedCount: 4,
        episodes: [{ number: 2 }, { number: 4 }],
        viewers: [{ id: maya.id, watchedCount: 2, unwatchedIndexes: [0, 1] }],
      },
    ]);
  });

  it('omits what is caught up, finished, not out or an event', async () => {
    const [maya] = await startWithUsers('Maya');
    await markEpisodes(maya, (await createFollowedShow(maya, 'Caught up')).episodes).expect(204);
    await markItem(maya, await createFollowedMovie(maya, 'Finished'));
    await createFollowedItem(maya, { date: '2027-02-02' });
    await createFollowedItem(maya, { date: '2027-02' });
    await createFollowedItem(maya, { category: 'event', date: '2027-01-02' });

    expect((await getUpNext(maya)).counts).toEqual({ watch: 0, read: 0, listen: 0, play: 0 });
  });

  it('orders new episodes, then the most recently watched, then what is not started', async () => {
    const [maya] = await startWithUsers('Maya');
    await createFollowedMovie(maya, 'Old movie');
    await createFollowedShow(maya, 'Not started');
    for (const [title, episodeCount, updatedAt] of [
      ['Last week', 1, '2027-01-25T20:00:00Z'],
      ['Was caught up', 2, '2027-01-09T20:00:00Z'],
      ['Yesterday', 1, '2027-01-31T20:00:00Z'],
    ]) {
      const { episodes } = await createFollowedShow(maya, title);
      await markEpisodes(maya, episodes.slice(0, episodeCount), { updatedAt }).expect(204);
    }

    expect(await listUpNextTitles(maya)).toEqual([
      'Was caught up',
      'Yesterday',
      'Last week',
      'Not started',
      'Old movie',
    ]);
  });

  it('pages one activity or category, and counts every activity', async () => {
    const [maya] = await startWithUsers('Maya');
    await createFollowedShow(maya, 'Show');
    await createFollowedMovie(maya, 'Movie');
    await createFollowedItem(maya, { title: 'Book', date: '2027-02-01' });

    expect(await getUpNext(maya, { limit: 1 })).toMatchObject({
      counts: { watch: 2, read: 1, listen: 0, play: 0 },
      entries: [{ item: { title: 'Show' } }],
      nextOffset: 1,
    });
    expect(await listUpNextTitles(maya, { offset: 1 })).toEqual(['Movie']);
    expect(await listUpNextTitles(maya, { category: 'tv' })).toEqual(['Show']);
    expect(await listUpNextTitles(maya, { category: 'read' })).toEqual(['Book']);
  });

  it('keeps a work that came out while its creator was followed, without a follow', async () => {
    const [maya] = await startWithUsers('Maya');
    const { server } = maya;
    const creators = [await createCreator(server)];
    await createItem(server, { title: 'Earlier', date: '2027-01-31', creators });
    await createItem(server, { title: 'Later', date: '2027-02-03', creators });
    await followTarget(maya, creators[0]).expect(204);

    server.setNow('2027-03-01T12:00:00Z');

    expect(await listUpNextTitles(maya, { category: 'read' })).toEqual(['Later']);
    expect((await getBody(maya, '/me')).followCount).toBe(1);
  });

  it('filters by the runtime of the next episode, or else of the item', async () => {
    const [maya] = await startWithUsers('Maya');
    const episodes = [70, 30].map((runtimeMinutes) => ({ airDate: '2027-01-20', runtimeMinutes }));
    await createFollowedShow(maya, 'Long pilot', { episodes, runtimeMinutes: 30 });
    const show = await createFollowedShow(maya, 'Past the pilot', { episodes });
    await markEpisodes(maya, [show.episodes[0]]).expect(204);
    await createFollowedShow(maya, 'Sitcom', { runtimeMinutes: 22 });
    await createFollowedMovie(maya, 'Feature', { runtimeMinutes: 114 });
    await createFollowedMovie(maya, 'Unknown');

    expect(await listUpNextTitles(maya, { maxRuntimeMinutes: 30 })).toEqual([
      'Past the pilot',
      'Sitcom',
    ]);
  });
});

describe('a hidden item', () => {
  async function startWithHiddenShow() {
    const [maya] = await startWithUsers('Maya');
    const show = await createFollowedShow(maya, 'Show');
    await hideItem(maya, show, { mutationId: 'hide' });
    maya.server.setNow('2027-02-01T13:00:00Z');
    return { maya, show };
  }

  it('is listed only on request', async () => {
    const { maya } = await startWithHiddenShow();

    expect(await listUpNextTitles(maya)).toEqual([]);
    expect(await listUpNextTitles(maya, { hiddenItems: 'include' })).toEqual(['Show']);
  });

  it('returns after Undo', async () => {
    const { maya } = await startWithHiddenShow();

    await undoMutation(maya, 'hide').expect(204);

    expect(await listUpNextTitles(maya)).toEqual(['Show']);
  });

  it('returns after a later mark', async () => {
    const { maya, show } = await startWithHiddenShow();

    await markEpisodes(maya, [show.episodes[0]]).expect(204);

    expect(await listUpNextTitles(maya)).toEqual(['Show']);
  });

  it('stays hidden when an earlier mark arrives late', async () => {
    const { maya, show } = await startWithHiddenShow();

    await markEpisodes(maya, [show.episodes[0]], { updatedAt: '2027-02-01T11:00:00Z' }).expect(204);

    expect(await listUpNextTitles(maya)).toEqual([]);
  });

  it('is exported, and deleted with the account', async () => {
    const { maya } = await startWithHiddenShow();
    expect((await getBody(maya, '/me/export')).records.hiddenItems).toMatchObject([
      { title: 'Show' },
    ]);

    await maya.api.delete('/me').expect(204);

    expect(await maya.server.context.database.models.HiddenItem.count()).toBe(0);
  });
});
