import type { Migration } from './migration.js';

export const friendsMigration: Migration = { name: '0006-friends', statements: [] };
