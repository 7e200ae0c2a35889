import type { QueryClient } from '@tanstack/react-query';

import {
  BRIEF_QUERY_KEY,
  invalidateServerData,
  ITEM_QUERY_ROOT,
  MY_LIST_QUERY_ROOT,
} from '@/lib/offline/queries';
import type { Session } from '@/lib/session/session';

import { FRIENDS_QUERY_ROOT } from './query-roots';

/** These queries must stay usable offline, and they hold another user only as an array element. */
const RETAINED_QUERY_ROOTS: unknown[] = [
  ...BRIEF_QUERY_KEY,
  FRIENDS_QUERY_ROOT,
  ITEM_QUERY_ROOT,
  MY_LIST_QUERY_ROOT,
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

    if (RETAINED_QUERY_ROOTS.includes(queryKey[0])) {
      queryClient.setQueryData(queryKey, parseWithoutPerson(json, personId));
      void queryClient.invalidateQueries({ queryKey, exact: true });
    } else {
      void queryClient.resetQueries({ queryKey, exact: true });
    }
  }
}

/** Call it after removing or blocking `personId`. Scheduled alerts can name a co-viewer too. */
export function purgePerson({ alertSync, queryClient }: Session, personId: string): void {
  removePersonFromCache(queryClient, personId);
  void invalidateServerData(queryClient);
  void alertSync.synchronize();
}
