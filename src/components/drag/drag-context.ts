import { createContext, use } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { ItemLabel } from '@/lib/api/generated';
import type { DragLayout, Point } from '@/lib/drag-geometry';

export const DRAGGABLE_COVER_WIDTH = 92;

export interface Drag {
  item: ItemLabel;
  /** The pointer's position within the cover. */
  pointerOffset: Point;
}

export interface DragContextValue {
  drag: Drag | null;
  /** The key of the drop target under the pointer. */
  activeTargetKey: string | null;
  /** In window coordinates. */
  pointer: SharedValue<Point>;
  /** False while a released cover returns to its origin. */
  isPointerDown: SharedValue<boolean>;
  scrollOffset: SharedValue<number>;
  /** Null until the content has been measured. */
  layout: SharedValue<DragLayout | null>;
  startDrag: (drag: Drag) => void;
  dropItem: (item: ItemLabel, targetKey: string) => void;
  endDrag: () => void;
  registerTarget: (key: string, view: View | null) => void;
}

export const DragContext = createContext<DragContextValue | null>(null);

export function useDragContext(): DragContextValue {
  const value = use(DragContext);
  if (!value) throw new Error('useDragContext was called outside DragScrollView');
  return value;
}
