import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollAnchor {
  index: number;
  /** The distance by which the cell's top edge is above the top of the viewport. */
  viewOffset: number;
}

interface ScrollAnchorHandlers {
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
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

  for (let index = list.getFirstVisibleIndex(); ; index += 1) {
    const layout = list.getLayout(index);
    if (!layout) return null;
    const viewOffset = viewportTop - layout.y;
    if (viewOffset <= layout.height / 2) {
      const isPreviousRow = list.getLayout(previousIndex)?.y === layout.y;
      return { index: isPreviousRow ? previousIndex : index, viewOffset };
    }
  }
}

/** Returns list props that keep the top cell in position when the width or `columnCount` changes. */
export function useScrollAnchor<Cell>(
  listRef: RefObject<FlashListRef<Cell> | null>,
  columnCount: number,
): ScrollAnchorHandlers {
  const [listWidth, setListWidth] = useState(0);
  const anchorRef = useRef<ScrollAnchor | null>(null);
  const pendingRestoreCountRef = useRef(0);

  useLayoutEffect(() => {
    if (!listRef.current || !anchorRef.current) return;
    pendingRestoreCountRef.current += 1;
    void listRef.current.scrollToIndex({ ...anchorRef.current, animated: false }).then(() => {
      pendingRestoreCountRef.current -= 1;
    });
  }, [listRef, listWidth, columnCount]);

  return {
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another can report a width of 0.
      if (layout.width > 0) setListWidth(layout.width);
    },
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      // A resize clamps the scroll offset, which emits scroll events that the user did not cause.
      const isResizing =
        pendingRestoreCountRef.current > 0 || Math.abs(layoutMeasurement.width - listWidth) > 1;
      if (isResizing || !listRef.current) return;
      anchorRef.current = findScrollAnchor(
        listRef.current,
        contentOffset.y,
        anchorRef.current?.index ?? 0,
      );
    },
  };
}
