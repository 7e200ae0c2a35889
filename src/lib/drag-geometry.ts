const SCROLL_EDGE_HEIGHT = 96;
const MAX_SCROLL_POINTS_PER_MS = 0.7;

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export interface DragLayout {
  /** The scroll view, in window coordinates. */
  viewport: Rectangle;
  contentHeight: number;
  /** In the coordinates of the scrolled content. */
  targets: (Rectangle & { key: string })[];
}

function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  'worklet';
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns the key of the visible target under `pointer`, which is in window coordinates. */
export function findTargetKey(
  { viewport, targets }: DragLayout,
  pointer: Point,
  scrollOffset: number,
): string | null {
  'worklet';
  if (!containsPoint(viewport, pointer)) return null;
  const point = { x: pointer.x - viewport.x, y: pointer.y - viewport.y + scrollOffset };
  return targets.find((target) => containsPoint(target, point))?.key ?? null;
}

/** Rises from 0, at `SCROLL_EDGE_HEIGHT` from an edge, to 1 at and beyond the edge. */
function getEdgeProximity(distance: number): number {
  'worklet';
  return Math.min(1, Math.max(0, 1 - distance / SCROLL_EDGE_HEIGHT));
}

/** Returns the scroll offset after `pointer` has rested for `elapsedMs`. */
export function getAutoScrollOffset(
  { viewport, contentHeight }: DragLayout,
  pointer: Point,
  scrollOffset: number,
  elapsedMs: number,
): number {
  'worklet';
  const topDistance = pointer.y - viewport.y;
  const direction = getEdgeProximity(viewport.height - topDistance) - getEdgeProximity(topDistance);
  const offset = scrollOffset + direction * MAX_SCROLL_POINTS_PER_MS * elapsedMs;
  return Math.max(0, Math.min(offset, contentHeight - viewport.height));
}
