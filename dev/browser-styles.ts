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

/** Replaces the browser defaults that would make the preview differ from a phone. */
export function addBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE + TEXT_INPUT_RULE;
  document.head.append(style);
}
