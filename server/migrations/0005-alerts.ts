import type { Migration } from './migration.js';

export const alertsMigration: Migration = { name: '0005-alerts', statements: [] };
