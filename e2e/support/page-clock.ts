import type { Page } from '@playwright/test';

// Longer than a sheet's animation, and than the timer with which FlashList ends a scrollToIndex call.
const ADVANCE_MS = 600;

/** Completes the layout and the JavaScript animations of a page whose `clock` is installed. */
export async function completeLayout(page: Page, advanceMs = ADVANCE_MS) {
  // Observers are notified in the order of creation, so the app's have reported a resize by then.
  await page.evaluate(async () => {
    let observer;
    await new Promise((resolve) => {
      observer = new ResizeObserver(resolve);
      observer.observe(document.body);
    });
    observer.disconnect();
  });
  await page.clock.runFor(advanceMs);
}
