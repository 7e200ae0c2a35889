import type { Database } from '../../../database/database.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import { PEOPLE_JSON_SQL } from '../friends/sql.js';
import type { Person } from '../../accounts/users/schemas.js';
import { createHasBlockSql } from './sql.js';

/** Whether `userId` has blocked, or is blocked by, any of `otherIds`. */
export function hasBlockBetween(
  database: Database,
  userId: string,
  otherIds: string[],
): Promise<boolean> {
  return database.selectJson(
    `SELECT ${createJsonBooleanSql('count(*) > 0')} AS json
     FROM json_each($otherIds) AS others WHERE ${createHasBlockSql('$userId', 'others.value')}`,
    { userId, otherIds },
  );
}

export function listBlockedUsers(database: Database, userId: string): Promise<Person[]> {
  return database.selectJson(
    `SELECT ${PEOPLE_JSON_SQL} AS json
     FROM blocks JOIN users ON users.id = blocks.blocked_id WHERE blocks.blocker_id = $userId`,
    { userId },
  );
}
