import type { Migration } from './migration.js';

export const catalogSyncMigration: Migration = { name: '0004-catalog-sync', statements: [] };
