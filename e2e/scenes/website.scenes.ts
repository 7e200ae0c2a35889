import { test, type Page } from '@playwright/test';

import {
  DEFAULT_WIDTHS,
  FILE_NAME_SUFFIX,
  FONT_SCALE,
  PHONE_VIEWPORT,
  SERVER_URL,
} from '../support/settings';
import { applyTheme } from '../support/website';
import { WEBSITE_SCENARIOS } from '../support/website-scenarios';

const THEMES = ['dark', 'light'];
const DEFAULT_FONT_SIZE = 16;
const WIDTHS = [...DEFAULT_WIDTHS, 1280];

test.use({
  baseURL: SERVER_URL,
  deviceScaleFactor: 1,
  contextOptions: { reducedMotion: 'reduce' },
});

test.beforeEach(async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  const standard = DEFAULT_FONT_SIZE * Number(FONT_SCALE ?? 1);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard } });
});

async function saveScreenshots(page: Page, name: string) {
  await page.waitForLoadState();
  for (const width of WIDTHS) {
    await page.setViewportSize({ ...PHONE_VIEWPORT, width });
    // The `fullPage` option would draw the fixed tab bar across the middle of the page.
    const height = await page.evaluate(() => document.documentElement.scrollHeight);
    await page.setViewportSize({ width, height });
    for (const theme of THEMES) {
      await applyTheme(page, theme);
      await page.screenshot({
        path: `screenshots/website-${name}-${theme}-${width}${FILE_NAME_SUFFIX}.png`,
      });
    }
  }
}

for (const [scenarioName, runScenario] of Object.entries(WEBSITE_SCENARIOS)) {
  test(`website-${scenarioName}`, ({ page }) =>
    runScenario(page, (name) => saveScreenshots(page, name)));
}
