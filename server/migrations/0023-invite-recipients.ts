import type { Migration } from './migration.js';

export const inviteRecipientsMigration: Migration = {
  name: '0023-invite-recipients',
  statements: [
    'ALTER TABLE invites ADD COLUMN redeemer_id TEXT REFERENCES users (id) ON DELETE SET NULL',
    'CREATE INDEX invites_redeemer_id ON invites (redeemer_id)',

    `CREATE TABLE invite_exclusions (
      invite_id TEXT NOT NULL REFERENCES invites (id) ON DELETE CASCADE,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      actor_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      created_at INTEGER NOT NULL,
      PRIMARY KEY (invite_id, user_id)
    )`,
    'CREATE INDEX invite_exclusions_user_id ON invite_exclusions (user_id)',
    'CREATE INDEX invite_exclusions_actor_id ON invite_exclusions (actor_id)',
    `INSERT OR IGNORE INTO invite_exclusions (invite_id, user_id, actor_id, created_at)
      SELECT invites.id, iif(inviter_id = blocker_id, blocked_id, blocker_id), blocker_id,
        blocks.created_at
      FROM blocks JOIN invites ON inviter_id IN (blocker_id, blocked_id)
      WHERE closed_at IS NULL AND invites.created_at <= blocks.created_at`,
  ],
};
