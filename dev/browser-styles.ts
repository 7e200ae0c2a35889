/**
 * A phone keeps the layout of a screen that another covers. The browser's stack sets `display: none`
 * instead, where a virtualized list measures each row as empty, mounts them all and loses its offset.
 */
const COVERED_SCREEN_RULE = `[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/** On a phone, a text input has no intrinsic width and no focus ring. */
const TEXT_INPUT_RULE = `input:not([type='date']), textarea {
  min-width: 0;
  outline: none;
}`;

/**
 * A sheet extends about 80 points below its container. A browser scrolls `overflow: hidden` to reveal
 * an element, which would leave the sheet that much too high; a phone only clips.
 */
const SHEET_CONTAINER_RULE = `[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}`;

/** Replaces the browser defaults that would make the preview differ from a phone. */
export function addBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE + TEXT_INPUT_RULE + SHEET_CONTAINER_RULE;
  document.head.append(style);
}
