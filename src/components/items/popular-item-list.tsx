import { View } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { SectionList } from '@/components/ui/section-list';
import { ListSkeleton } from '@/components/ui/skeleton';
import { usePopularItems } from '@/hooks/queries/use-suggestions';

import { PopularItemRow } from './popular-item-row';

interface PopularItemListProps {
  header: ReactNode;
  /** Runs beside the list's own refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The providers' popular upcoming items, each with a follow button. */
export function PopularItemList({ header, onRefresh }: PopularItemListProps): ReactElement {
  const { data: items = [], isLoading, isLoadingError, refetch } = usePopularItems();

  return (
    <SectionList
      header={header}
      sections={[{ key: 'popular', title: 'Coming soon', items }]}
      getKey={(item) => item.id}
      renderItem={(item) => <PopularItemRow item={item} />}
      empty={
        <>
          {isLoading && <ListSkeleton rowCount={2} />}
          {isLoadingError && (
            <View paddingTop="xl">
              <Banner
                icon="warning"
                tone="danger"
                title="Couldn’t load popular titles"
                action={{ label: 'Try again', onPress: refetch }}
              />
            </View>
          )}
        </>
      }
      onRefresh={() => Promise.all([onRefresh?.(), refetch()])}
    />
  );
}
