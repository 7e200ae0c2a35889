import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { PersonAvatar } from '@/components/people/person-avatar';
import { Banner } from '@/components/ui/banner';
import { Panel } from '@/components/ui/panel';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Totals } from '@/components/ui/totals';
import { useHistorySummary, type HistoryPeriod } from '@/hooks/queries/use-history';
import { formatEpisodeAndMovieCounts, listHistoryTotals } from '@/lib/format/history';

import { HistoryChart } from './history-chart';

interface HistorySummaryPanelProps {
  period: HistoryPeriod;
  /** False while the screen shows its own error in place of the entries. */
  hasErrorBanner: boolean;
}

export function HistorySummaryPanel({
  period,
  hasErrorBanner,
}: HistorySummaryPanelProps): ReactElement | null {
  const { data: summary, isLoading, isLoadingError, refetch } = useHistorySummary(period);

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={210} borderRadius="xl" />
      </SkeletonGroup>
    );
  }
  if (isLoadingError && hasErrorBanner) {
    const action = { label: 'Try again', onPress: refetch };
    return (
      <Banner icon="warning" tone="danger" title="Couldn’t load your totals" action={action} />
    );
  }
  const totals = summary ? listHistoryTotals(summary) : [];
  if (!summary || totals.length === 0) return null;

  const { periods, topCoViewer } = summary;
  return (
    <Panel>
      <Totals totals={totals} />
      {periods.length > 1 && (
        <HistoryChart periods={periods} unit={period === 'all_time' ? 'year' : 'month'} />
      )}
      {topCoViewer && (
        <XStack alignItems="center" gap="sm" paddingTop="xs">
          <PersonAvatar person={topCoViewer.person} size={24} />
          <Text variant="meta" flex={1}>
            <Text variant="meta" font="semibold" color="text">
              {formatEpisodeAndMovieCounts(topCoViewer)}
            </Text>{' '}
            with {topCoViewer.person.displayName}
          </Text>
        </XStack>
      )}
    </Panel>
  );
}
