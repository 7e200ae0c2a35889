import { describe, expect, it } from 'vitest';

import {
  collectPushesAt,
  countPushesAround,
  createDeviceUser,
  getPushes,
  setReleaseDate,
} from '../../../test/alerts.js';
import { createFollowedItem } from '../../../test/factories.js';

describe('time zones', () => {
  it.each([
    ['America/Los_Angeles', '2027-02-12T16:00:00Z'],
    ['Pacific/Auckland', '2027-02-11T19:00:00Z'],
  ])('alerts a user in %s at %s', async (timeZone, expectedInstant) => {
    const user = await createDeviceUser({ timeZone });
    await createFollowedItem(user, { date: '2027-02-12' });

    expect(await countPushesAround(user, expectedInstant)).toEqual([0, 1, 0]);
  });

  it('alerts and prompts by the local day of an air instant', async () => {
    const user = await createDeviceUser({ timeZone: 'Australia/Sydney' });
    const episodes = [{ number: 4, airDate: '2027-02-07', airsAt: '2027-02-07T21:00:00-05:00' }];
    await createFollowedItem(user, { category: 'tv', episodes });

    expect(await collectPushesAt(user, '2027-02-07T08:00:00+11:00')).toEqual([]);
    expect(await collectPushesAt(user, '2027-02-08T08:00:00+11:00')).toMatchObject([
      { kind: 'release', body: 'Out today: S1 E4 at 13:00' },
    ]);
    expect(await collectPushesAt(user, '2027-02-09T08:00:00+11:00')).toMatchObject([
      { kind: 'did_you_watch' },
    ]);
  });

  it.each([
    [8, '2027-03-13T13:00:00Z', '2027-03-14T12:00:00Z'],
    [2, '2027-03-13T07:00:00Z', '2027-03-14T07:00:00Z'],
  ])('alerts once a day at hour %i across a DST change', async (alertHour, ...expectedInstants) => {
    const user = await createDeviceUser({ timeZone: 'America/New_York', alertHour });
    await createFollowedItem(user, { date: '2027-03-13' });
    await createFollowedItem(user, { date: '2027-03-14' });

    for (const instant of expectedInstants) {
      expect(await countPushesAround(user, instant)).toEqual([0, 1, 0]);
    }
  });

  it('alerts in the new time zone after travel', async () => {
    const user = await createDeviceUser({ timeZone: 'America/New_York' });
    await createFollowedItem(user, { date: '2027-02-12' });
    await user.server.runJobsAt('2027-02-10T12:00:00Z');

    await user.api.patch('/me').send({ timeZone: 'America/Los_Angeles' });

    expect(await countPushesAround(user, '2027-02-12T16:00:00Z')).toEqual([0, 1, 0]);
  });

  it('does not repeat an episode alert when travel changes its local day', async () => {
    const user = await createDeviceUser({ timeZone: 'America/New_York', alertKinds: ['release'] });
    const episodes = [{ airDate: '2027-02-07', airsAt: '2027-02-07T21:00:00-05:00' }];
    await createFollowedItem(user, { category: 'tv', episodes });
    await user.server.runJobsAt('2027-02-07T13:00:00Z');

    await user.api.patch('/me').send({ timeZone: 'Europe/London' });
    await user.server.runJobsAt('2027-02-08T08:00:00Z');

    expect(getPushes(user)).toHaveLength(1);
  });
});

describe('alert hour', () => {
  it.each([6, 23])('applies a change to hour %i', async (alertHour) => {
    const user = await createDeviceUser();
    await createFollowedItem(user, { date: '2027-02-12' });
    await user.server.runJobsAt('2027-02-11T20:00:00Z');

    await user.api.patch('/me').send({ alertHour });

    const expectedInstant = new Date(Date.UTC(2027, 1, 12, alertHour)).toISOString();
    expect(await countPushesAround(user, expectedInstant)).toEqual([0, 1, 0]);
  });

  it('ignores a stored per-kind hour on the free plan', async () => {
    const user = await createDeviceUser({ alertHoursByKind: { release: 18 } });
    await createFollowedItem(user, { date: '2027-02-12' });

    expect(await countPushesAround(user, '2027-02-12T08:00:00Z')).toEqual([0, 1, 0]);
  });

  it('alerts after the clock has moved backwards', async () => {
    const user = await createDeviceUser();
    await createFollowedItem(user, { date: '2027-02-12' });
    await user.server.runJobsAt('2027-06-01T12:00:00Z');

    expect(await collectPushesAt(user, '2027-02-12T08:00:00Z')).toHaveLength(1);
  });
});

