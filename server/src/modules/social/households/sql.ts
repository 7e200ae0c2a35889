import { createHasBlockSql } from '../moderation/sql.js';

/** NULL for a user without a household. */
function createHouseholdIdSql(userIdSql: string): string {
  return `(SELECT household_id FROM household_members WHERE user_id = ${userIdSql})`;
}

export function createIsSameHouseholdSql(leftIdSql: string, rightIdSql: string): string {
  return `((${createHouseholdIdSql(leftIdSql)} = ${createHouseholdIdSql(rightIdSql)}) IS TRUE)`;
}

/** Selects the ids of `$userId` and of the members of their household whom no block hides. */
export const VISIBLE_MEMBER_IDS_SQL = `SELECT user_id FROM household_members AS visible_members
  WHERE household_id = ${createHouseholdIdSql('$userId')}
    AND NOT ${createHasBlockSql('$userId', 'visible_members.user_id')}`;

/** The user id of the owner of the outer `households` row. */
export const OWNER_ID_SQL = `(SELECT user_id FROM household_members
  WHERE household_id = households.id ORDER BY id LIMIT 1)`;
