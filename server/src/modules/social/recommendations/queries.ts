import type { Database, SqlParameters } from '../../../database/database.js';
import { createJsonBooleanSql, LIMIT_SQL } from '../../../database/sql.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createItemSummary, type ItemSummarySource } from '../../tracking/items/queries.js';
import { ITEM_SUMMARY_SOURCE_JSON_SQL } from '../../tracking/items/sql.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';
import type { Recommendation } from './schemas.js';

interface RecommendationRow extends Omit<Recommendation, 'item' | 'createdAt'> {
  item: ItemSummarySource;
  createdAt: number;
}

interface RecommendationSelection {
  /** A condition on `recommendations`. */
  conditionSql: string;
  parameters?: SqlParameters;
  limit: number;
}

/** Returns the selected recommendations that the viewer has not dismissed, newest first. */
export async function listRecommendations(
  database: Database,
  viewer: Viewer,
  { conditionSql, parameters, limit }: RecommendationSelection,
): Promise<Recommendation[]> {
  const rows = await database.selectJson<RecommendationRow[]>(
    `SELECT json_group_array(json_object('id', page.id, 'sender', ${PERSON_JSON_SQL},
       'item', ${ITEM_SUMMARY_SOURCE_JSON_SQL}, 'note', page.note,
       'isSeen', ${createJsonBooleanSql('page.is_seen')}, 'createdAt', page.created_at)) AS json
     FROM (
       SELECT * FROM recommendations
       WHERE recipient_id = $userId AND NOT is_dismissed AND ${conditionSql}
       ORDER BY created_at DESC, id DESC ${LIMIT_SQL}) AS page
     CROSS JOIN users ON users.id = page.sender_id
     CROSS JOIN items ON items.id = page.item_id`,
    { ...getViewerParameters(viewer), ...parameters, limit },
  );
  return rows.map((row) => ({
    ...row,
    item: createItemSummary(row.item, viewer),
    createdAt: formatInstant(row.createdAt),
  }));
}

export function countUnseenRecommendations(
  database: Database,
  recipientId: string,
): Promise<number> {
  return database.models.Recommendation.count({
    where: { recipientId, isSeen: false, isDismissed: false },
  });
}
