import type { Database } from '../../../database/database.js';
import type { MatchedEpisode } from '../../../lib/import-types.js';

/**
 * Marks the episodes that are unmarked, unless the user has unmarked one after `updatedAt`. A mark
 * that is set stays as it is, except that it takes a date if it has none and the user has never
 * edited that. Returns how many changed.
 */
export async function writeImportedEpisodeMarks(
  database: Database,
  write: { userId: string; updatedAt: number },
  marks: MatchedEpisode[],
): Promise<number> {
  const changedRows = await database.selectRows(
    `WITH marks AS (
       SELECT value ->> 'episodeId' AS episode_id, value ->> 'completedAt' AS completed_at
       FROM jsonb_each($marks))
     INSERT INTO episode_marks
       (user_id, item_id, episode_id, is_done, marked_by_user_id, updated_at, completed_at)
     SELECT $userId, episodes.item_id, episodes.id, true, $userId, $updatedAt, marks.completed_at
     FROM marks
     LEFT JOIN merged_targets ON merged_id = marks.episode_id
     JOIN episodes ON episodes.id = coalesce(merged_targets.target_id, marks.episode_id)
     WHERE true
     ON CONFLICT DO UPDATE
     SET is_done = true, marked_by_user_id = $userId, updated_at = $updatedAt,
       completed_at = excluded.completed_at
     WHERE updated_at <= $updatedAt
       AND (NOT is_done
         OR (completed_at IS NULL AND date_updated_at = 0 AND excluded.completed_at IS NOT NULL))
     RETURNING is_done`,
    { ...write, marks },
  );
  return changedRows.length;
}
