import { describe, expect, it, vi } from 'vitest';

import {
  addDeviceUser,
  collectPushesAt,
  createDeviceUser,
  getPushes,
  listAlerts,
  registerDevice,
  synchronizeDevice,
} from '../../../test/alerts.js';
import { createFollowedItem, createUser, followTarget } from '../../../test/factories.js';
import { addDays } from '../../lib/time.js';
import { MAX_DEVICE_COUNT } from '../../modules/alerts/devices/service.js';
import { scheduleAlerts } from '../../modules/alerts/delivery/scheduler-service.js';

const ALERT_INSTANT = '2027-02-12T08:00:00Z';
const RETRY_INSTANT = '2027-02-12T08:01:00Z';

async function createBookFollower() {
  const user = await createDeviceUser({}, { now: '2027-02-10T12:00:00Z' });
  return { ...user, book: await createFollowedItem(user, { title: 'Tides', date: '2027-02-12' }) };
}

function listJobStates(user) {
  return user.server.context.database.selectRows('SELECT state FROM alert_jobs');
}

describe('devices', () => {
  it('sends nothing to a device without notification permission', async () => {
    const user = await createBookFollower();
    await registerDevice(user, { hasNotificationPermission: false });

    expect(await collectPushesAt(user, ALERT_INSTANT)).toEqual([]);
  });

  it('replaces the least recently synced device beyond the limit', async () => {
    const user = await createBookFollower();
    const otherUser = await addDeviceUser(user.server);
    user.server.setNow('2027-02-11T12:00:00Z');
    const pushTokens = Array.from({ length: MAX_DEVICE_COUNT }, (_, index) => `device-${index}`);

    for (const pushToken of pushTokens) await registerDevice({ ...user, pushToken });

    const devices = await user.server.context.database.models.Device.findAll();
    expect(devices.map(({ pushToken }) => pushToken).sort()).toEqual(
      [...pushTokens, otherUser.pushToken].sort(),
    );
  });

  it('unregisters a device at sign-out', async () => {
    const user = await createBookFollower();
    await user.api.delete('/auth/sessions/current').expect(204);

    expect(await collectPushesAt(user, ALERT_INSTANT)).toEqual([]);
  });

  it('unregisters a device that another account registers', async () => {
    const user = await createBookFollower();
    await registerDevice({ ...(await createUser(user.server)), pushToken: user.pushToken });

    expect(await collectPushesAt(user, ALERT_INSTANT)).toEqual([]);
  });
});

describe('failed sends', () => {
  it('marks the job failed and retries it', async () => {
    const user = await createBookFollower();
    vi.spyOn(user.server.context.pushGateway, 'send').mockRejectedValueOnce(new Error('Refused'));

    await user.server.runJobsAt(ALERT_INSTANT);
    expect(await listJobStates(user)).toEqual([{ state: 'failed' }]);

    expect(await collectPushesAt(user, RETRY_INSTANT)).toHaveLength(1);
    expect(await listJobStates(user)).toEqual([{ state: 'sent' }]);
  });

  it('retries once only and then emails the release', async () => {
    const user = await createBookFollower();
    user.server.context.pushGateway.isFailing = true;
    const send = vi.spyOn(user.server.context.pushGateway, 'send');

    for (const instant of [ALERT_INSTANT, RETRY_INSTANT, '2027-02-12T09:00:00Z']) {
      await user.server.runJobsAt(instant);
    }

    expect(send).toHaveBeenCalledTimes(2);
    expect(user.server.sentMail).toHaveLength(1);
  });

  it('retries only the device whose send failed', async () => {
    const user = await createBookFollower();
    await registerDevice({ ...user, pushToken: 'tablet' });
    const { pushGateway } = user.server.context;
    vi.spyOn(pushGateway, 'send').mockRejectedValueOnce(new Error('Refused'));

    await user.server.runJobsAt(ALERT_INSTANT);
    await user.server.runJobsAt(RETRY_INSTANT);

    expect(pushGateway.pushes).toHaveLength(2);
    expect(getPushes(user)).toHaveLength(1);
  });
});

