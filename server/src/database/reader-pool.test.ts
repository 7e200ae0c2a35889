import { describe, expect, it } from 'vitest';

import { createReaderPool } from './reader-pool.js';

const getInstance = (instance) => Promise.resolve(instance);

describe('createReaderPool', () => {
  it('runs a read on an idle instance while another read is pending', async () => {
    const runOnReader = createReaderPool(['first', 'second']);
    void runOnReader(() => new Promise(() => undefined));

    expect(await runOnReader(getInstance)).toBe('second');
  });

  it('runs a waiting read on the instance that finishes first', async () => {
    const runOnReader = createReaderPool(['first', 'second']);
    void runOnReader(() => new Promise(() => undefined));
    void runOnReader(getInstance);

    expect(await runOnReader(getInstance)).toBe('second');
  });

  it('releases an instance after a failed read', async () => {
    const runOnReader = createReaderPool(['first', 'second']);
    await expect(runOnReader(() => Promise.reject(new Error('SQLITE_ERROR')))).rejects.toThrow();

    expect(await runOnReader(getInstance)).toBe('first');
  });
});
