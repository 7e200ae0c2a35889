import { createTrackedItemsSql, type TrackedItemConditions } from '../../tracking/follows/sql.js';

/**
 * Selects `user_id`, `item_id` and the earliest `followed_at` of each tracked item that may alert.
 * Muting an item overrides the follows of its creators.
 */
export function createAlertedItemsSql(conditions: TrackedItemConditions): string {
  return `
    SELECT user_id, item_id, min(followed_at) FILTER (WHERE NOT is_muted) AS followed_at
    FROM (${createTrackedItemsSql(conditions)})
    GROUP BY user_id, item_id
    HAVING NOT min(is_muted) AND NOT max(is_direct AND is_muted)`;
}
