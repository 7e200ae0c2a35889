import { matchQuery, QueryObserver, type UseQueryOptions } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';

import type { ApiClient } from '@/lib/api/api-client';
import { getWidgetSchedule, type Countdown, type WidgetSchedule } from '@/lib/api/generated';
import { COUNTDOWN_QUERY_KEY, getCountdownQuery } from '@/lib/countdown/queries';
import { BRIEF_QUERY_KEY } from '@/lib/offline/queries';
import type { Session, SessionPlugin } from '@/lib/session/session';
import type { WidgetEntry } from '@/services/widgets';

import { buildTimeline, createNoticeEntry } from './timeline';

const SCHEDULE_QUERY_KEY = ['widget-schedule'];
const BACKGROUND_FETCH_OPTIONS = { networkMode: 'always', retry: false, staleTime: 0 } as const;

function getScheduleQuery(client: ApiClient): UseQueryOptions<WidgetSchedule> {
  return {
    queryKey: SCHEDULE_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await getWidgetSchedule({ client, signal, throwOnError: true })).data,
  };
}

function buildCachedTimeline({ queryClient }: Session, now: number): WidgetEntry[] {
  const schedule = queryClient.getQueryData<WidgetSchedule>(SCHEDULE_QUERY_KEY);
  if (!schedule) return [createNoticeEntry('outdated', now)];

  const pinnedRelease = queryClient.getQueryData<Countdown>(COUNTDOWN_QUERY_KEY)?.release ?? null;
  const [{ regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return buildTimeline({ schedule, pinnedRelease, regionCode, is24Hour: uses24hourClock }, now);
}

/** Refetches the widgets' data whenever the brief's first page is fetched. Returns `unsubscribe`. */
function refetchWithBrief({ queryClient }: Session): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'fetch') return;
    if (event.action.meta?.fetchMore || !matchQuery({ queryKey: BRIEF_QUERY_KEY }, event.query))
      return;
    for (const queryKey of [SCHEDULE_QUERY_KEY, COUNTDOWN_QUERY_KEY]) {
      void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    }
  });
}

export const widgetPlugin: SessionPlugin = {
  start(session) {
    const { client, queryClient } = session;
    const { clock, errorReporter, widgets } = session.services;
    let nextEntryTimer: ReturnType<typeof setTimeout> | undefined;

    function publishTimeline(): void {
      const now = clock.getNow();
      const entries = buildCachedTimeline(session, now);
      widgets.setTimeline(entries).catch(errorReporter.reportError);
      // Only the running app can start or end a Live Activity.
      clearTimeout(nextEntryTimer);
      if (entries[1]) nextEntryTimer = setTimeout(publishTimeline, entries[1].startsAt - now);
    }

    function observeData<Data>(query: UseQueryOptions<Data>): () => void {
      const observer = new QueryObserver(queryClient, { ...query, notifyOnChangeProps: ['data'] });
      return observer.subscribe(publishTimeline);
    }

    const stopFunctions = [
      observeData(getScheduleQuery(client)),
      observeData(getCountdownQuery(client)),
      refetchWithBrief(session),
      clock.subscribe(publishTimeline),
      () => clearTimeout(nextEntryTimer),
    ];
    publishTimeline();
    return () => stopFunctions.forEach((stop) => stop());
  },

  async runInBackground(session) {
    const { client, queryClient, services } = session;
    await Promise.all([
      queryClient.prefetchQuery({ ...getScheduleQuery(client), ...BACKGROUND_FETCH_OPTIONS }),
      queryClient.prefetchQuery({ ...getCountdownQuery(client), ...BACKGROUND_FETCH_OPTIONS }),
    ]);
    // The query has no observer if the session ended during the requests.
    if (!queryClient.getQueryCache().find({ queryKey: SCHEDULE_QUERY_KEY })?.isActive()) return;
    await services.widgets.setTimeline(buildCachedTimeline(session, services.clock.getNow()));
  },
};
