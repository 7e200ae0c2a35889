import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useIsWide } from '@/hooks/use-layout';

export interface ScrollAnchor {
  index: number;
  key: string | undefined;
  /** The distance by which the cell's top edge is above the top of the viewport. */
  viewOffset: number;
}

/** Shared by the lists of one page, whose cells move between them when it gains or loses a column. */
export type SharedAnchorRef = RefObject<ScrollAnchor | null>;

interface ScrollAnchorHandlers {
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Scrolls to the top and drops the anchor, which a list that has shrunk reports no event for. */
  resetScroll: () => void;
}

function getCellKey<Cell>({ props }: FlashListRef<Cell>, index: number): string | undefined {
  const cell = props.data?.[index];
  return cell === undefined ? undefined : props.keyExtractor?.(cell, index);
}

/**
 * Returns the first cell that is at least half visible, or null while the list header is visible.
 * Of two cells in one row, `previousIndex` wins, so that a round trip ends on the same item.
 */
function findScrollAnchor<Cell>(
  list: FlashListRef<Cell>,
  scrollY: number,
  previousIndex: number,
): ScrollAnchor | null {
  const viewportTop = scrollY - list.getFirstItemOffset();
  if (viewportTop <= 0) return null;

  for (let cellIndex = list.getFirstVisibleIndex(); ; cellIndex += 1) {
    const layout = list.getLayout(cellIndex);
    if (!layout) return null;
    const viewOffset = viewportTop - layout.y;
    if (viewOffset <= layout.height / 2) {
      const index = list.getLayout(previousIndex)?.y === layout.y ? previousIndex : cellIndex;
      return { index, key: getCellKey(list, index), viewOffset };
    }
  }
}

/** Removes the shared anchor and returns it with its index in `list`, if `list` has its cell. */
function takeSharedAnchor<Cell>(
  sharedAnchorRef: SharedAnchorRef,
  list: FlashListRef<Cell>,
): ScrollAnchor | null {
  const anchor = sharedAnchorRef.current;
  if (!anchor) return null;
  const cells = list.props.data ?? [];
  const index = cells.findIndex((_, cellIndex) => getCellKey(list, cellIndex) === anchor.key);
  if (index === -1) return null;

  sharedAnchorRef.current = null;
  return { ...anchor, index };
}

/** Returns list props that keep the top cell in position when the list's width or columns change. */
export function useScrollAnchor<Cell>(
  listRef: RefObject<FlashListRef<Cell> | null>,
  sharedAnchorRef?: SharedAnchorRef,
): ScrollAnchorHandlers {
  const isWide = useIsWide();
  const [listWidth, setListWidth] = useState(0);
  const anchorRef = useRef<ScrollAnchor | null>(null);
  const pendingRestoreCountRef = useRef(0);

  // React runs the cleanup of every list, an unmounted one included, before any of these effects.
  useLayoutEffect(() => {
    if (!sharedAnchorRef || !listRef.current) return undefined;
    const anchor = takeSharedAnchor(sharedAnchorRef, listRef.current);
    if (anchorRef.current && !anchor) listRef.current.scrollToTop({ animated: false });
    anchorRef.current = anchor;
    return () => {
      if (anchorRef.current) sharedAnchorRef.current = anchorRef.current;
    };
  }, [listRef, sharedAnchorRef, isWide]);

  useLayoutEffect(() => {
    if (!listRef.current || !anchorRef.current || listWidth === 0) return;
    const { index, viewOffset } = anchorRef.current;
    pendingRestoreCountRef.current += 1;
    void listRef.current.scrollToIndex({ index, viewOffset, animated: false }).then(() => {
      pendingRestoreCountRef.current -= 1;
    });
  }, [listRef, listWidth, isWide]);

  const resetScroll = useCallback(() => {
    anchorRef.current = null;
    listRef.current?.scrollToTop({ animated: false });
  }, [listRef]);

  return {
    resetScroll,
    // A covered screen can report a width of 0 and lose its offset, so its return is a resize too.
    onLayout: ({ nativeEvent: { layout } }) => setListWidth(layout.width),
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      // A resize clamps the scroll offset, which emits scroll events that the user did not cause.
      const isResizing =
        pendingRestoreCountRef.current > 0 || Math.abs(layoutMeasurement.width - listWidth) > 1;
      if (isResizing || listWidth === 0 || !listRef.current) return;
      anchorRef.current = findScrollAnchor(
        listRef.current,
        contentOffset.y,
        anchorRef.current?.index ?? 0,
      );
    },
  };
}
