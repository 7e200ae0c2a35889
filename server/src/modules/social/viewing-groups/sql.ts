import { createJsonBooleanSql } from '../../../database/sql.js';
import { PEOPLE_JSON_SQL, PERSON_ORDER_SQL } from '../friends/sql.js';
import { createIsFinishedSql } from '../../tracking/progress/sql.js';
import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';

/** `FROM` and `WHERE` that join each membership `own` of `$userId` with all `members` of its group. */
export const FROM_GROUP_MEMBERS_SQL = `FROM viewing_group_members AS own
  CROSS JOIN viewing_group_members AS members ON members.group_id = own.group_id
  CROSS JOIN users ON users.id = members.user_id
  WHERE own.user_id = $userId`;

const FROM_ITEM_GROUP_MEMBERS_SQL = `${FROM_GROUP_MEMBERS_SQL} AND own.item_id = items.id`;

/**
 * Whether the follow behind the outer membership `own` is private. Another member can add such a
 * user, whose marks then stay personal because they would reveal the follow.
 */
export const IS_PRIVATE_MEMBER_SQL = `EXISTS (
  SELECT 1 FROM follows WHERE follows.user_id = own.user_id AND follows.target_type = 'item'
    AND follows.target_id = own.item_id AND follows.is_private)`;

/** The people with whom `$userId` shares the outer `items` row, as JSON; none if it is private. */
export const CO_VIEWERS_JSON_SQL = `(
  SELECT ${PEOPLE_JSON_SQL} ${FROM_ITEM_GROUP_MEMBERS_SQL}
    AND users.id <> $userId AND NOT ${IS_PRIVATE_MEMBER_SQL})`;

/** Each `GroupMember` of the group of `$userId` for the outer `items` row, as JSON. */
export const GROUP_MEMBERS_JSON_SQL = `(
  SELECT json_group_array(
    json_patch(${PERSON_JSON_SQL}, json_object('hasFinishedReading',
      ${createJsonBooleanSql(`own.kind = 'read' AND ${createIsFinishedSql('users.id')}`)}))
    ORDER BY ${PERSON_ORDER_SQL})
  ${FROM_ITEM_GROUP_MEMBERS_SQL})`;
