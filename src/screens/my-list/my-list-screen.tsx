import { YStack } from '@tamagui/stacks';
import { useMemo, useState, type ReactElement } from 'react';

import { CategoryTabs } from '@/components/items/category-tabs';
import { createListSections } from '@/components/my-list/list-groups';
import { MissingLocationBanner } from '@/components/my-list/missing-location-banner';
import { MyListHeader } from '@/components/my-list/my-list-header';
import { MyListPlaceholder } from '@/components/my-list/my-list-placeholder';
import { MyListRow } from '@/components/my-list/my-list-row';
import { MyListTile } from '@/components/my-list/my-list-tile';
import { PartialListNotice } from '@/components/my-list/partial-list-notice';
import { useCoverGrid } from '@/components/my-list/use-cover-grid';
import { SyncBanner } from '@/components/offline/sync-banner';
import { FilterField } from '@/components/ui/filter-field';
import { Screen } from '@/components/ui/screen';
import { SectionList } from '@/components/ui/section-list';
import { useCategoryCounts, useMyList } from '@/hooks/queries/use-my-list';
import { usePreference } from '@/hooks/use-preference';
import type { Category } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { getEntryTarget } from '@/lib/offline/follow-target';

const FILTER_MIN_ROW_COUNT = 12;

export function MyListScreen(): ReactElement {
  const counts = useCategoryCounts();
  const [category, setCategory] = useState<Category>(
    () => CATEGORIES.find((value) => counts?.[value]) ?? 'tv',
  );
  const [filterText, setFilterText] = useState('');
  const filter = filterText.trim();
  const [sort] = usePreference('listSort');
  const [layout] = usePreference('listLayout');
  const { columnCount, tileWidth } = useCoverGrid();
  const list = useMyList(category, filter, sort);
  const { entries, query, pendingQuery } = list;
  const sections = useMemo(() => createListSections(entries ?? [], category), [entries, category]);

  const hasFilterField = filterText !== '' || (counts?.[category] ?? 0) >= FILTER_MIN_ROW_COUNT;
  const hasPerformers =
    category === 'event' && entries?.some((entry) => entry.targetType === 'creator');

  return (
    <Screen width="wide" header={<MyListHeader />}>
      <YStack gap="sm" paddingHorizontal="lg" paddingBottom="xs">
        <CategoryTabs counts={counts} value={category} onChange={setCategory} />
        {hasFilterField && <FilterField value={filterText} onChange={setFilterText} />}
      </YStack>
      <SectionList
        key={layout}
        gridColumnCount={layout === 'grid' ? columnCount : undefined}
        scrollResetKey={`${category}:${sort}:${filter}`}
        sections={sections}
        getKey={(entry) => getEntryTarget(entry).id}
        renderItem={(entry) =>
          layout === 'grid' ? (
            <MyListTile entry={entry} width={tileWidth} />
          ) : (
            <MyListRow entry={entry} />
          )
        }
        header={
          <>
            <SyncBanner error={entries ? query.error : null} marginTop="sm" />
            {hasPerformers && <MissingLocationBanner />}
          </>
        }
        empty={<MyListPlaceholder list={list} category={category} filter={filter} />}
        footer={
          pendingQuery && <PartialListNotice query={pendingQuery} isFiltered={filter !== ''} />
        }
        paging={pendingQuery ? undefined : query}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
