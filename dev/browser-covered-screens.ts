/**
 * A phone keeps the layout of a screen that another covers. The browser's stack sets `display: none`
 * instead, where a virtualized list measures each row as empty, mounts them all and loses its offset.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
