import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import type { ErrorReporter } from '@/services/error-reporter';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { isItemQueryKey } from './queries';

// Android's AsyncStorage cannot read a row over 2 MB and holds 6 MB in all.
const MAX_ROW_BYTES = 1_500_000;
const MAX_CACHE_BYTES = 4_000_000;
const MAX_STORED_PAGE_COUNT = 5;
const HEADER_KEY = 'query-cache';
const ROW_KEY_PREFIX = 'query-cache/';

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

type DehydratedQuery = DehydratedState['queries'][number];

interface CacheRow {
  query: DehydratedQuery;
  byteCount: number;
}

/** Keeps the first pages of a paged list, so that scrolling far does not push it over the row limit. */
function serializeQuery(query: DehydratedQuery): string {
  const pagedData = pagedDataSchema.safeParse(query.state.data).data;
  if (!pagedData) return JSON.stringify(query);
  const data = {
    pages: pagedData.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pagedData.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
  return JSON.stringify({ ...query, state: { ...query.state, data } });
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function createRow(query: DehydratedQuery, previousRow: CacheRow | undefined): CacheRow {
  const previousState = previousRow?.query.state;
  const { data, dataUpdatedAt } = query.state;
  if (
    previousRow &&
    previousState?.data === data &&
    previousState?.dataUpdatedAt === dataUpdatedAt
  ) {
    return previousRow;
  }
  return { query, byteCount: countBytes(serializeQuery(query)) };
}

function parseRow(json: string): CacheRow {
  return { query: JSON.parse(json), byteCount: countBytes(json) };
}

function indexRowsByHash(rows: CacheRow[]): Map<string, CacheRow> {
  return new Map(rows.map((row) => [row.query.queryHash, row]));
}

/** Item details are the only unbounded resource, so they go last, the least recently fetched at the end. */
function compareByPriority({ query: left }: CacheRow, { query: right }: CacheRow): number {
  return (
    Number(isItemQueryKey(left.queryKey)) - Number(isItemQueryKey(right.queryKey)) ||
    right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

function filterRowsWithinBudget(rows: CacheRow[]): CacheRow[] {
  const selectedRows: CacheRow[] = [];
  let freeByteCount = MAX_CACHE_BYTES;
  for (const row of [...rows].sort(compareByPriority)) {
    if (row.byteCount > Math.min(MAX_ROW_BYTES, freeByteCount)) continue;
    selectedRows.push(row);
    freeByteCount -= row.byteCount;
  }
  return selectedRows;
}

function getRowKey(row: CacheRow): string {
  return ROW_KEY_PREFIX + row.query.queryHash;
}

/** Stores the query cache as one row per query, and writes only the rows that changed. */
export function createCachePersister(
  storage: KeyValueStorage,
  errorReporter: ErrorReporter,
): Persister {
  let rowsByHash = new Map<string, CacheRow>();
  let storedRows = new Set<CacheRow>();
  let unsavedClient: PersistedClient | null = null;
  let lastWrite = Promise.resolve();

  async function listRowKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(ROW_KEY_PREFIX));
  }

  async function removeRowsExcept(rows: CacheRow[]): Promise<void> {
    const keptKeys = new Set(rows.map(getRowKey));
    const obsoleteKeys = (await listRowKeys()).filter((key) => !keptKeys.has(key));
    await Promise.all(obsoleteKeys.map((key) => storage.removeItem(key)));
  }

  async function saveClient(): Promise<void> {
    if (!unsavedClient) return;
    const { clientState, ...header } = unsavedClient;
    unsavedClient = null;

    const allRows = clientState.queries.map((query) =>
      createRow(query, rowsByHash.get(query.queryHash)),
    );
    rowsByHash = indexRowsByHash(allRows);
    const rows = filterRowsWithinBudget(allRows);
    const changedRows = rows.filter((row) => !storedRows.has(row));
    if (changedRows.length === 0 && rows.length === storedRows.size) return;

    await removeRowsExcept(rows);
    await Promise.all(
      changedRows.map((row) => storage.setItem(getRowKey(row), serializeQuery(row.query))),
    );
    await storage.setItem(HEADER_KEY, JSON.stringify(header));
    storedRows = new Set(rows);
  }

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write).catch(errorReporter.reportError);
    return lastWrite;
  }

  return {
    persistClient(client) {
      unsavedClient = client;
      return enqueueWrite(saveClient);
    },

    async restoreClient() {
      const header = await storage.getItem(HEADER_KEY);
      if (header === null) return undefined;

      const values = await Promise.all((await listRowKeys()).map((key) => storage.getItem(key)));
      const rows = values.filter((json) => json !== null).map(parseRow);
      rowsByHash = indexRowsByHash(rows);
      storedRows = new Set(rows);
      const queries = rows.map((row) => row.query);
      return { ...JSON.parse(header), clientState: { queries, mutations: [] } };
    },

    removeClient: () =>
      enqueueWrite(() => {
        storedRows = new Set();
        return removeRowsExcept([]);
      }),
  };
}
