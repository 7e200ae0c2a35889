import type { Migration } from './migration.js';

export const digestsMigration: Migration = { name: '0009-digests', statements: [] };
