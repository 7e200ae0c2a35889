import { LRUCache } from 'lru-cache';
import sqlite3 from 'sqlite3';

import { getOrInsertComputed } from '../lib/collections.js';

type RowsCallback = (error: Error | null, rows: unknown[]) => void;

export const MAX_STATEMENT_COUNT = 200;

/** Prepares each distinct query once, because preparing a short read takes longer than running it. */
class StatementCachingConnection extends sqlite3.Database {
  private readonly statementsBySql = new LRUCache<string, sqlite3.Statement>({
    max: MAX_STATEMENT_COUNT,
    dispose: (statement) => statement.finalize(),
  });

  override all(sql: string, parameters?: unknown, callback?: RowsCallback): this {
    // Sequelize reads column types with `all(sql, callback)`.
    if (!callback) return super.all(sql, parameters);

    const handleResult: RowsCallback = (error, rows) => {
      // A failed statement can stay active, which would hold the connection at an old snapshot.
      if (error) this.statementsBySql.delete(sql);
      callback(error, rows);
    };
    // It is cached before it is prepared, so that `close` finalizes it during its first run too.
    const statement = getOrInsertComputed(this.statementsBySql, sql, () =>
      this.prepare(sql, (error) => {
        // A statement that fails to prepare drops its queued calls without calling them back.
        if (error) handleResult(error, []);
      }),
    );
    statement.all(parameters, handleResult);
    return this;
  }

  override close(callback?: (error: Error | null) => void): void {
    // SQLite refuses to close a connection that has a prepared statement.
    this.statementsBySql.clear();
    super.close(callback);
  }
}

/** The `dialectModule` of a Sequelize instance whose queries bind all their values. */
export const readerDriver = { ...sqlite3, Database: StatementCachingConnection };
