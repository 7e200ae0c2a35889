import { describe, expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createItem,
  createUser,
  followTarget,
  markEpisodes,
} from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';

async function getMyList(user, query) {
  return (await user.api.get('/my-list').query(query).expect(200)).body;
}

describe('GET /my-list', () => {
  it('groups shows by status, with a show in mid-season under coming_soon', async () => {
    const user = await createUser(await startTestServer());
    const episodes = buildWeeklyEpisodes('2026-05-01', 3);
    await createFollowedItem(user, {
      category: 'tv',
      title: 'Ended',
      episodes,
      lifecycle: 'ended',
    });
    await createFollowedItem(user, { category: 'tv', title: 'Undated', episodes });
    await createFollowedItem(user, {
      category: 'tv',
      title: 'Airing',
      episodes: buildWeeklyEpisodes('2027-01-22', 4),
    });

    const { entries } = await getMyList(user, { category: 'tv' });

    expect(entries.map((entry) => [entry.group, entry.item.title])).toEqual([
      ['coming_soon', 'Airing'],
      ['awaiting_season', 'Undated'],
      ['aired', 'Ended'],
    ]);
  });

  it.each([
    ['date', ['Cove', 'Zinc', 'The Birch', 'Ash']],
    ['title', ['The Birch', 'Cove', 'Zinc', 'Ash']],
    ['followed_at', ['Cove', 'The Birch', 'Zinc', 'Ash']],
  ])('sorts by %s within groups and across pages', async (sort, expectedTitles) => {
    const user = await createUser(await startTestServer());
    const books = [
      { title: 'Zinc', date: '2027-04-01' },
      { title: 'The Birch', date: '2027-05-01' },
      { title: 'Cove', date: '2027-03-01' },
      { title: 'Ash', date: '2020-01-01' },
    ];
    for (const [index, book] of books.entries()) {
      user.server.setNow(`2027-02-01T12:0${index}:00Z`);
      await createFollowedItem(user, book);
    }

    const pages = await Promise.all(
      [0, 2].map((offset) => getMyList(user, { category: 'book', sort, offset, limit: 2 })),
    );

    const titles = pages.flatMap(({ entries }) => entries.map(({ item }) => item.title));
    expect(titles).toEqual(expectedTitles);
  });

  it('orders other categories as upcoming, undated, released', async () => {
    const user = await createUser(await startTestServer());
    for (const date of ['2019', null, '2027-06', '2026-12-01', '2027-02-12']) {
      await createFollowedItem(user, { title: String(date), date });
    }

    const { entries } = await getMyList(user, { category: 'book' });

    expect(entries.map((entry) => entry.item.title)).toEqual([
      '2027-02-12',
      '2027-06',
      'null',
      '2026-12-01',
      '2019',
    ]);
  });

  it('includes the progress of each item', async () => {
    const user = await createUser(await startTestServer());
    const show = await createFollowedItem(user, {
      category: 'tv',
      episodes: buildWeeklyEpisodes('2027-01-15', 8),
    });
    await markEpisodes(user, show.episodes.slice(0, 2));

    const { entries } = await getMyList(user, { category: 'tv' });

    expect(entries[0].progress).toMatchObject({
      watchedCount: 2,
      airedCount: 3,
      nextEpisode: { number: 3 },
    });
  });

  it('lists a creator in their category with their next work', async () => {
    const user = await createUser(await startTestServer());
    const artist = await createCreator(user.server, { kind: 'artist' });
    for (const date of ['2009', '2028', '2027-03-05']) {
      await createItem(user.server, { category: 'music', title: date, date, creators: [artist] });
    }
    await followTarget(user, artist);

    expect(await getMyList(user, { category: 'music' })).toMatchObject({
      categoryCounts: { music: 1, book: 0 },
      entries: [{ creator: { id: artist.id }, nextItem: { title: '2027-03-05' } }],
    });
  });

  it.each([
    ['cafe manana', 'Café Mañana'],
    ['walkup', 'Fourth Floor Walk-Up'],
    ["I'M EARLY", 'Sorry I’m Early'],
  ])('matches the filter %j to %j', async (filter, title) => {
    const user = await createUser(await startTestServer());
    await createFollowedItem(user, { title });
    await createFollowedItem(user, { title: 'Other' });

    const { entries } = await getMyList(user, { category: 'book', filter });

    expect(entries.map((entry) => entry.item.title)).toEqual([title]);
  });

  it('returns the offset of the next page', async () => {
    const user = await createUser(await startTestServer());
    for (const title of ['A', 'B', 'C']) await createFollowedItem(user, { title });

    const page = await getMyList(user, { category: 'book', offset: 1, limit: 1 });

    expect(page).toMatchObject({ entries: [{ item: { title: 'B' } }], nextOffset: 2 });
  });
});
