import { expect, it } from 'vitest';

import {
  collectPushesAt,
  createDeviceUser,
  getPushes,
  setReleaseDate,
} from '../../../test/alerts.js';
import {
  createCreator,
  createFollowedItem,
  createItem,
  followTarget,
} from '../../../test/factories.js';
import { muteTarget } from '../../../test/social.js';

const RELEASE_DATE = '2027-02-12';
const ALERT_INSTANT = '2027-02-12T08:00:00Z';

async function createFollowedCreator(user) {
  const creator = await createCreator(user.server);
  await followTarget(user, creator).expect(204);
  return creator;
}

it('alerts once for a book followed with both of its authors, however often the jobs run', async () => {
  const user = await createDeviceUser();
  const creators = [await createFollowedCreator(user), await createFollowedCreator(user)];
  await createFollowedItem(user, { title: 'Tides', date: RELEASE_DATE, creators });

  for (const instant of [ALERT_INSTANT, ALERT_INSTANT, '2027-02-13T08:00:00Z']) {
    await user.api.patch('/me').send({ alertHour: 8 });
    await user.server.runJobsAt(instant);
  }

  expect(getPushes(user)).toMatchObject([{ kind: 'release', title: 'Tides' }]);
});

it('alerts and prompts for an episode of a show that is reached through its creator', async () => {
  const user = await createDeviceUser();
  const creators = [await createFollowedCreator(user)];
  const episodes = [{ airDate: RELEASE_DATE }];
  await createItem(user.server, { category: 'tv', title: 'Night Desk', episodes, creators });

  await user.server.runJobsAt(ALERT_INSTANT);
  await user.server.runJobsAt('2027-02-13T08:00:00Z');

  expect(getPushes(user)).toMatchObject([
    { kind: 'release', title: 'Night Desk' },
    { kind: 'did_you_watch', body: 'S1 E1' },
  ]);
});

it('alerts once for two releases of a title on one day', async () => {
  const user = await createDeviceUser();
  const releases = ['theatrical', 'streaming'].map((type) => ({ type, date: RELEASE_DATE }));
  await createFollowedItem(user, { category: 'movie', releases });

  expect(await collectPushesAt(user, ALERT_INSTANT)).toHaveLength(1);
});

it('alerts that afternoon for a creator’s work that is found on its release day', async () => {
  const user = await createDeviceUser();
  const creators = [await createFollowedCreator(user)];
  const album = await createItem(user.server, { category: 'music', date: null, creators });
  await user.server.runJobsAt('2027-02-12T14:00:00Z');

  await setReleaseDate(user.server, album, RELEASE_DATE);

  expect(await collectPushesAt(user, '2027-02-12T15:00:00Z')).toHaveLength(1);
});

it('does not alert for a release that was out when the user followed', async () => {
  const user = await createDeviceUser({}, { now: '2027-02-12T07:00:00Z' });
  await createFollowedItem(user, { date: RELEASE_DATE });

  expect(await collectPushesAt(user, ALERT_INSTANT)).toEqual([]);
});

it('alerts for an offline follow that arrives at 07:00 on the release day', async () => {
  const user = await createDeviceUser({}, { now: '2027-02-12T07:00:00Z' });
  const item = await createItem(user.server, { date: RELEASE_DATE });
  await followTarget(user, item, { updatedAt: '2027-02-10T18:00:00Z' }).expect(204);

  expect(await collectPushesAt(user, ALERT_INSTANT)).toHaveLength(1);
});

it('does not alert for a muted title whose creator is followed', async () => {
  const user = await createDeviceUser();
  const creators = [await createFollowedCreator(user)];
  await muteTarget(user, await createFollowedItem(user, { date: RELEASE_DATE, creators }));

  expect(await collectPushesAt(user, ALERT_INSTANT)).toEqual([]);
});

it('alerts only for the directly followed works of a muted creator', async () => {
  const user = await createDeviceUser();
  const creators = [await createFollowedCreator(user)];
  await createItem(user.server, { title: 'Other', date: RELEASE_DATE, creators });
  await createFollowedItem(user, { title: 'Followed', date: RELEASE_DATE, creators });
  await muteTarget(user, creators[0]);

  expect(await collectPushesAt(user, ALERT_INSTANT)).toMatchObject([{ title: 'Followed' }]);
});

it('does not alert when the release kind is switched off', async () => {
  const user = await createDeviceUser({ alertKinds: ['did_you_watch'] });
  await createFollowedItem(user, { date: RELEASE_DATE });

  expect(await collectPushesAt(user, ALERT_INSTANT)).toEqual([]);
});

it('does not alert for an unlisted event', async () => {
  const user = await createDeviceUser();
  await createFollowedItem(user, { category: 'event', lifecycle: 'unlisted', date: RELEASE_DATE });

  expect(await collectPushesAt(user, ALERT_INSTANT)).toEqual([]);
});

it('does not alert again when the date is corrected to the day before', async () => {
  const user = await createDeviceUser();
  const item = await createFollowedItem(user, { date: RELEASE_DATE });
  await user.server.runJobsAt(ALERT_INSTANT);

  await setReleaseDate(user.server, item, '2027-02-11');
  await user.server.runJobsAt('2027-02-12T14:00:00Z');

  expect(getPushes(user)).toHaveLength(1);
});

it('sends only today’s alert for a daily show after a day of downtime', async () => {
  const user = await createDeviceUser();
  const episodes = [{ airDate: '2027-02-11' }, { airDate: RELEASE_DATE }];
  await createFollowedItem(user, { category: 'tv', episodes });

  const pushes = await collectPushesAt(user, ALERT_INSTANT);

  expect(pushes.filter(({ kind }) => kind === 'release')).toMatchObject([
    { body: 'Out today: S1 E2' },
  ]);
});
