import type { Migration } from './migration.js';

export const householdsMigration: Migration = { name: '0007-households', statements: [] };
