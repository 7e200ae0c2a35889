import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getBrief, type Brief, type CustomItemMatch, type Person } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { addCachedEpisodes } from '@/lib/brief/cached-episodes';
import {
  countUnloadedEntries,
  createBriefSections,
  type BriefSectionName,
  type BriefSections,
} from '@/lib/brief/sections';
import { applyToBrief } from '@/lib/offline/list-overlay';
import { getCachedItem } from '@/lib/offline/queries';
import { getMutations } from '@/lib/offline/queue-store';

import { useToday } from '@/hooks/use-clock';
import { useQueueState } from '@/hooks/use-mutation-queue';
import type { Paging } from '@/hooks/use-next-page-request';
import { useSession } from '@/hooks/use-session';

const PAGE_SIZE = 50;

export interface BriefContent {
  sections: BriefSections;
  hasFollows: boolean;
  isEventLocationMissing: boolean;
  customItemMatch?: CustomItemMatch;
  readingInviters: Person[];
  unloadedLaterCount: number;
  getPaging: (sectionName: BriefSectionName) => Paging;
}

export interface BriefResult {
  query: UseInfiniteQueryResult<InfiniteData<Brief>>;
  /** Undefined until the first page is fetched or restored from the persisted cache. */
  content: BriefContent | undefined;
}

/** Returns the brief for the current day, with queued follows and marks applied. */
export function useBrief(): BriefResult {
  const { client, queryClient } = useSession();
  const today = useToday();
  const mutations = useQueueState(getMutations);
  const query = useInfiniteQuery({
    queryKey: QUERY_KEYS.brief,
    queryFn: async ({ signal, pageParam }) => {
      const page = { offset: pageParam, limit: PAGE_SIZE };
      return (await getBrief({ client, signal, query: page })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });
  const { data, refetch } = query;

  const isFromEarlierDay = data?.pages.some((page) => page.today < today) ?? false;
  useEffect(() => {
    if (isFromEarlierDay) void refetch({ cancelRefetch: false });
  }, [isFromEarlierDay, today, refetch]);

  const pages = useMemo(() => {
    const extendedPages = (data?.pages ?? []).map((page) =>
      addCachedEpisodes(page, today, (id) => getCachedItem(queryClient, id)?.episodes ?? []),
    );
    return applyToBrief(extendedPages, mutations);
  }, [data, mutations, today, queryClient]);
  const sections = useMemo(() => createBriefSections(pages, today), [pages, today]);

  const { isFetching, isFetchingNextPage, isFetchNextPageError, isPaused, fetchNextPage } = query;
  const getPaging = (sectionName: BriefSectionName): Paging => ({
    hasNextPage: countUnloadedEntries(pages, sectionName) > 0,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    isPaused,
    fetchNextPage,
  });
  const content = {
    sections,
    hasFollows: pages.some((page) => page.followCount > 0),
    isEventLocationMissing: pages.some((page) => page.isEventLocationMissing),
    customItemMatch: pages[0]?.customItemMatches[0],
    readingInviters: pages[0]?.readingInviters ?? [],
    unloadedLaterCount: countUnloadedEntries(pages, 'laterReleases'),
    getPaging,
  };
  return { query, content: data && content };
}
