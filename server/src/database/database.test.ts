import { AsyncResource } from 'node:async_hooks';
import { describe, expect, it } from 'vitest';

import { openTestDatabase } from '../../test/migrated-database.js';

function createHousehold({ Household }, name) {
  return Household.create({ name, joinCode: name });
}

async function listHouseholdNames(database) {
  return (await database.models.Household.findAll()).map(({ name }) => name);
}

function runFailingTransaction(database, write) {
  const transaction = database.runWriteTransaction(async () => {
    await write();
    throw new Error('Callback failed');
  });
  return expect(transaction).rejects.toThrow('Callback failed');
}

describe('runWriteTransaction', () => {
  it('rolls back when its callback throws', async () => {
    const database = await openTestDatabase();

    await runFailingTransaction(database, () => createHousehold(database.models, 'Elm'));

    expect(await listHouseholdNames(database)).toEqual([]);
  });

  it('rolls back a nested call with the enclosing transaction', async () => {
    const database = await openTestDatabase();

    await runFailingTransaction(database, () =>
      database.runWriteTransaction(() => createHousehold(database.models, 'Elm')),
    );

    expect(await listHouseholdNames(database)).toEqual([]);
  });

  it('commits although a concurrent transaction fails', async () => {
    const database = await openTestDatabase();

    await Promise.all([
      runFailingTransaction(database, () => createHousehold(database.models, 'Elm')),
      database.runWriteTransaction(() => createHousehold(database.models, 'Oak')),
    ]);

    expect(await listHouseholdNames(database)).toEqual(['Oak']);
  });

  it.each([
    ['a model', (database) => database.models.Household.findAll()],
    ['raw SQL', (database) => database.selectRows('SELECT * FROM households')],
  ])('shows an uncommitted row to %s only inside the transaction', async (_name, listRows) => {
    const database = await openTestDatabase();
    const listRowsOutside = AsyncResource.bind(() => listRows(database));

    await database.runWriteTransaction(async () => {
      await createHousehold(database.models, 'Elm');

      expect(await listRows(database)).toHaveLength(1);
      expect(await listRowsOutside()).toHaveLength(0);
    });
    expect(await listRowsOutside()).toHaveLength(1);
  });
});

describe('a write outside a transaction', () => {
  it.each([
    ['a model', (database) => createHousehold(database.models, 'Elm')],
    ['raw SQL', (database) => database.executeStatement('DELETE FROM households')],
  ])('fails through %s', async (_name, write) => {
    await expect(write(await openTestDatabase())).rejects.toThrow('SQLITE_READONLY');
  });

  it('fails through the models of a transaction that has ended', async () => {
    const database = await openTestDatabase();
    const models = await database.runWriteTransaction(async () => database.models);

    await expect(createHousehold(models, 'Elm')).rejects.toThrow('outside runWriteTransaction');
  });
});
