import type { Sequelize } from 'sequelize';

type ReaderPool = <Result>(read: (sequelize: Sequelize) => Promise<Result>) => Promise<Result>;

/**
 * Runs each read on the least busy of `instances`, so that a slow read does not delay the others.
 * Outside transactions, a Sequelize instance has one SQLite connection and ignores `pool.max`.
 */
export function createReaderPool(instances: Sequelize[]): ReaderPool {
  const readers = instances.map((sequelize) => ({ sequelize, pendingCount: 0 }));
  return async (read) => {
    const reader = readers.reduce((best, candidate) =>
      candidate.pendingCount < best.pendingCount ? candidate : best,
    );
    reader.pendingCount += 1;
    try {
      return await read(reader.sequelize);
    } finally {
      reader.pendingCount -= 1;
    }
  };
}
