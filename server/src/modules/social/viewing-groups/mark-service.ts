import type { Database } from '../../../database/database.js';
import type { ItemMark } from '../../../database/models/tracking.js';
import { FROM_GROUP_MEMBERS_SQL, IS_PRIVATE_MEMBER_SQL } from './sql.js';

type Mark = Omit<ItemMark, 'markedByUserId'>;

/** A shared mark replaces an earlier unmark, and never a mark that is set. */
const SET_UNSET_MARK_SQL = `ON CONFLICT DO UPDATE
  SET is_done = true, marked_by_user_id = $userId, updated_at = $updatedAt
  WHERE NOT is_done AND updated_at <= $updatedAt`;

/** A shared unmark reverts only the marks that the same user set. */
const REVERT_SHARED_MARKS_SQL = `SET is_done = false, updated_at = $updatedAt
  WHERE user_id IN (SELECT value FROM json_each($coViewerIds)) AND item_id = $itemId
    AND is_done AND marked_by_user_id = $userId AND updated_at <= $updatedAt`;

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

/** The marks that one write changed have the same `updated_at` as its user's own mark. */
const UNDO_EPISODE_MARKS_SQL = `
  UPDATE episode_marks AS shared SET is_done = $isDone, updated_at = $updatedAt
  WHERE user_id IN (SELECT value FROM json_each($coViewerIds)) AND item_id = $itemId
    AND episode_id IN (SELECT value FROM json_each($episodeIds))
    AND marked_by_user_id = $userId AND updated_at <= $updatedAt AND updated_at = (
      SELECT own.updated_at FROM episode_marks AS own
      WHERE own.user_id = $userId AND own.item_id = $itemId AND own.episode_id = shared.episode_id)`;

/** Lists those who have been in the watch group of `mark.userId` since before `mark` was made. */
function listRecipientIds(database: Database, mark: Mark): Promise<string[]> {
  return database.selectJson(
    `SELECT json_group_array(members.user_id) AS json ${FROM_GROUP_MEMBERS_SQL}
       AND own.item_id = $itemId AND own.kind = 'watch' AND NOT ${IS_PRIVATE_MEMBER_SQL}
       AND members.user_id <> $userId AND max(own.joined_at, members.joined_at) <= $updatedAt`,
    mark,
  );
}

/**
 * Applies `mark` to its user's co-viewers and returns their ids. Without `episodeIds` it applies to
 * the item itself.
 */
export async function shareMark(
  database: Database,
  mark: Mark,
  episodeIds?: string[],
): Promise<string[]> {
  const coViewerIds = await listRecipientIds(database, mark);
  if (coViewerIds.length === 0) return [];

  const { markSql, unmarkSql } = episodeIds ? EPISODE_STATEMENTS : ITEM_STATEMENTS;
  const parameters = { ...mark, coViewerIds, episodeIds: episodeIds ?? [] };
  await database.executeStatement(mark.isDone ? markSql : unmarkSql, parameters);
  return coViewerIds;
}

/**
 * Like `shareMark`, but changes only the marks that the user's previous write to `episodeIds`
 * changed. It must run before the user's own marks are written.
 */
export async function undoSharedMark(
  database: Database,
  mark: Mark,
  episodeIds: string[],
): Promise<string[]> {
  const coViewerIds = await listRecipientIds(database, mark);
  await database.executeStatement(UNDO_EPISODE_MARKS_SQL, { ...mark, coViewerIds, episodeIds });
  return coViewerIds;
}
