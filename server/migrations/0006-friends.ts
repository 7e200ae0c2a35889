import type { Migration } from './migration.js';

export const friendsMigration: Migration = {
  name: '0006-friends',
  statements: [
    `CREATE TABLE friendships (
      viewer_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      categories JSON NOT NULL,
      is_finished_included INTEGER NOT NULL,
      is_together_enabled INTEGER NOT NULL,
      created_at INTEGER NOT NULL,
      PRIMARY KEY (viewer_id, owner_id),
      CHECK (viewer_id <> owner_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX friendships_owner_id ON friendships (owner_id)',
    `CREATE TABLE invites (
      id TEXT PRIMARY KEY,
      inviter_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      token_hash TEXT NOT NULL UNIQUE,
      email TEXT,
      categories JSON NOT NULL,
      is_finished_included INTEGER NOT NULL,
      created_at INTEGER NOT NULL,
      expires_at INTEGER NOT NULL,
      closed_at INTEGER
    )`,
    'CREATE INDEX invites_inviter_id ON invites (inviter_id)',
    `CREATE TABLE blocks (
      blocker_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      blocked_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      created_at INTEGER NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX blocks_blocked_id ON blocks (blocked_id)',
    `CREATE TABLE reports (
      id TEXT PRIMARY KEY,
      reporter_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      target_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      reason TEXT NOT NULL,
      details TEXT NOT NULL,
      created_at INTEGER NOT NULL
    )`,
    'CREATE INDEX reports_reporter_id ON reports (reporter_id)',
    'CREATE INDEX reports_target_id ON reports (target_id)',
    `CREATE TABLE recommendations (
      id TEXT PRIMARY KEY,
      recipient_id TEXT NOT NULL,
      sender_id TEXT NOT NULL,
      item_id TEXT NOT NULL REFERENCES items (id),
      note TEXT,
      is_seen INTEGER NOT NULL,
      is_dismissed INTEGER NOT NULL,
      created_at INTEGER NOT NULL,
      UNIQUE (recipient_id, sender_id, item_id),
      FOREIGN KEY (recipient_id, sender_id) REFERENCES friendships (viewer_id, owner_id)
        ON DELETE CASCADE
    )`,
    `CREATE TABLE feed_events (
      actor_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      created_at INTEGER NOT NULL,
      id TEXT NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN ('added', 'finished', 'loved')),
      target_type TEXT NOT NULL CHECK (target_type IN ('item', 'creator')),
      target_id TEXT NOT NULL,
      PRIMARY KEY (actor_id, created_at, id),
      UNIQUE (target_id, actor_id, kind)
    ) WITHOUT ROWID`,
    `CREATE TABLE feed_read_markers (
      user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
      seen_until INTEGER NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TABLE share_links (
      token TEXT PRIMARY KEY,
      owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      categories JSON NOT NULL,
      created_at INTEGER NOT NULL,
      revoked_at INTEGER
    ) WITHOUT ROWID`,
    'CREATE INDEX share_links_owner_id ON share_links (owner_id)',
    'CREATE INDEX follows_followed_at ON follows (user_id, followed_at)',
    'CREATE INDEX item_loves_updated_at ON item_loves (user_id, updated_at, is_loved)',
  ],
};
