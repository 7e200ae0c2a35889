import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { MAX_AIR_DATE_SHIFT_DAYS } from '../../catalog/releases/release.js';
import type { BriefRelease } from './schemas.js';
import type { SectionRow } from './sections.js';

type ReleaseMarks = Pick<BriefRelease, 'episodes' | 'isFinished'>;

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
