import { describe, expect, it } from 'vitest';

import { collectPushesAt, listAlerts, registerDevice } from '../../../test/alerts.js';
import {
  buildCreator,
  buildItem,
  buildRelease,
  startFollowing,
} from '../../../test/stub-catalog.js';

/** The follow, and so the last confirmation, is at 12:00 on 1 February. */
function followBook(date, targetType = 'item') {
  const author = buildCreator('author', 'Ada Vale');
  const book = buildItem('book', 'Dry Country', {
    creators: [author],
    releases: [buildRelease('publication', date)],
  });
  return startFollowing(targetType === 'item' ? [book, author] : [author, book]);
}

function getReleasePrefixes(alerts) {
  return alerts.filter(({ kind }) => kind === 'release').map(({ body }) => body.split(':')[0]);
}

describe.each(['item', 'creator'])(
  'the alert of a followed %s whose provider is down',
  (targetType) => {
    it.each([
      ['2027-02-04', 'Out today'],
      ['2027-02-05', 'Expected today'],
    ])('on %s says "%s"', async (date, expectedPrefix) => {
      const { user, provider } = await followBook(date, targetType);
      provider.fetchItem.mockRejectedValue(new Error('503'));
      provider.fetchCreator.mockRejectedValue(new Error('503'));

      expect(getReleasePrefixes(await collectPushesAt(user, `${date}T08:00Z`))).toEqual([
        expectedPrefix,
      ]);
    });
  },
);

it('rewords the alert that a phone schedules only while the refresh is overdue', async () => {
  const { user, server, provider } = await followBook('2027-02-26');
  provider.refreshPolicy = { kinds: ['book'], minIntervalMs: 7 * 86_400_000 };
  await server.runJobsAt('2027-02-02T12:00Z');
  provider.fetchItem.mockRejectedValueOnce(new Error('503'));

  const prefixes = [];
  for (const instant of ['2027-02-08T12:00Z', '2027-02-09T12:00Z', '2027-02-09T12:01Z']) {
    await server.runJobsAt(instant);
    prefixes.push(...getReleasePrefixes(await listAlerts(user)));
  }

  expect(prefixes).toEqual(['Out today', 'Expected today', 'Out today']);
});

it('says "Expected today" in the email', async () => {
  const { user, server, provider } = await followBook('2027-02-05');
  await registerDevice(user, { hasNotificationPermission: false });
  provider.fetchItem.mockRejectedValue(new Error('503'));

  await server.runJobsAt('2027-02-05T08:00Z');

  expect(server.sentMail).toMatchObject([{ subject: 'Expected today: Dry Country' }]);
});
