import { test } from '../support/fixtures';
import {
  clickButton,
  closeSheet,
  scrollBy,
  saveScreenshotsWithText,
} from '../support/interactions';
import { completeLayout } from '../support/page-clock';
import { ALL_WIDTHS } from '../support/settings';

// 90 characters.
const LONG_TITLE =
  'The Remarkably Long and Entirely True Account of the Last Voyage Around the Moon, Part Two';

// One show that is out today and one that is out tomorrow.
const REPLACED_TITLE_PATTERN = /"(The Salt Line|Halcyon Station)"/g;

test('long-title', async ({ app, page }) => {
  const fixtures = { app, page };
  await page.route(
    /\/api\/v1\/(brief|search|my-list|items|calendar|catalog-changes|offline-copies)/,
    async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(REPLACED_TITLE_PATTERN, `"${LONG_TITLE}"`);
      await route.fulfill({ response, body });
    },
  );
  await app.launchReadOnly('maya@example.com');
  await page.getByText('Season 3 premiere').scrollIntoViewIfNeeded();
  await saveScreenshotsWithText(fixtures, LONG_TITLE, 'long-title-brief', ALL_WIDTHS);

  await page.getByLabel('Quick Add').fill('the s');
  await saveScreenshotsWithText(fixtures, 'free follows used', 'long-title-quick-add', ALL_WIDTHS);
  await clickButton(page, 'Done');
  await completeLayout(page);

  await scrollBy(page, -3000);
  await completeLayout(page);
  await clickButton(page, 'My List');
  await saveScreenshotsWithText(fixtures, 'Coming Soon', 'long-title-my-list', ALL_WIDTHS);

  await page.getByText(LONG_TITLE).filter({ visible: true }).first().click();
  await saveScreenshotsWithText(fixtures, 'loved it', 'long-title-page', ALL_WIDTHS);

  await clickButton(page, 'Recommend');
  await saveScreenshotsWithText(fixtures, 'Note (optional)', 'long-title-recommend');
  await closeSheet(page);

  await app.openLink('morrow://calendar');
  await saveScreenshotsWithText(fixtures, 'Friday 8 January', 'long-title-calendar');

  await app.openLink('morrow://news');
  await saveScreenshotsWithText(fixtures, 'Tickets on sale', 'long-title-news');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
