import { test } from '../support/fixtures';
import { clickButton, openSheet, saveScreenshotsWithText } from '../support/interactions';

const STATES = {
  applying: { text: 'It carries on without you', fields: { status: 'applying' } },
  undone: { text: 'What it added has been removed', fields: { status: 'undone' } },
  retry: { text: 'couldn’t be checked', fields: { retryableCount: 2 } },
  'over-limit': {
    text: 'won’t be followed',
    fields: { follows: { titleCount: 3, authorCount: 0, selectedCount: 3, availableCount: 1 } },
  },
};

test('import-states', async ({ app, page }) => {
  const fixtures = { app, page };
  await app.launchSignedIn();
  await clickButton(page, /^Bring your list/);
  await openSheet(page, 'Paste a list');
  await page.getByLabel('Titles or links').fill('Night Desk\nThe Salt Line\nPerihelion');
  await clickButton(page, 'Find these titles');
  await page.getByRole('checkbox').first().waitFor();

  for (const [name, { text, fields }] of Object.entries(STATES)) {
    await page.route('**/api/v1/imports', async (route) => {
      const [summary] = (await (await route.fetch()).json()).imports;
      await route.fulfill({ json: { imports: [{ ...summary, ...fields }] } });
    });
    await app.resetQueries();
    await saveScreenshotsWithText(fixtures, text, `import-${name}`);
    await page.unrouteAll({ behavior: 'wait' });
  }

  const failRequests = await app.holdRequests('/imports');
  await app.resetQueries();
  await app.saveScreenshots('import-loading');

  failRequests();
  await saveScreenshotsWithText(fixtures, 'Couldn’t load this import', 'import-error');
});
