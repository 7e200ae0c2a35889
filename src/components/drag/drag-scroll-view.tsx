import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomPadding } from '@/components/ui/use-bottom-padding';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import type { ItemLabel } from '@/lib/api/generated';
import {
  findTargetKey,
  getAutoScrollOffset,
  type DragLayout,
  type Point,
} from '@/lib/drag-geometry';
import { playSelectionHaptic } from '@/lib/haptics';
import { SPACE } from '@/lib/theme/metrics';

import { DragContext, type Drag, type DragContextValue } from './drag-context';
import { DragPreview } from './drag-preview';
import { measureDragLayout } from './measure-layout';

interface DragScrollViewProps {
  onDrop: (item: ItemLabel, targetKey: string) => void;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/**
 * A page in which a `DraggableCover` can be dropped on a `DropTarget`. Tracking, hit testing and
 * scrolling near the edges run on the UI thread.
 */
export function DragScrollView({ onDrop, onRefresh, children }: DragScrollViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const targetViewsRef = useRef(new Map<string, View>());
  const [drag, setDrag] = useState<Drag | null>(null);
  const [activeTargetKey, setActiveTargetKey] = useState<string | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const isPointerDown = useSharedValue(false);
  const scrollOffset = useSharedValue(0);
  const layout = useSharedValue<DragLayout | null>(null);

  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const { setActive: setAutoScrollActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentLayout = layout.get();
    if (!currentLayout || !isPointerDown.get()) return;
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const offset = getAutoScrollOffset(currentLayout, pointer.get(), scrollOffset.get(), elapsedMs);
    if (offset === scrollOffset.get()) return;
    scrollOffset.set(offset);
    scrollTo(scrollViewRef, 0, offset, false);
  }, false);
  useEffect(() => setAutoScrollActive(drag !== null), [drag, setAutoScrollActive]);

  useAnimatedReaction(
    () => {
      const currentLayout = layout.get();
      if (!currentLayout || !isPointerDown.get()) return null;
      return findTargetKey(currentLayout, pointer.get(), scrollOffset.get());
    },
    (key, previousKey) => {
      if (key === previousKey) return;
      scheduleOnRN(setActiveTargetKey, key);
      if (key !== null) scheduleOnRN(playSelectionHaptic);
    },
  );

  const updateLayout = (): void => {
    if (!viewportRef.current || !contentRef.current) return;
    void measureDragLayout(viewportRef.current, contentRef.current, targetViewsRef.current).then(
      (measuredLayout) => layout.set(measuredLayout),
    );
  };

  const endDrag = useCallback(() => {
    isPointerDown.set(false);
    setDrag(null);
  }, [isPointerDown]);

  const context: DragContextValue = {
    drag,
    activeTargetKey,
    pointer,
    isPointerDown,
    scrollOffset,
    layout,
    endDrag,
    startDrag: (startedDrag) => {
      updateLayout();
      setDrag(startedDrag);
      playSelectionHaptic();
    },
    dropItem: (item, targetKey) => {
      // The drag lasts one more frame, so that its release does not also count as a press.
      requestAnimationFrame(endDrag);
      onDrop(item, targetKey);
    },
    registerTarget: (key, view) => {
      if (view) targetViewsRef.current.set(key, view);
      else targetViewsRef.current.delete(key);
    },
  };

  return (
    <DragContext value={context}>
      <View ref={viewportRef} collapsable={false} style={{ flex: 1 }}>
        <Animated.ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onContentSizeChange={updateLayout}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={{ paddingHorizontal: SPACE.lg, paddingBottom }}
          >
            {children}
          </View>
        </Animated.ScrollView>
        {drag && <DragPreview {...drag} />}
      </View>
    </DragContext>
  );
}
