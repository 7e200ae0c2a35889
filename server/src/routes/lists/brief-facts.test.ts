import { describe, expect, it } from 'vitest';

import {
  buildMutation,
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createItem,
  createShow,
  createUser,
  followTarget,
  markEpisodes,
} from '../../../test/factories.js';
import { setWatchGroup, startWithHousehold } from '../../../test/households.js';
import { startTestServer } from '../../../test/test-server.js';

async function createViewer(attributes = {}) {
  return createUser(await startTestServer({ now: '2027-02-10T12:00:00Z' }), attributes);
}

async function getBrief(user) {
  return (await user.api.get('/brief').expect(200)).body;
}

describe('marks', () => {
  it('lists the episodes of a release with the user’s own marks', async () => {
    const user = await createViewer();
    const airDates = ['2027-02-09', '2027-02-10', '2027-02-10', '2027-02-11'];
    const show = await createShow(
      user.server,
      airDates.map((airDate) => ({ airDate })),
    );
    const [, second, third, fourth] = show.episodes;
    await followTarget(user, show);
    await markEpisodes(user, [second]);
    await markEpisodes(await createUser(user.server), [third]);

    expect(await getBrief(user)).toMatchObject({
      recentReleases: [
        {
          episodes: [
            { id: second.id, season: 1, number: 2, isDone: true },
            { id: third.id, isDone: false },
          ],
        },
      ],
      upcomingReleases: [{ episodes: [{ id: fourth.id, isDone: false }] }],
    });
  });

  it('finds an episode whose local day differs from its air date', async () => {
    const user = await createViewer({ timeZone: 'Europe/London' });
    const show = await createShow(user.server, [
      { airDate: '2027-02-09', airsAt: '2027-02-10T02:00:00Z' },
    ]);
    await followTarget(user, show);

    expect((await getBrief(user)).recentReleases).toMatchObject([
      { date: '2027-02-10', episodes: [{ id: show.episodes[0].id }] },
    ]);
  });

  it('says which books are finished', async () => {
    const user = await createViewer();
    const book = await createFollowedItem(user, { title: 'A', date: '2027-02-09' });
    await createFollowedItem(user, { title: 'B', date: '2027-02-09' });
    await user.api.put(`/items/${book.id}/mark`).send(buildMutation(user, { isDone: true }));

    expect((await getBrief(user)).recentReleases).toMatchObject([
      { title: 'A', isFinished: true, episodes: [] },
      { title: 'B', isFinished: false },
    ]);
  });
});

it('names co-viewers to the members of the group only', async () => {
  const { server, maya, sam, noor } = await startWithHousehold();
  const show = await createShow(server, buildWeeklyEpisodes('2027-03-01', 1));
  for (const user of [maya, noor]) await followTarget(user, show);
  await setWatchGroup(maya, show, [maya, sam]);

  expect((await getBrief(maya)).upcomingReleases[0].coViewers).toMatchObject([
    { displayName: 'Sam' },
  ]);
  expect((await getBrief(noor)).upcomingReleases[0].coViewers).toEqual([]);
});

describe('events', () => {
  async function createEvent(user, attributes = {}) {
    const creator = await createCreator(user.server, { kind: 'performer', name: 'Juniper Vale' });
    const releases = [{ type: 'event', date: '2027-03-20' }];
    const event = await createItem(user.server, {
      category: 'event',
      releases,
      creators: [creator],
      ...attributes,
    });
    return { creator, event };
  }

  it.each([
    ['2027-02-12T10:00:00.000Z', { startsAt: '2027-02-12T10:00:00.000Z' }],
    ['2027-02-10T10:00:00.000Z', null],
  ])('names the performer, and gives a sale at %s as %o', async (onSaleAt, expected) => {
    const user = await createViewer();
    const { event } = await createEvent(user, { onSaleAt: Date.parse(onSaleAt) });
    await followTarget(user, event);

    expect((await getBrief(user)).upcomingReleases).toMatchObject([
      { event: { performerName: 'Juniper Vale', nextSale: expected } },
    ]);
  });

  it('requests a location for a touring creator until the user has one', async () => {
    const user = await createViewer();
    await followTarget(user, (await createEvent(user)).creator);
    expect((await getBrief(user)).isEventLocationMissing).toBe(true);

    await user.api
      .post('/event-locations')
      .send({ name: 'Leeds', latitude: 53.8, longitude: -1.55 });

    expect((await getBrief(user)).isEventLocationMissing).toBe(false);
  });

  it('requests no location for a creator whose only event is canceled', async () => {
    const user = await createViewer();
    await followTarget(user, (await createEvent(user, { lifecycle: 'canceled' })).creator);

    expect((await getBrief(user)).isEventLocationMissing).toBe(false);
  });
});
