import type { View } from 'react-native';

import type { DragLayout, Rectangle } from '@/lib/drag-geometry';

function measureInRoot(view: View): Promise<Rectangle> {
  return new Promise((resolve) =>
    view.measure((_left, _top, width, height, x, y) => resolve({ x, y, width, height })),
  );
}

function measureInAncestor(view: View, ancestor: View): Promise<Rectangle> {
  return new Promise((resolve) =>
    view.measureLayout(ancestor, (x, y, width, height) => resolve({ x, y, width, height })),
  );
}

/** Targets are measured within `contentView`, so that the result stays valid while it scrolls. */
export async function measureDragLayout(
  viewportView: View,
  contentView: View,
  targetViews: Map<string, View>,
): Promise<DragLayout> {
  const [viewport, content, ...targets] = await Promise.all([
    measureInRoot(viewportView),
    measureInRoot(contentView),
    ...Array.from(targetViews, async ([key, view]) => ({
      key,
      ...(await measureInAncestor(view, contentView)),
    })),
  ]);
  return { viewport, contentHeight: content.height, targets };
}
