import type { FlashListRef } from '@shopify/flash-list';
import { cloneElement, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { ScrollOffsetTracker } from '@/components/ui/scroll-offset-tracker';
import { useBottomPadding } from '@/components/ui/use-bottom-padding';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { useScrollAnchor, type SharedAnchorRef } from '@/components/ui/use-scroll-anchor';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACE } from '@/lib/theme/metrics';

import { useHeroMetrics } from './use-hero-metrics';

export const GRID_GAP = 10;
const LIST_PADDING = SPACE.lg - GRID_GAP / 2;

const styles = StyleSheet.create({
  overview: { marginHorizontal: -LIST_PADDING, paddingHorizontal: SPACE.lg },
  // iOS would draw the spinner behind the backdrop.
  refreshControl: { zIndex: 1 },
  cell: { paddingHorizontal: GRID_GAP / 2 },
});

/** The virtualized part of a details page. */
export interface DetailsList<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header: ReactNode;
  footer: ReactNode;
  /** Lays `items` out as a grid whose columns are `GRID_GAP` apart. */
  gridColumnCount?: number;
  onEndReached?: () => void;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

interface DetailsColumnProps<Item> extends Partial<DetailsList<Item>> {
  sharedAnchorRef: SharedAnchorRef;
  onRefresh: () => Promise<unknown>;
  /** Receives the column's offset. */
  scrollOffset: SharedValue<number>;
  /** The space above the content, for the header and the backdrop. */
  topInset: number;
  /** Rendered above the list. An absolutely positioned child reaches the column's edges. */
  children?: ReactNode;
}

export function DetailsColumn<Item extends { id: string }>({
  items = [],
  renderItem,
  header,
  footer,
  gridColumnCount,
  onEndReached,
  listRef: providedListRef,
  sharedAnchorRef,
  onRefresh,
  scrollOffset,
  topInset,
  children,
}: DetailsColumnProps<Item>): ReactElement {
  const defaultListRef = useRef<FlashListRef<Item>>(null);
  const listRef = providedListRef ?? defaultListRef;
  const paddingBottom = useBottomPadding();
  const { headerHeight } = useHeroMetrics();
  const refreshControl = useRefreshControl(onRefresh);
  const { onLayout, onScroll } = useScrollAnchor(listRef, sharedAnchorRef);

  return (
    <>
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>{renderItem?.(item, index)}</View>
        )}
        numColumns={gridColumnCount}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <View style={[styles.overview, { paddingTop: topInset }]}>{children}</View>
            <View style={styles.cell}>{header}</View>
          </>
        }
        ListFooterComponent={<View style={styles.cell}>{footer}</View>}
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom }}
        refreshControl={
          refreshControl &&
          cloneElement(refreshControl, {
            progressViewOffset: headerHeight,
            style: styles.refreshControl,
          })
        }
        scrollEventThrottle={16}
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
        onLayout={onLayout}
        onScroll={onScroll}
      />
      <ScrollOffsetTracker listRef={listRef} scrollOffset={scrollOffset} />
    </>
  );
}
