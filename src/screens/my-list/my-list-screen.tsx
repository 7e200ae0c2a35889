import { useMemo, useState, type ReactElement } from 'react';
import { YStack } from 'tamagui';

import { FilterField } from '@/components/my-list/filter-field';
import { createListSections } from '@/components/my-list/list-groups';
import { MyListPlaceholder } from '@/components/my-list/my-list-placeholder';
import { MyListRow } from '@/components/my-list/my-list-row';
import { PendingFilterNotice } from '@/components/my-list/pending-filter-notice';
import { SyncBanner } from '@/components/offline/sync-banner';
import { PillTabs } from '@/components/ui/pill-tabs';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { useCategoryCounts, useMyList } from '@/hooks/use-my-list';
import type { Category } from '@/lib/api/generated';
import { CATEGORIES, CATEGORY_PLURAL_LABELS } from '@/lib/format/categories';
import { getEntryTarget } from '@/lib/offline/list-overlay';

const FILTER_MIN_ROW_COUNT = 12;

export function MyListScreen(): ReactElement {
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
  const tabs = CATEGORIES.map((value) => ({
    value,
    label: counts?.[value]
      ? `${CATEGORY_PLURAL_LABELS[value]} ${counts[value]}`
      : CATEGORY_PLURAL_LABELS[value],
  }));

  return (
    <Screen width="wide" header={<ScreenHeader title="My List" />}>
      <YStack gap="sm" paddingHorizontal="lg" paddingBottom="xs">
        <PillTabs
          accessibilityLabel="Categories"
          options={tabs}
          value={category}
          onChange={setCategory}
        />
        {hasFilterField && <FilterField value={filterText} onChange={setFilterText} />}
      </YStack>
      <SectionList
        scrollResetKey={`${category}:${filter}`}
        sections={sections}
        getKey={(entry) => getEntryTarget(entry).id}
        renderItem={(entry) => <MyListRow entry={entry} />}
        header={<SyncBanner error={entries ? query.error : null} marginTop="sm" />}
        empty={<MyListPlaceholder list={list} category={category} filter={filter} />}
        footer={pendingFilterQuery && <PendingFilterNotice query={pendingFilterQuery} />}
        paging={pendingFilterQuery ? undefined : query}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