describe('precision and regions', () => {
  it('never alerts for a date with year precision', async () => {
    const user = await createDeviceUser();
    await createFollowedItem(user, { category: 'music', date: '2028' });

    await user.server.runJobsAt('2028-01-01T08:00:00Z');
    await user.server.runJobsAt('2028-12-31T08:00:00Z');

    expect(getPushes(user)).toEqual([]);
  });

  it('alerts once a quarter becomes an exact date', async () => {
    const user = await createDeviceUser();
    const game = await createFollowedItem(user, { category: 'game', date: '2027-Q3' });
    await user.server.runJobsAt('2027-09-05T12:00:00Z');

    await setReleaseDate(user.server, game, '2027-09-24');

    expect(await countPushesAround(user, '2027-09-24T07:00:00Z')).toEqual([0, 1, 0]);
  });

  it('alerts on the date of the user’s region only', async () => {
    const user = await createDeviceUser({ region: 'DE', timeZone: 'Europe/Berlin' });
    const releases = [
      { type: 'theatrical', region: 'US', date: '2027-02-12' },
      { type: 'theatrical', region: 'DE', date: '2027-03-18' },
    ];
    await createFollowedItem(user, { category: 'movie', releases });

    expect(await collectPushesAt(user, '2027-02-12T07:00:00Z')).toEqual([]);
    expect(await collectPushesAt(user, '2027-03-18T07:00:00Z')).toHaveLength(1);
  });

  it('words the theatrical and streaming alerts differently', async () => {
    const user = await createDeviceUser();
    const releases = [
      { type: 'theatrical', date: '2027-06-04' },
      { type: 'streaming', date: '2027-07-16' },
    ];
    await createFollowedItem(user, { category: 'movie', releases });

    await user.server.runJobsAt('2027-06-04T07:00:00Z');
    await user.server.runJobsAt('2027-07-16T07:00:00Z');

    expect(getPushes(user).map((push) => push.body)).toEqual([
      'Out today: In cinemas',
      'Out today: Streaming',
    ]);
  });
});

describe('moved dates', () => {
  it('alerts on the new date only', async () => {
    const user = await createDeviceUser();
    const game = await createFollowedItem(user, { date: '2027-02-12' });
    await user.server.runJobsAt('2027-02-11T12:00:00Z');

    await setReleaseDate(user.server, game, '2027-03-19');

    expect(await collectPushesAt(user, '2027-02-12T08:00:00Z')).toEqual([]);
    expect(await collectPushesAt(user, '2027-03-19T08:00:00Z')).toHaveLength(1);
  });

  it('alerts once for a date that moves and moves back', async () => {
    const user = await createDeviceUser();
    const game = await createFollowedItem(user, { date: '2027-02-12' });
    await setReleaseDate(user.server, game, '2027-03-19');
    await user.server.runJobsAt('2027-02-11T12:00:00Z');

    await setReleaseDate(user.server, game, '2027-02-12');

    expect(await countPushesAround(user, '2027-02-12T08:00:00Z')).toEqual([0, 1, 0]);
    expect(await collectPushesAt(user, '2027-03-19T08:00:00Z')).toEqual([]);
  });
});

describe('late alerts', () => {
  it('defers a release found after 21:00 to the next morning', async () => {
    const user = await createDeviceUser();
    await createFollowedItem(user, { date: '2027-02-12' });

    expect(await collectPushesAt(user, '2027-02-12T21:00:00Z')).toEqual([]);
    expect(await collectPushesAt(user, '2027-02-13T08:00:00Z')).toMatchObject([
      { body: 'Out yesterday: New book' },
    ]);
  });

  it('drops a release that is two days old', async () => {
    const user = await createDeviceUser();
    await createFollowedItem(user, { date: '2027-02-12' });

    expect(await collectPushesAt(user, '2027-02-14T08:00:00Z')).toEqual([]);
  });
});
