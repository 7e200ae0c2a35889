import { expect, it } from 'vitest';

import { openTestDatabase } from '../../../test/migrated-database.js';

async function listSchemaNames(database, sql) {
  return (await database.selectRows(sql)).map(({ name }) => name).sort();
}

it('maps every column of every table, with its primary key', async () => {
  const database = await openTestDatabase();
  const columnNames = await listSchemaNames(
    database,
    `SELECT tables.name || '.' || columns.name || iif(columns.pk, ' (key)', '') AS name
     FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite_%' AND tables.name <> 'migrations'`,
  );

  const attributeNames = Object.values(database.models).flatMap((model) =>
    Object.values(model.getAttributes()).map(
      ({ field, primaryKey }) => `${model.tableName}.${field}${primaryKey ? ' (key)' : ''}`,
    ),
  );

  expect(attributeNames.sort()).toEqual(columnNames);
});

// Sequelize has no composite associations, so each column of a composite key has its own.
it('has an association for every foreign key column', async () => {
  const database = await openTestDatabase();
  const columnNames = await listSchemaNames(
    database,
    `SELECT tables.name || '.' || keys."from" AS name
     FROM pragma_table_list AS tables, pragma_foreign_key_list(tables.name) AS keys`,
  );

  const associatedNames = Object.values(database.models).flatMap((model) =>
    Object.values(model.associations)
      .filter(({ associationType }) => associationType === 'BelongsTo')
      .map(({ identifierField }) => `${model.tableName}.${identifierField}`),
  );

  expect(columnNames).toContain('sessions.user_id');
  expect(columnNames.filter((name) => !associatedNames.includes(name))).toEqual([]);
});

it.each(['a\0b', "$1 $name $$ it's"])('finds a row by the text %j', async (name) => {
  const database = await openTestDatabase();
  await database.runWriteTransaction(async () => {
    await database.models.Household.create({ name, joinCode: 'A' });
    await database.models.Household.bulkCreate([{ name, joinCode: 'B' }]);
  });

  expect(await database.models.Household.count({ where: { name } })).toBe(2);
  expect(await database.models.Household.count({ where: { name: [name] } })).toBe(2);
});
