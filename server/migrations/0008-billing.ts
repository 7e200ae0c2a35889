import type { Migration } from './migration.js';

export const billingMigration: Migration = { name: '0008-billing', statements: [] };
