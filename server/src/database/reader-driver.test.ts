import { once } from 'node:events';
import { promisify } from 'node:util';
import { QueryTypes } from 'sequelize';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryPath } from '../../test/temporary-path.js';
import { createSequelize } from './database.js';
import { MAX_STATEMENT_COUNT, readerDriver } from './reader-driver.js';

const COUNT_SQL = 'SELECT count(*) AS value FROM notes';

async function openConnections() {
  const storagePath = createTemporaryPath('test.sqlite');
  const writer = createSequelize(storagePath);
  const reader = createSequelize(storagePath, { dialectModule: readerDriver });
  onTestFinished(() => Promise.all([reader.close(), writer.close()]));
  await writer.query('PRAGMA journal_mode = WAL');

  async function selectValue(sql, bind) {
    const [row] = await reader.query(sql, { type: QueryTypes.SELECT, bind });
    return row.value;
  }
  return { writer, selectValue };
}

describe('readerDriver', () => {
  it('binds new values to a repeated query', async () => {
    const { selectValue } = await openConnections();
    await selectValue('SELECT $text AS value', { text: 'first' });

    expect(await selectValue('SELECT $text AS value', { text: 'second' })).toBe('second');
  });

  it('reads a write that follows the first run of a query', async () => {
    const { writer, selectValue } = await openConnections();
    await writer.query('CREATE TABLE notes (text)');
    await selectValue(COUNT_SQL);

    await writer.query(`INSERT INTO notes VALUES ('first')`);

    expect(await selectValue(COUNT_SQL)).toBe(1);
  });

  it('repeats a query that failed to prepare', async () => {
    const { writer, selectValue } = await openConnections();
    await expect(selectValue(COUNT_SQL)).rejects.toThrow('no such table');

    await writer.query('CREATE TABLE notes (text)');

    expect(await selectValue(COUNT_SQL)).toBe(0);
  });

  it('repeats a query that failed while running', async () => {
    const { selectValue } = await openConnections();
    const sql = 'SELECT json($text) AS value';
    await expect(selectValue(sql, { text: '{' })).rejects.toThrow('malformed JSON');

    expect(await selectValue(sql, { text: '{}' })).toBe('{}');
  });

  it('repeats a query whose statement was evicted', async () => {
    const { selectValue } = await openConnections();
    for (let index = 0; index <= MAX_STATEMENT_COUNT; index++) {
      await selectValue(`SELECT ${index} AS value`);
    }

    expect(await selectValue('SELECT 0 AS value')).toBe(0);
  });

  it('runs a query with a quoted table name, whose column types Sequelize reads first', async () => {
    const { writer, selectValue } = await openConnections();
    await writer.query('CREATE TABLE notes (text)');

    expect(await selectValue('SELECT count(*) AS value FROM `notes`')).toBe(0);
  });

  it('does not block truncation of the write-ahead log', async () => {
    const { writer, selectValue } = await openConnections();
    await writer.query(`CREATE TABLE notes AS VALUES ('first'), ('second')`);
    await selectValue('SELECT column1 AS value FROM notes LIMIT 1');

    const rows = await writer.query('PRAGMA wal_checkpoint(TRUNCATE)', { type: QueryTypes.SELECT });

    expect(rows).toMatchObject([{ busy: 0, log: 0 }]);
  });

  it('closes during the first run of a query', async () => {
    const connection = new readerDriver.Database(':memory:');
    await once(connection, 'open');
    const rowsPromise = promisify(connection.all).call(connection, 'SELECT 1 AS value', []);

    await promisify(connection.close).call(connection);

    expect(await rowsPromise).toEqual([{ value: 1 }]);
  });
});
