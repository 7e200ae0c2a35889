import { matchQuery, QueryObserver, type UseQueryOptions } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { shallow } from 'zustand/shallow';

import type { ApiClient } from '@/lib/api/api-client';
import { getWidgetSchedule, type Countdown, type WidgetSchedule } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { getCountdownQuery } from '@/lib/countdown/queries';
import { applyToWidgetSchedule } from '@/lib/offline/list-overlay';
import { filterResourceMutations, type Mutation } from '@/lib/offline/mutations';
import { getMutations, type QueueState } from '@/lib/offline/queue-store';
import type { Session, SessionPlugin } from '@/lib/session/session';
import type { WidgetEntry } from '@/services/widgets';

import { buildTimeline, createNoticeEntry } from './timeline';

const BACKGROUND_FETCH_OPTIONS = { networkMode: 'always', retry: false, staleTime: 0 } as const;

function getScheduleQuery(client: ApiClient): UseQueryOptions<WidgetSchedule> {
  return {
    queryKey: QUERY_KEYS.widgetSchedule,
    queryFn: async ({ signal }) => (await getWidgetSchedule({ client, signal })).data,
  };
}

function getWidgetMutations(state: QueueState): Mutation[] {
  return filterResourceMutations(getMutations(state), 'widgetReleases');
}

function buildCachedTimeline({ mutationQueue, queryClient }: Session, now: number): WidgetEntry[] {
  const cachedSchedule = queryClient.getQueryData<WidgetSchedule>(QUERY_KEYS.widgetSchedule);
  if (!cachedSchedule) return [createNoticeEntry('outdated', now)];

  const mutations = getWidgetMutations(mutationQueue.store.getState());
  const schedule = applyToWidgetSchedule(cachedSchedule, mutations);
  const pinnedRelease = queryClient.getQueryData<Countdown>(QUERY_KEYS.countdown)?.release ?? null;
  const [{ regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return buildTimeline({ schedule, pinnedRelease, regionCode, is24Hour: uses24hourClock }, now);
}

/** Refetches the widgets' data whenever the brief's first page is fetched. Returns `unsubscribe`. */
function refetchWithBrief({ queryClient }: Session): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'fetch') return;
    if (event.action.meta?.fetchMore || !matchQuery({ queryKey: QUERY_KEYS.brief }, event.query))
      return;
    for (const queryKey of [QUERY_KEYS.widgetSchedule, QUERY_KEYS.countdown]) {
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
      const observer = new QueryObserver(queryClient, {
        ...query,
        notifyOnChangeProps: ['data'],
        // At launch, stored data is refetched with the brief.
        refetchOnMount: false,
      });
      return observer.subscribe(publishTimeline);
    }

    const stopFunctions = [
      observeData(getScheduleQuery(client)),
      observeData(getCountdownQuery(client)),
      refetchWithBrief(session),
      session.mutationQueue.store.subscribe((state, previousState) => {
        if (!shallow(getWidgetMutations(state), getWidgetMutations(previousState))) {
          publishTimeline();
        }
      }),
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
    if (!queryClient.getQueryCache().find({ queryKey: QUERY_KEYS.widgetSchedule })?.isActive())
      return;
    await services.widgets.setTimeline(buildCachedTimeline(session, services.clock.getNow()));
  },
};
