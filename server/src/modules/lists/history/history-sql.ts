import type { Database } from '../../../database/database.js';
import type { Category } from '../../../lib/catalog-enums.js';

/** `endsAt` is exclusive. */
export type Period = Record<'startsAt' | 'endsAt', number>;

export interface HistoryRow {
  itemId: string;
  category: Category;
  completedAt: number | null;
  isMarked: 0 | 1;
  isLoved: 0 | 1;
}

export interface MarkedItemRow {
  category: Category;
  isCustom: 0 | 1;
  runtimeMinutes: number | null;
  /** The `completedAt` of each mark. */
  instants: (number | null)[];
}

interface CoViewerRow {
  userId: string;
  episodeCount: number;
  movieCount: number;
}

/** Returns each item that `userId` has marked or loved, newest first and unknown dates last. */
export function selectHistoryRows(database: Database, userId: string): Promise<HistoryRow[]> {
  return database.selectJson(
    `WITH facts (item_id, completed_at, is_marked, is_loved) AS (
       SELECT item_id, max(completed_at), true, false FROM episode_marks
       WHERE user_id = $userId AND is_done GROUP BY item_id
       UNION ALL
       SELECT item_id, completed_at, true, false FROM item_marks WHERE user_id = $userId AND is_done
       UNION ALL
       SELECT item_id, NULL, false, true FROM item_loves WHERE user_id = $userId AND is_loved),
     entries (item_id, completed_at, is_marked, is_loved) AS (
       SELECT item_id, max(completed_at), max(is_marked), max(is_loved) FROM facts GROUP BY item_id)
     SELECT json_group_array(
       json_object('itemId', item_id, 'category', category, 'completedAt', completed_at,
         'isMarked', is_marked, 'isLoved', is_loved)
       ORDER BY completed_at DESC, normalized_title, item_id) AS json
     FROM entries JOIN items ON items.id = item_id`,
    { userId },
  );
}

export function selectMarkedItemRows(database: Database, userId: string): Promise<MarkedItemRow[]> {
  return database.selectJson(
    `WITH marks (item_id, instants) AS (
       SELECT item_id, json_group_array(completed_at) FROM episode_marks
       WHERE user_id = $userId AND is_done GROUP BY item_id
       UNION ALL
       SELECT item_id, json_array(completed_at) FROM item_marks WHERE user_id = $userId AND is_done)
     SELECT json_group_array(json_object(
       'category', category,
       'isCustom', owner_id IS NOT NULL,
       'instants', json(instants),
       'runtimeMinutes', coalesce(items.runtime_minutes, (
         SELECT avg(episodes.runtime_minutes) FROM episodes WHERE episodes.item_id = items.id))
     )) AS json
     FROM marks JOIN items ON items.id = marks.item_id`,
    { userId },
  );
}

/**
 * Counts the marks of `userId` that another user shares, most first. A shared mark has one author:
 * that user, `userId`, or a third member of their watch group. A null `period` is all time.
 */
export function selectCoViewerRows(
  database: Database,
  userId: string,
  period: Period | null,
): Promise<CoViewerRow[]> {
  return database.selectRows(
    `WITH marks AS NOT MATERIALIZED (
       SELECT user_id, item_id, episode_id, marked_by_user_id, completed_at
       FROM episode_marks WHERE is_done
       UNION ALL
       SELECT user_id, item_id, CAST('' AS TEXT), marked_by_user_id, completed_at
       FROM item_marks WHERE is_done),
     received_marks AS (
       SELECT * FROM marks WHERE user_id = $userId AND marked_by_user_id <> $userId),
     shared_marks (co_viewer_id, episode_id, completed_at) AS (
       SELECT other.user_id, episode_id, own.completed_at
       FROM received_marks AS own JOIN marks AS other USING (item_id, episode_id, marked_by_user_id)
       WHERE other.user_id = own.marked_by_user_id
       UNION ALL
       SELECT other.user_id, episode_id, own.completed_at
       FROM marks AS other JOIN marks AS own USING (item_id, episode_id, marked_by_user_id)
       WHERE other.marked_by_user_id = $userId AND other.marked_by_user_id <> other.user_id
         AND own.user_id = $userId
       UNION ALL
       SELECT other.user_id, own.episode_id, own.completed_at
       FROM received_marks AS own
       JOIN viewing_group_members AS own_member USING (user_id, item_id)
       JOIN viewing_group_members AS member USING (group_id)
       JOIN marks AS other ON other.user_id = member.user_id AND other.item_id = own.item_id
         AND other.episode_id = own.episode_id AND other.marked_by_user_id = own.marked_by_user_id
       WHERE other.user_id NOT IN ($userId, own.marked_by_user_id))
     SELECT co_viewer_id AS userId, count(*) FILTER (WHERE episode_id <> '') AS episodeCount,
       count(*) FILTER (WHERE episode_id = '') AS movieCount
     FROM shared_marks
     WHERE $startsAt IS NULL OR (completed_at >= $startsAt AND completed_at < $endsAt)
     GROUP BY co_viewer_id ORDER BY count(*) DESC, co_viewer_id`,
    { userId, startsAt: null, endsAt: null, ...period },
  );
}
