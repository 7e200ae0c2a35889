import { randomUUID } from 'node:crypto';

import { markEpisodes, setCompletionDate, setLove } from '@/lib/api/generated';

import { fetchItem } from '../../test/support/tracking';
import { expect, test } from '../support/fixtures';
import { clickButton, closeSheet, saveScreenshotsWithText } from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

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
  await app.saveScreenshots('history', ALL_WIDTHS);

  await clickButton(page, 'Change the date of Dry Country');
  await app.saveScreenshots('history-date');
  await closeSheet(page);

  await clickButton(page, /^Year/);
  await app.saveScreenshots('history-year');
  await page.getByRole('radio', { name: 'All time' }).click();
  await saveScreenshotsWithText({ app, page }, `December ${year}`, 'history-all-time');
});

test('history-sample', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://up-next');
  await clickButton(page, 'History');
  await saveScreenshotsWithText({ app, page }, /episodes? with/, 'history-sample');
});
