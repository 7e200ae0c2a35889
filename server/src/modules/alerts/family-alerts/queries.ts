import type { Database } from '../../../database/database.js';
import type { FamilyChannel } from '../../../lib/user-enums.js';
import type { ItemLabel } from '../../tracking/items/schemas.js';
import { ITEM_LABEL_JSON_SQL } from '../../tracking/items/sql.js';
import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';
import type { Person } from '../../accounts/users/schemas.js';
import { IS_ADDITION_VISIBLE_SQL } from './sql.js';

/** The additions that one recipient is told about in one alert. */
export interface FamilyBatch {
  id: number;
  recipientId: string;
  familyChannel: FamilyChannel;
  additions: { actor: Person; item: ItemLabel }[];
}

/** Returns the batches with the additions that are visible now, omitting a batch that has none. */
export function listFamilyBatches(
  database: Database,
  batchIds: (string | number)[],
): Promise<FamilyBatch[]> {
  return database.selectJson(
    `SELECT json_group_array(json(batch)) AS json FROM (
       SELECT json_object('id', batch_id, 'recipientId', recipient_id,
         'familyChannel', recipients.family_channel,
         'additions', json_group_array(
           json_object('actor', ${PERSON_JSON_SQL}, 'item', ${ITEM_LABEL_JSON_SQL})
           ORDER BY family_additions.id)) AS batch
       FROM family_additions
       JOIN users AS recipients ON recipients.id = recipient_id
       JOIN users ON users.id = actor_id
       JOIN items ON items.id = item_id
       WHERE batch_id IN (SELECT value FROM json_each($batchIds)) AND ${IS_ADDITION_VISIBLE_SQL}
       GROUP BY batch_id)`,
    { batchIds },
  );
}

/** Returns up to `limit` recipients who have an unbatched addition from `cutoffAt` or earlier. */
export function listDueRecipientIds(
  database: Database,
  cutoffAt: number,
  limit: number,
): Promise<string[]> {
  return database.selectJson(
    `SELECT json_group_array(recipient_id) AS json FROM (
       SELECT DISTINCT recipient_id FROM family_additions
       WHERE batch_id IS NULL AND created_at <= $cutoffAt LIMIT $limit)`,
    { cutoffAt, limit },
  );
}
