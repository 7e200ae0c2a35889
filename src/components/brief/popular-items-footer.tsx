import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { PopularItemRow } from '@/components/items/popular-item-row';
import { SectionHeader } from '@/components/ui/section-header';
import { usePopularItems } from '@/hooks/queries/use-suggestions';
import type { BriefEntry } from '@/lib/api/generated';

const MAX_ROW_COUNT = 8;

interface PopularItemsFooterProps {
  /** Their items are left out. */
  entries: BriefEntry[];
}

export function PopularItemsFooter({ entries }: PopularItemsFooterProps): ReactElement | null {
  const { data: popularItems = [] } = usePopularItems();
  const items = popularItems.filter(({ id }) => !entries.some(({ itemId }) => itemId === id));
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title="More to follow" />
      <YStack gap="sm">
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <PopularItemRow key={item.id} item={item} />
        ))}
      </YStack>
    </>
  );
}
