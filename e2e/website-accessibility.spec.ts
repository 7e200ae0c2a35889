import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { SERVER_URL } from './support/settings';
import { applyTheme, WEBSITE_THEMES } from './support/website';
import { WEBSITE_SCENARIOS } from './support/website-scenarios';

const WIDTHS = [1440, 760, 320];

test.use({ baseURL: SERVER_URL, contextOptions: { reducedMotion: 'reduce' } });

async function checkPage(page: Page, name: string) {
  await page.waitForLoadState();
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 800 });
    const scrollWidth = await page.locator('html').evaluate((root) => root.scrollWidth);
    expect.soft(scrollWidth, `${name} at width ${width}`).toBe(width);
  }
  for (const theme of WEBSITE_THEMES) {
    await applyTheme(page, theme);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect.soft(problems, `${name} in the ${theme} theme`).toEqual([]);
  }
}

for (const [scenarioName, runScenario] of Object.entries(WEBSITE_SCENARIOS)) {
  test(`the ${scenarioName} pages pass axe and fit every width`, ({ page }) =>
    runScenario(page, (name) => checkPage(page, name)));
}
