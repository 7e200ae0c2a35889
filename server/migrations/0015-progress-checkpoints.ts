import type { Migration } from './migration.js';

type RowName = 'old' | 'new';

/** Deletes the checkpoints that `createConditionSql` selects for each written row of `tableName`. */
function createTriggerStatements(
  tableName: string,
  sourceColumns: string[],
  createConditionSql: (rowName: RowName) => string,
): string[] {
  const createDeleteSql = (rowName: RowName): string =>
    `DELETE FROM progress_checkpoints WHERE ${createConditionSql(rowName)};`;
  const hasChangeSql = sourceColumns.map((name) => `old.${name} IS NOT new.${name}`).join(' OR ');
  return [
    `CREATE TRIGGER ${tableName}_checkpoints_insert AFTER INSERT ON ${tableName}
      BEGIN ${createDeleteSql('new')} END`,
    `CREATE TRIGGER ${tableName}_checkpoints_update AFTER UPDATE ON ${tableName} WHEN ${hasChangeSql}
      BEGIN ${createDeleteSql('old')} ${createDeleteSql('new')} END`,
    `CREATE TRIGGER ${tableName}_checkpoints_delete AFTER DELETE ON ${tableName}
      BEGIN ${createDeleteSql('old')} END`,
  ];
}

/**
 * A checkpoint holds a user's totals for the episodes of a show that aired before `end_date`. It is
 * derived data: without one, those episodes are counted one by one.
 */
export const progressCheckpointsMigration: Migration = {
  name: '0015-progress-checkpoints',
  statements: [
    `CREATE TABLE progress_checkpoints (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      end_date TEXT NOT NULL,
      aired_count INTEGER NOT NULL,
      watched_count INTEGER NOT NULL,
      next_position INTEGER,
      next_episode JSON NOT NULL,
      PRIMARY KEY (user_id, item_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX progress_checkpoints_item_id ON progress_checkpoints (item_id, end_date)',
    ...createTriggerStatements(
      'episode_marks',
      ['user_id', 'item_id', 'episode_id', 'is_done'],
      (rowName) => `user_id = ${rowName}.user_id AND item_id = ${rowName}.item_id`,
    ),
    ...createTriggerStatements(
      'episodes',
      ['id', 'item_id', 'season', 'number', 'air_date', 'airs_at', 'deleted_at'],
      (rowName) => `item_id = ${rowName}.item_id AND end_date > ${rowName}.air_date`,
    ),
  ],
};
