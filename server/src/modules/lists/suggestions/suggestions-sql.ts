import type { Database } from '../../../database/database.js';
import type { RelatedWork } from './schemas.js';

/** These bound the cost of a request, however long the user's list is. */
const MAX_SOURCE_COUNT = 125;
const MAX_LEAD_COUNT = 40;

export interface RelatedWorkRow extends Omit<RelatedWork, 'item'> {
  itemId: string;
}

/** Returns what `userId` follows, loves and has an open recommendation of. */
export function selectKnownIds(
  database: Database,
  userId: string,
): Promise<Record<'followedIds' | 'lovedIds' | 'recommendedIds', string[]>> {
  return database.selectJson(
    `SELECT json_object(
       'followedIds', (
         SELECT json_group_array(target_id) FROM follows WHERE user_id = $userId AND is_followed),
       'lovedIds', (
         SELECT json_group_array(item_id) FROM item_loves WHERE user_id = $userId AND is_loved),
       'recommendedIds', (
         SELECT json_group_array(item_id) FROM recommendations
         WHERE recipient_id = $userId AND is_dismissed = false)
     ) AS json`,
    { userId },
  );
}

/**
 * Returns the featured works of the leads and series of the items that `userId` loves or follows,
 * in the order of those items: loves first, then newest first. A work can occur more than once.
 */
export function selectRelatedWorks(database: Database, userId: string): Promise<RelatedWorkRow[]> {
  return database.selectJson(
    `WITH sources AS (
       SELECT item_id, true AS is_loved, updated_at AS added_at
       FROM item_loves WHERE user_id = $userId AND item_loves.is_loved
       UNION ALL
       SELECT target_id, false, followed_at
       FROM follows WHERE user_id = $userId AND target_type = 'item' AND is_followed
       ORDER BY is_loved DESC, added_at DESC LIMIT $maxSourceCount
     ), credits AS (
       SELECT sources.*, creator_id, kind AS relation
       FROM sources JOIN item_credits USING (item_id) WHERE is_lead = true
       UNION ALL
       SELECT sources.*, creator_id, 'series' FROM sources JOIN item_series USING (item_id)
     ), leads AS (
       SELECT DISTINCT * FROM credits
       WHERE EXISTS (
         SELECT 1 FROM creator_items
         WHERE creator_id = credits.creator_id AND is_featured = true AND item_id <> credits.item_id)
       ORDER BY is_loved DESC, added_at DESC LIMIT $maxLeadCount
     )
     SELECT json_group_array(
       json_object('itemId', works.item_id, 'relation', relation, 'creatorName', creators.name,
         'sourceTitle', items.title)
       ORDER BY is_loved DESC, added_at DESC, works.item_id) AS json
     FROM leads
     JOIN creators ON creators.id = leads.creator_id
     JOIN items ON items.id = leads.item_id
     JOIN creator_items AS works ON works.creator_id = leads.creator_id AND is_featured = true`,
    { userId, maxSourceCount: MAX_SOURCE_COUNT, maxLeadCount: MAX_LEAD_COUNT },
  );
}

/**
 * Returns leads and series of followed or loved items whose works were never fetched, or last before
 * `fetchedBefore`. The order is random, so that failing fetches cannot fill `limit` every time.
 */
export async function selectStaleLeadIds(
  database: Database,
  fetchedBefore: number,
  limit: number,
): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `WITH credits AS (
       SELECT item_id, creator_id FROM item_credits WHERE is_lead
       UNION ALL
       SELECT item_id, creator_id FROM item_series)
     SELECT DISTINCT creators.id FROM credits JOIN creators ON creators.id = creator_id
     WHERE coalesce(details_fetched_at, 0) < $fetchedBefore AND (
       EXISTS (SELECT 1 FROM follows WHERE target_id = credits.item_id AND is_followed)
       OR EXISTS (SELECT 1 FROM item_loves WHERE item_id = credits.item_id AND is_loved))
     ORDER BY random() LIMIT $limit`,
    { fetchedBefore, limit },
  );
  return rows.map(({ id }) => id);
}
