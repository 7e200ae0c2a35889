import { describe, expect, it } from 'vitest';

import {
  collectPushesAt,
  createDeviceUser,
  listAlerts,
  setReleaseDate,
  synchronizeDevice,
  updateCatalog,
} from '../../../test/alerts.js';
import { createFollowedItem, createItem } from '../../../test/factories.js';
import { mergeTargets } from '../../modules/catalog/storage/merge-service.js';

const ALERT_INSTANT = '2027-02-12T08:00:00Z';
const BOOK = { title: 'Tides', date: '2027-02-12' };
const CONCERT = {
  category: 'event',
  date: '2027-06-01',
  onSaleAt: Date.parse('2027-02-12T12:00:00Z'),
};
const SHOW = { category: 'tv', episodes: [{ number: 4, airDate: '2027-02-11' }] };

async function createSyncedFollower(itemOptions) {
  const user = await createDeviceUser({ plan: 'paid' }, { now: '2027-02-11T22:00:00Z' });
  const item = await createFollowedItem(user, itemOptions);
  await synchronizeDevice(user);
  return { ...user, item };
}

async function mergeIntoNewItem({ server, item }, itemOptions) {
  const { database } = server.context;
  const { id } = await createItem(server, itemOptions);
  await database.runWriteTransaction(() => mergeTargets(database, item.id, id));
  await updateCatalog(server, 'Item', { title: item.title }, { id });
  return { id };
}

it.each([
  ['release', BOOK],
  ['tickets', CONCERT],
  ['did_you_watch', SHOW],
])('does not repeat a sent %s alert after a merge', async (kind, itemOptions) => {
  const user = await createSyncedFollower(itemOptions);
  expect(await collectPushesAt(user, ALERT_INSTANT)).toMatchObject([{ kind }]);

  await mergeIntoNewItem(user, itemOptions);

  expect(await collectPushesAt(user, '2027-02-12T09:00:00Z')).toEqual([]);
  expect((await listAlerts(user)).filter((alert) => alert.kind === kind)).toEqual([]);
});

describe('a device that holds the alert of a merged item', () => {
  it('causes no email', async () => {
    const user = await createSyncedFollower(BOOK);
    await mergeIntoNewItem(user, BOOK);

    expect(await collectPushesAt(user, ALERT_INSTANT)).toHaveLength(1);
    expect(user.server.sentMail).toEqual([]);
  });

  it('does not fetch it again after its hour', async () => {
    const user = await createSyncedFollower(BOOK);
    await mergeIntoNewItem(user, BOOK);
    expect(await listAlerts(user)).toContainEqual(expect.objectContaining({ title: 'Tides' }));

    await user.server.runJobsAt(ALERT_INSTANT);

    expect(await listAlerts(user)).not.toContainEqual(expect.objectContaining({ title: 'Tides' }));
  });

  it('is corrected if the date then moves', async () => {
    const user = await createSyncedFollower(BOOK);
    const survivor = await mergeIntoNewItem(user, BOOK);
    await setReleaseDate(user.server, survivor, '2027-03-19');

    await user.server.runJobsAt(ALERT_INSTANT);

    expect(user.server.sentMail).toMatchObject([{ subject: 'Not out today: Tides' }]);
  });
});
