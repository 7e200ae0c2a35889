import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';

/** A mark that the user set for a co-viewer becomes that co-viewer's own. */
const TRANSFER_SHARED_MARKS_SQL = `SET marked_by_user_id = user_id
  WHERE marked_by_user_id = $userId AND marked_by_user_id <> user_id`;

const REMOVAL_STATEMENTS = [
  'DELETE FROM sign_in_tokens WHERE email = $email',
  'UPDATE invites SET email = NULL WHERE email = $email',
  `UPDATE episode_marks ${TRANSFER_SHARED_MARKS_SQL}`,
  `UPDATE item_marks ${TRANSFER_SHARED_MARKS_SQL}`,
];

/** Removes `user` from the rows that no foreign key ties to them. Call it in a transaction. */
export async function removeUserReferences(database: Database, user: User): Promise<void> {
  const parameters = { userId: user.id, email: user.email };
  for (const statement of REMOVAL_STATEMENTS) {
    await database.executeStatement(statement, parameters);
  }
}
