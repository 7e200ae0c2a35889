import { describe, expect, it } from 'vitest';

import { countPushesAround, createDeviceUser, getPushes } from '../../../test/alerts.js';
import {
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createItem,
  createUser,
  followTarget,
  insertRows,
  markEpisodes,
} from '../../../test/factories.js';
import { getBody, muteTarget } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';

async function createPaidUser() {
  return createUser(await startTestServer(), { plan: 'paid' });
}

describe('GET /weekly-brief', () => {
  it('lists the releases of each day from Monday to Sunday', async () => {
    const user = await createPaidUser();
    for (const date of ['2027-01-31', '2027-02-01', '2027-02-07', '2027-02-08']) {
      await createFollowedItem(user, { date });
    }
    user.server.setNow('2027-02-07T23:00:00Z');

    const { startDate, days } = await getBody(user, '/weekly-brief');

    expect(startDate).toBe('2027-02-01');
    expect(days.map((day) => day.releases.length)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  it('sets isMuted on the release of a muted item', async () => {
    const user = await createPaidUser();
    await muteTarget(user, await createFollowedItem(user, { title: 'Tides', date: '2027-02-01' }));
    await createFollowedItem(user, { title: 'Whiteout', date: '2027-02-01' });

    expect((await getBody(user, '/weekly-brief')).days[0].releases).toMatchObject([
      { title: 'Tides', isMuted: true },
      { title: 'Whiteout', isMuted: false },
    ]);
  });

  it.each([true, false])('copies isMuted %s from a creator to their work', async (isMuted) => {
    const user = await createPaidUser();
    const creator = await createCreator(user.server);
    await followTarget(user, creator).expect(204);
    await createItem(user.server, { date: '2027-02-01', creators: [creator] });
    if (isMuted) await muteTarget(user, creator);

    expect((await getBody(user, '/weekly-brief')).days[0].releases).toMatchObject([{ isMuted }]);
  });

  it('lists a moved date until the end of the following week', async () => {
    const user = await createPaidUser();
    const item = await createFollowedItem(user, { date: '2027-03-19' });
    await insertRows(user.server, 'CatalogChange', [
      {
        itemId: item.id,
        kind: 'date_moved',
        releaseType: 'publication',
        date: '2027-03-19',
        datePrecision: 'day',
        previousDate: '2027-02-12',
        previousDatePrecision: 'day',
        isDelay: true,
        createdAt: user.server.context.clock.getNow(),
      },
    ]);

    user.server.setNow('2027-02-14T12:00:00Z');
    expect((await getBody(user, '/weekly-brief')).dateChanges).toMatchObject([
      { previousRelease: { date: '2027-02-12' }, release: { date: '2027-03-19' } },
    ]);

    user.server.setNow('2027-02-15T12:00:00Z');
    expect((await getBody(user, '/weekly-brief')).dateChanges).toEqual([]);
  });

  it('lists only shows with an aired episode that is unwatched', async () => {
    const user = await createPaidUser();
    const show = { category: 'tv', episodes: buildWeeklyEpisodes('2027-01-20', 4) };
    await createFollowedItem(user, { ...show, title: 'Night Desk' });
    const watchedShow = await createFollowedItem(user, show);
    await markEpisodes(user, watchedShow.episodes.slice(0, 2));

    expect((await getBody(user, '/weekly-brief')).unwatchedShows).toMatchObject([
      { item: { title: 'Night Desk' }, progress: { airedCount: 2, watchedCount: 0 } },
    ]);
  });
});

describe('the announcement', () => {
  it('is sent once on the local Monday at the alert hour', async () => {
    const user = await createDeviceUser({ plan: 'paid', timeZone: 'Pacific/Auckland' });

    expect(await countPushesAround(user, '2027-02-07T19:00:00Z')).toEqual([0, 1, 0]);
    expect(getPushes(user)).toMatchObject([{ kind: 'weekly_brief' }]);
  });

  it.each([{ plan: 'free' }, { plan: 'paid', alertKinds: ['release'] }])(
    'is not sent for %j',
    async (attributes) => {
      const user = await createDeviceUser(attributes);

      expect(await countPushesAround(user, '2027-02-08T08:00:00Z')).toEqual([0, 0, 0]);
    },
  );
});
