import { useMemo, useState, type ReactElement } from 'react';
import { YStack } from 'tamagui';

import { CategoryTabs } from '@/components/items/category-tabs';
import { createListSections } from '@/components/my-list/list-groups';
import { MissingLocationBanner } from '@/components/my-list/missing-location-banner';
import { MyListPlaceholder } from '@/components/my-list/my-list-placeholder';
import { MyListRow } from '@/components/my-list/my-list-row';
import { PendingFilterNotice } from '@/components/my-list/pending-filter-notice';
import { SyncBanner } from '@/components/offline/sync-banner';
import { FilterField } from '@/components/ui/filter-field';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { useCategoryCounts, useMyList } from '@/hooks/queries/use-my-list';
import type { Category } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/format/categories';
import { getEntryTarget } from '@/lib/offline/follow-target';
import type { RootScreenProps } from '@/navigation/types';

const FILTER_MIN_ROW_COUNT = 12;

export function MyListScreen({ navigation }: RootScreenProps<'MyList'>): ReactElement {
  const counts = useCategoryCounts();
  const [category, setCategory] = useState<Category>(
    () => CATEGORIES.find((value) => counts?.[value]) ?? 'tv',
  );
  const [filterText, setFilterText] = useState('');
  const filter = filterText.trim();
  const list = useMyList(category, filter);
  const { entries, query, pendingFilterQuery } = list;
  const sections = useMemo(() => createListSections(entries ?? [], category), [entries, category]);

  const hasFilterField = filterText !== '' || (counts?.[category] ?? 0) >= FILTER_MIN_ROW_COUNT;
  const hasPerformers =
    category === 'event' && entries?.some((entry) => entry.targetType === 'creator');
  const header = (
    <ScreenHeader title="My List">
      <IconButton
        icon="share"
        accessibilityLabel="Share My List"
        onPress={() => navigation.navigate('ShareList')}
      />
    </ScreenHeader>
  );

  return (
    <Screen width="wide" header={header}>
      <YStack gap="sm" paddingHorizontal="lg" paddingBottom="xs">
        <CategoryTabs counts={counts} value={category} onChange={setCategory} />
        {hasFilterField && <FilterField value={filterText} onChange={setFilterText} />}
      </YStack>
      <SectionList
        scrollResetKey={`${category}:${filter}`}
        sections={sections}
        getKey={(entry) => getEntryTarget(entry).id}
        renderItem={(entry) => <MyListRow entry={entry} />}
        header={
          <>
            <SyncBanner error={entries ? query.error : null} marginTop="sm" />
            {hasPerformers && <MissingLocationBanner />}
          </>
        }
        empty={<MyListPlaceholder list={list} category={category} filter={filter} />}
        footer={pendingFilterQuery && <PendingFilterNotice query={pendingFilterQuery} />}
        paging={pendingFilterQuery ? undefined : query}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
