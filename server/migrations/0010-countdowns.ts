import type { Migration } from './migration.js';

export const countdownsMigration: Migration = { name: '0010-countdowns', statements: [] };
