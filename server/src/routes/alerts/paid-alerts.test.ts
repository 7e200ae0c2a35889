import { describe, expect, it } from 'vitest';

import {
  addDeviceUser,
  collectPushesAt,
  countPushesAround,
  createDeviceUser,
  getPushes,
} from '../../../test/alerts.js';
import {
  buildUser,
  createCreator,
  createFollowedItem,
  createItem,
  followTarget,
  insertRows,
} from '../../../test/factories.js';

const CHANGE_INSTANT = '2027-02-11T12:00:00Z';
const NEXT_MORNING = '2027-02-12T08:00:00Z';
const DELAY = {
  kind: 'date_moved',
  isDelay: true,
  releaseType: 'game',
  previousDate: '2027-02-12',
  date: '2027-03-19',
  datePrecision: 'day',
};

async function createGameFollower(attributes = {}) {
  const user = await createDeviceUser({ plan: 'paid', ...attributes });
  return { ...user, game: await createFollowedItem(user, { category: 'game' }) };
}

async function recordChange(user, fields) {
  const change = { itemId: user.game.id, createdAt: Date.parse(CHANGE_INSTANT), ...fields };
  await insertRows(user.server, 'CatalogChange', [change]);
  await user.server.runJobsAt(CHANGE_INSTANT);
}

describe('delays', () => {
  it('alerts a paid follower and not a free one', async () => {
    const user = await createGameFollower();
    const freeUser = await addDeviceUser(user.server);
    await followTarget(freeUser, user.game);
    await recordChange(user, DELAY);

    await user.server.runJobsAt(NEXT_MORNING);

    expect(getPushes(user)).toMatchObject([{ kind: 'delay', body: 'Delayed to 19 Mar 2027' }]);
    expect(getPushes(freeUser)).toEqual([]);
  });

  it('queues one alert for each of more followers than one batch holds', async () => {
    const user = await createGameFollower();
    const { server } = user;
    const { Follow } = server.context.database.models;
    const follow = (await Follow.findOne()).get();
    const userRows = Array.from({ length: 500 }, () => buildUser(server, { plan: 'paid' }));
    const otherUsers = await insertRows(server, 'User', userRows);
    await insertRows(
      server,
      'Follow',
      otherUsers.map(({ id }) => ({ ...follow, userId: id })),
    );

    await recordChange(user, DELAY);

    const jobs = await server.context.database.selectRows('SELECT id FROM alert_jobs');
    expect(jobs).toHaveLength(501);
  });

  it('does not alert a user who followed after the change', async () => {
    const user = await createGameFollower();
    const laterFollower = await addDeviceUser(user.server, { plan: 'paid' });
    user.server.setNow(CHANGE_INSTANT);
    await followTarget(laterFollower, user.game).expect(204);
    await recordChange(user, { ...DELAY, createdAt: Date.parse(CHANGE_INSTANT) - 1000 });

    expect(await collectPushesAt(laterFollower, NEXT_MORNING)).toEqual([]);
  });

  it('alerts at the hour of its kind', async () => {
    const user = await createGameFollower({ alertHoursByKind: { delay: 18 } });
    await recordChange(user, DELAY);

    expect(await countPushesAround(user, '2027-02-11T18:00:00Z')).toEqual([0, 1, 0]);
  });

  it.each([
    ['added precision', { ...DELAY, kind: 'date_set', isDelay: false }],
    ['a delay in another region', { ...DELAY, regions: ['US'] }],
  ])('does not alert for %s', async (_name, change) => {
    const user = await createGameFollower();
    await recordChange(user, change);

    expect(await collectPushesAt(user, NEXT_MORNING)).toEqual([]);
  });

  it('does not alert when the date moves back before the alert hour', async () => {
    const user = await createGameFollower();
    await recordChange(user, DELAY);
    await recordChange(user, { ...DELAY, isDelay: false, date: DELAY.previousDate });

    expect(await collectPushesAt(user, NEXT_MORNING)).toEqual([]);
  });

  it('alerts for a delay to a date whose earlier alert was withheld', async () => {
    const user = await createGameFollower();
    await recordChange(user, DELAY);
    await recordChange(user, { ...DELAY, isDelay: false, date: DELAY.previousDate });
    await user.server.runJobsAt(NEXT_MORNING);
    const change = { ...DELAY, itemId: user.game.id, createdAt: Date.parse('2027-02-20T12:00Z') };
    await insertRows(user.server, 'CatalogChange', [change]);

    expect(await collectPushesAt(user, '2027-02-21T08:00:00Z')).toMatchObject([
      { kind: 'delay', body: 'Delayed to 19 Mar 2027' },
    ]);
  });

  it('alerts once with the latest state after two delays', async () => {
    const user = await createGameFollower();
    await recordChange(user, DELAY);
    await recordChange(user, { ...DELAY, date: null, datePrecision: null });

    expect(await collectPushesAt(user, NEXT_MORNING)).toMatchObject([
      { body: 'Delayed, with no new date yet' },
    ]);
  });

  it('does not alert when the kind is switched off before the alert hour', async () => {
    const user = await createGameFollower();
    await recordChange(user, DELAY);
    await user.api.patch('/me').send({ alertKinds: ['release'] });

    expect(await collectPushesAt(user, NEXT_MORNING)).toEqual([]);
  });
});

it('alerts once for two trailers found together', async () => {
  const user = await createGameFollower();
  await recordChange(user, { kind: 'trailer' });
  await recordChange(user, { kind: 'trailer' });

  expect(await collectPushesAt(user, NEXT_MORNING)).toMatchObject([{ kind: 'trailer' }]);
});

describe('tickets', () => {
  async function createEventFollower(attributes) {
    const user = await createDeviceUser({ plan: 'paid', ...attributes });
    await createFollowedItem(user, {
      category: 'event',
      releases: [{ type: 'event', date: '2027-06-01' }],
      onSaleAt: Date.parse('2027-02-12T10:00:00Z'),
    });
    return user;
  }

  it.each([
    [7, '2027-02-12T07:00:00Z'],
    [18, '2027-02-12T09:00:00Z'],
  ])('with hour %i alerts at %s for a sale at 10:00', async (tickets, expectedInstant) => {
    const user = await createEventFollower({ alertHoursByKind: { tickets } });

    expect(await countPushesAround(user, expectedInstant)).toEqual([0, 1, 0]);
  });

  it('alerts for the undated event of a followed performer', async () => {
    const user = await createDeviceUser({ plan: 'paid' });
    const coordinates = { latitude: 53.48, longitude: -2.24 };
    await user.api
      .post('/event-locations')
      .send({ name: 'Manchester', ...coordinates })
      .expect(201);
    const performer = await createCreator(user.server, { kind: 'performer' });
    await createItem(user.server, {
      category: 'event',
      creators: [performer],
      releases: [{ type: 'event', date: null }],
      onSaleAt: Date.parse('2027-02-12T10:00:00Z'),
      ...coordinates,
    });
    await followTarget(user, performer);

    expect(await collectPushesAt(user, NEXT_MORNING)).toMatchObject([{ kind: 'tickets' }]);
  });

  it('does not alert a free user', async () => {
    const user = await createEventFollower({ plan: 'free' });

    expect(await collectPushesAt(user, NEXT_MORNING)).toEqual([]);
  });
});
