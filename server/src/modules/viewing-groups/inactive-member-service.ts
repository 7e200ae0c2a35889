import type { Database } from '../../database/database.js';
import { createIsTargetVisibleSql, FRIENDSHIP_GRANT } from '../friends/policy.js';
import { createIsSameHouseholdSql } from '../households/sql.js';
import { createCanPairSql } from './policy.js';
import { createListedMemberIdsSql } from './sql.js';

/**
 * Lists the friends in `memberIds` who cannot join because they watch `itemId` with other people,
 * and who hide that item from `userId`. A refusal would reveal the item.
 */
export function listHiddenConflictIds(
  database: Database,
  userId: string,
  itemId: string,
  memberIds: string[],
): Promise<string[]> {
  return database.selectJson(
    `SELECT json_group_array(members.user_id) AS json
     FROM json_each($memberIds) AS member_ids
     CROSS JOIN viewing_group_members AS members
       ON members.user_id = member_ids.value AND members.item_id = $itemId
     CROSS JOIN friendships ON friendships.owner_id = members.user_id AND friendships.viewer_id = $userId
     WHERE NOT ${createIsSameHouseholdSql('$userId', 'members.user_id')}
       AND ${createIsTargetVisibleSql(FRIENDSHIP_GRANT, '$itemId')} IS NULL
       AND (
         SELECT NOT max(others.user_id = $userId)
           AND max(others.user_id NOT IN (SELECT value FROM json_each($memberIds)))
         FROM viewing_group_members AS others WHERE others.group_id = members.group_id)`,
    { userId, itemId, memberIds },
  );
}

/** Sets the inactive members of the group of `activeIds`, which includes `adderId` if there are any. */
export async function replaceInactiveMembers(
  database: Database,
  adderId: string,
  itemId: string,
  { activeIds, inactiveIds }: { activeIds: string[]; inactiveIds: string[] },
): Promise<void> {
  const { InactiveGroupMember } = database.models;
  await InactiveGroupMember.destroy({ where: { adderId: activeIds, itemId } });
  await InactiveGroupMember.bulkCreate(inactiveIds.map((userId) => ({ adderId, itemId, userId })));
}

/** Removes `userIds` as inactive members of each group that has someone they may not pair up with. */
export async function deleteInvalidInactiveMembers(
  database: Database,
  userIds: string[],
): Promise<void> {
  await database.executeStatement(
    `DELETE FROM inactive_group_members AS checked
     WHERE checked.user_id IN (SELECT value FROM json_each($userIds)) AND EXISTS (
       SELECT 1 FROM viewing_group_members AS own
       CROSS JOIN users ON users.id IN (${createListedMemberIdsSql('own.group_id')})
       WHERE own.user_id = checked.adder_id AND own.item_id = checked.item_id
         AND users.id <> checked.user_id
         AND NOT ${createCanPairSql('watch', 'checked.user_id', 'users.id')})`,
    { userIds },
  );
}
