import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { addDays, DAY_MS, getLocalDateTime, HOUR_MS, MINUTE_MS } from '../../../lib/time.js';
import type { CatalogTarget } from './queries.js';

const NEAR_DAY_COUNT = 3;
const NEAR_DATE_INTERVAL_MS = 6 * HOUR_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;

function hasNearDate(database: Database, targetId: string, now: number): Promise<0 | 1> {
  const today = getLocalDateTime(now, 'UTC').date;
  return database.selectJson(
    `WITH ids AS (SELECT $targetId UNION ALL SELECT item_id FROM creator_items WHERE creator_id = $targetId)
     SELECT EXISTS (
       SELECT 1 FROM releases
       WHERE item_id IN ids AND date_precision = 'day' AND date BETWEEN $startDate AND $endDate
       UNION ALL
       SELECT 1 FROM episodes
       WHERE item_id = $targetId AND deleted_at IS NULL AND air_date BETWEEN $startDate AND $endDate
     ) AS json`,
    { targetId, startDate: today, endDate: addDays(today, NEAR_DAY_COUNT) },
  );
}

/** Makes `target` due now, unless it is scheduled. Call it in the transaction that follows or pins it. */
export async function addToRefreshSchedule(
  database: Database,
  { targetType, id: targetId }: CatalogTarget,
): Promise<void> {
  await database.models.RefreshState.bulkCreate(
    [{ targetId, targetType, refreshAt: 0, failureCount: 0 }],
    { ignoreDuplicates: true },
  );
}

/** Schedules the next refresh: in a day, sooner near a date, or after 1, 4, 16… minutes of backoff. */
export function scheduleRefresh(
  { database, clock }: AppContext,
  { targetType, id: targetId }: CatalogTarget,
  hasFailed: boolean,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { RefreshState } = database.models;
    const now = clock.getNow();
    const previousFailureCount = (await RefreshState.findByPk(targetId))?.failureCount ?? 0;
    const retryDelayMs = Math.min(MINUTE_MS * 4 ** previousFailureCount, MAX_RETRY_DELAY_MS);
    const intervalMs = (await hasNearDate(database, targetId, now))
      ? NEAR_DATE_INTERVAL_MS
      : DAY_MS;
    await RefreshState.upsert({
      targetId,
      targetType,
      refreshAt: now + (hasFailed ? retryDelayMs : intervalMs),
      failureCount: hasFailed ? previousFailureCount + 1 : 0,
    });
  });
}

/** Takes the due targets that nobody follows or pins off the schedule; either puts them back. */
export function unscheduleUnfollowedTargets({ database, clock }: AppContext): Promise<void> {
  return database.runWriteTransaction(() =>
    database.executeStatement(
      `DELETE FROM refresh_states WHERE refresh_at <= $now AND NOT EXISTS (
         SELECT 1 FROM follows WHERE follows.target_id = refresh_states.target_id AND is_followed)
       AND NOT EXISTS (SELECT 1 FROM countdowns WHERE item_id = refresh_states.target_id)`,
      { now: clock.getNow() },
    ),
  );
}

/** Returns the due targets, longest overdue first, each with the provider that first stored it. */
export function listDueTargets({
  database,
  clock,
}: AppContext): Promise<(CatalogTarget & { provider: string })[]> {
  return database.selectRows(
    `SELECT target_type AS targetType, target_id AS id,
       coalesce(items.provider, creators.provider) AS provider
     FROM refresh_states
     LEFT JOIN items ON items.id = target_id LEFT JOIN creators ON creators.id = target_id
     WHERE refresh_at <= $now ORDER BY refresh_at`,
    { now: clock.getNow() },
  );
}
