import { describe, expect, it, vi } from 'vitest';

import {
  collectPushesAt,
  createDeviceUser,
  listAlerts,
  registerDevice,
  setAirDate,
  setReleaseDate,
  synchronizeDevice,
  updateCatalog,
} from '../../../test/alerts.js';
import { createFollowedItem, followTarget, insertRows } from '../../../test/factories.js';

const ALERT_INSTANT = '2027-02-12T08:00:00Z';
const SYDNEY = { timeZone: 'Australia/Sydney' };
/** It airs on 12 February in Sydney. */
const NEW_YORK_SHOW = {
  category: 'tv',
  date: undefined,
  episodes: [{ number: 4, airDate: '2027-02-11', airsAt: '2027-02-11T21:00:00-05:00' }],
};

/** Returns a user whose device scheduled the alert of "Tides" for 12 February, two days before. */
async function createSyncedFollower(attributes = {}, itemOptions = {}) {
  const user = await createDeviceUser(attributes, { now: '2027-02-10T08:00:00Z' });
  const item = await createFollowedItem(user, {
    title: 'Tides',
    date: '2027-02-12',
    ...itemOptions,
  });
  await synchronizeDevice(user);
  return { ...user, item };
}

async function collectSubjectsAt({ server }, instant) {
  const previousCount = server.sentMail.length;
  await server.runJobsAt(instant);
  return server.sentMail.slice(previousCount).map(({ subject }) => subject);
}

it.each([
  ['2027-02-05T08:00:00Z', ['Out today: Tides']],
  ['2027-02-05T08:01:00Z', []],
])('after a last sync at %s emails %j', async (syncedAt, expected) => {
  const user = await createSyncedFollower();
  user.server.setNow(syncedAt);
  await synchronizeDevice(user);

  expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual(expected);
});

it('does not call a concert "out" in the subject', async () => {
  const user = await createDeviceUser({}, { now: '2027-02-01T08:00:00Z' });
  await createFollowedItem(user, { title: 'Tides', date: '2027-02-12' });
  await createFollowedItem(user, { title: 'Harbor Lights', category: 'event', date: '2027-02-12' });

  expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual([
    'Out today: Tides · Live today: Harbor Lights',
  ]);
});

describe('a release that is found at 12:00 on its day', () => {
  const FOUND_INSTANT = '2027-02-12T12:00:00Z';

  async function createLateFollower(attributes) {
    const user = await createSyncedFollower(attributes, { date: null });
    user.server.setNow(FOUND_INSTANT);
    await setReleaseDate(user.server, user.item, '2027-02-12');
    return user;
  }

  it('is not listed for a device after its email', async () => {
    const user = await createLateFollower();

    expect(await collectSubjectsAt(user, FOUND_INSTANT)).toEqual(['Out today: Tides']);
    expect(await listAlerts(user)).toEqual([]);
  });

  it('is not emailed after a device has fetched it', async () => {
    const user = await createLateFollower();
    await synchronizeDevice(user);

    expect(await collectSubjectsAt(user, FOUND_INSTANT)).toEqual([]);
  });

  describe('after SMTP has refused its email', () => {
    const RETRY_INSTANT = '2027-02-12T12:05:00Z';

    async function createUnmailedFollower() {
      const user = await createLateFollower();
      vi.spyOn(user.server.context.mailTransport, 'sendMail').mockRejectedValueOnce(
        new Error('451'),
      );
      await user.server.runJobsAt(FOUND_INSTANT);
      return user;
    }

    it('is listed for a device until the retry', async () => {
      const user = await createUnmailedFollower();
      expect(await listAlerts(user)).toHaveLength(1);

      expect(await collectSubjectsAt(user, RETRY_INSTANT)).toEqual(['Out today: Tides']);
      expect(await listAlerts(user)).toEqual([]);
    });

    it('is not retried once a device has fetched it', async () => {
      const user = await createUnmailedFollower();
      await synchronizeDevice(user);

      expect(await collectSubjectsAt(user, RETRY_INSTANT)).toEqual([]);
    });
  });

  it('stays listed for a user without release emails', async () => {
    const user = await createLateFollower({ isReleaseEmailEnabled: false });

    await user.server.runJobsAt(FOUND_INSTANT);

    expect(await listAlerts(user)).toMatchObject([{ title: 'Tides' }]);
  });
});

