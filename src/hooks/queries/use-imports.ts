import {
  partialMatchKey,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import {
  listImportEntries,
  listImportFollows,
  listImportProblems,
  listImports,
  type Import,
  type ImportEntry,
  type ImportFollow,
  type ImportProblem,
  type ImportStatus,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { useApiClient } from '@/hooks/use-session';

const VISIBLE_POLL_INTERVAL_MS = 1000;
const BACKGROUND_POLL_INTERVAL_MS = 5000;
const WRITING_STATUSES: ImportStatus[] = ['applying', 'undoing'];
const BUSY_STATUSES: ImportStatus[] = ['matching', ...WRITING_STATUSES];

export type ImportEntryFilter = 'unresolved' | 'skipped' | 'all';
export type ImportFollowKind = 'titles' | 'authors';

function hasStatus(imports: Import[] | undefined, statuses: ImportStatus[]): boolean {
  return imports?.some(({ status }) => statuses.includes(status)) ?? false;
}

/** An import that finishes writing can have changed any other response. */
function getImportsQuery(client: ApiClient): UseQueryOptions<Import[]> {
  return {
    queryKey: QUERY_KEYS.importList,
    queryFn: async ({ signal, client: queryClient }) => {
      const { imports } = (await listImports({ client, signal })).data;
      const previousImports = queryClient.getQueryData<Import[]>(QUERY_KEYS.importList) ?? [];
      const changedImports = imports.filter(({ id, status }) =>
        previousImports.some((previous) => previous.id === id && previous.status !== status),
      );
      if (hasStatus(changedImports, ['applied', 'undone'])) {
        void queryClient.invalidateQueries({
          predicate: ({ queryKey }) => !partialMatchKey(queryKey, QUERY_KEYS.imports),
        });
      }
      return imports;
    },
    staleTime: 0,
  };
}

/** Returns the user's imports, newest first, and polls while the server works on one. */
export function useImports(): UseQueryResult<Import[]> {
  return useQuery({
    ...getImportsQuery(useApiClient()),
    refetchInterval: ({ state }) =>
      hasStatus(state.data, BUSY_STATUSES) && VISIBLE_POLL_INTERVAL_MS,
  });
}

/** Polls an import that is still writing after its screen has closed. Otherwise it makes no request. */
export function useImportPolling(): void {
  useQuery({
    ...getImportsQuery(useApiClient()),
    enabled: ({ state }) => hasStatus(state.data, WRITING_STATUSES),
    refetchInterval: ({ state }) =>
      hasStatus(state.data, WRITING_STATUSES) && BACKGROUND_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

interface PageRequest {
  client: ApiClient;
  signal: AbortSignal;
  path: { id: string };
  query: { offset: number };
}

function useImportRows<Page extends { nextOffset: number | null }, Row>(
  importId: string,
  queryKey: readonly string[],
  fetchPage: (request: PageRequest) => Promise<{ data: Page }>,
  getRows: (page: Page) => Row[],
): UseInfiniteQueryResult<Row[]> {
  const client = useApiClient();
  const path = { id: importId };
  return useInfiniteQuery({
    queryKey: [...queryKey, importId],
    queryFn: async ({ signal, pageParam: offset }) =>
      (await fetchPage({ client, signal, path, query: { offset } })).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap(getRows),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useImportEntries(
  importId: string,
  filter: ImportEntryFilter,
): UseInfiniteQueryResult<ImportEntry[]> {
  return useImportRows(
    importId,
    [...QUERY_KEYS.importEntries, filter],
    (request) => listImportEntries({ ...request, query: { ...request.query, filter } }),
    (page) => page.entries,
  );
}

export function useImportFollows(
  importId: string,
  kind: ImportFollowKind,
): UseInfiniteQueryResult<ImportFollow[]> {
  return useImportRows(
    importId,
    [...QUERY_KEYS.importFollows, kind],
    (request) => listImportFollows({ ...request, query: { ...request.query, kind } }),
    (page) => page.follows,
  );
}

export function useImportProblems(importId: string): UseInfiniteQueryResult<ImportProblem[]> {
  return useImportRows(
    importId,
    QUERY_KEYS.importProblems,
    (request) => listImportProblems(request),
    (page) => page.problems,
  );
}
