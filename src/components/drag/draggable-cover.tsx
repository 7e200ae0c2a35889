import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Cover } from '@/components/ui/cover';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ItemLabel } from '@/lib/api/generated';
import { findTargetKey } from '@/lib/drag-geometry';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

import { DRAGGABLE_COVER_WIDTH, useDragContext } from './drag-context';

// A touch that moves sooner than this scrolls the enclosing lists instead.
const LONG_PRESS_MS = 200;
const RETURN_DURATION_MS = 220;
const DRAGGED_OPACITY = 0.25;

interface DraggableCoverProps {
  item: ItemLabel;
  accessibilityHint: string;
  /** The alternative to dragging, which screen readers use. */
  onPress: () => void;
}

export function DraggableCover({
  item,
  accessibilityHint,
  onPress,
}: DraggableCoverProps): ReactElement {
  const { drag, pointer, isPointerDown, scrollOffset, layout, startDrag, dropItem, endDrag } =
    useDragContext();
  // Includes the scroll offset, so that a cover returns to its cell after the page has scrolled.
  const startPoint = useSharedValue({ x: 0, y: 0 });
  const isDragged = drag?.item.id === item.id;

  // A refetch can unmount the dragged cell, whose gesture then never ends.
  useEffect(() => (isDragged ? endDrag : undefined), [isDragged, endDrag]);

  const gesture = Gesture.Pan()
    .enabled(drag === null || isDragged)
    .activateAfterLongPress(LONG_PRESS_MS)
    .maxPointers(1)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      startPoint.set({ x: absoluteX, y: absoluteY + scrollOffset.get() });
      pointer.set({ x: absoluteX, y: absoluteY });
      isPointerDown.set(true);
      scheduleOnRN(startDrag, { item, pointerOffset: { x, y } });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      pointer.set({ x: absoluteX, y: absoluteY });
    })
    .onEnd((_event, isCompleted) => {
      isPointerDown.set(false);
      const currentLayout = layout.get();
      const targetKey =
        currentLayout && findTargetKey(currentLayout, pointer.get(), scrollOffset.get());
      if (isCompleted && targetKey !== null) {
        scheduleOnRN(dropItem, item, targetKey);
        return;
      }
      const origin = { x: startPoint.get().x, y: startPoint.get().y - scrollOffset.get() };
      pointer.set(
        withTiming(origin, { duration: RETURN_DURATION_MS }, () => scheduleOnRN(endDrag)),
      );
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={{ width: DRAGGABLE_COVER_WIDTH, opacity: isDragged ? DRAGGED_OPACITY : 1 }}
      >
        <Pressable
          accessibilityLabel={item.title}
          accessibilityHint={accessibilityHint}
          onPress={() => {
            if (!isDragged) onPress();
          }}
        >
          <View style={{ gap: 6, pointerEvents: 'none' }}>
            <Cover url={item.coverUrl} category={item.category} width={DRAGGABLE_COVER_WIDTH} />
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {item.title}
            </Text>
          </View>
        </Pressable>
      </View>
    </GestureDetector>
  );
}
