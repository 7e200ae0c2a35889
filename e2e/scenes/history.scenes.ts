import { randomUUID } from 'node:crypto';

import { markEpisodes, setCompletionDate, setLove } from '@/lib/api/generated';

import { fetchItem } from '../../test/support/tracking';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/interactions';

const DATES_BY_SHOW = {
  'The Understudy': '12-28',
  'Dry Country': '12-19',
  'Signal Lost': '12-07',
  'Halcyon Station': '11-21',
  'Black Pine County': '11-14',
  'Fourth Floor Walk-Up': '11-02',
  'Night Desk': '10-11',
  'Proof & Butter': '08-30',
  'The Salt Line': '05-17',
  'Mile Marker 9': '02-09',
};

const TV_TIME_CSV = [
  'key,s_id,series_name,s_no,ep_no,created_at',
  ...Object.keys(DATES_BY_SHOW).map(
    (title, index) => `watch-episode-${index},${index + 1},${title},1,1,04/03/2026`,
  ),
].join('\n');

test('history', async ({ app, page }) => {
  const { client, email } = await app.createAccount();
  const year = new Date().getFullYear() - 1;
  for (const [index, [title, day]] of Object.entries(DATES_BY_SHOW).entries()) {
    const { id, episodes, progress } = await fetchItem(client, title);
    const createRequest = (fields) => ({
      client,
      path: { id },
      body: { mutationId: randomUUID(), updatedAt: '2100-01-01T00:00:00Z', ...fields },
    });
    const episodeIds = episodes
      .slice(0, progress.airedCount - (index % 2))
      .map((episode) => episode.id);
    await markEpisodes(createRequest({ episodeIds, isDone: true }));
    await setCompletionDate(createRequest({ date: `${year}-${day}` }));
    await setLove(createRequest({ isLoved: index % 2 === 0 }));
  }
  await app.launchSignedIn(email);
  await clickButton(page, 'Account');
  await clickButton(page, 'History');
  await expect(page.getByRole('heading', { name: 'December' })).toBeVisible();
  await app.saveScreenshots('history', [320, 390, 800]);

  await clickButton(page, 'Change the date of Dry Country');
  await app.saveScreenshots('history-date');
});

test('import', async ({ app, page }) => {
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).last().click();
  await app.launchSignedIn();
  await expect(page.getByLabel('Quick Add')).toBeFocused();
  await app.saveScreenshots('setup-checklist');

  await clickButton(page, /^Bring your list/);
  await app.saveScreenshots('import-start');

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose files');
  await (
    await fileChooser
  ).setFiles({ name: 'records.csv', mimeType: 'text/csv', buffer: Buffer.from(TV_TIME_CSV) });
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
  await clickButton(page, 'Discard import');
  await clickButton(page, 'Start another import');

  await clickButton(page, 'Paste a list');
  await page
    .getByLabel('Titles or links')
    .fill([...Object.keys(DATES_BY_SHOW), 'Perihelion', 'Afterimage', 'Nothing Here'].join('\n'));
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
  await page.unroute('**/api/v1/imports');

  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await app.saveScreenshots('import-preview');
  await clickButton(page, /^Import \d+ titles/);
  await expect(page.getByText('Your list is in')).toBeVisible();
  await app.saveScreenshots('import-result');
});

test('finished follows at the limit', async ({ app, page }) => {
  await app.launchReadOnly('limit@example.com');
  await app.openLink('morrow://settings');
  await clickButton(page, /^Subscription/);
  await expect(page.getByText(/^Or unfollow/)).toBeVisible();
  await app.saveScreenshots('paywall-finished');
  await clickButton(page, /^Or unfollow/);
  await app.saveScreenshots('paywall-finished-sheet');
});
