import type { Database } from '../../../database/database.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import type { ViewingGroupKind } from '../../../lib/social-enums.js';
import { PERSON_ORDER_SQL } from '../friends/sql.js';
import { createIsSameHouseholdSql, VISIBLE_MEMBER_IDS_SQL } from '../households/sql.js';
import { getItem } from '../../tracking/items/queries.js';
import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';
import type { Person } from '../../accounts/users/schemas.js';
import { createCanPairSql, getGroupKind } from './policy.js';
import type { ViewingGroup } from './schemas.js';
import { CO_VIEWERS_JSON_SQL, FROM_GROUP_MEMBERS_SQL, GROUP_MEMBERS_JSON_SQL } from './sql.js';

function createCandidatesJsonSql(kind: ViewingGroupKind): string {
  const isHouseholdMemberSql = createIsSameHouseholdSql('$userId', 'users.id');
  return `(
    SELECT json_group_array(json_patch(json_object(
        'isHouseholdMember', ${createJsonBooleanSql(isHouseholdMemberSql)},
        'isEligible', ${createJsonBooleanSql(createCanPairSql(kind, '$userId', 'users.id'))},
        'hasOutgoingConsent', ${createJsonBooleanSql('outgoing.is_together_enabled')},
        'hasIncomingConsent', ${createJsonBooleanSql('incoming.is_together_enabled')},
        'invitationId', invitations.id), ${PERSON_JSON_SQL})
      ORDER BY ${isHouseholdMemberSql} DESC, ${PERSON_ORDER_SQL})
    FROM users
    LEFT JOIN friendships AS outgoing ON outgoing.viewer_id = users.id AND outgoing.owner_id = $userId
    LEFT JOIN friendships AS incoming ON incoming.viewer_id = $userId AND incoming.owner_id = users.id
    LEFT JOIN reading_invitations AS invitations ON invitations.inviter_id = $userId
      AND invitations.item_id = $itemId AND invitations.invitee_id = users.id
    WHERE users.id <> $userId AND users.id IN (
      ${VISIBLE_MEMBER_IDS_SQL} UNION SELECT owner_id FROM friendships WHERE viewer_id = $userId))`;
}

export async function getViewingGroup(
  database: Database,
  userId: string,
  itemId: string,
): Promise<ViewingGroup> {
  const kind = getGroupKind(await getItem(database, itemId));
  return database.selectJson(
    `SELECT json_object('kind', $kind, 'members', ${GROUP_MEMBERS_JSON_SQL},
       'candidates', ${createCandidatesJsonSql(kind)}) AS json
     FROM items WHERE items.id = $itemId`,
    { userId, itemId, kind },
  );
}

/** Returns the co-viewers of `userId` for each of `itemIds` that has a group. */
export function getCoViewersByItemId(
  database: Database,
  userId: string,
  itemIds: string[],
): Promise<Record<string, Person[]>> {
  return database.selectJson(
    `SELECT json_group_object(items.id, ${CO_VIEWERS_JSON_SQL}) AS json
     FROM viewing_group_members AS own CROSS JOIN items ON items.id = own.item_id
     WHERE own.user_id = $userId AND own.item_id IN (SELECT value FROM json_each($itemIds))`,
    { userId, itemIds },
  );
}

/** Whether each of `leftIds` may pair up with every other user in `rightIds`. */
export function canPairAll(
  database: Database,
  kind: ViewingGroupKind,
  leftIds: string[],
  rightIds: string[],
): Promise<boolean> {
  return database.selectJson(
    `SELECT ${createJsonBooleanSql('count(*) = 0')} AS json
     FROM json_each($leftIds) AS left_ids, json_each($rightIds) AS right_ids
     WHERE left_ids.value <> right_ids.value
       AND NOT ${createCanPairSql(kind, 'left_ids.value', 'right_ids.value')}`,
    { leftIds, rightIds },
  );
}

/** Lists the members of the group of `userId` who joined after `minJoinedAt` and so followed `itemId`. */
export function listImplicitFollowerIds(
  database: Database,
  userId: string,
  itemId: string,
  minJoinedAt: number,
): Promise<string[]> {
  return database.selectJson(
    `SELECT json_group_array(members.user_id) AS json ${FROM_GROUP_MEMBERS_SQL}
       AND own.item_id = $itemId AND members.joined_at > $minJoinedAt AND EXISTS (
         SELECT 1 FROM follows WHERE follows.user_id = members.user_id AND target_type = 'item'
           AND target_id = $itemId AND is_followed AND followed_at >= members.joined_at)`,
    { userId, itemId, minJoinedAt },
  );
}
