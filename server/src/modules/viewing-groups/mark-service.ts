import type { Database } from '../../database/database.js';
import type { ItemMark } from '../../database/models/tracking.js';
import { FROM_GROUP_MEMBERS_SQL, IS_SHARING_MARKS_SQL } from './sql.js';

type Mark = Omit<ItemMark, 'markedByUserId'>;

/** A shared mark replaces an earlier unmark, and never a mark that is set. */
const SET_UNSET_MARK_SQL = `ON CONFLICT DO UPDATE
  SET is_done = true, marked_by_user_id = $userId, updated_at = $updatedAt
  WHERE NOT is_done AND updated_at <= $updatedAt`;

/** A shared unmark reverts only the marks that the same user set. */
const REVERT_SHARED_MARKS_SQL = `SET is_done = false, updated_at = $updatedAt
  WHERE user_id IN (SELECT value FROM json_each($coViewerIds)) AND item_id = $itemId
    AND marked_by_user_id = $userId AND updated_at <= $updatedAt`;

const EPISODE_STATEMENTS = {
  markSql: `
    INSERT INTO episode_marks (user_id, item_id, episode_id, is_done, marked_by_user_id, updated_at)
    SELECT co_viewer_ids.value, $itemId, episode_ids.value, true, $userId, $updatedAt
    FROM json_each($coViewerIds) AS co_viewer_ids, json_each($episodeIds) AS episode_ids WHERE true
    ${SET_UNSET_MARK_SQL}`,
  unmarkSql: `UPDATE episode_marks ${REVERT_SHARED_MARKS_SQL}
    AND episode_id IN (SELECT value FROM json_each($episodeIds))`,
};

const ITEM_STATEMENTS = {
  markSql: `
    INSERT INTO item_marks (user_id, item_id, is_done, marked_by_user_id, updated_at)
    SELECT value, $itemId, true, $userId, $updatedAt FROM json_each($coViewerIds) WHERE true
    ${SET_UNSET_MARK_SQL}`,
  unmarkSql: `UPDATE item_marks ${REVERT_SHARED_MARKS_SQL}`,
};

/**
 * Applies `mark` to those who have been in its user's watch group since before it was made, and
 * returns their ids. Without `episodeIds` it applies to the item itself.
 */
export async function shareMark(
  database: Database,
  mark: Mark,
  episodeIds?: string[],
): Promise<string[]> {
  const coViewerIds = await database.selectJson<string[]>(
    `SELECT json_group_array(members.user_id) AS json ${FROM_GROUP_MEMBERS_SQL}
       AND own.item_id = $itemId AND ${IS_SHARING_MARKS_SQL} AND members.user_id <> $userId
       AND max(own.joined_at, members.joined_at) <= $updatedAt`,
    mark,
  );
  if (coViewerIds.length === 0) return [];

  const { markSql, unmarkSql } = episodeIds ? EPISODE_STATEMENTS : ITEM_STATEMENTS;
  const parameters = { ...mark, coViewerIds, episodeIds: episodeIds ?? [] };
  await database.executeStatement(mark.isDone ? markSql : unmarkSql, parameters);
  return coViewerIds;
}