describe('a restart between scheduling and dispatching', () => {
  async function createQueuedJob() {
    const user = await createBookFollower();
    user.server.setNow(ALERT_INSTANT);
    await scheduleAlerts(user.server.context, new AbortController().signal);
    return user;
  }

  it.each([
    ['2027-02-12T12:00:00Z', 'Out today: New book'],
    ['2027-02-13T08:00:00Z', 'Out yesterday: New book'],
  ])('at %s sends "%s"', async (restartInstant, body) => {
    const user = await createQueuedJob();

    expect(await collectPushesAt(user, restartInstant)).toMatchObject([{ body }]);
  });

  it('drops the job of a title that was unfollowed meanwhile', async () => {
    const user = await createQueuedJob();
    await followTarget(user, user.book, { isFollowed: false });

    expect(await collectPushesAt(user, RETRY_INSTANT)).toEqual([]);
  });
});

describe('release emails', () => {
  it('sends one email for the alerts that no device has scheduled', async () => {
    const user = await createBookFollower();
    const [scheduledAlert] = await listAlerts(user);
    await registerDevice(user, { scheduledAlertKeys: [scheduledAlert.dedupeKey] });
    await createFollowedItem(user, { title: 'Ash', date: '2027-02-12' });
    await createFollowedItem(user, { title: 'Oak', date: '2027-02-12' });

    await user.server.runJobsAt(ALERT_INSTANT);

    expect(user.server.sentMail).toMatchObject([
      { to: user.email, subject: 'Out today: Ash and Oak' },
    ]);
  });

  it('emails an alert that a device scheduled before it lost notification permission', async () => {
    const user = await createBookFollower();
    const [{ dedupeKey }] = await listAlerts(user);
    await registerDevice(user, {
      hasNotificationPermission: false,
      scheduledAlertKeys: [dedupeKey],
    });

    await user.server.runJobsAt(ALERT_INSTANT);

    expect(user.server.sentMail).toMatchObject([{ subject: 'Out today: Tides' }]);
  });

  it('sends no email when one of two devices has scheduled the alert', async () => {
    const user = await createBookFollower();
    const [{ dedupeKey }] = await listAlerts(user);
    await registerDevice(user, { scheduledAlertKeys: [dedupeKey] });
    await registerDevice({ ...user, pushToken: 'tablet' });

    await user.server.runJobsAt(ALERT_INSTANT);

    expect(user.server.sentMail).toEqual([]);
  });

  it('says "Out yesterday" after a day of downtime', async () => {
    const user = await createBookFollower();

    await user.server.runJobsAt('2027-02-13T08:00:00Z');

    expect(user.server.sentMail).toMatchObject([{ subject: 'Out yesterday: Tides' }]);
  });
});

describe('GET /alerts', () => {
  it('lists an upcoming alert with its local date and hour', async () => {
    const user = await createBookFollower();

    expect(await listAlerts(user)).toMatchObject([
      {
        itemId: user.book.id,
        sendAt: '2027-02-12T08:00:00.000Z',
        localDate: '2027-02-12',
        localHour: 8,
        followedTargetIds: [user.book.id],
      },
    ]);
  });

  it('lists a sent alert until it expires', async () => {
    const user = await createBookFollower();
    await synchronizeDevice(user);
    await user.server.runJobsAt(ALERT_INSTANT);
    expect(await listAlerts(user)).toHaveLength(1);

    user.server.setNow('2027-02-12T21:00:00Z');
    expect(await listAlerts(user)).toEqual([]);
  });

  it('lists the soonest 60', async () => {
    const user = await createDeviceUser();
    const episodes = Array.from({ length: 28 }, (_, index) => ({
      airDate: addDays('2027-02-02', index),
    }));
    await createFollowedItem(user, { category: 'tv', episodes });
    await createFollowedItem(user, { category: 'tv', episodes });

    const alerts = await listAlerts(user);

    expect(alerts).toHaveLength(60);
    expect(alerts.at(-1).localDate).toBe('2027-02-17');
  });

  it.each([
    ['within a week', 4, '2027-02-03'],
    ['after a week', 25, '2027-02-11'],
  ])('lists the soonest 60 of a long list that has them %s', async (_name, dayCount, lastDate) => {
    const user = await createDeviceUser({ plan: 'paid', alertKinds: ['release'] });
    for (let index = 0; index < 150; index++) {
      await createFollowedItem(user, { date: addDays('2027-02-02', index % dayCount) });
    }

    const alerts = await listAlerts(user);

    expect(alerts).toHaveLength(60);
    expect(alerts.at(-1).localDate).toBe(lastDate);
  });

  it('lists nothing of another user', async () => {
    const user = await createBookFollower();

    expect(await listAlerts(await addDeviceUser(user.server))).toEqual([]);
  });
});
