/** Whether either of two users has blocked the other. */
export function createHasBlockSql(leftIdSql: string, rightIdSql: string): string {
  return `(EXISTS (SELECT 1 FROM blocks WHERE blocker_id = ${leftIdSql} AND blocked_id = ${rightIdSql})
    OR EXISTS (SELECT 1 FROM blocks WHERE blocker_id = ${rightIdSql} AND blocked_id = ${leftIdSql}))`;
}
