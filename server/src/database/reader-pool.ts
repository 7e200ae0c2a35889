import { Semaphore } from 'async-mutex';
import assert from 'node:assert/strict';
import type { Sequelize } from 'sequelize';

type ReaderPool = <Result>(read: (sequelize: Sequelize) => Promise<Result>) => Promise<Result>;

/**
 * Runs each read on the first of `instances` to be idle, so that none waits behind a slow read.
 * Outside transactions, a Sequelize instance has one SQLite connection and ignores `pool.max`.
 */
export function createReaderPool(instances: Sequelize[]): ReaderPool {
  const semaphore = new Semaphore(instances.length);
  const busyInstances = new Set<Sequelize>();
  return (read) =>
    semaphore.runExclusive(async () => {
      const instance = instances.find((candidate) => !busyInstances.has(candidate));
      assert(instance, 'The semaphore admitted more reads than there are instances');
      busyInstances.add(instance);
      try {
        return await read(instance);
      } finally {
        busyInstances.delete(instance);
      }
    });
}
