import { describe, expect, it } from 'vitest';

import { collectPushesAt } from '../../../test/alerts.js';
import { createUser, followTarget } from '../../../test/factories.js';
import {
  buildItem,
  buildRelease,
  getDetails,
  listBriefTitles,
  listChanges,
  startFollowing,
} from '../../../test/stub-catalog.js';

const NEXT_DAY = '2027-02-02T12:00:00Z';

function buildGameReleases(date) {
  return ['PC', 'PS5'].map((platform) => buildRelease('game', date, { platform }));
}

function buildTrailer(name) {
  return { name, url: `https://example.com/${name}` };
}

/** Follows a game dated `date`, then refreshes it at `instant` with `fields` changed. */
async function refreshGame(date, fields, instant = NEXT_DAY) {
  const game = buildItem('game', 'Starwright II', {
    releases: buildGameReleases(date),
    trailers: [buildTrailer('teaser')],
  });
  const catalog = await startFollowing([game]);
  Object.assign(game, fields);
  return { ...catalog, pushes: await collectPushesAt(catalog.user, instant) };
}

describe('date changes', () => {
  const delay = { releases: buildGameReleases('2027-03-19') };

  it('moves the release alert and sends one delay alert', async () => {
    const { user } = await refreshGame('2027-02-12', delay, '2027-02-11T12:00:00Z');

    expect(await collectPushesAt(user, '2027-02-12T08:00:00Z')).toMatchObject([{ kind: 'delay' }]);
    expect(await collectPushesAt(user, '2027-03-19T08:00:00Z')).toMatchObject([
      { kind: 'release' },
    ]);
    expect(await listChanges(user)).toMatchObject([
      {
        kind: 'date_moved',
        previousRelease: { date: '2027-02-12' },
        release: { date: '2027-03-19', platforms: ['PC', 'PS5'] },
      },
    ]);
  });

  it('shows the previous date on the item', async () => {
    const { user, target } = await refreshGame('2027-02-12', delay);

    expect((await getDetails(user, target)).releases).toMatchObject([
      { date: '2027-03-19', previousDate: '2027-02-12' },
    ]);
  });

  it('sends no delay alert for added precision', async () => {
    const { user, pushes } = await refreshGame('2027-Q1', delay);

    expect(pushes).toEqual([]);
    expect(await listChanges(user)).toMatchObject([{ kind: 'date_set' }]);
  });

  it('shows each region only the changes to its own date', async () => {
    const buildReleases = (usDate) => [
      buildRelease('theatrical', usDate, { region: 'US' }),
      buildRelease('theatrical', '2027-03-18', { region: 'DE' }),
    ];
    const movie = buildItem('movie', 'Perihelion', { releases: buildReleases('2027-02-12') });
    const { server, target } = await startFollowing([movie]);
    const users = await Promise.all(
      ['US', 'DE', 'NZ'].map((region) => createUser(server, { region })),
    );
    for (const user of users) await followTarget(user, target);

    movie.releases = buildReleases('2027-02-26');
    await server.runJobsAt(NEXT_DAY);

    const changeLists = await Promise.all(users.map((user) => listChanges(user)));
    expect(changeLists.map((changes) => changes.length)).toEqual([1, 0, 1]);
  });

  it('treats a region’s first own date as set, not delayed', async () => {
    const movie = buildItem('movie', 'Perihelion', {
      releases: [buildRelease('theatrical', '2027-02-12', { region: 'US' })],
    });
    const { server, user } = await startFollowing([movie]);

    movie.releases.push(buildRelease('theatrical', '2027-03-18', { region: 'GB' }));
    await server.runJobsAt(NEXT_DAY);

    expect(await listChanges(user)).toMatchObject([{ kind: 'date_set', isDelay: false }]);
  });

  it('keeps the dates when a response has none', async () => {
    const { user, target } = await refreshGame('2027-02-12', { releases: [] });

    expect((await getDetails(user, target)).nextRelease.date).toBe('2027-02-12');
    expect(await listChanges(user)).toEqual([]);
  });

  it('keeps the regional dates of a movie when a response has only its general date', async () => {
    const movie = buildItem('movie', 'Perihelion', {
      releases: [buildRelease('theatrical', '2027-02-12', { region: 'GB' })],
    });
    const { server, user, target } = await startFollowing([movie]);

    movie.releases = [buildRelease('theatrical', '2027-02-09')];
    await server.runJobsAt(NEXT_DAY);

    expect((await getDetails(user, target)).nextRelease.date).toBe('2027-02-12');
  });

  it('reports a cancellation and removes the title from the brief', async () => {
    const { user } = await refreshGame('2027-02-12', { lifecycle: 'canceled' });

    expect(await listChanges(user)).toMatchObject([{ kind: 'canceled' }]);
    expect(await listBriefTitles(user)).toEqual([]);
  });
});

describe('GET /catalog-changes', () => {
  const twoChanges = {
    releases: buildGameReleases('2027-03-19'),
    trailers: ['launch', 'teaser'].map(buildTrailer),
  };

  it('filters by kind', async () => {
    const { user } = await refreshGame('2027-02-12', twoChanges);

    expect(await listChanges(user, { filter: 'trailers' })).toMatchObject([
      {
        kind: 'trailer',
        trailerUrl: 'https://example.com/launch',
        item: { title: 'Starwright II' },
      },
    ]);
  });

  it('pages', async () => {
    const { user } = await refreshGame('2027-02-12', twoChanges);

    const firstPage = await user.api.get('/catalog-changes?limit=1');
    const secondPage = await user.api.get('/catalog-changes?limit=1&offset=1');

    expect(firstPage.body).toMatchObject({ changes: [{ kind: 'trailer' }], nextOffset: 1 });
    expect(secondPage.body).toMatchObject({ changes: [{ kind: 'date_moved' }], nextOffset: null });
  });

  it('leaves out changes from before the follow', async () => {
    const { server, target } = await refreshGame('2027-02-12', twoChanges);
    server.setNow('2027-02-02T13:00:00Z');
    const laterFollower = await createUser(server);
    await followTarget(laterFollower, target);

    expect(await listChanges(laterFollower)).toEqual([]);
  });

  it('leaves out unfollowed titles', async () => {
    const { user, target } = await refreshGame('2027-02-12', twoChanges);
    await followTarget(user, target, { isFollowed: false });

    expect(await listChanges(user)).toEqual([]);
  });
});
