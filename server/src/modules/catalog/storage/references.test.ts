import { expect, it } from 'vitest';

import { startTestServer } from '../../../../test/test-server.js';
import { CATALOG_REFERENCES, getModel } from './references.js';

/** Returns the table of `reference`, the columns that it covers, and those with the rest of its key. */
function getColumns(database, reference) {
  const model = getModel(database, reference);
  const getField = (name) => model.getAttributes()[name].field;
  const { attribute, uniqueWith } = reference;
  const columns = (attribute === 'episodeId' ? [attribute, 'itemId'] : [attribute]).map(getField);
  const uniqueKey = uniqueWith && [...columns, ...uniqueWith.map(getField)].sort().join();
  return { tableName: model.tableName, columns, uniqueKey };
}

it('lists every column that refers to an item, creator or episode', async () => {
  const { database } = (await startTestServer()).context;
  const schemaColumns = await database.selectRows(
    `SELECT DISTINCT tables.name || '.' || columns.name AS name
     FROM sqlite_schema AS tables
     JOIN pragma_table_info(tables.name) AS columns
     LEFT JOIN pragma_foreign_key_list(tables.name) AS keys ON keys."from" = columns.name
     WHERE tables.type = 'table' AND keys."table" IS NOT 'users'
       AND (keys."table" IN ('items', 'creators', 'episodes')
         OR columns.name GLOB '*item_id' OR columns.name GLOB '*creator_id'
         OR columns.name GLOB '*target_id' OR columns.name GLOB '*episode_id')`,
  );

  const listedColumns = CATALOG_REFERENCES.flatMap((reference) => {
    const { tableName, columns } = getColumns(database, reference);
    return columns.map((column) => `${tableName}.${column}`);
  });

  expect(listedColumns.sort()).toEqual(schemaColumns.map(({ name }) => name).sort());
});

it('names the unique key of each reference', async () => {
  const { database } = (await startTestServer()).context;

  for (const reference of CATALOG_REFERENCES) {
    const { tableName, columns, uniqueKey } = getColumns(database, reference);
    const schemaKeys = await database.selectRows(
      `SELECT group_concat(columns.name ORDER BY columns.name) AS uniqueKey
       FROM pragma_index_list($tableName) AS indexes, pragma_index_info(indexes.name) AS columns
       WHERE indexes."unique" GROUP BY indexes.name HAVING max(columns.name = $column)`,
      { tableName, column: columns[0] },
    );
    expect.soft(uniqueKey ? [{ uniqueKey }] : [], tableName).toEqual(schemaKeys);
  }
});
