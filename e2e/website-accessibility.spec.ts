import { expect, test, type Page } from '@playwright/test';
import type { RunOptions } from 'axe-core';
import { readFileSync } from 'node:fs';

import { SERVER_URL } from './support/settings';
import { applyTheme } from './support/website';
import { WEBSITE_SCENARIOS } from './support/website-scenarios';

const WIDTHS = [1440, 760, 320];
const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** A theme changes colors only, so the second theme repeats just the rules that read colors. */
const AXE_OPTIONS_BY_THEME: Record<string, RunOptions> = {
  dark: {},
  light: { runOnly: ['color-contrast', 'link-in-text-block'] },
};

test.use({ baseURL: SERVER_URL, contextOptions: { reducedMotion: 'reduce' } });

function listViolations(page: Page, options: RunOptions) {
  return page.evaluate(async (runOptions) => {
    const { violations } = await window.axe.run({ ...runOptions, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, options);
}

async function checkPage(page: Page, name: string) {
  await page.waitForLoadState();
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 800 });
    const scrollWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(scrollWidth, `${name} at width ${width}`).toBe(width);
  }
  await page.evaluate(AXE_SOURCE);
  for (const [theme, options] of Object.entries(AXE_OPTIONS_BY_THEME)) {
    await applyTheme(page, theme);
    expect.soft(await listViolations(page, options), `${name} in the ${theme} theme`).toEqual([]);
  }
}

for (const [scenarioName, runScenario] of Object.entries(WEBSITE_SCENARIOS)) {
  test(`the ${scenarioName} pages pass axe and fit every width`, ({ page }) =>
    runScenario(page, (name) => checkPage(page, name)));
}
