import { QueryTypes } from 'sequelize';
import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryPath } from '../../test/temporary-path.js';
import { createSequelize } from './connection.js';
import { applyMigrations } from './migrate.js';

const initialMigration = {
  name: '1-initial',
  statements: [
    'CREATE TABLE parents (id INTEGER PRIMARY KEY)',
    'CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE)',
    'INSERT INTO parents VALUES (1), (2)',
    'INSERT INTO children VALUES (1), (2)',
  ],
};
const rebuildMigration = {
  name: '2-rebuild',
  statements: [
    'CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT)',
    'INSERT INTO new_parents (id) SELECT id FROM parents',
    'DROP TABLE parents',
    'ALTER TABLE new_parents RENAME TO parents',
  ],
};

async function createDatabase() {
  const sequelize = createSequelize(createTemporaryPath('test.sqlite'));
  onTestFinished(() => sequelize.close());
  await applyMigrations(sequelize, [initialMigration]);
  return sequelize;
}

function listRows(sequelize, tableName) {
  return sequelize.query(`SELECT * FROM ${tableName}`, { type: QueryTypes.SELECT });
}

it('keeps the child rows of a rebuilt table', async () => {
  const sequelize = await createDatabase();

  await applyMigrations(sequelize, [initialMigration, rebuildMigration]);

  expect(await listRows(sequelize, 'children')).toEqual([{ parent_id: 1 }, { parent_id: 2 }]);
});

it('cascades a deletion from a rebuilt table afterwards', async () => {
  const sequelize = await createDatabase();
  await applyMigrations(sequelize, [initialMigration, rebuildMigration]);

  await sequelize.query('DELETE FROM parents WHERE id = 1');

  expect(await listRows(sequelize, 'children')).toEqual([{ parent_id: 2 }]);
});

it.each([
  ['DELETE FROM parents WHERE id = 1', 'A row of children references a missing row of parents'],
  ['DROP TABLE missing_table', 'no such table: missing_table'],
])('rolls back every pending migration when the last is %s', async (statement, expectedMessage) => {
  const sequelize = await createDatabase();
  const invalidMigration = { name: '3-invalid', statements: [statement] };

  await expect(
    applyMigrations(sequelize, [initialMigration, rebuildMigration, invalidMigration]),
  ).rejects.toThrow(expectedMessage);

  expect(await listRows(sequelize, 'parents')).toEqual([{ id: 1 }, { id: 2 }]);
  expect(await listRows(sequelize, 'migrations')).toEqual([{ name: '1-initial' }]);
});
