import { createHash } from 'node:crypto';

import type { Clock } from '../lib/clock.js';
import { DAY_MS } from '../lib/time.js';
import type { ExternalId } from './entries.js';
import { getIds, type IdNamespace } from './mapping.js';

const RECENT_WORK_AGE_MS = 60 * DAY_MS;

interface BatchQuery<Reference, Row, Answer> {
  namespace: IdNamespace;
  /** Resolves to null when `ids` have more rows than the provider returns for one query. */
  fetchRows: (ids: string[]) => Promise<Row[] | null>;
  /** The ids in `namespace` that `row` belongs to. */
  getRowIds: (row: Row) => string[];
  createAnswer: (rows: Row[], reference: Reference) => Answer | null;
}

/**
 * Asks for all of `references` in one query, halving it while it has too many rows. Answers in
 * their order, with null for one that has no id in `namespace` or too many rows of its own.
 */
export async function runBatchQuery<Reference extends { externalIds: ExternalId[] }, Row, Answer>(
  references: Reference[],
  query: BatchQuery<Reference, Row, Answer>,
): Promise<(Answer | null)[]> {
  const allIds = references.flatMap((reference) => getIds(reference, query.namespace));
  const rows = allIds.length > 0 ? await query.fetchRows(allIds) : [];
  if (!rows && references.length > 1) {
    const middleIndex = Math.floor(references.length / 2);
    return [
      ...(await runBatchQuery(references.slice(0, middleIndex), query)),
      ...(await runBatchQuery(references.slice(middleIndex), query)),
    ];
  }
  return references.map((reference) => {
    const ids = getIds(reference, query.namespace);
    if (!rows || ids.length === 0) return null;
    const ownRows = rows.filter((row) => query.getRowIds(row).some((id) => ids.includes(id)));
    return query.createAnswer(ownRows, reference);
  });
}

/** Returns a hash of `rows` that does not depend on their order. */
export function createRevision(rows: unknown[]): string {
  const lines = rows.map((row) => JSON.stringify(row)).sort();
  return createHash('sha1').update(lines.join('\n')).digest('base64url');
}

/** Returns the first year whose works a revision covers. */
export function getRevisionYear(clock: Clock): number {
  return new Date(clock.getNow() - RECENT_WORK_AGE_MS).getUTCFullYear();
}
