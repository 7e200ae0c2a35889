import { createJsonBooleanSql } from '../../database/sql.js';
import { PEOPLE_JSON_SQL, PERSON_ORDER_SQL } from '../friends/sql.js';
import { createIsFinishedSql } from '../progress/sql.js';
import { PERSON_JSON_SQL } from '../users/queries.js';

/** `FROM` and `WHERE` that join each membership `own` of `$userId` with all `members` of its group. */
export const FROM_GROUP_MEMBERS_SQL = `FROM viewing_group_members AS own
  CROSS JOIN viewing_group_members AS members ON members.group_id = own.group_id
  CROSS JOIN users ON users.id = members.user_id
  WHERE own.user_id = $userId`;

/** Selects the ids of the members of a group, and of each `InactiveGroupMember` that they added. */
export function createListedMemberIdsSql(groupIdSql: string): string {
  return `SELECT active.user_id FROM viewing_group_members AS active WHERE active.group_id = ${groupIdSql}
    UNION ALL
    SELECT inactive.user_id FROM viewing_group_members AS adders
    CROSS JOIN inactive_group_members AS inactive
      ON inactive.adder_id = adders.user_id AND inactive.item_id = adders.item_id
    WHERE adders.group_id = ${groupIdSql}`;
}

const FROM_LISTED_MEMBERS_SQL = `FROM viewing_group_members AS own
  CROSS JOIN users ON users.id IN (${createListedMemberIdsSql('own.group_id')})
  WHERE own.user_id = $userId AND own.item_id = items.id`;

/**
 * Whether the marks of the outer membership `own` reach its group. Another member can add a user
 * whose follow is private, and that user's marks would then reveal it.
 */
export const IS_SHARING_MARKS_SQL = `(own.kind = 'watch' AND NOT EXISTS (
  SELECT 1 FROM follows WHERE follows.user_id = own.user_id AND follows.target_type = 'item'
    AND follows.target_id = own.item_id AND follows.is_private))`;

/** The other members of the group of `$userId` for the outer `items` row, as JSON. */
export const CO_VIEWERS_JSON_SQL = `(
  SELECT ${PEOPLE_JSON_SQL} ${FROM_LISTED_MEMBERS_SQL} AND users.id <> $userId)`;

/** Each `GroupMember` of the group of `$userId` for the outer `items` row, as JSON. */
export const GROUP_MEMBERS_JSON_SQL = `(
  SELECT json_group_array(
    json_patch(${PERSON_JSON_SQL}, json_object('hasFinishedReading',
      ${createJsonBooleanSql(`own.kind = 'read' AND ${createIsFinishedSql('users.id')}`)}))
    ORDER BY ${PERSON_ORDER_SQL})
  ${FROM_LISTED_MEMBERS_SQL})`;
