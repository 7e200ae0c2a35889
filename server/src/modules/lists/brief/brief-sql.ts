import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { MAX_AIR_DATE_SHIFT_DAYS } from '../../catalog/releases/release.js';
import type { Brief, BriefRelease } from './schemas.js';
import type { SectionRow } from './sections.js';

type ReleaseMarks = Pick<BriefRelease, 'episodes' | 'isFinished'>;

export function selectFollowSummary(
  database: Database,
  { userId, today }: Viewer,
): Promise<Pick<Brief, 'followCount' | 'isEventLocationMissing'>> {
  return database.selectJson(
    `SELECT json_object(
       'followCount', (SELECT count(*) FROM follows WHERE user_id = $userId AND is_followed),
       'isEventLocationMissing', json(iif(
         NOT EXISTS (SELECT 1 FROM event_locations WHERE user_id = $userId) AND EXISTS (
           SELECT 1 FROM follows JOIN creator_items ON creator_id = target_id
           WHERE user_id = $userId AND target_type = 'creator' AND is_followed AND is_listed
             AND coalesce(max_release_date >= $today, true)
             AND (SELECT category = 'event' AND lifecycle = 'active' FROM items WHERE id = item_id)
         ), 'true', 'false'))
     ) AS json`,
    { userId, today },
  );
}

/** Returns the marks by index in `rows`, without those of an item that has just been merged away. */
export function selectReleaseMarks(
  database: Database,
  { userId }: Viewer,
  rows: SectionRow[],
): Promise<Record<number, ReleaseMarks>> {
  const entries = rows.map(({ item, release }) => [
    item.id,
    release.date,
    release.season,
    release.episodeNumber,
  ]);
  return database.selectJson(
    `SELECT json_group_object(key, json_object(
       'episodes', (
         SELECT json_group_array(json_object(
           'id', episodes.id, 'season', episodes.season, 'number', episodes.number,
           'isDone', json(iif(is_done, 'true', 'false'))) ORDER BY episodes.number)
         FROM episodes LEFT JOIN episode_marks
           ON user_id = $userId AND episode_marks.item_id = items.id AND episode_id = episodes.id
         WHERE episodes.item_id = items.id AND deleted_at IS NULL AND season = value ->> 2
           AND number IS NOT NULL AND air_date = (
             SELECT air_date FROM episodes
             WHERE item_id = items.id AND deleted_at IS NULL
               AND air_date BETWEEN date(value ->> 1, '-' || $maxShift) AND date(value ->> 1, $maxShift)
               AND season = value ->> 2 AND number = value ->> 3)),
       'isFinished', json(iif(EXISTS (
         SELECT 1 FROM item_marks WHERE user_id = $userId AND item_id = items.id AND is_done
       ), 'true', 'false'))
     )) AS json
     FROM jsonb_each($entries) JOIN items ON items.id = value ->> 0`,
    { entries, userId, maxShift: `${MAX_AIR_DATE_SHIFT_DAYS} days` },
  );
}
