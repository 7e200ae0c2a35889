import type { Database } from '../../database/database.js';
import type { User } from '../../database/models/accounts.js';

/** A mark that the user set for a co-viewer becomes that co-viewer's own. */
const TRANSFER_SHARED_MARKS_SQL = `SET marked_by_user_id = user_id
  WHERE marked_by_user_id = $userId AND marked_by_user_id <> user_id`;

const REMOVAL_STATEMENTS = [
  'DELETE FROM sign_in_tokens WHERE email = $email',
  'UPDATE invites SET email = NULL WHERE email = $email',
  `UPDATE episode_marks ${TRANSFER_SHARED_MARKS_SQL}`,
  `UPDATE item_marks ${TRANSFER_SHARED_MARKS_SQL}`,
  // The text of a family alert is rebuilt from its remaining additions whenever it is read.
  `UPDATE alert_jobs SET title = '', body = ''
   WHERE kind = 'family' AND (user_id, details ->> 'eventId') IN (
     SELECT recipient_id, batch_id FROM family_additions WHERE actor_id = $userId)`,
  `DELETE FROM mail_outbox
   WHERE list = 'family' AND instr(content ->> 'heading', $displayName)
     AND user_id IN (SELECT recipient_id FROM family_additions WHERE actor_id = $userId)`,
];

/**
 * Removes `user` from the rows that no foreign key ties to them. Call it in a transaction, while
 * they are still in their household.
 */
export async function removeUserReferences(database: Database, user: User): Promise<void> {
  const parameters = { userId: user.id, email: user.email, displayName: user.displayName };
  for (const statement of REMOVAL_STATEMENTS)
    await database.executeStatement(statement, parameters);
}
