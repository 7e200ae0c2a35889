import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef, useScrollOffset, type SharedValue } from 'react-native-reanimated';

interface ScrollOffsetTrackerProps<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** It must not be replaced, and it returns to 0 when the tracker unmounts. */
  scrollOffset: SharedValue<number>;
}

/**
 * Writes the list's offset to `scrollOffset` on the UI thread. FlashList's `onScroll` runs on the
 * JavaScript thread, so a view that it moved would trail the list while rows render.
 */
export function ScrollOffsetTracker<Item>({
  listRef,
  scrollOffset,
}: ScrollOffsetTrackerProps<Item>): null {
  const scrollViewRef = useAnimatedRef<ScrollView>();

  // It precedes `useScrollOffset`, whose effect expects `scrollViewRef` to be attached.
  useEffect(() => {
    scrollViewRef(listRef.current?.getNativeScrollRef());
  }, [listRef, scrollViewRef]);
  useScrollOffset(scrollViewRef, scrollOffset);
  useEffect(() => () => scrollOffset.set(0), [scrollOffset]);

  return null;
}
