import { expect, it } from 'vitest';

import { answerWatchPrompt } from '../../test/alerts.js';
import { createFollowedItem, insertRows } from '../../test/factories.js';
import { joinHousehold } from '../../test/households.js';
import { createInvite, startWithUsers } from '../../test/social.js';
import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS } from '../lib/time.js';

/** Returns the row counts of `table` after job runs one second before and at `instant`. */
async function countRowsAround(server, table, instant) {
  const rowCounts = [];
  for (const offsetMs of [-1000, 0]) {
    await server.runJobsAt(formatInstant(instant + offsetMs));
    rowCounts.push(
      await server.context.database.selectJson(`SELECT count(*) AS json FROM ${table}`),
    );
  }
  return rowCounts;
}

it.each([
  ['sign_in_tokens', 15 * MINUTE_MS],
  ['household_join_attempts', HOUR_MS],
  ['invites', 14 * DAY_MS],
  ['applied_mutations', 90 * DAY_MS],
  ['catalog_changes', 180 * DAY_MS],
  ['sessions', 3 * 365 * DAY_MS],
])('keeps a row of %s for %i ms', async (table, retentionMs) => {
  const [user] = await startWithUsers('Maya');
  const { server } = user;
  const createdAt = server.context.clock.getNow();
  const item = await createFollowedItem(user);
  await insertRows(server, 'CatalogChange', [{ itemId: item.id, kind: 'canceled', createdAt }]);
  await user.api.post('/auth/sign-in-links').send({ email: user.email });
  await joinHousehold(user, 'UNKNOWN');
  await createInvite(user);

  expect(await countRowsAround(server, table, createdAt + retentionMs)).toEqual([1, 0]);
});

it.each([
  ['alert_jobs', '2027-02-16T21:00:00Z'],
  ['watch_prompt_answers', '2027-02-17T08:00:00Z'],
])('keeps a row of %s for 14 days, until %s', async (table, expiryInstant) => {
  const [user] = await startWithUsers('Maya');
  const { server } = user;
  const episodes = [{ airDate: '2027-02-02' }];
  const show = await createFollowedItem(user, { category: 'tv', episodes });
  await server.runJobsAt('2027-02-02T08:00:00Z');
  server.setNow('2027-02-03T08:00:00Z');
  await answerWatchPrompt(user, show.episodes[0], { isWatched: true }).expect(204);

  expect(await countRowsAround(server, table, Date.parse(expiryInstant))).toEqual([1, 0]);
});
