import type { Database } from '../../../database/database.js';
import type { MarkWrite } from '../../tracking/progress/progress-sql.js';

/** Inserts `mark` where a co-viewer has no row. A large group can need 380,000 of them. */
export function insertSharedEpisodeMarks(
  database: Database,
  mark: MarkWrite,
  coViewerIds: string[],
  episodeIds: string[],
): Promise<void> {
  return database.executeStatement(
    `INSERT OR IGNORE INTO episode_marks
       (user_id, item_id, episode_id, is_done, marked_by_user_id, updated_at, completed_at)
     SELECT co_viewer_ids.value, $itemId, episode_ids.value, $isDone, $userId, $updatedAt, $updatedAt
     FROM json_each($coViewerIds) AS co_viewer_ids, json_each($episodeIds) AS episode_ids`,
    { ...mark, coViewerIds, episodeIds },
  );
}
