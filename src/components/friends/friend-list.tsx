import { View } from '@tamagui/core';
import { useMemo, useState, type ReactElement } from 'react';

import { CategoryTabs } from '@/components/items/category-tabs';
import { createListSections } from '@/components/my-list/list-groups';
import { SyncBanner } from '@/components/offline/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionList } from '@/components/ui/section-list';
import { useFriendList } from '@/hooks/queries/use-friends';
import type { Category, FriendListEntry } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { removeDuplicates } from '@/lib/collections';
import { CATEGORY_PLURAL_LABELS } from '@/lib/format/categories';
import { formatShortName } from '@/lib/format/friends';

import { FriendListRow } from './friend-list-row';

interface EmptyFriendListProps {
  friendName: string;
  /** Undefined if the friend shares no category. */
  category: Category | undefined;
}

function EmptyFriendList({ friendName, category }: EmptyFriendListProps): ReactElement {
  return category ? (
    <EmptyState
      icon={category}
      title={`Nothing in ${CATEGORY_PLURAL_LABELS[category]} yet`}
      message={`What ${friendName} adds will show here.`}
    />
  ) : (
    <EmptyState
      icon="eyeOff"
      title="Nothing shared yet"
      message={`This list will show when ${friendName} picks what you can see. You can still recommend titles to each other.`}
    />
  );
}

function getEntryKey(entry: FriendListEntry): string {
  return entry.targetType === 'item' ? entry.item.id : entry.creator.id;
}

interface FriendListProps {
  friendId: string;
  onRefresh: () => Promise<unknown>;
}

export function FriendList({ friendId, onRefresh }: FriendListProps): ReactElement {
  const [selectedCategory, setSelectedCategory] = useState<Category>();
  // The default list stays mounted, so the tabs remain while another category loads.
  const defaultQuery = useFriendList(friendId);
  const overview = defaultQuery.data?.pages[0];
  const sharedCategories = CATEGORIES.filter((value) =>
    overview?.friend.incomingSettings.categories.includes(value),
  );
  const defaultCategory = overview?.category ?? sharedCategories.at(0);
  const category = sharedCategories.find((value) => value === selectedCategory) ?? defaultCategory;
  const query = useFriendList(friendId, category === defaultCategory ? undefined : category);

  const pages = query.data?.pages;
  const sections = useMemo(() => {
    const entries = pages?.flatMap((page) => page.entries) ?? [];
    return category ? createListSections(removeDuplicates(entries, getEntryKey), category) : [];
  }, [pages, category]);

  return (
    <>
      {category && (
        <View paddingHorizontal="lg" paddingBottom="xs">
          <CategoryTabs
            categories={sharedCategories}
            counts={overview?.categoryCounts}
            value={category}
            onChange={setSelectedCategory}
          />
        </View>
      )}
      <SectionList
        scrollResetKey={category}
        sections={sections}
        getKey={getEntryKey}
        renderItem={(entry) => <FriendListRow entry={entry} />}
        header={pages && <SyncBanner error={query.error} marginTop="sm" />}
        empty={
          pages && overview ? (
            <EmptyFriendList friendName={formatShortName(overview.friend)} category={category} />
          ) : (
            <QueryPlaceholder query={query} errorTitle="Couldn’t load this list" />
          )
        }
        paging={query}
        onRefresh={onRefresh}
      />
    </>
  );
}
