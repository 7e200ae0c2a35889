import type { Migration } from './migration.js';

export const householdsMigration: Migration = {
  name: '0007-households',
  statements: [
    `CREATE TABLE households (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      join_code TEXT NOT NULL UNIQUE
    )`,
    `CREATE TABLE household_members (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      household_id TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
      user_id TEXT NOT NULL UNIQUE REFERENCES users (id) ON DELETE CASCADE
    )`,
    'CREATE INDEX household_members_household_id ON household_members (household_id)',
    `CREATE TABLE household_join_attempts (
      id INTEGER PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      attempted_at INTEGER NOT NULL
    )`,
    'CREATE INDEX household_join_attempts_user_id ON household_join_attempts (user_id)',
    `CREATE TABLE viewing_group_members (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id),
      group_id TEXT NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN ('watch', 'read')),
      joined_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, item_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX viewing_group_members_group_id ON viewing_group_members (group_id)',
    `CREATE TABLE reading_invitations (
      id TEXT PRIMARY KEY,
      inviter_id TEXT NOT NULL,
      item_id TEXT NOT NULL,
      invitee_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      created_at INTEGER NOT NULL,
      UNIQUE (inviter_id, item_id, invitee_id),
      FOREIGN KEY (inviter_id, item_id) REFERENCES viewing_group_members (user_id, item_id)
        ON UPDATE CASCADE ON DELETE CASCADE
    )`,
    'CREATE INDEX reading_invitations_invitee_id ON reading_invitations (invitee_id)',
    `CREATE TABLE family_additions (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      recipient_id TEXT NOT NULL REFERENCES household_members (user_id) ON DELETE CASCADE,
      actor_id TEXT NOT NULL REFERENCES household_members (user_id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id),
      created_at INTEGER NOT NULL,
      batch_id INTEGER,
      UNIQUE (recipient_id, actor_id, item_id)
    )`,
    'CREATE INDEX family_additions_actor_id ON family_additions (actor_id)',
    'CREATE INDEX family_additions_batch_id ON family_additions (batch_id, created_at)',
  ],
};
