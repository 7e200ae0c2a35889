import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { DraggableCover } from '@/components/drag/draggable-cover';
import { PosterRail } from '@/components/items/poster-rail';
import { PagingFooter } from '@/components/ui/paging-footer';
import { RowGroupPlaceholder } from '@/components/ui/row-group-placeholder';
import { SectionHeader } from '@/components/ui/section-header';
import { SectionNotice } from '@/components/ui/section-notice';
import { RailSkeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useHouseholdItems } from '@/hooks/queries/use-household';
import { useNextPageRequest } from '@/hooks/use-next-page-request';
import type { ItemLabel } from '@/lib/api/generated';

/** `itemCount` is undefined until the items have loaded. */
function formatHint(itemCount: number | undefined): string | undefined {
  if (itemCount === 0) return undefined;
  return itemCount === undefined || itemCount === 1
    ? 'Hold and drag a title to a group, or tap it.'
    : `${itemCount} titles. Hold and drag one to a group, or tap it.`;
}

interface UnassignedItemsProps {
  onSelect: (item: ItemLabel) => void;
}

export function UnassignedItems({ onSelect }: UnassignedItemsProps): ReactElement {
  const query = useHouseholdItems([]);
  const requestNextPage = useNextPageRequest(query);
  const { items, totalCount } = query.data ?? {};

  const renderContent = (): ReactElement => {
    if (query.isLoading) {
      return (
        <SkeletonGroup>
          <RailSkeleton />
        </SkeletonGroup>
      );
    }
    if (!items)
      return <RowGroupPlaceholder query={query} errorTitle="Couldn’t load these titles" />;
    if (items.length === 0) {
      return (
        <SectionNotice
          icon="checkCircle"
          title="Nothing to decide"
          message="Shows and movies appear here when any of you follows one."
        />
      );
    }
    return (
      <PosterRail
        items={items}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <DraggableCover
            item={item}
            accessibilityHint="Choose who watches it"
            onPress={() => onSelect(item)}
          />
        )}
        onEndReached={requestNextPage}
      />
    );
  };

  return (
    <View>
      <SectionHeader title="Still to Decide" description={formatHint(totalCount)} />
      {renderContent()}
      {query.isFetchNextPageError && <PagingFooter paging={query} />}
    </View>
  );
}
