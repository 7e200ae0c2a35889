import type { Migration } from './migration.js';

export const alertDeliveryMigration: Migration = {
  name: '0021-alert-delivery',
  statements: [
    `ALTER TABLE follows ADD COLUMN alert_mode TEXT NOT NULL DEFAULT 'episodes'
      CHECK (alert_mode IN ('episodes', 'premieres', 'season_complete'))`,
    // The mute of an unfollowed row had no effect, and would now silence a followed creator's work.
    'UPDATE follows SET is_muted = false WHERE is_muted AND NOT is_followed',
    'ALTER TABLE devices ADD COLUMN synced_at INTEGER NOT NULL DEFAULT 0',
    // The last sync is unknown. Without this, every device would be inactive at once.
    'UPDATE devices SET synced_at = unixepoch() * 1000',
    `ALTER TABLE devices ADD COLUMN release_dates_by_key JSON NOT NULL DEFAULT '{}'`,
    'ALTER TABLE alert_jobs ADD COLUMN is_emailed INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE episodes ADD COLUMN later_episode_count INTEGER NOT NULL DEFAULT 0',
  ],
};
