import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { HistoryGrid } from '@/components/history/history-grid';
import { HistorySummaryPanel } from '@/components/history/history-summary-panel';
import { PeriodButton } from '@/components/history/period-button';
import { SyncBanner } from '@/components/offline/sync-banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { PillTabs, type PillOption } from '@/components/ui/pill-tabs';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { RailSkeleton, SectionHeaderSkeleton, SkeletonGroup } from '@/components/ui/skeleton';
import {
  useHistoryEntries,
  useHistorySummary,
  type HistoryFilter,
  type HistoryPeriod,
} from '@/hooks/queries/use-history';
import { useToday } from '@/hooks/use-clock';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { CATEGORY_NOUNS, CATEGORY_OPTIONS } from '@/lib/format/categories';
import type { RootScreenProps } from '@/navigation/types';

const FILTER_OPTIONS: PillOption<HistoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'loved', label: 'Loved' },
  ...CATEGORY_OPTIONS,
];
const FILTER_NOUNS: Record<HistoryFilter, string> = {
  ...CATEGORY_NOUNS,
  all: 'finished title',
  loved: 'loved title',
};

const SKELETON = (
  <SkeletonGroup>
    <SectionHeaderSkeleton />
    <RailSkeleton />
  </SkeletonGroup>
);

export function HistoryScreen({ navigation, route }: RootScreenProps<'History'>): ReactElement {
  const queryClient = useQueryClient();
  const currentYear = Number.parseInt(useToday());
  const years = useHistorySummary(currentYear).data?.years;
  const [selectedPeriod, setPeriod] = useState<HistoryPeriod | undefined>(route.params?.period);
  // The screen opens on the latest year with a mark, and stays there when a date is edited.
  if (years && selectedPeriod === undefined) setPeriod(years[0] ?? 'all_time');
  const period = selectedPeriod ?? currentYear;
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const { entries, query } = useHistoryEntries(period, filter);

  const refreshHistory = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.history });

  const isAllTime = period === 'all_time';
  const hasNothingToFilter = filter === 'all' && entries?.length === 0;
  const allTimeAction = { label: 'Show all time', onPress: () => setPeriod('all_time') };
  const importAction = {
    label: 'Import from another app',
    onPress: () => navigation.navigate('Import'),
  };
  const empty = entries ? (
    <EmptyState
      artwork={<FannedCovers covers={['room614', 'theUnderstudy', 'emberAndOath']} />}
      title={`No ${FILTER_NOUNS[filter]}s ${isAllTime ? 'yet' : `in ${period}`}`}
      message="What you finish, love or stop watching stays here, also after you unfollow it."
      action={isAllTime ? importAction : allTimeAction}
    />
  ) : (
    <QueryPlaceholder
      query={{ ...query, refetch: refreshHistory }}
      errorTitle="Couldn’t load your history"
      skeleton={SKELETON}
    />
  );

  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader title="History">
          <PeriodButton
            years={[...new Set([currentYear, ...(years ?? [])])]}
            value={period}
            onChange={setPeriod}
          />
        </ScreenHeader>
      }
    >
      <HistoryGrid
        entries={entries}
        hasYears={isAllTime}
        header={
          <YStack gap="sm">
            {entries && <SyncBanner error={query.error} />}
            <HistorySummaryPanel period={period} hasErrorBanner={Boolean(entries)} />
            {!hasNothingToFilter && (
              <PillTabs
                options={FILTER_OPTIONS}
                value={filter}
                onChange={setFilter}
                accessibilityLabel="Filter"
              />
            )}
          </YStack>
        }
        empty={empty}
        footer={
          !isAllTime &&
          Boolean(entries?.length) &&
          !query.hasNextPage && (
            <View paddingTop="sm">
              <Button variant="plain" {...allTimeAction} />
            </View>
          )
        }
        paging={query}
        scrollResetKey={String(period)}
        onRefresh={refreshHistory}
      />
    </Screen>
  );
}
