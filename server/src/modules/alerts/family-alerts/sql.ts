import { createHouseholdGrant, createIsVisibleSql } from '../../social/friends/policy.js';
import { createHasBlockSql } from '../../social/moderation/sql.js';

/** Whether the actor of the outer `family_additions` row has a follow that its recipient can see. */
export const IS_ADDITION_VISIBLE_SQL = `(
  NOT ${createHasBlockSql('family_additions.actor_id', 'family_additions.recipient_id')}
  AND EXISTS (
    SELECT 1 FROM follows
    WHERE follows.user_id = family_additions.actor_id AND follows.target_type = 'item'
      AND follows.target_id = family_additions.item_id AND follows.is_followed
      AND ${createIsVisibleSql(createHouseholdGrant('follows.user_id'))}))`;
