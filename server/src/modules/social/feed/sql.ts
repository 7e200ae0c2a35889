import { createIsTargetVisibleSql, FRIENDSHIP_GRANT } from '../friends/policy.js';
import { IS_SHARING_FRIENDSHIP_SQL } from '../friends/sql.js';
import { createIsFinishedSql } from '../../tracking/progress/sql.js';

/** Whether the action in the outer `feed_events` row is in effect, and not undone. */
export const IS_EVENT_CURRENT_SQL = `(CASE feed_events.kind
  WHEN 'added' THEN (
    SELECT is_followed FROM follows WHERE user_id = feed_events.actor_id
      AND target_type = feed_events.target_type AND target_id = feed_events.target_id)
  WHEN 'loved' THEN (
    SELECT is_loved FROM item_loves
    WHERE user_id = feed_events.actor_id AND item_id = feed_events.target_id)
  ELSE (
    SELECT ${createIsFinishedSql('feed_events.actor_id')}
    FROM items WHERE items.id = feed_events.target_id) END)`;

/** Spares the lookups of the visibility policy, which must still follow it, for an unshared category. */
const CATEGORY_PREFILTER_SQL = 'instr(friendships.categories, feed_events.item_category) IS NOT 0';

/**
 * `FROM` and `WHERE` for the events that `$userId` can see. With `feed_events` as the innermost
 * loop, an `ORDER BY` with a `LIMIT` stops reading each friend's events at the first one too old.
 */
export const FROM_VISIBLE_EVENTS_SQL = `FROM friendships
  CROSS JOIN feed_events ON feed_events.actor_id = friendships.owner_id
  WHERE ${IS_SHARING_FRIENDSHIP_SQL} AND ${CATEGORY_PREFILTER_SQL}
    AND ${createIsTargetVisibleSql(FRIENDSHIP_GRANT, 'feed_events.target_id', 'feed_events.target_type')}
    AND ${IS_EVENT_CURRENT_SQL}`;

/** A row of `FROM_VISIBLE_EVENTS_SQL` that predates the friendship counts as seen. */
export const IS_EVENT_UNSEEN_SQL = `feed_events.created_at >= max(friendships.created_at,
  coalesce((SELECT seen_until + 1 FROM feed_read_markers WHERE user_id = $userId), 0))`;
