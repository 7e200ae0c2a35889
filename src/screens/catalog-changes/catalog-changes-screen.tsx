import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { useMemo, useState, type ReactElement } from 'react';

import { CatalogChangeRow } from '@/components/catalog-changes/catalog-change-row';
import { TabHeader } from '@/components/navigation/tab-header';
import { SyncBanner } from '@/components/offline/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { PillTabs, type PillOption } from '@/components/ui/pill-tabs';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { groupByRecency } from '@/components/ui/recency-sections';
import { Screen } from '@/components/ui/screen';
import { SectionList } from '@/components/ui/section-list';
import { useCatalogChanges } from '@/hooks/queries/use-catalog-changes';
import { useToday } from '@/hooks/use-clock';
import type { CatalogChangeFilter } from '@/lib/api/generated';

type Filter = CatalogChangeFilter | 'all';

const FILTER_OPTIONS: PillOption<Filter>[] = [
  { value: 'all', label: 'All' },
  { value: 'dates', label: 'Dates' },
  { value: 'announced', label: 'Announced' },
  { value: 'trailers', label: 'Trailers' },
  { value: 'tickets', label: 'Tickets' },
];

const EMPTY_TEXTS: Record<Filter, { title: string; message: string }> = {
  all: {
    title: 'No news yet',
    message: 'New dates, delays, trailers and tickets for what you follow will show here.',
  },
  dates: { title: 'No date changes', message: 'Dates that are set, moved or cancelled show here.' },
  announced: {
    title: 'Nothing announced',
    message: 'New seasons, books, albums and live dates near you show here.',
  },
  trailers: { title: 'No new trailers', message: 'Trailers for what you follow show here.' },
  tickets: { title: 'No ticket news', message: 'Live dates show here when their sale opens.' },
};

export function CatalogChangesScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [filter, setFilter] = useState<Filter>('all');
  const query = useCatalogChanges(filter === 'all' ? undefined : filter);
  const changes = query.data;
  const sections = useMemo(() => groupByRecency(changes ?? [], today), [changes, today]);

  const emptyAction =
    filter === 'all'
      ? {
          label: 'Find something to follow',
          onPress: () => navigation.navigate('Tabs', { screen: 'Suggestions' }),
        }
      : { label: 'Show all news', onPress: () => setFilter('all') };

  return (
    <Screen width="wide" header={<TabHeader title="News" />}>
      <View paddingHorizontal="lg">
        <PillTabs
          accessibilityLabel="News filters"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <SectionList
        scrollResetKey={filter}
        sections={sections}
        getKey={(change) => String(change.id)}
        renderItem={(change) => <CatalogChangeRow change={change} />}
        header={changes && <SyncBanner error={query.error} marginTop="sm" />}
        empty={
          changes ? (
            <EmptyState icon="news" {...EMPTY_TEXTS[filter]} action={emptyAction} />
          ) : (
            <QueryPlaceholder query={query} errorTitle="Couldn’t load the news" />
          )
        }
        paging={query}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
