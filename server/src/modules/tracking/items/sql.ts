import { createJsonBooleanSql } from '../../../database/sql.js';
import { createIsFollowedJsonSql } from '../follows/sql.js';
import { SCHEDULE_SOURCE_FIELDS_SQL } from '../../catalog/releases/sql.js';

/** `json_object` arguments for the fields of an `ItemLabel` that a `ScheduleSource` lacks. */
export const ITEM_TEXT_FIELDS_SQL = `'title', items.title, 'subtitle', items.subtitle,
  'coverUrl', items.cover_url`;

/** The outer `items` row as an `ItemLabel`. */
export const ITEM_LABEL_JSON_SQL = `json_object('id', items.id, 'category', items.category,
  ${ITEM_TEXT_FIELDS_SQL})`;

/** Whether the dates of the outer `items` row have been fetched. */
export const HAS_SCHEDULE_SQL = `items.details_fetched_at IS NOT NULL
  OR EXISTS (SELECT 1 FROM releases WHERE item_id = items.id AND date IS NOT NULL)`;

const DISPLAY_FIELDS_SQL = `${ITEM_TEXT_FIELDS_SQL}, 'year', items.year,
  'hasSchedule', ${createJsonBooleanSql(HAS_SCHEDULE_SQL)},
  'isFollowed', ${createIsFollowedJsonSql('item', 'items.id')}`;

/** The outer `items` row as an `ItemSummaryBase` for `$userId`. */
export const ITEM_SUMMARY_BASE_JSON_SQL = `json_object('id', items.id, 'category', items.category,
  'lifecycle', items.lifecycle, ${DISPLAY_FIELDS_SQL})`;

/** The outer `items` row as an `ItemSummarySource`; bind `getViewerParameters`. */
export const ITEM_SUMMARY_SOURCE_JSON_SQL = `json_object(${SCHEDULE_SOURCE_FIELDS_SQL},
  ${DISPLAY_FIELDS_SQL})`;

/** The outer `creators` row as a `CreatorSummary` for `$userId`. */
export const CREATOR_SUMMARY_JSON_SQL = `json_object('id', creators.id, 'kind', creators.kind,
  'name', creators.name, 'subtitle', creators.subtitle, 'imageUrl', creators.image_url,
  'isFollowed', ${createIsFollowedJsonSql('creator', 'creators.id')})`;
