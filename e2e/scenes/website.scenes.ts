import { test, type Page } from '@playwright/test';

import { PHONE_VIEWPORT, SERVER_URL } from '../support/settings';
import { applyTheme, WEBSITE_THEMES } from '../support/website';
import { WEBSITE_SCENARIOS } from '../support/website-scenarios';

const VIEWPORTS = [PHONE_VIEWPORT, { width: 1280, height: 800 }];

test.use({
  baseURL: SERVER_URL,
  deviceScaleFactor: 1,
  contextOptions: { reducedMotion: 'reduce' },
});

async function saveScreenshots(page: Page, name: string) {
  await page.waitForLoadState();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const theme of WEBSITE_THEMES) {
      await applyTheme(page, theme);
      await page.screenshot({
        path: `screenshots/website-${name}-${theme}-${viewport.width}.png`,
        fullPage: true,
      });
    }
  }
}

for (const [scenarioName, runScenario] of Object.entries(WEBSITE_SCENARIOS)) {
  test(`website-${scenarioName}`, ({ page }) =>
    runScenario(page, (name) => saveScreenshots(page, name)));
}
