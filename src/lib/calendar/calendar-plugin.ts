import { QueryObserver } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { SessionPlugin } from '@/lib/session/session';

export const calendarPlugin: SessionPlugin = {
  // As an observed query, the sync runs at launch, on foreground, on reconnect and when invalidated.
  start({ calendarSync, queryClient }) {
    const observer = new QueryObserver(queryClient, {
      queryKey: QUERY_KEYS.calendarSync,
      queryFn: () => calendarSync.synchronize().then(() => null),
      staleTime: 0,
      meta: { isPersisted: false },
    });
    return observer.subscribe(() => undefined);
  },
  runInBackground: ({ calendarSync }) => calendarSync.synchronize(),
  clearDeviceData: ({ calendarSync }) => calendarSync.stopAndClear(),
};
