import type { Database } from '../../../database/database.js';

/** The columns that hold the id of an item or creator. */
export const TARGET_COLUMN_NAMES = ['item_id', 'creator_id', 'target_id'];

export interface Reference {
  tableName: string;
  columnName: string;
}

/** Reads the tables with one of `columnNames` from the schema, so that no feature's rows are missed. */
export function listReferences(
  database: Database,
  columnNames: string[],
  skippedTables: string[],
): Promise<Reference[]> {
  return database.selectRows(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name IN (SELECT value FROM json_each($columnNames))
       AND tables.name NOT IN (SELECT value FROM json_each($skippedTables))`,
    { columnNames, skippedTables },
  );
}
