import { expect, it } from 'vitest';

import { createRevision, runBatchQuery } from './batch-query.js';

const namespace = { source: 'example', type: 'artist' };

/** Each row starts with the id of its artist, and a query returns at most two rows. */
function queryRows(ids, rows) {
  const references = ids.map((id) => ({ externalIds: id ? [{ ...namespace, id }] : [] }));
  return runBatchQuery(references, {
    namespace,
    fetchRows: async (batchIds) => {
      const matches = rows.filter((row) => batchIds.includes(row[0]));
      return matches.length > 2 ? null : matches;
    },
    getRowIds: (row) => [row[0]],
    createAnswer: (ownRows) => ownRows,
  });
}

it('gives each reference its own rows, and null to one without an id', async () => {
  expect(await queryRows(['a', null, 'b', 'c'], ['b1', 'a1'])).toEqual([['a1'], null, ['b1'], []]);
});

it('halves a query with too many rows, and gives no answer for a reference that has too many', async () => {
  expect(await queryRows(['a', 'b', 'c'], ['a1', 'b1', 'b2', 'b3', 'c1'])).toEqual([
    ['a1'],
    null,
    ['c1'],
  ]);
});

it('creates the same revision for rows in any order', () => {
  expect(createRevision(['a', 'b'])).toBe(createRevision(['b', 'a']));
  expect(createRevision(['a', 'b'])).not.toBe(createRevision(['a', 'c']));
});
