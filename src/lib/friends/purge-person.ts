import { partialMatchKey, type QueryClient } from '@tanstack/react-query';

import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { BLOCK_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';
import type { Session } from '@/lib/session/session';

/** These queries must stay usable offline, and they hold another user only as an array element. */
const RETAINED_QUERY_KEYS = [
  QUERY_KEYS.brief,
  QUERY_KEYS.calendarMonth,
  QUERY_KEYS.friends,
  QUERY_KEYS.item,
  QUERY_KEYS.myList,
  QUERY_KEYS.upNextSnapshot,
  QUERY_KEYS.watchPrompts,
];

function parseWithoutPerson(json: string, personId: string): unknown {
  return JSON.parse(json, (_key, value: unknown) =>
    Array.isArray(value) ? value.filter((element) => element?.id !== personId) : value,
  );
}

/** Removes `personId` from the query cache, and so from storage, without waiting for a refetch. */
export function removePersonFromCache(queryClient: QueryClient, personId: string): void {
  for (const [queryKey, data] of queryClient.getQueriesData({})) {
    const json = JSON.stringify(data ?? null);
    if (!json.includes(personId)) continue;

    if (RETAINED_QUERY_KEYS.some((prefix) => partialMatchKey(queryKey, prefix))) {
      queryClient.setQueryData(queryKey, parseWithoutPerson(json, personId));
      void queryClient.invalidateQueries({ queryKey, exact: true });
    } else {
      void queryClient.resetQueries({ queryKey, exact: true });
    }
  }
}

/** Call it after removing or blocking `personId`. */
export function purgePerson({ queryClient }: Session, personId: string): void {
  removePersonFromCache(queryClient, personId);
  void invalidateQueryKeys(queryClient, BLOCK_QUERY_KEYS);
}
