import { expect, test } from '../support/fixtures';
import {
  clickButton,
  closeSheet,
  openSheet,
  saveScreenshotsWithText,
} from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

const SHOW_TITLES = [
  'The Understudy',
  'Dry Country',
  'Signal Lost',
  'Halcyon Station',
  'Black Pine County',
  'Fourth Floor Walk-Up',
  'Night Desk',
  'Proof & Butter',
  'The Salt Line',
  'Mile Marker 9',
];

const TV_TIME_CSV = [
  'key,s_id,series_name,s_no,ep_no,created_at',
  ...SHOW_TITLES.map(
    (title, index) => `watch-episode-${index},${index + 1},${title},1,1,04/03/2026`,
  ),
].join('\n');

async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose files');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('import', async ({ app, page }) => {
  const fixtures = { app, page };
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).last().click();
  await app.launchSignedIn();
  await expect(page.getByLabel('Quick Add')).toBeFocused();
  await app.saveScreenshots('setup-checklist');

  await clickButton(page, /^Bring your list/);
  await app.saveScreenshots('import-start', ALL_WIDTHS);

  await chooseFile(page, 'recipes.csv', 'dish,minutes\nSoup,20');
  await saveScreenshotsWithText(fixtures, 'Couldn’t import', 'import-refused');

  await page.route(
    '**/api/v1/imports',
    (route) =>
      route.fulfill({ status: 400, json: { code: 'import_password_required', message: '' } }),
    { times: 1 },
  );
  await chooseFile(page, 'export.zip', 'encrypted');
  await saveScreenshotsWithText(fixtures, 'has a password', 'import-password');
  await closeSheet(page);

  await chooseFile(page, 'records.csv', TV_TIME_CSV);
  await clickButton(page, /need your help/);
  await expect(page.getByText('Dry Country')).toBeVisible();
  await app.saveScreenshots('import-entries');
  await clickButton(page, /^Dry Country/);
  await app.saveScreenshots('import-match');
  await page.getByRole('radio', { name: 'Dry Country' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await goBack();
  await clickButton(page, /^\d+ problem/);
  await app.saveScreenshots('import-problems');
  await goBack();
  await clickButton(page, 'Cancel import');
  await app.saveScreenshots('import-discard');
  await clickButton(page, 'Discard import');
  await saveScreenshotsWithText(fixtures, 'Import cancelled', 'import-canceled');
  await clickButton(page, 'Start another import');

  await openSheet(page, 'Paste a list');
  await page
    .getByLabel('Titles or links')
    .fill([...SHOW_TITLES, 'Perihelion', 'Afterimage', 'Nothing Here'].join('\n'));
  await app.saveScreenshots('import-paste');
  // The sample catalog matches too quickly for a screenshot.
  await page.route('**/api/v1/imports', async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    const response = await route.fetch();
    const imports = (await response.json()).imports.map((summary) => ({
      ...summary,
      status: 'matching',
      statusCounts: { ...summary.statusCounts, pending: 3 },
      remainingSeconds: 60,
    }));
    return route.fulfill({ response, json: { imports } });
  });
  await clickButton(page, 'Find these titles');
  await expect(page.getByText('10 of 13')).toBeVisible();
  await app.saveScreenshots('import-matching');
  await page.unrouteAll({ behavior: 'wait' });

  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await app.saveScreenshots('import-preview', ALL_WIDTHS);
  await clickButton(page, /^Import \d+ titles/);
  await expect(page.getByText('Your list is in')).toBeVisible();
  await app.saveScreenshots('import-result');

  await clickButton(page, /^Undo this import/);
  await app.saveScreenshots('import-undo');
  await closeSheet(page);

  await goBack();
  await saveScreenshotsWithText(fixtures, 'Your imports', 'import-list');
});
