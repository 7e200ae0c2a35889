import { createTrackedItemsSql } from '../../tracking/follows/sql.js';
import { HAS_SCHEDULE_SQL, ITEM_TEXT_FIELDS_SQL } from '../../tracking/items/sql.js';
import {
  createItemsJsonSql,
  FROM_REGULAR_EPISODES_SQL,
  MAX_AIR_DATE_SHIFT_DAYS,
  NON_EPISODIC_SOURCE_FIELDS_SQL,
  SCHEDULE_SOURCE_FIELDS_SQL,
} from '../../catalog/releases/sql.js';

// Both queries leave out an item whose dates are not fetched, because its section is unknown.

const FOLLOWED_SHOWS_SQL = `SELECT target_id AS item_id FROM follows
  WHERE user_id = $userId AND target_type = 'item' AND item_category = 'tv' AND is_followed`;

// Providers leave much of a back catalog undated, so a creator's work needs a current date to appear.
const OTHER_TRACKED_ITEMS_SQL = createTrackedItemsSql({
  followConditionSql: `follows.user_id = $userId AND follows.item_category IS NOT 'tv'`,
  workConditionSql: 'max_release_date >= $recentStartDate',
});

const HAS_CURRENT_RELEASE_SQL = `EXISTS (
  SELECT 1 FROM releases WHERE item_id = tracked.item_id AND date >= $recentStartDate)`;

const HAS_CURRENT_EPISODE_SQL = `EXISTS (SELECT 1 ${FROM_REGULAR_EPISODES_SQL}
  AND air_date >= date($recentStartDate, '-${MAX_AIR_DATE_SHIFT_DAYS} days'))`;

const IS_AWAITING_DATE_SQL = `(
  SELECT coalesce(max(date IS NULL), true) FROM releases WHERE item_id = tracked.item_id)`;

/** Selects the shows that can have a row: those that continue, or have a date from `$recentStartDate` on. */
const SHOW_IDS_SQL = `
  SELECT item_id FROM (${FOLLOWED_SHOWS_SQL}) AS tracked
  CROSS JOIN items ON items.id = tracked.item_id
  WHERE (items.lifecycle = 'active' OR ${HAS_CURRENT_EPISODE_SQL} OR ${HAS_CURRENT_RELEASE_SQL})
    AND (${HAS_SCHEDULE_SQL})`;

/** Selects the other items that can have a row. */
const NON_EPISODIC_ITEM_IDS_SQL = `
  SELECT item_id FROM (${OTHER_TRACKED_ITEMS_SQL}) AS tracked
  WHERE ${HAS_CURRENT_RELEASE_SQL} OR (is_direct AND ${IS_AWAITING_DATE_SQL}
    AND (SELECT ${HAS_SCHEDULE_SQL} FROM items WHERE items.id = tracked.item_id))`;

export const SHOWS_JSON_SQL = createItemsJsonSql(
  `${SCHEDULE_SOURCE_FIELDS_SQL}, ${ITEM_TEXT_FIELDS_SQL}`,
  SHOW_IDS_SQL,
);

export const NON_EPISODIC_ITEMS_JSON_SQL = createItemsJsonSql(
  `${NON_EPISODIC_SOURCE_FIELDS_SQL}, ${ITEM_TEXT_FIELDS_SQL}`,
  NON_EPISODIC_ITEM_IDS_SQL,
);
