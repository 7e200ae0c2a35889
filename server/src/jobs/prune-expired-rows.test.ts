import { expect, it } from 'vitest';

import { createFollowedItem, insertRows } from '../../test/factories.js';
import { joinHousehold } from '../../test/households.js';
import { createInvite, startWithUsers } from '../../test/social.js';
import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS } from '../lib/time.js';

it.each([
  ['SignInToken', 15 * MINUTE_MS],
  ['HouseholdJoinAttempt', HOUR_MS],
  ['Invite', 14 * DAY_MS],
  ['AppliedMutation', 90 * DAY_MS],
  ['CatalogChange', 180 * DAY_MS],
  ['Session', 3 * 365 * DAY_MS],
])('keeps a %s row for %i ms', async (modelName, retentionMs) => {
  const [user] = await startWithUsers('Maya');
  const { server } = user;
  const createdAt = server.context.clock.getNow();
  const item = await createFollowedItem(user);
  await insertRows(server, 'CatalogChange', [{ itemId: item.id, kind: 'canceled', createdAt }]);
  await user.api.post('/auth/sign-in-links').send({ email: user.email });
  await joinHousehold(user, 'UNKNOWN');
  await createInvite(user);

  const rowCounts = [];
  for (const ageMs of [retentionMs - 1000, retentionMs]) {
    await server.runJobsAt(formatInstant(createdAt + ageMs));
    rowCounts.push(await server.context.database.models[modelName].count());
  }

  expect(rowCounts).toEqual([1, 0]);
});
