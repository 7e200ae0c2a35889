import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from './use-bottom-padding';
import { useIsWide } from '@/hooks/use-layout';
import { useNextPageRequest, type Paging } from '@/hooks/use-next-page-request';
import { useRefreshControl } from './use-refresh-control';
import { useScrollAnchor, type SharedAnchorRef } from './use-scroll-anchor';
import { SPACE } from '@/lib/theme/metrics';

import { PagingFooter } from './paging-footer';
import { ScrollOffsetTracker } from './scroll-offset-tracker';
import type { ScrollingHeaderState } from './scrolling-header';
import { SectionHeader, type SectionHeaderProps } from './section-header';
import { VirtualList } from './virtual-list';

// Rows always have two tracks and a narrow cell spans both, so measured heights survive a resize.
const ROW_TRACK_COUNT = 2;
const CELL_PADDING = SPACE.sm / 2;

const styles = StyleSheet.create({
  fullWidth: { paddingHorizontal: CELL_PADDING },
  item: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: SPACE.sm },
  // A tile ends in text, which would otherwise look like the caption of the cover below it.
  tile: { paddingBottom: SPACE.lg },
});

export interface ListSection<Item> extends Partial<SectionHeaderProps> {
  key: string;
  /** Rendered at full width between the heading and `items`, such as a `PosterRail`. */
  content?: ReactElement;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'header'; section: ListSection<Item> }
  | { type: 'item'; section: ListSection<Item>; item: Item };

function createCells<Item>(section: ListSection<Item>): Cell<Item>[] {
  const itemCells = section.items.map((item): Cell<Item> => ({ type: 'item', section, item }));
  const hasHeader =
    section.content !== undefined || (section.title !== undefined && itemCells.length > 0);
  return hasHeader ? [{ type: 'header', section }, ...itemCells] : itemCells;
}

/** A section's `content` can hold a scroll position, so its cell is not reused for another. */
function getCellType<Item>({ type, section }: Cell<Item>): string {
  return type === 'header' && section.content ? `content:${section.key}` : type;
}

interface SectionListProps<Item> {
  /** A section with neither `items` nor `content` is left out. */
  sections: readonly ListSection<Item>[];
  /** Returns a key that is unique within the item's section. */
  getKey: (item: Item) => string;
  /** The element is reused for other items, so it must not keep state about its item. */
  renderItem: (item: Item) => ReactElement;
  /** An element is reused only for items of the same type. */
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  /** Rendered when every section is empty: the loading, error or empty state. */
  empty?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  paging?: Paging;
  /** Keeps one column on a wide screen. */
  isSingleColumn?: boolean;
  /** Lays the items out as tiles in this many columns. */
  gridColumnCount?: number;
  /** Extends the list beneath this header, and moves the header as it scrolls. */
  scrollingHeader?: ScrollingHeaderState;
  /** The list scrolls to the top when this changes, such as for a new tab or filter. */
  scrollResetKey?: string;
  sharedAnchorRef?: SharedAnchorRef;
}

/** A virtualized list with one column, or two on a wide screen. It includes the page gutter. */
export function SectionList<Item>({
  sections,
  getKey,
  renderItem,
  getItemType,
  header,
  empty,
  footer,
  onRefresh,
  paging,
  isSingleColumn = false,
  gridColumnCount,
  scrollingHeader,
  scrollResetKey,
  sharedAnchorRef,
}: SectionListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  const rowColumnCount = useIsWide() && !isSingleColumn ? 2 : 1;
  const trackCount = gridColumnCount ?? ROW_TRACK_COUNT;
  const itemSpan = trackCount / (gridColumnCount ?? rowColumnCount);
  const { height: topInset = 0, scrollOffset } = scrollingHeader ?? {};
  const cells = useMemo(() => sections.flatMap(createCells), [sections]);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh, topInset);
  const requestNextPage = useNextPageRequest(paging);
  const { onLayout, onScroll, resetScroll } = useScrollAnchor(listRef, sharedAnchorRef);
  useScrollToTop(listRef);

  useEffect(() => {
    if (scrollResetKey !== undefined) resetScroll();
  }, [scrollResetKey, resetScroll]);

  const itemStyle = [styles.item, gridColumnCount !== undefined && styles.tile];
  const renderCell = (cell: Cell<Item>): ReactElement => {
    if (cell.type === 'item') return <View style={itemStyle}>{renderItem(cell.item)}</View>;

    const { title, description, action, content } = cell.section;
    return (
      <View style={styles.fullWidth}>
        {title ? <SectionHeader title={title} description={description} action={action} /> : null}
        {content}
      </View>
    );
  };

  return (
    <>
      <VirtualList
        ref={listRef}
        data={cells}
        keyExtractor={(cell) =>
          cell.type === 'item' ? `${cell.section.key}:${getKey(cell.item)}` : cell.section.key
        }
        getItemType={(cell) =>
          cell.type === 'item' && getItemType ? getItemType(cell.item) : getCellType(cell)
        }
        renderItem={({ item }) => renderCell(item)}
        numColumns={trackCount}
        overrideItemLayout={(layout, cell) => {
          layout.span = cell.type === 'item' ? itemSpan : trackCount;
        }}
        // It would scroll past the rows that a refresh inserts at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        style={{ marginTop: -topInset }}
        ListHeaderComponent={
          <View style={[styles.fullWidth, { paddingTop: topInset }]}>{header}</View>
        }
        ListEmptyComponent={<View style={styles.fullWidth}>{empty}</View>}
        ListFooterComponent={
          <View style={styles.fullWidth}>
            {paging && <PagingFooter paging={paging} />}
            {footer}
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: SPACE.lg - CELL_PADDING, paddingBottom }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={requestNextPage}
        onEndReachedThreshold={1.5}
        onLayout={onLayout}
        onScroll={onScroll}
      />
      {scrollOffset && <ScrollOffsetTracker listRef={listRef} scrollOffset={scrollOffset} />}
    </>
  );
}