describe('corrections', () => {
  it.each([
    ['2027-03-19', 'Not out today. New date: 19 Mar 2027'],
    ['2027-02-01', 'Not out today. Already out'],
    [null, 'Not out today. No new date yet'],
  ])('for a move to %s say "%s" at the alert hour, once', async (date, expectedText) => {
    const user = await createSyncedFollower();
    await setReleaseDate(user.server, user.item, date);

    expect(await collectSubjectsAt(user, '2027-02-12T07:59:00Z')).toEqual([]);
    expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual(['Not out today: Tides']);
    await setReleaseDate(user.server, user.item, date);
    expect(await collectSubjectsAt(user, '2027-02-12T09:00:00Z')).toEqual([]);
    expect(user.server.sentMail[0].text).toContain(expectedText);
  });

  it('follow a release that was announced a day earlier', async () => {
    const user = await createSyncedFollower();
    await setReleaseDate(user.server, user.item, '2027-02-11');

    expect(await collectSubjectsAt(user, '2027-02-11T08:00:00Z')).toEqual(['Out today: Tides']);
    expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual(['Not out today: Tides']);
  });

  it('name a cancellation', async () => {
    const user = await createSyncedFollower();
    await updateCatalog(user.server, 'Item', { lifecycle: 'canceled' }, { id: user.item.id });

    await user.server.runJobsAt(ALERT_INSTANT);

    expect(user.server.sentMail[0].text).toContain('Not out today. Cancelled');
  });

  it('share the morning’s email', async () => {
    const user = await createSyncedFollower();
    await setReleaseDate(user.server, user.item, '2027-03-19');
    await createFollowedItem(user, { title: 'Ash', date: '2027-02-12' });

    expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual([
      'Out today: Ash · Not out today: Tides',
    ]);
  });

  it('reach no device', async () => {
    const user = await createSyncedFollower();
    await setReleaseDate(user.server, user.item, '2027-06-01');

    expect(await collectPushesAt(user, ALERT_INSTANT)).toEqual([]);
    expect(await listAlerts(user)).toEqual([]);
  });

  it.each([
    ['a sync', synchronizeDevice],
    ['an unfollow', (user) => followTarget(user, user.item, { isFollowed: false })],
  ])('are not sent after %s', async (_name, sendRequest) => {
    const user = await createSyncedFollower();
    await setReleaseDate(user.server, user.item, '2027-03-19');
    await user.server.runJobsAt('2027-02-12T07:00:00Z');

    await sendRequest(user);

    expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual([]);
  });

  it('arrive on the local day of an episode', async () => {
    const user = await createSyncedFollower(SYDNEY, NEW_YORK_SHOW);
    await setAirDate(user.server, user.item.episodes[0], '2027-02-19');

    expect(await collectSubjectsAt(user, '2027-02-11T08:00:00+11:00')).toEqual([]);
    expect(await collectSubjectsAt(user, '2027-02-12T08:00:00+11:00')).toHaveLength(1);
    expect(user.server.sentMail[0].text).toContain('Not out today. S1 E4: 19 Feb 2027');
  });

  it('are not sent for an unmoved episode whose local day the device did not report', async () => {
    const user = await createSyncedFollower(SYDNEY, NEW_YORK_SHOW);
    const [{ dedupeKey }] = await listAlerts(user);
    await registerDevice(user, { scheduledAlertKeys: [dedupeKey] });

    expect(await collectSubjectsAt(user, '2027-02-11T08:00:00+11:00')).toEqual([]);
  });
});

describe('Plus alerts', () => {
  async function delayItem({ server, item }) {
    const date = '2027-06-01';
    await setReleaseDate(server, item, date);
    await insertRows(server, 'CatalogChange', [
      {
        itemId: item.id,
        kind: 'date_moved',
        isDelay: true,
        previousDate: '2027-02-12',
        date,
        datePrecision: 'day',
        createdAt: Date.parse('2027-02-11T12:00:00Z'),
      },
    ]);
    await server.runJobsAt('2027-02-11T12:00:00Z');
  }

  function followConcert(user) {
    const onSaleAt = Date.parse('2027-02-12T10:00:00Z');
    return createFollowedItem(user, {
      category: 'event',
      title: 'Afterimage Live',
      date: '2027-06-01',
      onSaleAt,
    });
  }

  describe.each([
    ['Delayed: Tides', delayItem],
    ['Tickets: Afterimage Live', followConcert],
  ])('"%s"', (subject, causeAlert) => {
    async function createAlertedUser() {
      const user = await createSyncedFollower({ plan: 'paid' }, { date: '2027-04-01' });
      await causeAlert(user);
      return user;
    }

    it('is emailed, and no longer listed, if no device has it by its hour', async () => {
      const user = await createAlertedUser();

      expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual([subject]);
      expect((await listAlerts(user)).filter(({ itemId }) => itemId)).toEqual([]);
    });

    it('is not emailed after a sync', async () => {
      const user = await createAlertedUser();
      await synchronizeDevice(user);

      expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual([]);
    });
  });

  it('omit a delay that the same email corrects', async () => {
    const user = await createSyncedFollower({ plan: 'paid' });
    await delayItem(user);

    expect(await collectSubjectsAt(user, ALERT_INSTANT)).toEqual(['Not out today: Tides']);
  });
});
